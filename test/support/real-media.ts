import { execFile } from 'node:child_process';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

/** Repeats `source` to `durationSec` without re-encoding it, geotags the result, and returns its path. */
export async function loopClip(source: string, durationSec: number, outputDirectory: string) {
  const path = join(outputDirectory, `${basename(source)}.mov`);
  await promisify(execFile)('ffmpeg', [
    ...['-v', 'error', '-y', '-stream_loop', '-1', '-i', source],
    ...`-map 0:v:0 -map 0:a:0? -c copy -t ${durationSec} -metadata location=+48.8584+002.2945/`.split(' '),
    path,
  ]);
  return path;
}
