import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { toTenths } from '@second-take/contract';
import { planIntro } from '../../../server/src/adapters/ffmpeg/clip';
import { measureClip } from '../../../server/src/adapters/ffmpeg/probe';
import { runTool } from '../../../server/src/adapters/ffmpeg/run';
import { type Pixels, thumbhashOf, writeWebp } from '../../../server/src/adapters/photos/pixels';
import type { FaceDetector, Rendition } from '../../../server/src/platform/media-ports';

/** Where every drawn photo has its face. */
export const DRAWN_FACE = { x: 0.52, y: 0.45 };

/** The real detector finds no face in a drawing. */
export const approvingDetector: FaceDetector = { findFace: () => Promise.resolve(DRAWN_FACE) };

/** A drawn intro is fit to serve as it is, and transcoding them all would add a minute to the first start. */
export async function renderDrawnIntro(file: string, outputFolder: string): Promise<Rendition> {
  const { width, height, durationSec } = planIntro(await measureClip(file), { startSec: null, endSec: null });
  const firstFrame = ['-i', file, '-frames:v', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'];
  const { output } = await runTool('ffmpeg', firstFrame);
  const poster: Pixels = { data: output, info: { width, height, channels: 3 } };

  const mainFile = path.join(outputFolder, 'intro.mp4');
  const previewFile = path.join(outputFolder, 'poster.webp');
  await Promise.all([copyFile(file, mainFile), writeWebp(poster, Math.max(width, height), previewFile)]);
  const thumbhash = await thumbhashOf(poster);
  return { mainFile, previewFile, width, height, thumbhash, durationSec: toTenths(durationSec) };
}
