import type { tensor3d } from '@tensorflow/tfjs-core';
import type { Box, Human } from '@vladmandic/human';
import sharp from 'sharp';
import type { FocalPoint } from '../../platform/media-ports';
import { loadBlazeFace } from './blazeface';

const SIDE = 512;

let model: Promise<Human> | undefined;

/** The middle of a box along one axis of the letterboxed square, as a share of the picture inside it. */
function middleOf(start: number, length: number, pictureLength: number): number {
  const share = 0.5 + (start + length / 2 - SIDE / 2) / pictureLength;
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
  const [largest] = faces.sort((one, other) => other[2] - one[2]);
  if (!largest) return null;

  const [left, top, faceWidth, faceHeight] = largest;
  const scale = SIDE / Math.max(width, height);
  return { x: middleOf(left, faceWidth, width * scale), y: middleOf(top, faceHeight, height * scale) };
}
