import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.object({
  email: z.email({
    pattern: z.regexes.unicodeEmail,
    error: 'Enter an email like name@example.com',
  }),
});

export const signInSchema = emailSchema.extend({ password: z.string('Enter your password') });

export const signUpSchema = emailSchema.extend({
  password: z.string(`Use at least ${MIN_PASSWORD_LENGTH} characters`).min(MIN_PASSWORD_LENGTH),
});
