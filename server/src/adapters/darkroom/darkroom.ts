import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { UnusableMedia } from '../../platform/media-ports';
import type { Outcome, Tasks } from './darkroom-process';

const IDLE_MS = 10 * 60_000;

interface Waiter {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/**
 * A low-priority child process that decodes members' files, so that neither its load nor its crash reaches
 * a request. It starts on first use, and holds this process open only while a task is running.
 */
export class Darkroom {
  private child: ChildProcess | null = null;
  private readonly waiters = new Map<number, Waiter>();
  private nextId = 0;
  private idleTimer?: NodeJS.Timeout;

  run<Name extends keyof Tasks>(name: Name, ...args: Parameters<Tasks[Name]>): ReturnType<Tasks[Name]> {
    const child = (this.child ??= this.start());
    const id = this.nextId++;
    clearTimeout(this.idleTimer);
    child.ref();
    return new Promise((resolve, reject) => {
      this.waiters.set(id, { resolve, reject });
      child.send({ id, name, args });
    }) as ReturnType<Tasks[Name]>;
  }

  close(cause?: unknown): void {
    if (this.child?.connected) this.child.disconnect();
    this.child = null;
    clearTimeout(this.idleTimer);
    for (const waiter of this.waiters.values()) waiter.reject(new Error('The darkroom stopped.', { cause }));
    this.waiters.clear();
  }

  private start(): ChildProcess {
    // The entry lies beside this module both as source and as a bundle.
    const entry = new URL(`darkroom-process${extname(import.meta.url)}`, import.meta.url);
    const child = fork(entry, { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    const onEnd = (cause: unknown) => {
      if (this.child === child) this.close(cause);
    };
    child.on('message', (outcome: Outcome) => this.settle(outcome));
    child.on('error', onEnd).on('exit', (code, signal) => onEnd(signal ?? code));
    child.channel?.unref();
    return child;
  }

  private settle({ id, value, failure, fault }: Outcome): void {
    const waiter = this.waiters.get(id);
    if (!waiter) return;
    this.waiters.delete(id);
    if (failure) waiter.reject(new UnusableMedia(failure));
    else if (fault) waiter.reject(new Error(fault));
    else waiter.resolve(value);

    if (this.waiters.size > 0) return;
    this.child?.unref();
    this.idleTimer = setTimeout(() => this.close(), IDLE_MS).unref();
  }
}
