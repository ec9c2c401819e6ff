import { spawnSync } from 'node:child_process';
import { findFreePort } from '../free-port';
import { SetupError } from './run';

export function requireFfmpeg(): void {
  for (const tool of ['ffmpeg', 'ffprobe']) {
    if (spawnSync(tool, ['-version']).error) {
      throw new SetupError(
        `${tool} is not on your PATH. Install it: apt install ffmpeg, or brew install ffmpeg.`,
      );
    }
  }
}

export async function requirePort(port: number, host: string, setting: string): Promise<void> {
  await findFreePort(port, host).catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${setting} to another port.`
        : `Cannot listen on ${host}:${port} (${message}). Check HOST and ${setting}.`,
    );
  });
}
