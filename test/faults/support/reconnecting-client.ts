import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@second-take/contract';
import { createApiClient } from '../../../dev/server/api-client';
import type { Member } from '../../support/members';
import { openSocket, type SocketClient } from '../../support/socket-client';

const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 30_000;

async function retryUntilSuccess<Result>(operation: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/**
 * Follows the client side of the protocol: it resends what is unacknowledged, and fetches history only after
 * a reconnect, so a lost event stays missing unless the server closes the socket.
 */
export class ReconnectingClient {
  readonly closeCodes: number[] = [];
  private readonly sockets: SocketClient[] = [];
  private readonly fetchedMessages: Message[] = [];
  private reconnection: Promise<void> | undefined;
  private isStopped = false;

  /** `getServerUrl` simulates a load balancer: it is called for each connection and request. */
  constructor(
    private readonly getServerUrl: () => string,
    private readonly member: Member,
    private readonly conversationId: string,
  ) {}

  async connect() {
    const socket = await retryUntilSuccess(() => openSocket({ url: this.getServerUrl() }, this.member));
    this.sockets.push(socket);
    await retryUntilSuccess(() => this.fetchMissedMessages());
    void socket.closed.then((closeCode) => {
      this.closeCodes.push(closeCode);
      if (!this.isStopped) this.reconnection = this.connect();
    });
  }

  async disconnect() {
    this.isStopped = true;
    await this.reconnection;
    await this.sockets.at(-1).close();
  }

  /** Sends `bodies` without waiting between them, each with its body as `tempId`, until all are acknowledged. */
  async sendMessages(bodies: string[]) {
    const unacknowledged = new Set(bodies);
    const sendMessage = async (body: string) => {
      await this.sockets.at(-1).say(this.conversationId, body, body);
      unacknowledged.delete(body);
    };
    await retryUntilSuccess(async () => {
      const results = await Promise.allSettled([...unacknowledged].map(sendMessage));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    });
  }

  sendLike(toUserId: string) {
    return retryUntilSuccess(() => this.createApiClient().swipe({ body: { toUserId, action: 'like' } }));
  }

  /** Every message known from acks, events and history fetches, in `seq` order. */
  listMessages(): Message[] {
    const events = this.sockets.flatMap((socket) => socket.events);
    const pushedMessages = events.flatMap((event) => ('message' in event ? event.message : []));
    const messagesById = new Map(
      [...pushedMessages, ...this.fetchedMessages].map((message) => [message.id, message]),
    );
    return [...messagesById.values()].sort((first, second) => first.seq - second.seq);
  }

  private createApiClient() {
    return createApiClient(this.getServerUrl(), { token: this.member.token });
  }

  private async fetchMissedMessages() {
    const contiguousCount = this.listMessages().filter(({ seq }, index) => seq === index + 1).length;
    const { items, hasMore } = await this.createApiClient().listMessages({
      params: { id: this.conversationId },
      query: { after: contiguousCount },
    });
    this.fetchedMessages.push(...items);
    if (hasMore) await this.fetchMissedMessages();
  }
}
