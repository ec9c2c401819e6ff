import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toTenths } from '@second-take/contract';
import type { Cut, Rendition } from '../../platform/media-ports';
import { thumbhashOf, writeWebp, type Pixels } from '../photos/pixels';
import { refusal } from '../refusals';
import { FILES, loudnessArguments, transcodeArguments } from './arguments';
import { MAX_HOLD_SEC, planIntro, type Clip, type IntroPlan } from './clip';
import { colourTable, needsColourTable } from './colour-table';
import { measureClip } from './probe';
import { runTool } from './run';

const SILENCE_LUFS = -70;
const POSTER_LONG_SIDE = 1280;

const lastFigure = (log: string, pattern: RegExp) => Number([...log.matchAll(pattern)].at(-1)?.[1]);

/** Null when the kept part is silent. */
async function measureLoudness(
  file: string,
  { audioStream, soundEndSec }: Clip,
  plan: IntroPlan,
): Promise<number | null> {
  if (audioStream === null || soundEndSec <= plan.startSec) return null;
  const { log } = await runTool('ffmpeg', loudnessArguments(file, audioStream, plan));
  const loudness = lastFigure(log, /^ +I: +(\S+) LUFS$/gm);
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

export async function renderIntro(file: string, outputFolder: string, cut: Cut): Promise<Rendition> {
  const clip = await measureClip(file);
  const plan = planIntro(clip, cut);
  const loudness = await measureLoudness(file, clip, plan);
  if (needsColourTable(clip.colour))
    await writeFile(join(outputFolder, FILES.colourTable), colourTable(clip.colour));

  const { output, log } = await runTool(
    'ffmpeg',
    transcodeArguments(file, clip, plan, loudness),
    outputFolder,
  );
  // ffmpeg also reports success when it could decode only the first part of a file.
  const isWhole = lastFigure(log, /^frame=(\d+)$/gm) / plan.frameRate >= plan.durationSec - MAX_HOLD_SEC;
  if (!isWhole) throw refusal('damaged');

  const poster = choosePoster(output, plan);
  const previewFile = join(outputFolder, 'poster.webp');
  await writeWebp(poster, POSTER_LONG_SIDE, previewFile);
  return {
    mainFile: join(outputFolder, FILES.intro),
    previewFile,
    width: plan.width,
    height: plan.height,
    thumbhash: await thumbhashOf(poster),
    durationSec: toTenths(plan.durationSec),
  };
}
