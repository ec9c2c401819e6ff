import { z } from 'zod';
import { ById, Id, Instant, listOf } from './common';
import type { Endpoints } from './endpoint';
import { LIMITS } from './limits';
import { paragraph } from './text';

export const MessageBody = paragraph({
  min: { length: 1, message: 'Write a message first.' },
  max: LIMITS.message,
});

export const Message = z.object({
  id: Id,
  conversationId: Id,
  seq: z.number().describe('Counts from 1 within the conversation, without gaps.'),
  senderId: Id,
  tempId: z.string().optional().describe('Shown to the sender only.'),
  body: z.string(),
  sentAt: Instant,
  state: z.enum(['sent', 'delivered', 'read']),
});
export type Message = z.infer<typeof Message>;

export const Seq = z.int32('Give a message number.').min(0);
const SeqInQuery = z.coerce.number('Give a message number.').pipe(Seq);

export const chatEndpoints = {
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'member',
    summary: 'A page of messages, oldest first: the latest, or those after or before a number',
    params: ById,
    query: z.object({ after: SeqInQuery.optional(), before: SeqInQuery.optional() }),
    reply: listOf(Message).extend({
      hasMore: z.boolean().describe('More lie further in the direction asked for.'),
      deliveredUpTo: z.number().describe('How far the other person’s device has confirmed.'),
      readUpTo: z.number().describe('How far the other person has read.'),
    }),
  },
} as const satisfies Endpoints;
