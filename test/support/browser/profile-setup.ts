import type { Page } from '@playwright/test';
import type { SetupStep } from '@second-take/contract';
import { ffmpegFile } from '../media-fixtures';
import type { Member } from '../members';
import type { TestServer } from '../server';
import { getButton } from './account';

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

/** Turns a live `member` into one whose setup resumes at `step`. */
export async function rewindSetup(
  { db }: TestServer,
  member: Member,
  step: Extract<SetupStep, 'intro' | 'location'>,
) {
  const location = step === 'location' && { lat: null, lng: null, place: null };
  await db
    .updateTable('profiles')
    .set({ setupFinishedAt: null, ...location })
    .where('userId', '=', member.id)
    .execute();
  if (step === 'intro') await member.api.deleteMedia({ params: { id: member.videoId } });
}

/** An MPEG-4 Part 2 video, which ffmpeg can decode and Chromium cannot. */
export const createUnplayableClip = (durationSec: number) =>
  ffmpegFile('mov', `-f lavfi -i testsrc2=size=90x160:rate=10 -t ${durationSec} -c:v mpeg4`.split(' '));

/** Presses "Choose from library", and answers the picker with `files`. */
export async function chooseFromLibrary(page: Page, files: string | string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

export async function addPhotos(page: Page, files: string[]) {
  await getButton(page, /^Add photo/)
    .first()
    .click();
  await chooseFromLibrary(page, files);
}

/** Starts on the trimmer. */
export async function previewAndUseIntro(page: Page) {
  await getButton(page, 'Preview my intro').click();
  await getButton(page, 'Use this intro').click();
}

export async function openEditProfile(page: Page) {
  await page.getByRole('tab', { name: 'Me' }).click();
  await getButton(page, /^Edit profile/).click();
}
