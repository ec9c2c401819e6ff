import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { inProject } from '../paths';
import type { Look } from './figure';
import { filmIntro, type Take } from './intro';
import { drawPhoto, SHOTS } from './photos';

export interface Sitter {
  look: Look;
  intro: Take;
  photos: number;
}

interface DrawnMedia {
  photos: string[];
  intro: string;
}

/** The paths of someone's photos and intro, which are drawn the first time that they are asked for. */
export async function drawnMedia({ look, intro, photos }: Sitter): Promise<DrawnMedia> {
  const recipe = JSON.stringify([look, intro.seconds, intro.landscape]);
  const folder = inProject('.cache/demo-art', createHash('sha1').update(recipe).digest('hex').slice(0, 12));
  const shots = SHOTS.slice(0, photos).map((shot, index) => ({ shot, file: `photo-${index + 1}.jpg` }));
  const media = {
    photos: shots.map(({ file }) => path.join(folder, file)),
    intro: path.join(folder, 'intro.mp4'),
  };
  if ([...media.photos, media.intro].every((file) => existsSync(file))) return media;

  // Files appear whole or not at all, even when a run is interrupted or two processes draw at once.
  await mkdir(folder, { recursive: true });
  const draft = await mkdtemp(path.join(folder, 'draft-'));
  try {
    for (const { shot, file } of shots) {
      await drawPhoto(look, shot).jpeg({ quality: 90 }).toFile(path.join(draft, file));
    }
    await filmIntro(look, intro, draft);
    for (const file of await readdir(draft)) await rename(path.join(draft, file), path.join(folder, file));
  } finally {
    await rm(draft, { recursive: true });
  }
  return media;
}
