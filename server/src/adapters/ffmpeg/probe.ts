import { z } from 'zod';
import { isMediaDataTruncated } from '../iso-boxes';
import { createRefusal } from '../refusals';
import { kindBySignature } from '../signature';
import { buildProbeArguments } from './arguments';
import type { Clip } from './clip';
import { PIXEL_LIMIT_ERROR, runTool } from './run';

const FOUR_K = { side: 4096, pixels: 4096 * 2304 };
const CUT_SHORT = /partial file|File ended prematurely/;
const DECODABLE_SOUND = /^(aac|opus|vorbis|mp[23]|flac|alac|e?ac3|amr_[nw]b|(ad)?pcm_\w+)$/;

const Seconds = z.coerce.number().optional();
const Tag = z.string().optional();

const Report = z.object({
  format: z.object({ start_time: Seconds }),
  packets: z
    .array(
      z.object({ stream_index: z.number(), pts_time: Seconds, duration_time: Seconds, flags: z.string() }),
    )
    .default([]),
  streams: z.array(
    z.object({
      index: z.number(),
      codec_type: Tag,
      codec_name: Tag,
      width: z.number().default(0),
      height: z.number().default(0),
      sample_aspect_ratio: z.string().default('1:1'),
      color_range: Tag,
      color_space: Tag,
      color_transfer: Tag,
      color_primaries: Tag,
      start_time: Seconds,
      duration: Seconds,
      disposition: z.object({ attached_pic: z.number() }),
      side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
    }),
  ),
});
type Report = z.infer<typeof Report>;
type Stream = Report['streams'][number];

async function probe(file: string, depth: 'headers' | 'packets') {
  if ((await kindBySignature(file)) !== 'video') throw createRefusal('not_a_video');
  if (await isMediaDataTruncated(file)) throw createRefusal('damaged');
  const { output, log } = await runTool('ffprobe', buildProbeArguments(file, depth));
  if (log.includes(PIXEL_LIMIT_ERROR)) throw createRefusal('over_4k');
  if (CUT_SHORT.test(log)) throw createRefusal('damaged');

  const report = Report.parse(JSON.parse(output.toString()));
  const video = report.streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!video?.codec_name) throw createRefusal('not_a_video');
  const { width, height } = video;
  if (width === 0 || height === 0) throw createRefusal('damaged');
  if (Math.max(width, height) > FOUR_K.side || width * height > FOUR_K.pixels) throw createRefusal('over_4k');
  return { report, video };
}

export async function inspectVideo(file: string): Promise<void> {
  await probe(file, 'headers');
}

/** From the packets, because browsers write no duration and headers claim rates such as 1,000 a second. */
function timingOf(stream: Stream, { packets, format }: Report) {
  const shown = packets
    .filter(({ stream_index, flags }) => stream_index === stream.index && !flags.includes('D'))
    .flatMap(({ pts_time, duration_time }) =>
      pts_time === undefined ? [] : { at: pts_time, length: duration_time ?? 0 },
    )
    .sort((a, b) => a.at - b.at);
  const gaps = shown
    .slice(1)
    .map(({ at }, index) => at - (shown[index]?.at ?? at))
    .sort((a, b) => a - b);
  // The mean of the middle gaps ignores stalls, and evens out timestamps that were rounded to milliseconds.
  const outliers = Math.floor(gaps.length / 10);
  const usual = gaps.slice(outliers, gaps.length - outliers);
  const gapSec = usual.reduce((sum, gap) => sum + gap / usual.length, 0);

  const last = shown.at(-1);
  const measuredEnd = last ? last.at + Math.max(last.length, gapSec) : 0;
  const declaredEnd = stream.duration ? (stream.start_time ?? 0) + stream.duration : measuredEnd;
  return { gapSec, endSec: declaredEnd - (format.start_time ?? 0), missingSec: declaredEnd - measuredEnd };
}

function sizeOnScreen({ width, height, sample_aspect_ratio, side_data_list }: Stream) {
  const [across, down] = sample_aspect_ratio.split(':').map(Number);
  const shownWidth = across && down ? (width * across) / down : width;
  const onItsSide = side_data_list.some(({ rotation = 0 }) => Math.abs(Math.abs(rotation % 180) - 90) <= 1);
  return onItsSide ? { width: height, height: shownWidth } : { width: shownWidth, height };
}

export async function measureClip(file: string): Promise<Clip> {
  const { report, video } = await probe(file, 'packets');
  // An iPhone 16 adds a spatial track that ffmpeg cannot decode.
  const audio = report.streams.find(({ codec_name = '' }) => DECODABLE_SOUND.test(codec_name));
  const picture = timingOf(video, report);
  if (picture.missingSec > 1) throw createRefusal('damaged');
  const soundEndSec = audio ? timingOf(audio, report).endSec : 0;

  return {
    ...sizeOnScreen(video),
    videoStream: video.index,
    audioStream: audio && soundEndSec > 0 ? audio.index : null,
    colour: {
      range: video.color_range,
      matrix: video.color_space,
      transfer: video.color_transfer,
      primaries: video.color_primaries,
    },
    frameRate: 1 / picture.gapSec,
    pictureEndSec: picture.endSec,
    soundEndSec,
  };
}
