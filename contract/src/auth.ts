import {z} from 'zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .max(320)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email('is not an e-mail address').max(254));

export const signInCodeSchema = z
  .string()
  .max(64)
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `needs ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({email: emailSchema});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const sessionSchema = z.object({token: z.string(), userId: z.string()});
export type Session = z.infer<typeof sessionSchema>;
