import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toTenths } from '@second-take/contract';
import type { Cut, Rendition } from '../../platform/media-ports';
import { thumbhashOf, writeWebp, type Pixels } from '../photos/pixels';
import { createRefusal } from '../refusals';
import { FILES, buildLoudnessArguments, buildTranscodeArguments } from './arguments';
import { MAX_HOLD_SEC, planIntro, type Clip, type IntroPlan } from './clip';
import { colourTable, needsColourTable } from './colour-table';
import { measureClip } from './probe';
import { runTool } from './run';

const SILENCE_LUFS = -70;
const POSTER_LONG_SIDE = 1280;

const parseLastNumber = (text: string, pattern: RegExp) => Number([...text.matchAll(pattern)].at(-1)?.[1]);

/** Null when the kept part is silent. */
async function measureLoudness(
  file: string,
  { audioStream, soundEndSec }: Clip,
  plan: IntroPlan,
): Promise<number | null> {
  if (audioStream === null || soundEndSec <= plan.startSec) return null;
  const { output } = await runTool('ffmpeg', buildLoudnessArguments(file, audioStream, plan));
  const loudness = parseLastNumber(output.toString(), /^lavfi\.r128\.I=(\S+)$/gm);
  return loudness > SILENCE_LUFS ? loudness : null;
}

function brightnessOf(frame: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < frame.length; offset += 101) sum += frame.readUInt8(offset);
  return sum;
}

/** The opening frame, so that playback starts without a jump, unless the camera was still waking up. */
function choosePoster(stills: Buffer, { width, height }: IntroPlan): Pixels {
  const opening = stills.subarray(0, width * height * 3);
  const later = stills.subarray(opening.length);
  return {
    data: brightnessOf(opening) < brightnessOf(later) / 2 ? later : opening,
    info: { width, height, channels: 3 },
  };
}

export async function renderIntro(file: string, outputDirectory: string, cut: Cut): Promise<Rendition> {
  const clip = await measureClip(file);
  const plan = planIntro(clip, cut);
  const loudness = await measureLoudness(file, clip, plan);
  if (needsColourTable(clip.colour))
    await writeFile(join(outputDirectory, FILES.colourTable), colourTable(clip.colour));

  const { output, log } = await runTool(
    'ffmpeg',
    buildTranscodeArguments(file, clip, plan, loudness),
    outputDirectory,
  );
  // ffmpeg also reports success when it could decode only the first part of a file.
  const isWhole = parseLastNumber(log, /^frame=(\d+)$/gm) / plan.frameRate >= plan.durationSec - MAX_HOLD_SEC;
  if (!isWhole) throw createRefusal('damaged');

  const poster = choosePoster(output, plan);
  const previewFile = join(outputDirectory, 'poster.webp');
  await writeWebp(poster, POSTER_LONG_SIDE, previewFile);
  return {
    mainFile: join(outputDirectory, FILES.intro),
    previewFile,
    width: plan.width,
    height: plan.height,
    thumbhash: await thumbhashOf(poster),
    durationSec: toTenths(plan.durationSec),
  };
}
