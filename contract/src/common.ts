import { z } from 'zod';

// Lower case, because ids are compared as text once they leave PostgreSQL.
export const Id = z.guid('That id isn’t valid.').toLowerCase();
export const ById = z.object({ id: Id });
export const ByUserId = z.object({ userId: Id });

/** A key that the app makes up so that a request is safe to resend. */
export const ResendKey = z.string().regex(/^[\x20-\x7e]{1,100}$/, 'Use 1–100 plain ASCII characters.');

export const Instant = z.iso.datetime({ offset: true, error: 'Give a date and time with its time zone.' });

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: z.string().nullable() });

export const PageQuery = z.object({ cursor: z.string().max(200).optional() });
