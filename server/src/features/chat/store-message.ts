import { DatabaseError } from 'pg';
import type { MessageRow, Receipts } from '../../db/tables/matches-and-chat';
import type { Context } from '../../platform/context';

export const NOTICE_BODY = 'Sent you a message.';

// Updating the match numbers the message, and makes it wait for an unmatch or a block that is under way.
// The notice is written here too, so that it exists exactly if the message does.
const STORE = `
  with earlier as (
    select * from messages where sender_id = $1 and temp_id = $3
  ), chat as (
    update matches set
      last_seq = last_seq + 1,
      active_at = case when last_seq = 0 then $5 else greatest(active_at, $5) end,
      unread = array[unread[1] + (user_b = $1)::integer, unread[2] + (user_a = $1)::integer]
    where conversation_id = $2 and $1 in (user_a, user_b) and status = 'active'
      and not exists (select from earlier)
    returning id, last_seq, active_at, case user_a when $1 then user_b else user_a end as other_id
  ), stored as (
    insert into messages (conversation_id, seq, sender_id, temp_id, body, sent_at)
    select $2, last_seq, $1, $3, $4, active_at from chat
    returning *
  ), notice as (
    insert into notices (user_id, kind, title, body, about_user_id, match_id, created_at)
    select other_id, 'message', display_name, '${NOTICE_BODY}', $1, chat.id, active_at
    from chat join users on users.id = other_id join profiles on profiles.user_id = $1
    where notify_messages
    on conflict on constraint notices_repeat do nothing
    returning id, title
  )
  select true as "isNew", chat.id as "matchId", other_id as "otherId",
    notice.id as "noticeId", notice.title as "noticeTitle", 0 as "theirDelivered", 0 as "theirRead",
    stored.id, conversation_id as "conversationId", seq, body, sent_at as "sentAt"
  from stored cross join chat left join notice on true
  union all
  select false, side.id, other_id, null, null, their_delivered, their_read,
    earlier.id, earlier.conversation_id, seq, body, sent_at
  from earlier join match_sides side on side.conversation_id = $2 and user_id = $1 and status = 'active'`;

type Draft = Pick<MessageRow, 'senderId' | 'conversationId' | 'tempId' | 'body'>;

export type StoredMessage = MessageRow &
  Receipts & { isNew: boolean; matchId: string; otherId: string } & (
    { noticeId: string; noticeTitle: string } | { noticeId: null; noticeTitle: null }
  );

/** Gives the earlier copy if this is a resend, and nothing unless the conversation is the sender's and open. */
export async function storeMessage(ctx: Context, draft: Draft): Promise<StoredMessage | undefined> {
  const { senderId, conversationId, tempId, body } = draft;
  try {
    const { rows } = await ctx.pool.query<StoredMessage>({
      name: 'store message',
      text: STORE,
      values: [senderId, conversationId, tempId, body, ctx.clock.now()],
    });
    return rows[0] && { ...rows[0], senderId, tempId, myDelivered: 0, myRead: 0 };
  } catch (error) {
    const lostToResend = error instanceof DatabaseError && error.constraint === 'messages_stored_once';
    if (lostToResend) return storeMessage(ctx, draft);
    throw error;
  }
}
