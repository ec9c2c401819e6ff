import { Id } from '@second-take/contract';
import { z } from 'zod';
import { Refusal } from './errors';

/** A row's place in a list ordered by time and id, within a rank where the list has ranks. */
interface Bookmark {
  at: Date;
  id: string;
  rank?: number;
}

const Digits = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform(Number);
const Cursor = z.tuple([Digits, Id, Digits.refine((rank) => rank < 10)]);

export function readCursor(cursor: string | undefined): Required<Bookmark> | undefined {
  if (cursor === undefined) return undefined;
  const parsed = Cursor.safeParse(cursor.split('_'));
  if (!parsed.success)
    throw new Refusal('invalid', 'That page cursor isn’t one of ours.', { field: 'cursor' });
  const [time, id, rank] = parsed.data;
  return { at: new Date(time), id, rank };
}

/** Takes rows fetched with a limit of `size + 1`; the extra one shows that there is a next page. */
export function toPage<Row>(rows: Row[], size: number, bookmark: (row: Row) => Bookmark) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  const mark = last && bookmark(last);
  return {
    items: rows.slice(0, size),
    nextCursor: mark ? `${mark.at.getTime()}_${mark.id}_${mark.rank ?? 0}` : null,
  };
}
