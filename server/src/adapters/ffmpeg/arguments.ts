import { MAX_HOLD_SEC, type Clip, type IntroPlan } from './clip';
import { needsColourTable } from './colour-table';

/** Relative to ffmpeg's working directory, so that no path needs escaping inside a filter. */
export const FILES = { colourTable: 'colour.cube', intro: 'intro.mp4' };

const MAX_DECODED_PIXELS = 4096 * 2560;
const FULL_HD_PIXELS = 1920 * 1080;
const TARGET_LUFS = -16;
/** More than this would only turn a quiet room into hiss. */
const MAX_GAIN_DB = 30;
const MONO = 'aformat=sample_fmts=fltp:channel_layouts=mono:sample_rates=48000';

const MATRICES: Record<string, string | undefined> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
};

const toArguments = (values: Record<string, string | number>) =>
  Object.entries(values).flatMap(([name, value]) => [`-${name}`, String(value)]);

/** Without these limits, a playlist uploaded as a video could make ffmpeg read other files or URLs. */
const buildConfinedInput = (file: string) =>
  toArguments({
    protocol_whitelist: 'file',
    format_whitelist: 'mov,matroska',
    max_pixels: MAX_DECODED_PIXELS,
    i: `file:${file}`,
  });

const buildCutInput = (file: string, { startSec, durationSec }: IntroPlan) => [
  ...['-nostdin', '-nostats', '-v', 'error'],
  ...toArguments({ ...(startSec > 0 && { ss: startSec.toFixed(3) }), t: durationSec.toFixed(3) }),
  ...buildConfinedInput(file),
];

export function buildProbeArguments(file: string, depth: 'headers' | 'packets'): string[] {
  const packets = depth === 'packets' ? ':packet=stream_index,pts_time,duration_time,flags' : '';
  return [
    '-show_streams',
    ...toArguments({ v: 'error', of: 'json=compact=1', show_entries: `format=start_time${packets}` }),
    ...buildConfinedInput(file),
  ];
}

/**
 * Prints the running integrated loudness to stdout. The filter's own summary needs the `info` log level, at
 * which ffmpeg also prints the input's GPS tags, and a failure would copy them into the server's log.
 */
export function buildLoudnessArguments(file: string, audioStream: number, plan: IntroPlan): string[] {
  const filters = `${MONO},ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-`;
  return [
    ...buildCutInput(file, plan),
    ...toArguments({ map: `0:${audioStream}`, af: filters, f: 'null' }),
    '-',
  ];
}

/** The rate is set before scaling and the colour changed after it, so each step has the least to do. */
function buildVideoFilters({ colour, ...source }: Clip, { width, height, frameRate }: IntroPlan): string {
  // What players assume for a file that declares no matrix.
  const assumedMatrix = Math.min(source.width, source.height) >= 720 ? 'bt709' : 'bt601';
  const from = `in_range=${colour.range === 'pc' ? 'pc' : 'tv'}:in_color_matrix=${MATRICES[colour.matrix ?? ''] ?? assumedMatrix}`;
  const to = 'out_range=tv:out_color_matrix=bt709';
  const resize = `scale=${width}:${height}:flags=bicubic:${from}`;
  return [
    `fps=${frameRate}:start_time=0`,
    // lut3d has SIMD code for planar floats, which is four times faster than its code for 10-bit pixels.
    needsColourTable(colour)
      ? `${resize},format=gbrpf32le,lut3d=${FILES.colourTable},scale=${to}`
      : `${resize}:${to}`,
    'format=yuv420p,setsar=1,sidedata=delete',
    'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    `tpad=stop_mode=clone:stop_duration=${MAX_HOLD_SEC}`,
  ].join(',');
}

function buildAudioOutput(audioStream: number, loudnessLufs: number): string[] {
  const gainDb = Math.min(TARGET_LUFS - loudnessLufs, MAX_GAIN_DB);
  return toArguments({
    map: `0:${audioStream}`,
    af: `aresample=async=1:first_pts=0,${MONO},volume=${gainDb.toFixed(1)}dB,alimiter=limit=0.84:level=0`,
    'c:a': 'aac',
    aac_coder: 'fast',
    'b:a': '64k',
  });
}

/** One thread uses the least CPU, but cannot keep up with the encoder for HDR or for more than 1080p. */
function getDecodeThreadCount({ width, height, colour }: Clip): number {
  return needsColourTable(colour) || width * height > FULL_HD_PIXELS ? 4 : 1;
}

/** Writes the intro, and prints its frames at 0 s and 1 s as raw RGB for the poster. */
export function buildTranscodeArguments(
  file: string,
  clip: Clip,
  plan: IntroPlan,
  loudnessLufs: number | null,
): string[] {
  const stills = `trim=end_frame=${plan.frameRate + 1},framestep=${plan.frameRate},scale=in_color_matrix=bt709:flags=accurate_rnd+full_chroma_int,format=rgb24`;
  const threadCount = getDecodeThreadCount(clip);
  return [
    ...toArguments({ progress: 'pipe:2', filter_complex_threads: threadCount, threads: threadCount }),
    ...buildCutInput(file, plan),
    ...toArguments({
      filter_complex: `[0:${clip.videoStream}]${buildVideoFilters(clip, plan)},split[intro][copy];[copy]${stills}[stills]`,
    }),
    ...toArguments({
      map: '[intro]',
      'c:v': 'libx264',
      threads: 2,
      preset: 'veryfast',
      crf: 22.7,
      // Cheaper analysis than the preset's, but a longer lookahead, which saves bytes on a static background.
      'x264-params': 'subme=1:me=dia:weightp=0:b-adapt=0:scenecut=0:psy=0:rc-lookahead=30',
      // With the audio, even a 15 s clip that drains the whole buffer stays under 1.4 Mbit/s.
      maxrate: '1200k',
      bufsize: '1800k',
      // Removes the SEI units, which hold encoder metadata.
      'bsf:v': 'filter_units=remove_types=6',
    }),
    ...(clip.audioStream === null || loudnessLufs === null
      ? []
      : buildAudioOutput(clip.audioStream, loudnessLufs)),
    ...toArguments({
      t: plan.durationSec.toFixed(3),
      map_metadata: -1,
      map_chapters: -1,
      fflags: '+bitexact',
      flags: '+bitexact',
      movflags: '+faststart',
    }),
    FILES.intro,
    ...toArguments({ map: '[stills]', 'frames:v': 2, f: 'rawvideo' }),
    'pipe:1',
  ];
}
