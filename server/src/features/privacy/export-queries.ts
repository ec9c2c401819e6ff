import type { ExportLists } from '@second-take/contract';
import { type RawBuilder, sql } from 'kysely';
import type { CursorKey } from '../../platform/paging';
import { isActiveMatchSide, selectNameKnownTo } from '../matches';
import { LISTED_BLOCKED_ID } from '../safety';

/** A row's sort key, which the cursor reveals to the member, and the columns to export. */
export interface ExportRow {
  keyId: string;
  keyNumber?: number;
}

type ExportQuery = (userId: string, after: CursorKey) => RawBuilder<ExportRow>;

/** Sorted before any other work (`offset 0`), so that a query stops checking and reading chats once its page is full. */
const selectChatsFrom = (userId: string, { id }: CursorKey) => sql`(
  select * from (
    select id, conversation_id, other_id, status, created_at from match_sides
    where user_id = ${userId} and conversation_id >= ${id} order by conversation_id offset 0
  ) sorted where ${isActiveMatchSide}
)`;

/**
 * Each list's rows after a key, in key order. They hold only what the member wrote or chose: nothing here says
 * what anyone else did, or why a match ended.
 */
export const EXPORT_QUERIES: Record<keyof ExportLists, ExportQuery> = {
  swipes: (userId, after) => sql`
    select to_user_id as key_id, to_user_id, action, created_at from swipes
    where from_user_id = ${userId} and to_user_id > ${after.id} order by key_id`,

  matches: (userId, after) => sql`
    select conversation_id as key_id, id, conversation_id, created_at from ${selectChatsFrom(userId, after)} chat
    where conversation_id > ${after.id} order by key_id`,

  messagesSent: (userId, after) => sql`
    select conversation_id as key_id, seq as key_number, conversation_id, body, sent_at
    from ${selectChatsFrom(userId, after)} chat, lateral (
      select seq, body, sent_at from messages
      where conversation_id = chat.conversation_id and sender_id = ${userId}
        and seq > case chat.conversation_id when ${after.id} then ${after.number}::bigint else 0 end
      offset 0
    ) sent
    order by key_id, key_number`,

  datesLogged: (userId, after) => sql`
    select id as key_id, id, created_at from date_events
    where created_by = ${userId} and id > ${after.id} order by key_id`,

  // As in `GET /dates`: the place may have been written by a member who has since deleted their account.
  ratingsGiven: (userId, after) => sql`
    select date_event_id as key_id, date_event_id, scheduled_at, answer,
      case when ${selectNameKnownTo(userId, sql.ref('ratee_id'))} is not null then place_label end as place_label
    from date_ratings join date_events on date_events.id = date_event_id
    where rater_id = ${userId} and date_event_id > ${after.id} order by key_id`,

  blocks: (userId, after) => sql`
    select ${LISTED_BLOCKED_ID} as key_id, blocked_name as display_name, created_at from blocks
    where blocker_id = ${userId} and ${LISTED_BLOCKED_ID} > ${after.id} order by key_id`,

  reportsFiled: (userId, after) => sql`
    select id as key_id, reason, note, created_at from reports
    where reporter_id = ${userId} and id > ${after.id} order by key_id`,

  devices: (userId, after) => sql`
    select sign_in_id as key_id, platform, updated_at from device_tokens
    where user_id = ${userId} and sign_in_id > ${after.id} order by key_id`,
};
