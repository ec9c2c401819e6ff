import type { ClientEvent } from '@second-take/contract';
import type { BatchStatement } from '../../db/statement-batcher';
import type { Context } from '../../platform/context';
import type { MemberSocket } from '../../platform/sockets/member-socket';
import { matchGone } from '../matches';

// up_to is capped at last_seq as of the statement's snapshot, not of the locked row, because the unread
// count below can subtract only messages that the snapshot contains.
const buildReceiptQuery = (lockClause: string) => `
  select input.*, locked.*,
    least(claimed_seq, (select last_seq from matches where id = locked.match_id)) as up_to
  from unnest((select $1::uuid[]), (select $2::uuid[]), (select $3::integer[]))
    with ordinality as input (reader_id, conversation_id, claimed_seq, ordinal)
  cross join lateral (
    select id as match_id,
      case user_a when reader_id then 1 else 2 end as side,
      case user_a when reader_id then user_b else user_a end as other_id
    from matches
    where conversation_id = input.conversation_id and reader_id in (user_a, user_b) and status = 'active'
    ${lockClause}
  ) as locked`;

const RESULT_QUERY = `
  select ordinal, other_id as "otherId", up_to as "upTo", ordinal in (select ordinal from updated) as "hasAdvanced"
  from receipt`;

const STATEMENTS: Record<'delivered' | 'read', BatchStatement> = {
  delivered: {
    name: 'mark delivered',
    buildText: (lockClause) => `
      with receipt as (${buildReceiptQuery(lockClause)}), updated as (
        update matches set delivered_up_to[side] = up_to
        from receipt where matches.id = match_id and delivered_up_to[side] < up_to
        returning ordinal
      ) ${RESULT_QUERY}`,
  },
  read: {
    name: 'mark read',
    buildText: (lockClause) => `
      with receipt as (${buildReceiptQuery(lockClause)}), updated as (
        update matches set
          read_up_to[side] = up_to,
          delivered_up_to[side] = greatest(delivered_up_to[side], up_to),
          unread[side] = unread[side] - (
            select count(*) from messages
            where messages.conversation_id = receipt.conversation_id
              and seq > read_up_to[side] and seq <= up_to and sender_id <> reader_id
          )
        from receipt where matches.id = match_id and read_up_to[side] < up_to
        returning ordinal, reader_id, other_id, unread[side] as unread_count
      ), deleted_notices as (
        delete from notices using updated
        where unread_count = 0 and about_user_id = other_id and user_id = reader_id and kind in ('message', 'match')
      ) ${RESULT_QUERY}`,
  },
};

interface ReceiptResult {
  otherId: string;
  upTo: number;
  hasAdvanced: boolean;
}

export async function recordReceipt(
  { batcher, signal }: Context,
  socket: MemberSocket,
  { type: state, conversationId, upTo: claimedSeq }: Extract<ClientEvent, { type: 'delivered' | 'read' }>,
): Promise<void> {
  const values = [socket.userId, conversationId, claimedSeq];
  const result = await batcher.executeStatement<ReceiptResult>(STATEMENTS[state], conversationId, values);
  if (!result) throw matchGone();
  const { otherId, upTo, hasAdvanced } = result;
  if (!hasAdvanced) return;
  signal({ type: 'event', to: [otherId], event: { type: 'message.state', conversationId, upTo, state } });
  if (state === 'read') {
    const event = { type: 'conversation.read', conversationId, upTo } as const;
    signal({ type: 'event', to: [socket.userId], exceptSocket: socket.id, event });
  }
}
