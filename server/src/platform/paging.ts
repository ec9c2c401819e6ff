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

/** The parts of a cursor, for a list whose order is not by time. */
export interface CursorKey {
  number: number;
  id: string;
  rank: number;
}

export const formatCursor = ({ number, id, rank }: CursorKey): string => `${number}_${id}_${rank}`;

export function parseCursor(cursor: string): CursorKey {
  const parsed = Cursor.safeParse(cursor.split('_'));
  if (!parsed.success)
    throw new Refusal('invalid', 'That page cursor isn’t one of ours.', { field: 'cursor' });
  const [number, id, rank] = parsed.data;
  return { number, id, rank };
}

export function readCursor(cursor: string | undefined): Required<Bookmark> | undefined {
  if (cursor === undefined) return undefined;
  const { number, id, rank } = parseCursor(cursor);
  return { at: new Date(number), id, rank };
}

/** Takes rows fetched with a limit of `size + 1`; the extra one shows that there is a next page. */
export function toPage<Row>(rows: Row[], size: number, bookmark: (row: Row) => Bookmark) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  const mark = last && bookmark(last);
  return {
    items: rows.slice(0, size),
    nextCursor: mark ? formatCursor({ number: mark.at.getTime(), id: mark.id, rank: mark.rank ?? 0 }) : null,
  };
}
