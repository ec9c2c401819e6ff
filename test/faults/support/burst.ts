import { LIMITS } from '@second-take/contract';
import { expect } from 'vitest';
import { addCouple } from '../../support/couple';
import { addMember } from '../../support/members';
import type { TestServer } from '../../support/server';
import { ReconnectingClient } from './reconnecting-client';

const ROUND_COUNT = 4;
const MESSAGES_PER_ROUND = 10;
const LIKES_PER_ROUND = 4;
const LIKE_COUNT = ROUND_COUNT * LIKES_PER_ROUND;

const createBodies = (prefix: string) =>
  Array.from({ length: ROUND_COUNT * MESSAGES_PER_ROUND }, (_, index) => `${prefix} ${index}`);

const sliceRound = <Item>(items: Item[], round: number, size: number) =>
  items.slice(round * size, (round + 1) * size);

export type Burst = Awaited<ReturnType<typeof runBurst>>;

interface BurstOptions {
  getAnaUrl: () => string;
  getBenUrl: () => string;
  injectFault: () => Promise<unknown>;
}

/**
 * Ana and Ben message each other while Ana likes members who already like her. `injectFault` runs with the
 * second round in flight. Resolves when everything has been acknowledged.
 */
export async function runBurst(server: TestServer, { getAnaUrl, getBenUrl, injectFault }: BurstOptions) {
  const { ana, ben, conversationId } = await addCouple(server);
  const likerIds: string[] = [];
  while (likerIds.length < LIKE_COUNT) {
    const liker = await addMember(server);
    await liker.api.swipe({ body: { toUserId: ana.id, action: 'like' } });
    likerIds.push(liker.id);
  }
  const anaClient = new ReconnectingClient(getAnaUrl, ana, conversationId);
  const benClient = new ReconnectingClient(getBenUrl, ben, conversationId);
  const senders = [
    { id: ana.id, client: anaClient, bodies: createBodies('ana') },
    { id: ben.id, client: benClient, bodies: createBodies('ben') },
  ];
  await Promise.all([anaClient.connect(), benClient.connect()]);

  for (let round = 0; round < ROUND_COUNT; round++) {
    const likes = sliceRound(likerIds, round, LIKES_PER_ROUND).map((id) => anaClient.sendLike(id));
    const messages = senders.map(({ client, bodies }) =>
      client.sendMessages(sliceRound(bodies, round, MESSAGES_PER_ROUND)),
    );
    const operations = [...likes, ...messages];
    if (round === 1) await Promise.race(operations).then(injectFault);
    await Promise.all(operations);
  }
  return { server, ana, ben, conversationId, likerIds, senders, anaClient, benClient };
}

export async function disconnectClients({ senders }: Burst) {
  await Promise.all(senders.map(({ client }) => client.disconnect()));
}

const loadStoredMessages = ({ server, conversationId }: Burst) =>
  server.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .orderBy('seq')
    .execute();

export async function expectMessagesStoredOnceInOrder(burst: Burst) {
  const storedMessages = await loadStoredMessages(burst);
  for (const { id, bodies } of burst.senders) {
    expect(storedMessages.filter(({ senderId }) => senderId === id).map(({ body }) => body)).toEqual(bodies);
  }
  expect(storedMessages.at(-1).seq).toBe(storedMessages.length);
}

export async function expectClientsHaveEveryMessage(burst: Burst) {
  const expectedIds = (await loadStoredMessages(burst)).map(({ id }) => id);
  for (const { client } of burst.senders) {
    await expect.poll(() => client.listMessages().map(({ id }) => id)).toEqual(expectedIds);
  }
}

export async function expectEveryLikeMatchedOnce({ ana, ben, likerIds }: Burst) {
  const { items } = await ana.api.listMatches({ query: {} });
  expect(items.map(({ profile }) => profile.userId).sort()).toEqual([ben.id, ...likerIds].sort());
}

export async function expectEveryLikeChargedOnce({ ana }: Burst) {
  expect((await ana.api.getMe()).likesLeft).toBe(LIMITS.dailyLikes - LIKE_COUNT);
}
