import { ClientEvent } from '@second-take/contract';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { OUR_FAULT, Refusal } from '../../platform/errors';
import type { MemberSocket } from '../../platform/sockets/member-socket';
import { recordReceipt } from './receipts';
import { sendMessage } from './send-message';
import { relayTyping } from './typing';

/** Enough of a send to address an ack to, whatever else is wrong with it. */
const AwaitsAck = z.object({ type: z.literal('message.send'), tempId: z.string() });

const unreadable = () => new Refusal('invalid', 'Send one JSON object whose type is an event we know.');

function parseJson(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    throw unreadable();
  }
}

function toEvent(json: unknown): ClientEvent {
  const { data, error } = ClientEvent.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  const field = issue?.path[0];
  if (!issue || typeof field !== 'string' || field === 'type') throw unreadable();
  throw new Refusal('invalid', issue.message, { field });
}

async function dispatchEvent(ctx: Context, socket: MemberSocket, event: ClientEvent): Promise<void> {
  switch (event.type) {
    case 'message.send':
      return sendMessage(ctx, socket, event);
    case 'typing':
      return relayTyping(ctx, socket.userId, event.conversationId);
    case 'delivered':
    case 'read':
      return recordReceipt(ctx, socket, event);
    case 'ping':
      socket.send({ type: 'pong' });
  }
}

/** Whatever goes wrong is answered, and the socket carries on. */
export async function handleFrame(ctx: Context, socket: MemberSocket, frame: string): Promise<void> {
  let json: unknown;
  try {
    json = parseJson(frame);
    await dispatchEvent(ctx, socket, toEvent(json));
  } catch (err) {
    const error = err instanceof Refusal ? err.problem : OUR_FAULT;
    if (error === OUR_FAULT) ctx.log.error({ err, socketId: socket.id }, 'frame failed');
    const tempId = AwaitsAck.safeParse(json).data?.tempId;
    socket.send(
      tempId === undefined
        ? { type: 'error', error }
        : { type: 'message.ack', tempId, id: null, state: 'failed', error },
    );
  }
}
