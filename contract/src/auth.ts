import {z} from 'zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

/** Zero-width and direction marks, which pasted text often carries. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const CODE_SEPARATORS = /[\s\p{Pd}]/gu;
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** In both digit ranges, the last hex digit of the code point is the value. */
const toAsciiDigit = (digit: string) => String(digit.charCodeAt(0) % 16);

export const emailSchema = z
  .string()
  .max(320)
  .normalize('NFKC')
  .overwrite(email => email.replace(FORMAT_CHARACTERS, '').replace(/’/g, "'"))
  .trim()
  .toLowerCase()
  .pipe(z.email('is not an e-mail address').max(254));

export const signInCodeSchema = z
  .string()
  .max(64)
  .normalize('NFKC')
  .overwrite(code =>
    code
      .replace(FORMAT_CHARACTERS, '')
      .replace(CODE_SEPARATORS, '')
      .replace(ARABIC_AND_PERSIAN_DIGITS, toAsciiDigit),
  )
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `needs ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({email: emailSchema});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const sessionSchema = z.object({token: z.string(), userId: z.string()});
export type Session = z.infer<typeof sessionSchema>;
