import { readFile } from 'node:fs/promises';
import { ffmpegFile, fileOf } from '../../../support/media-fixtures';
import { createPattern } from './pattern';

export const ENCODERS = {
  h264: '-c:v libx264 -preset ultrafast -c:a aac -aac_coder fast',
  hevc: '-c:v libx265 -preset ultrafast -x265-params log-level=none:pools=none -tag:v hvc1 -c:a pcm_s16le',
  vp8: '-c:v libvpx -deadline realtime -c:a libopus -compression_level 0',
};

/** Like MediaRecorder's WebM, it declares no duration. */
export const BROWSER_WEBM = { container: 'webm', encoder: ENCODERS.vp8, outputOptions: '-live 1' };
export const BROWSER_MP4 = { container: 'mp4', outputOptions: '-g 10 -movflags frag_keyframe+empty_moov' };

export const COLOUR_SPACES = {
  bt709: { primaries: 'bt709', transfer: 'iec61966-2-1', matrix: 'bt709', range: 'tv', format: 'yuv420p' },
  p3: {
    primaries: 'smpte432',
    transfer: 'iec61966-2-1',
    matrix: 'smpte170m',
    range: 'pc',
    format: 'yuv420p',
  },
  bt601: {
    primaries: 'bt709',
    transfer: 'iec61966-2-1',
    matrix: 'smpte170m',
    range: 'pc',
    format: 'yuv420p',
  },
  hlg: {
    primaries: 'bt2020',
    transfer: 'arib-std-b67',
    matrix: 'bt2020nc',
    range: 'tv',
    format: 'yuv420p10le',
  },
  pq: { primaries: 'bt2020', transfer: 'smpte2084', matrix: 'bt2020nc', range: 'tv', format: 'yuv420p10le' },
};

/** The a, b, c and d entries of an MP4 track's display matrix, and the filter that it undoes. */
export const ORIENTATIONS = {
  'rotated 90°': { matrix: [0, 1, -1, 0], filter: 'transpose=cclock' },
  'rotated 180°': { matrix: [-1, 0, 0, -1], filter: 'hflip,vflip' },
  'rotated 270°': { matrix: [0, -1, 1, 0], filter: 'transpose=clock' },
  'rotated and mirrored': { matrix: [0, 1, 1, 0], filter: 'transpose=cclock_flip' },
};

/** Patches the `tkhd` box, because ffmpeg's options for this differ between its versions. */
async function setDisplayMatrix(path: string, matrix: number[]) {
  const bytes = await readFile(path);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 4, 12, 16].forEach((offset, index) =>
    bytes.writeInt32BE(matrix[index] * 0x10000, matrixOffset + offset),
  );
  return fileOf(bytes, 'mov');
}

/** The path of a clip that a correct player shows as the upright pattern. `audio` is a lavfi source. */
export async function createPatternClip({
  width = 96,
  height = 160,
  durationSec = 15,
  frameRate = 10,
  container = 'mov',
  encoder = ENCODERS.h264,
  colourSpace = COLOUR_SPACES.bt709,
  orientation = null as { matrix: number[]; filter: string } | null,
  audio = 'sine=440:sample_rate=16000' as string | null,
  filter = 'null',
  outputOptions = '',
} = {}) {
  const { primaries, transfer, matrix, range, format } = colourSpace;
  const filters = [
    orientation?.filter ?? 'null',
    `format=gbrp,zscale=pin=bt709:tin=iec61966-2-1:p=${primaries}:t=${transfer}:m=${matrix}:r=${range}:npl=203`,
    `format=${format},loop=-1:1`,
    filter,
  ];
  const options = [
    audio ? `-f lavfi -i ${audio}` : '',
    `-vf ${filters.join(',')} -t ${durationSec} ${encoder}`,
    `-color_primaries ${primaries} -color_trc ${transfer} -colorspace ${matrix} -color_range ${range}`,
    outputOptions,
  ];
  const pattern = await fileOf(await createPattern(width, height), 'png');
  const path = await ffmpegFile(container, [
    ...['-framerate', String(frameRate), '-i', pattern],
    ...options.join(' ').trim().split(' '),
  ]);
  return orientation ? setDisplayMatrix(path, orientation.matrix) : path;
}
