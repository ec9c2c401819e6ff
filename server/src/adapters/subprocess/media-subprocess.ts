import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { UnusableMedia } from '../../platform/media-ports';
import type { TaskResponse, Tasks } from './media-subprocess-entry';

interface PendingTask {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/**
 * A low-priority child process that decodes members' files, so that neither its load nor its crash reaches
 * a request. It starts on first use, and keeps the parent's event loop alive only while a task is running.
 */
export class MediaSubprocess {
  private child: ChildProcess | null = null;
  private readonly pendingTasks = new Map<number, PendingTask>();
  private nextId = 0;

  runTask<Name extends keyof Tasks>(name: Name, ...args: Parameters<Tasks[Name]>): ReturnType<Tasks[Name]> {
    const child = (this.child ??= this.startChild());
    const id = this.nextId++;
    child.ref();
    return new Promise((resolve, reject) => {
      this.pendingTasks.set(id, { resolve, reject });
      child.send({ id, name, args });
    }) as ReturnType<Tasks[Name]>;
  }

  close(cause?: unknown): void {
    if (this.child?.connected) this.child.disconnect();
    this.child = null;
    const error = new Error('The media subprocess exited before the task finished.', { cause });
    for (const task of this.pendingTasks.values()) task.reject(error);
    this.pendingTasks.clear();
  }

  private startChild(): ChildProcess {
    // The entry is in this module's directory both as source and as a bundle.
    const entry = new URL(`media-subprocess-entry${extname(import.meta.url)}`, import.meta.url);
    const child = fork(entry, { stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    const handleExit = (cause: unknown) => {
      if (this.child === child) this.close(cause);
    };
    child.on('message', (response: TaskResponse) => this.handleResponse(response));
    child.on('error', handleExit).on('exit', (code, signal) => handleExit(signal ?? code));
    child.channel?.unref();
    return child;
  }

  private handleResponse({ id, value, error, failure }: TaskResponse): void {
    const task = this.pendingTasks.get(id);
    if (!task) return;
    this.pendingTasks.delete(id);
    if (this.pendingTasks.size === 0) this.child?.unref();

    if (failure) task.reject(new UnusableMedia(failure, { cause: error }));
    else if (error) task.reject(new Error(error));
    else task.resolve(value);
  }
}
