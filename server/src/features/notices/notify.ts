import { randomUUID } from 'node:crypto';
import type { Notice } from '@second-take/contract';
import type { Context } from '../../platform/context';
import { isWanted } from './rules';

interface NewNotice extends Pick<Notice, 'kind' | 'title' | 'body'> {
  userId: string;
  /** Whoever the notice names. It is hidden and erased with them. */
  aboutUserId?: string;
  matchId?: string;
  dateId?: string;
}

/** Stores a notice, in place of an unseen one that it repeats, and sends it to the member's open devices. */
export async function notify({ db, clock, signal }: Context, input: NewNotice): Promise<void> {
  const { userId, aboutUserId, kind, title, body, matchId = null, dateId = null } = input;
  const recipient = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .where(isWanted(kind))
    .executeTakeFirst();
  if (!recipient) return;

  const notice = { id: randomUUID(), kind, title, body, matchId, dateId, createdAt: clock.now() };
  const topic = kind === 'moderation' ? notice.id : (dateId ?? '');
  await db
    .insertInto('notices')
    .values({ ...notice, userId, aboutUserId, topic })
    .onConflict((conflict) => conflict.constraint('notices_repeat').doUpdateSet(notice))
    .execute();
  signal({
    type: 'event',
    to: [userId],
    event: { type: 'notice.new', notice: { ...notice, createdAt: notice.createdAt.toISOString() } },
  });
}
