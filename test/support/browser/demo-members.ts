import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DRAWN_FACE, renderDrawnIntro } from '../../../dev/server/art/drawn-adapters';
import { drawnMedia } from '../../../dev/server/art/drawn-media';
import { castMember } from '../../../dev/server/demo/cast';
import { renderPhoto } from '../../../server/src/adapters/photos/render-photo';
import { keyOf, SERVED_FILES } from '../../../server/src/features/media/files';
import type { Rendition } from '../../../server/src/platform/media-ports';
import { addMember, type Member, type MemberOptions } from '../members';
import type { TestServer } from '../server';

const renditionCache = new Map<string, Promise<Rendition>>();
const renditionDirectory = mkdtempSync(path.join(tmpdir(), 'second-take-renditions-'));
process.on('exit', () => rmSync(renditionDirectory, { recursive: true, force: true }));

/** Renders `file` once per process, saves the result in the media store, and returns its `media` row. */
async function storeMedia({ ctx }: TestServer, id: string, kind: 'photo' | 'video', file: string) {
  const renderMedia = kind === 'photo' ? renderPhoto : renderDrawnIntro;
  const rendition = renditionCache.get(file) ?? renderMedia(file, mkdtempSync(renditionDirectory + path.sep));
  renditionCache.set(file, rendition);
  const { mainFile, previewFile, ...metadata } = await rendition;
  const row = { ...metadata, id, storageKey: id, kind, status: 'ready' as const, createdAt: ctx.clock.now() };
  await ctx.mediaStore.save(keyOf(row, SERVED_FILES[kind].main), mainFile);
  await ctx.mediaStore.save(keyOf(row, SERVED_FILES[kind].preview), previewFile);
  return row;
}

/** Like `addMember`, with the profile, photos and playable intro of the demo member called `name`. */
export async function addDemoMember(
  server: TestServer,
  name: string,
  options: MemberOptions = {},
): Promise<Member> {
  const person = castMember(name);
  const { displayName, gender, genderGroup, intent, bio, interests, age, intro } = person;
  const files = await drawnMedia(person);
  const member = await addMember(server, {
    displayName,
    gender,
    genderGroup,
    intent,
    bio,
    interests,
    age,
    ...options,
  });

  const videoRow = await storeMedia(server, member.videoId, 'video', files.intro);
  const photoRows = await Promise.all(
    files.photos.map((file, index) =>
      storeMedia(server, index === 0 ? member.photoId : randomUUID(), 'photo', file),
    ),
  );
  const rows = [
    { ...videoRow, prompt: intro.prompt, caption: intro.caption },
    ...photoRows.map((row) => ({ ...row, faceDetected: true, focusX: DRAWN_FACE.x, focusY: DRAWN_FACE.y })),
  ];
  for (const row of rows) {
    await server.db
      .insertInto('media')
      .values({ ...row, userId: member.id })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
  return member;
}
