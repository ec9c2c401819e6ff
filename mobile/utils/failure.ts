import { Problem } from '@second-take/contract';
import { z } from 'zod';

const failureSchema = Problem.extend({ code: Problem.shape.code.or(z.literal('unreachable')) });

/** An error response from the server, or `unreachable` when there was no response. */
export type Failure = z.infer<typeof failureSchema>;

export const UNREACHABLE: Failure = {
  code: 'unreachable',
  message: 'We can’t reach Second Take. Check your connection and try again.',
};

export const SIGNED_OUT: Failure = { code: 'signed_out', message: 'Sign in again to carry on.' };

const UNEXPECTED: Failure = { code: 'internal', message: 'Something went wrong. Please try again.' };

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** Normalises an error thrown by the API client or returned by RTK Query. */
export const toFailure = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : (failureSchema.safeParse(error).data ?? UNEXPECTED);

/** The message for the `error` of an RTK Query hook, or undefined if there is no error. */
export const getErrorMessage = (error: unknown): string | undefined =>
  error === undefined ? undefined : toFailure(error).message;

const TRANSIENT_CODES = new Set<Failure['code']>(['unreachable', 'unavailable', 'internal', 'too_fast']);

/** Whether a retry of the same request may succeed. */
export const isTransient = ({ code }: Failure): boolean => TRANSIENT_CODES.has(code);
