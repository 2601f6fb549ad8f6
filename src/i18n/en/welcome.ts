import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@tapedrop/contract';

export default {
  name: 'Tapedrop',
  tapeLabel: 'new albums, side A',
  pitch:
    'Whole albums, picked by your taste. New ones every Friday. No ads, no singles.',
  signIn: 'Sign in with e-mail',
  email: {
    title: 'Sign in',
    intro:
      "No password: we'll e-mail you a code. If you're new, this makes your account.",
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Enter an address like you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Your code',
    intro: `We sent it to {{email}}. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    introAgain:
      'We sent a new code to {{email}}. Look in your spam folder too.',
    label: `${CODE_LENGTH}-digit code`,
    invalid: `Enter the ${CODE_LENGTH} digits from the e-mail.`,
    submit: 'Sign in',
    resend: 'Send a new code',
  },
};
