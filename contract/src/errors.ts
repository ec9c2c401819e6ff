import { z } from 'zod';

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  signed_out: 401,
  wrong_credentials: 401,
  subscription_required: 402,
  like_limit_reached: 402,
  not_allowed: 403,
  unconfirmed: 403,
  suspended: 403,
  barred: 403,
  not_found: 404,
  no_account: 404,
  wrong_state: 409,
  profile_incomplete: 409,
  would_end_live: 409,
  too_many_photos: 409,
  not_browsing: 409,
  nothing_to_rewind: 409,
  date_not_started: 409,
  date_started: 409,
  rating_closed: 409,
  receipt_in_use: 409,
  already_decided: 409,
  too_large: 413,
  invalid: 422,
  underage: 422,
  wrong_code: 422,
  invalid_receipt: 422,
  too_fast: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const Problem = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe('Fit to show a member.'),
  field: z.string().optional().describe('The input that the message belongs beside.'),
  retryAfterSec: z.number().optional(),
});
export type Problem = z.infer<typeof Problem>;

export const ErrorReply = z.object({ error: Problem });
