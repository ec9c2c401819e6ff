import type { ErrorCode, Problem } from '@second-take/contract';

/** An answer of "no" whose message is fit to show a member. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, message: string, details: Pick<Problem, 'field' | 'retryAfterSec'> = {}) {
    super(message);
    this.problem = { code, message, ...details };
  }
}

export const OUR_FAULT: Problem = {
  code: 'internal',
  message: 'Something went wrong on our side. Please try again.',
};
