import { execFile, type ChildProcess } from 'node:child_process';
import { refusal } from '../refusals';

const TIME_LIMIT_MS = { ffprobe: 60_000, ffmpeg: 10 * 60_000 };
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const EXIT_ON_SIGNAL = 255;
const MACHINE_FAULT =
  /No space left|Disk quota|Cannot allocate memory|Resource temporarily|No such file|Unknown encoder|No such filter/;

const running = new Set<ChildProcess>();

export function killRunningTools(): void {
  for (const child of running) child.kill('SIGKILL');
}

/** Rejects with a refusal when the tool gave up on the file, and with a plain error when the machine is at fault. */
export function runTool(
  tool: keyof typeof TIME_LIMIT_MS,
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
        timeout: TIME_LIMIT_MS[tool],
        killSignal: 'SIGKILL',
      },
      (error: (Error & { code?: unknown }) | null, output, stderr) => {
        running.delete(child);
        const log = stderr.toString();
        if (!error) resolve({ output, log });
        else if (child.killed) reject(refusal('too_slow'));
        else if (typeof error.code !== 'number' || error.code === EXIT_ON_SIGNAL || MACHINE_FAULT.test(log))
          reject(error);
        else reject(refusal('damaged'));
      },
    );
    running.add(child);
  });
}
