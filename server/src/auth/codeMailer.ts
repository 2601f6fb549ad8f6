import {CODE_LIFETIME_MINUTES} from '@tapedrop/contract';
import {createTransport} from 'nodemailer';
import {z} from 'zod';
import type {ApiContext} from '../context';
import {Refusal} from '../http/Refusal';

/** Short enough for the app, which waits 15 s, to hear why no mail is coming. */
const SMTP_TIMEOUT_MS = 10_000;

// A mail server's own words often quote the recipient, so only these reach the log.
const mailFaultSchema = z
  .object({code: z.string(), command: z.string(), responseCode: z.number()})
  .partial();

export function createCodeMailer({settings, log}: ApiContext) {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email: string, code: string): Promise<void> => {
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: email,
        subject: `${code} is your Tapedrop code`,
        text: [
          `Your Tapedrop sign-in code is ${code}`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      log.error({smtp: mailFaultSchema.safeParse(error).data}, 'mail failed');
      throw new Refusal('mail_unavailable', 'The code could not be mailed');
    }
  };
}
