import type { DateEvent } from '@second-take/contract';
import { addHours } from 'date-fns';
import { buildId } from './builders';

export const getIsoTime = (hourOffset: number) => addHours(new Date(), hourOffset).toISOString();

/** An unrated date of `buildMatch()` that started one hour ago. */
export const buildDate = (overrides: Partial<DateEvent> = {}): DateEvent => ({
  id: buildId(300),
  matchId: buildId(100),
  withUserId: buildId(2),
  withName: 'Maya',
  scheduledAt: getIsoTime(-1),
  placeLabel: 'Café Lume',
  createdAt: getIsoTime(-24),
  myAnswer: null,
  ratingClosed: false,
  editableUntil: null,
  mutual: false,
  ...overrides,
});
