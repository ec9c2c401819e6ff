import { execFile, type ChildProcess } from 'node:child_process';
import { createRefusal } from '../refusals';

const TIMEOUT_MS = { ffprobe: 60_000, ffmpeg: 10 * 60_000 };
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const LOG_TAIL_LENGTH = 2000;
export const PIXEL_LIMIT_ERROR = 'exceeds specified max pixel count';
const EXIT_ON_SIGNAL = 255;
const SYSTEM_ERROR =
  /No space left|Disk quota|Cannot allocate memory|Resource temporarily|No such file|Unknown encoder|No such filter/;

const running = new Set<ChildProcess>();

export function killRunningTools(): void {
  for (const child of running) child.kill('SIGKILL');
}

/** Rejects with `UnusableMedia` when the input file is the cause, and with a retryable error otherwise. */
export function runTool(
  tool: keyof typeof TIMEOUT_MS,
  args: string[],
  cwd?: string,
): Promise<{ output: Buffer; log: string }> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      tool,
      args,
      {
        cwd,
        encoding: 'buffer',
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: TIMEOUT_MS[tool],
        killSignal: 'SIGKILL',
      },
      (error: (Error & { code?: unknown }) | null, output, stderr) => {
        running.delete(child);
        const log = stderr.toString();
        if (!error) resolve({ output, log });
        else if (child.killed) reject(createRefusal('too_slow'));
        else if (typeof error.code !== 'number' || error.code === EXIT_ON_SIGNAL || SYSTEM_ERROR.test(log))
          reject(error);
        else
          reject(
            createRefusal(
              log.includes(PIXEL_LIMIT_ERROR) ? 'over_4k' : 'damaged',
              log.slice(-LOG_TAIL_LENGTH),
            ),
          );
      },
    );
    running.add(child);
  });
}
