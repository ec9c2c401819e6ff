import { randomUUID } from 'node:crypto';
import type { WebSocket } from '@fastify/websocket';
import { type ServerEvent, SOCKET_CLOSE } from '@second-take/contract';
import type { Caller } from '../access';
import type { Clock } from '../ports';

const MAX_QUEUED_FRAMES = 16;
const MAX_UNSENT_BYTES = 512 * 1024;
const PING_AFTER_MS = 30_000;
const PONG_PATIENCE_MS = 30_000;
const CLOSE_PATIENCE_MS = 3000;

/** Never rejects. */
export type FrameHandler = (socket: MemberSocket, frame: string) => Promise<void>;

/** One device's connection. Its frames are handled one at a time, in order. */
export class MemberSocket {
  readonly id = randomUUID();
  readonly userId: string;
  readonly signInId: string;
  private readonly expiresAt: Date;
  private readonly frames: string[] = [];
  private working: Promise<void> | undefined;
  private accepting = true;
  private heardAt: number;
  private pingedAt: number | undefined;

  constructor(
    private readonly wire: WebSocket,
    caller: Caller,
    private readonly clock: Clock,
    private readonly handle: FrameHandler,
  ) {
    this.userId = caller.id;
    this.signInId = caller.signInId;
    this.expiresAt = caller.tokenExpiresAt;
    this.heardAt = clock.now().getTime();
    wire.on('message', (data: Buffer) => this.receive(data));
    wire.on('pong', () => this.noteAlive());
  }

  send(event: ServerEvent): void {
    this.sendText(JSON.stringify(event));
  }

  sendText(frame: string): void {
    this.enforceBounds(this.clock.now());
    if (this.wire.readyState === this.wire.OPEN) this.wire.send(frame);
  }

  /** Frames not yet begun are dropped; having no ack, they will be resent. */
  close(code: number): void {
    this.accepting = false;
    this.frames.length = 0;
    if (this.wire.readyState !== this.wire.OPEN) return;
    this.wire.close(code);
    setTimeout(() => this.wire.terminate(), CLOSE_PATIENCE_MS).unref();
  }

  /** Answers the frames already taken, then closes. */
  async drain(): Promise<void> {
    this.accepting = false;
    await this.working;
    this.close(SOCKET_CLOSE.restarting);
  }

  checkHealth(now: Date): void {
    this.enforceBounds(now);
    if (this.pingedAt !== undefined) {
      if (now.getTime() - this.pingedAt > PONG_PATIENCE_MS) this.wire.terminate();
    } else if (now.getTime() - this.heardAt > PING_AFTER_MS) {
      this.pingedAt = now.getTime();
      this.wire.ping();
    }
  }

  private enforceBounds(now: Date): void {
    if (this.wire.bufferedAmount > MAX_UNSENT_BYTES) this.wire.terminate();
    else if (now.getTime() >= this.expiresAt.getTime()) this.close(SOCKET_CLOSE.tokenExpired);
  }

  private noteAlive(): void {
    this.heardAt = this.clock.now().getTime();
    this.pingedAt = undefined;
  }

  private receive(data: Buffer): void {
    this.noteAlive();
    this.enforceBounds(this.clock.now());
    if (!this.accepting) return;
    // Not reading makes TCP hold the sender back, which bounds the queue and loses nothing.
    if (this.frames.push(data.toString()) >= MAX_QUEUED_FRAMES) this.wire.pause();
    this.working ??= this.work();
  }

  private async work(): Promise<void> {
    for (let frame = this.frames.shift(); frame !== undefined; frame = this.frames.shift()) {
      await this.handle(this, frame);
    }
    this.working = undefined;
    if (this.wire.isPaused) this.wire.resume();
  }
}
