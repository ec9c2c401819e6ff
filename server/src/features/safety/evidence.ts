import type { Evidence } from '@second-take/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';

const MESSAGES_KEPT = 50;
const KEPT_AFTER_CLOSING = 90 * DAY;

export async function copyMessages(
  { db }: Context,
  reporterId: string,
  reportedId: string,
): Promise<Evidence['messages']> {
  const pair = [reporterId, reportedId];
  const newestFirst = await db
    .selectFrom('messages')
    .select(['senderId', 'body', 'sentAt'])
    .where('conversationId', '=', (eb) =>
      eb
        .selectFrom('matches')
        .select('matches.conversationId')
        .where('userA', 'in', pair)
        .where('userB', 'in', pair),
    )
    .orderBy('seq', 'desc')
    .limit(MESSAGES_KEPT)
    .execute();
  return newestFirst.reverse().map(({ senderId, body, sentAt }) => ({
    fromReported: senderId === reportedId,
    body,
    sentAt: sentAt.toISOString(),
  }));
}

export async function keepMedia({ db }: Context, reportId: string, reportedId: string): Promise<void> {
  await sql`
    insert into report_media (report_id, media_id, prompt, caption)
    select ${reportId}, id, prompt, caption from published_media where user_id = ${reportedId}
  `.execute(db);
}

export async function forgetClosedReports({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('reports').where('closedAt', '<=', earlier(clock.now(), KEPT_AFTER_CLOSING)).execute();
}
