import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../server/src/platform/context';

type HistoryEntry = [sender: { id: string }, body: string];

/** Stores messages that both members have read. It sends no events and leaves no notices about the match. */
export async function addReadMessages(
  { ctx }: { ctx: Context },
  { matchId, conversationId }: { matchId: string; conversationId: string },
  entries: HistoryEntry[],
  sentAt = ctx.clock.now(),
): Promise<void> {
  const { lastSeq: previousSeq } = await ctx.db
    .selectFrom('matches')
    .select('lastSeq')
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
  const rows = entries.map(([sender, body], index) => ({
    conversationId,
    seq: previousSeq + index + 1,
    senderId: sender.id,
    tempId: randomUUID(),
    body,
    sentAt,
  }));
  const lastSeq = previousSeq + rows.length;
  await ctx.db.insertInto('messages').values(rows).execute();
  await sql`
    update matches set last_seq = ${lastSeq}, active_at = ${sentAt},
      delivered_up_to = ${[lastSeq, lastSeq]}, read_up_to = ${[lastSeq, lastSeq]}
    where id = ${matchId}`.execute(ctx.db);
  await ctx.db.deleteFrom('notices').where('matchId', '=', matchId).execute();
}
