import type { tensor3d } from '@tensorflow/tfjs-core';
import type { Box, Human } from '@vladmandic/human';
import sharp from 'sharp';
import type { FocalPoint } from '../../platform/media-ports';
import { loadBlazeFace } from './blazeface';

const SIDE = 512;

let model: Promise<Human> | undefined;

/** The middle of the span that holds every box along one axis, as a share of the letterboxed picture. */
function middleOf(spans: [start: number, length: number][], pictureLength: number): number {
  const first = Math.min(...spans.map(([start]) => start));
  const last = Math.max(...spans.map(([start, length]) => start + length));
  const share = 0.5 + (first + last - SIDE) / 2 / pictureLength;
  return Math.round(Math.min(1, Math.max(0, share)) * 1000) / 1000;
}

async function detect(pixels: Buffer): Promise<Box[]> {
  const human = await (model ??= loadBlazeFace());
  const tensor = (human.tf as { tensor3d: typeof tensor3d }).tensor3d(pixels, [SIDE, SIDE, 3], 'int32');
  const { face, error } = await human.detect(tensor).finally(() => tensor.dispose());
  if (error) throw new Error(error);
  return face.map(({ box }) => box);
}

export async function findFace(file: string): Promise<FocalPoint | null> {
  const picture = sharp(file);
  const { width, height } = await picture.metadata();
  const faces = await detect(
    await picture.resize(SIDE, SIDE, { fit: 'contain' }).removeAlpha().raw().toBuffer(),
  );
  if (faces.length === 0) return null;

  // Passers-by in the background must not pull the crop away from the subjects.
  const widest = Math.max(...faces.map(([, , faceWidth]) => faceWidth));
  const subjects = faces.filter(([, , faceWidth]) => faceWidth >= widest / 2);
  const scale = SIDE / Math.max(width, height);
  return {
    x: middleOf(
      subjects.map(([left, , faceWidth]) => [left, faceWidth]),
      width * scale,
    ),
    y: middleOf(
      subjects.map(([, top, , faceHeight]) => [top, faceHeight]),
      height * scale,
    ),
  };
}
