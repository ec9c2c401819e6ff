import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import sharp from 'sharp';

const runProgram = (program: string, args: string[]) =>
  promisify(execFile)(program, args, { encoding: 'buffer', maxBuffer: 64 * 1024 * 1024 });

export async function downloadFile(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function fetchStatus(url: string) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

/** `source` is a path or the URL of a test server, here and below. */
export async function probeVideo(source: string) {
  const args = ['-v', 'error', '-of', 'json', '-show_streams', '-show_format', source];
  const { streams, format } = JSON.parse((await runProgram('ffprobe', args)).stdout.toString());
  const findStream = (type: string) => streams.find(({ codec_type }) => codec_type === type);
  return { streams, format, video: findStream('video'), audio: findStream('audio') };
}

/** The frame at `timeSec` as a PNG. */
export async function extractFrame(source: string, timeSec = 0) {
  const filters = 'scale=flags=accurate_rnd+full_chroma_int,format=rgb24';
  const output = ['-vf', filters, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-'];
  return (await runProgram('ffmpeg', ['-ss', String(timeSec), '-i', source, ...output])).stdout;
}

export async function measureLoudnessLufs(source: string) {
  const args = ['-i', source, '-vn', '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'];
  const { stderr } = await runProgram('ffmpeg', args);
  return Number([...stderr.toString().matchAll(/I: +(\S+) LUFS/g)].at(-1)?.[1]);
}

const STRUCTURAL_TAGS = [
  'major_brand',
  'minor_version',
  'compatible_brands',
  'language',
  'handler_name',
  'vendor_id',
  'encoder',
];

/** The tags, side data and data streams in a `probeVideo` result, except the tags that every MP4 has. */
export function listVideoMetadata({ streams, format }) {
  return [
    ...[format, ...streams].flatMap(({ tags = {} }) => Object.keys(tags)),
    ...streams.flatMap(({ side_data_list = [] }) => side_data_list.map((entry) => entry.side_data_type)),
    ...streams.map(({ codec_type }) => codec_type).filter((type) => type !== 'video' && type !== 'audio'),
  ].filter((name) => !STRUCTURAL_TAGS.includes(name));
}

export async function listImageMetadata(image: Buffer) {
  const metadata = await sharp(image).metadata();
  return ['exif', 'icc', 'iptc', 'xmp', 'orientation', 'comments'].filter((name) => name in metadata);
}

/** The sorted names of all files under `directory` that start with `prefix`. */
export async function listFiles(directory: string, prefix = '') {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.name.startsWith(prefix))
    .map(({ name }) => name)
    .sort();
}
