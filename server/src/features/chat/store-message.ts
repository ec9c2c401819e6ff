import { DatabaseError } from 'pg';
import type { BatchStatement } from '../../db/statement-batcher';
import type { MessageRow } from '../../db/tables/matches-and-chat';
import type { Context } from '../../platform/context';

export const NOTICE_BODY = 'Sent you a message.';

// The subqueries around the parameters hide the batch size from the planner, so it plans once per connection.
// The lock on the match numbers the message, and orders it after an unmatch or a block in progress.
// The accounts are checked too, because the match's status can lag behind a suspension or a deletion.
// The notice is written here so that it exists exactly if the message does. An unseen one is renewed hourly,
// which makes a later message count as new activity for the opt-in e-mail.
const INSERT_MESSAGES: BatchStatement = {
  name: 'insert messages',
  buildText: (lockClause) => `
    with draft as (
      select input.*, locked.id as match_id
      from unnest(
        (select $1::uuid[]), (select $2::uuid[]), (select $3::text[]), (select $4::text[]), (select $5::timestamptz[])
      ) with ordinality as input (sender_id, conversation_id, temp_id, body, sent_at, ordinal)
      cross join lateral (
        select id from matches
        where conversation_id = input.conversation_id and input.sender_id in (user_a, user_b) and status = 'active'
          and (select bool_and(status in ('active', 'paused')) from users where users.id in (user_a, user_b))
          and not exists (select from messages where sender_id = input.sender_id and temp_id = input.temp_id)
        ${lockClause}
      ) as locked
    ), chat as (
      update matches set
        last_seq = last_seq + 1,
        active_at = case when last_seq = 0 then sent_at else greatest(active_at, sent_at) end,
        unread = array[unread[1] + (user_b = sender_id)::integer, unread[2] + (user_a = sender_id)::integer]
      from draft where matches.id = match_id
      returning draft.*, gen_random_uuid() as message_id, last_seq, active_at,
        case user_a when sender_id then user_b else user_a end as other_id
    ), message as (
      insert into messages (id, conversation_id, seq, sender_id, temp_id, body, sent_at)
      select message_id, conversation_id, last_seq, sender_id, temp_id, body, active_at from chat
    ), notice as (
      insert into notices (user_id, kind, title, body, about_user_id, match_id, created_at)
      select other_id, 'message', (select display_name from profiles where user_id = sender_id),
        '${NOTICE_BODY}', sender_id, match_id, active_at
      from chat where (select notify_messages from users where id = other_id)
      on conflict on constraint notices_repeat do update
        set id = excluded.id, title = excluded.title, created_at = excluded.created_at
        where notices.created_at < excluded.created_at - interval '1 hour'
      returning id, title, match_id
    )
    select ordinal, message_id as id, last_seq as seq, active_at as "sentAt",
      match_id as "matchId", other_id as "otherId", notice.id as "noticeId", notice.title as "noticeTitle"
    from chat left join notice using (match_id)`,
};

export type Draft = Pick<MessageRow, 'senderId' | 'conversationId' | 'tempId' | 'body'>;

type InsertResult = Pick<MessageRow, 'id' | 'seq' | 'sentAt'> & { matchId: string; otherId: string } & (
    { noticeId: string; noticeTitle: string } | { noticeId: null; noticeTitle: null }
  );

export type InsertedMessage = Draft & InsertResult;

/** Undefined if the sender has already used `draft.tempId`, or has no active match with that conversation. */
export async function insertMessage(
  { batcher, clock }: Context,
  draft: Draft,
): Promise<InsertedMessage | undefined> {
  const { senderId, conversationId, tempId, body } = draft;
  const values = [senderId, conversationId, tempId, body, clock.now()];
  try {
    const result = await batcher.executeStatement<InsertResult>(INSERT_MESSAGES, conversationId, values);
    return result && { ...draft, ...result };
  } catch (error) {
    const isConcurrentResend = error instanceof DatabaseError && error.constraint === 'messages_stored_once';
    if (isConcurrentResend) return undefined;
    throw error;
  }
}

export function findMessageByTempId(
  { db }: Context,
  { senderId, tempId }: Draft,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where('tempId', '=', tempId)
    .executeTakeFirst();
}
