import { z } from 'zod';
import { ById, Id, Instant, pageOf, PageQuery } from './common';
import type { Endpoints } from './endpoint';
import { LIMITS } from './limits';
import { line } from './text';

export const RatingAnswer = z.enum(['no', 'maybe', 'yes'], 'Answer no, maybe or yes.');
export type RatingAnswer = z.infer<typeof RatingAnswer>;

export const DateEvent = z.object({
  id: Id,
  matchId: Id,
  withUserId: Id,
  withName: z.string().nullable().describe('Null once they have deleted their account.'),
  scheduledAt: Instant,
  placeLabel: z.string().nullable(),
  createdAt: Instant,
  myAnswer: RatingAnswer.nullable(),
  ratingClosed: z.boolean(),
  editableUntil: Instant.nullable(),
  mutual: z.boolean(),
});
export type DateEvent = z.infer<typeof DateEvent>;

export const DatePlan = z.object({
  scheduledAt: Instant.refine((time) => time.startsWith('20'), 'Choose a year from 2000 to 2099.'),
  placeLabel: line({ max: LIMITS.placeLabel }).nullish(),
});
export type DatePlan = z.infer<typeof DatePlan>;

export const dateEndpoints = {
  logDate: {
    method: 'POST',
    path: '/matches/:id/dates',
    access: 'member',
    summary: 'Log a date; one within 12 hours of another is the same date',
    params: ById,
    body: DatePlan,
    reply: DateEvent,
  },
  listDates: {
    method: 'GET',
    path: '/dates',
    access: 'member',
    summary: 'My dates, latest first',
    query: PageQuery.extend({ matchId: Id.optional() }),
    reply: pageOf(DateEvent),
  },
  moveDate: {
    method: 'PATCH',
    path: '/dates/:id',
    access: 'member',
    summary: 'Move a date that has not started',
    params: ById,
    body: DatePlan.partial(),
    reply: DateEvent,
  },
  cancelDate: {
    method: 'DELETE',
    path: '/dates/:id',
    access: 'member',
    summary: 'Cancel a date that has not started',
    params: ById,
  },
  rateDate: {
    method: 'PUT',
    path: '/dates/:id/rating',
    access: 'member',
    summary: 'Privately answer “Would you date them again?”',
    params: ById,
    body: z.object({ answer: RatingAnswer }),
    reply: DateEvent,
  },
} as const satisfies Endpoints;
