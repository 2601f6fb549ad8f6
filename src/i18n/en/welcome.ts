import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@tapedrop/contract';

export default {
  name: 'Tapedrop',
  tapeLabel: 'new albums, side A',
  pitch:
    'Whole albums, picked by your taste.\nNew ones every Friday.\nNo ads, no singles.',
  signIn: 'Sign in with e-mail',
  email: {
    title: 'Sign in',
    note: 'No password',
    intro:
      "We'll e-mail you a code. If you're new, this also makes your account.",
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Enter an address like you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Your code',
    sent: 'Check your mail',
    sentAgain: 'New code sent',
    intro: `{{email}}\nThe code works for ${CODE_LIFETIME_MINUTES} minutes. If it hasn't come, look in your spam folder.`,
    label: `${CODE_LENGTH}-digit code`,
    invalid: `Enter the ${CODE_LENGTH} digits from the e-mail.`,
    submit: 'Sign in',
    resend: 'Send a new code',
  },
};
