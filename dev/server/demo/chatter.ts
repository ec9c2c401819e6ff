import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { INTEREST_BY_ID, type Message } from '@second-take/contract';
import type { Person } from './cast';
import type { DemoMember } from './member';
import { openSocket } from './socket';

const READING_MS = 700;
const TYPING_MS = 1800;

function replyTo({ seq }: Message, { interests, intro }: Person): string {
  const [first, second] = interests.map((id) => INTEREST_BY_ID.get(id)?.label.toLowerCase());
  const lines = [
    'Hello! I was hoping you’d write first. How many takes did your intro need?',
    `Mine took six. Your turn, same prompt: “${intro.prompt}”.`,
    `I like that. Now choose one: ${first ?? 'tea'} or ${second ?? 'coffee'}?`,
    'Good answer. Shall we carry on in person?',
    'Pick a time under “We’re meeting” and I’ll be there, slightly early.',
  ];
  return lines[Math.floor((seq - 1) / 2) % (lines.length + 1)] ?? 'Ha! Save the rest for when we meet.';
}

/** Demo members enjoy every date, so answering yes always shows the celebration. */
export async function rateDatesYes({ api }: DemoMember): Promise<void> {
  const { items } = await api.listDates({ query: {} });
  for (const { id, scheduledAt, myAnswer, ratingClosed } of items) {
    if (myAnswer || ratingClosed || new Date(scheduledAt) > new Date()) continue;
    await api.rateDate({ params: { id }, body: { answer: 'yes' } });
  }
}

/** Reads, types and replies until the socket closes. */
export async function chatAs(member: DemoMember, isPlayer: (userId: string) => boolean): Promise<void> {
  const socket = await openSocket(member);
  const latest = new Map<string, Message>();

  async function answer(message: Message) {
    const { conversationId, senderId, seq: upTo } = message;
    if (!isPlayer(senderId)) return;
    socket.send({ type: 'delivered', conversationId, upTo });
    latest.set(conversationId, message);
    await sleep(READING_MS);
    socket.send({ type: 'read', conversationId, upTo });
    socket.send({ type: 'typing', conversationId });
    await sleep(TYPING_MS);
    // Several messages in a row get one reply.
    if (latest.get(conversationId) !== message) return;
    const body = replyTo(message, member.person);
    socket.send({ type: 'message.send', tempId: randomUUID(), conversationId, body });
  }

  try {
    const { items } = await member.api.listMatches({ query: { only: 'chatting' } });
    for (const { lastMessage, unreadCount } of items) {
      if (lastMessage && unreadCount > 0) void answer(lastMessage);
    }
    for await (const event of socket.events()) {
      if (event.type === 'message.new') void answer(event.message);
      if (event.type === 'date.changed') await rateDatesYes(member);
    }
  } finally {
    socket.close();
  }
}
