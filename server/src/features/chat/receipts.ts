import type { ClientEvent } from '@second-take/contract';
import type { Context } from '../../platform/context';
import type { MemberSocket } from '../../platform/sockets/member-socket';
import { matchGone } from '../matches';

// Capped at what has been sent, or a message could be marked read before it exists.
const MINE = `
  mine as (
    select id, side, other_id, least($3, last_seq) as up_to
    from match_sides where user_id = $1 and conversation_id = $2 and status = 'active'
  )`;
const OUTCOME = `select other_id as "otherId", up_to as "upTo", exists (select from moved) as moved from mine`;

const STATEMENTS = {
  delivered: `
    with ${MINE}, moved as (
      update matches set delivered_up_to[side] = up_to
      from mine where matches.id = mine.id and delivered_up_to[side] < up_to
      returning 1
    ) ${OUTCOME}`,
  read: `
    with ${MINE}, moved as (
      update matches set
        read_up_to[side] = up_to,
        delivered_up_to[side] = greatest(delivered_up_to[side], up_to),
        unread[side] = unread[side] - (
          select count(*) from messages
          where messages.conversation_id = $2 and seq > read_up_to[side] and seq <= up_to and sender_id <> $1
        )
      from mine where matches.id = mine.id and read_up_to[side] < up_to
      returning other_id, unread[side] as still_unread
    ), noticed as (
      delete from notices
      where about_user_id = (select other_id from moved where still_unread = 0)
        and user_id = $1 and kind in ('message', 'match')
    ) ${OUTCOME}`,
};

export async function recordReceipt(
  { pool, signal }: Context,
  socket: MemberSocket,
  { type: state, conversationId, upTo: claimed }: Extract<ClientEvent, { type: 'delivered' | 'read' }>,
): Promise<void> {
  const { rows } = await pool.query<{ otherId: string; upTo: number; moved: boolean }>({
    name: `mark ${state}`,
    text: STATEMENTS[state],
    values: [socket.userId, conversationId, claimed],
  });
  if (!rows[0]) throw matchGone();
  const { otherId, upTo, moved } = rows[0];
  if (!moved) return;
  signal({ type: 'event', to: [otherId], event: { type: 'message.state', conversationId, upTo, state } });
  if (state === 'read') {
    const event = { type: 'conversation.read', conversationId, upTo } as const;
    signal({ type: 'event', to: [socket.userId], exceptSocket: socket.id, event });
  }
}
