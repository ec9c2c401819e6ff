import { z } from 'zod';
import { Message, MessageBody, Seq } from './chat';
import { Id, ResendKey } from './common';
import { Problem } from './errors';
import { Match } from './matches';
import { Notice } from './notices';

export const SOCKET_PATH = '/ws';

/** Why the server closed a socket. */
export const SOCKET_CLOSE = {
  /** This server process is stopping: reconnect. */
  restarting: 1001,
  /** Refresh the token and reconnect. */
  tokenExpired: 4001,
  /** The sign-in ended or the account changed standing; `GET /me` tells which. */
  accessEnded: 4003,
  /** This member opened too many sockets, and this was the oldest. */
  replaced: 4008,
  /** Events may have been missed: reconnect and fetch them. */
  catchUp: 4012,
} as const;

const event = <Type extends string, Fields extends z.ZodRawShape>(type: Type, fields: Fields) =>
  z.object({ type: z.literal(type), ...fields });

export const ClientEvent = z.discriminatedUnion('type', [
  event('message.send', { tempId: ResendKey, conversationId: Id, body: MessageBody }),
  event('typing', { conversationId: Id }),
  event('delivered', { conversationId: Id, upTo: Seq }),
  event('read', { conversationId: Id, upTo: Seq }),
  // Apps cannot see protocol-level pings, so they find a dead link with their own.
  event('ping', {}),
]);
export type ClientEvent = z.infer<typeof ClientEvent>;

export const ServerEvent = z.discriminatedUnion('type', [
  z.discriminatedUnion('state', [
    event('message.ack', { tempId: z.string(), id: Id, state: Message.shape.state, message: Message }),
    event('message.ack', { tempId: z.string(), id: z.null(), state: z.literal('failed'), error: Problem }),
  ]),
  event('message.new', { message: Message }),
  event('message.state', { conversationId: Id, upTo: Seq, state: z.enum(['delivered', 'read']) }),
  // I read this far on another device.
  event('conversation.read', { conversationId: Id, upTo: Seq }),
  event('typing', { conversationId: Id }),
  event('match.new', { match: Match }),
  event('match.ended', { matchId: Id }),
  // Refetch the matches: undoing a suspension has restored some.
  event('matches.restored', {}),
  event('view.new', {}),
  event('date.changed', { dateId: Id, matchId: Id }),
  event('rating.mutual', { dateId: Id, matchId: Id }),
  event('notice.new', { notice: Notice }),
  // Something in `GET /me` changed without this device asking.
  event('me.changed', {}),
  // Recheck the cached deck. Sent to a blocker, and to the blocked member unless they have swiped on the blocker.
  event('deck.stale', {}),
  event('pong', {}),
  event('error', { error: Problem }),
]);
export type ServerEvent = z.infer<typeof ServerEvent>;
