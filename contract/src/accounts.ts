import { z } from 'zod';
import { BirthDate } from './age';
import type { Endpoints } from './endpoint';
import { LIMITS } from './limits';

const EMAIL_MESSAGE = 'Enter an e-mail address, like ana@example.com.';

export const Email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .refine((value) => z.regexes.html5Email.test(value) && /@.+\./.test(value), EMAIL_MESSAGE);

export const Password = z
  .string('Choose a password.')
  .refine(
    (value) => Array.from(value).length >= LIMITS.password.min,
    `Use at least ${LIMITS.password.min} characters.`,
  )
  .refine(
    (value) => Array.from(value).length <= LIMITS.password.max,
    `Use at most ${LIMITS.password.max} characters.`,
  );

const CODE_MESSAGE = 'Enter the six digits from the e-mail.';

/** Takes a code as people paste it: spaced, hyphenated or in full-width digits. */
export const MailedCode = z
  .string(CODE_MESSAGE)
  .overwrite((value) => value.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

const WithRefreshToken = z.object({ refreshToken: z.string().max(500) });

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Make an unconfirmed account and mail it a code',
    body: z.object({ email: Email, password: Password, dob: BirthDate }),
    reply: Tokens.extend({
      codeSent: z.boolean().describe('False when no mail went out; ask for another code.'),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Mail a code to any address',
    body: z.object({ email: Email }),
    reply: z.object({}),
    status: 202,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary: 'Sign in with a code or, with the bearer token of a new account, confirm it',
    body: z.object({ email: Email, code: MailedCode }),
    reply: Tokens.extend({
      existingAccount: z.boolean().describe('The address already had a confirmed account.'),
    }),
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with a password',
    body: z.object({
      email: Email,
      password: z.string().min(1, 'Enter your password.').max(1000, 'That password is too long.'),
    }),
    reply: Tokens,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens',
    body: WithRefreshToken,
    reply: Tokens,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: 'End the sign-in that a refresh token belongs to',
    body: WithRefreshToken,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'public',
    summary: 'Set a password with a code, ending every other sign-in',
    body: z.object({ email: Email, code: MailedCode, password: Password }),
    reply: Tokens,
  },
} as const satisfies Endpoints;
