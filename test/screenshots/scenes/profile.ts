import { readFile } from 'node:fs/promises';
import { getButton } from '../../support/browser/account';
import { drawnMedia } from '../../../dev/server/art/drawn-media';
import { castMember } from '../../../dev/server/demo/cast';
import { expect } from '../../support/browser/fixtures';
import { delayEndpoint, failEndpoint } from '../../support/browser/network';
import {
  addPhotos,
  chooseFromLibrary,
  createUnplayableClip,
  getHeading,
  openEditProfile,
  rewindSetup,
} from '../../support/browser/profile-setup';
import { clipFile, fileOf } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import type { Scenes } from '../scene-runner';

const RATE_LIMIT_ERROR = {
  code: 'too_fast',
  message: 'You’ve reached the limit of 60 uploads a day.',
} as const;

/** Replaces the test pattern of Chromium's fake camera with the image in `file`. */
async function stubCameraImage(page, file) {
  const imageUrl = `data:image/jpeg;base64,${await readFile(file, 'base64')}`;
  await page.evaluate((src) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      const stream = canvas.captureStream();
      canvas.getContext('2d').drawImage(image, 0, 0);
      return stream;
    };
  }, imageUrl);
}

const stubCameraFailure = (page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
  });

export default {
  async 'about and photos'(harness, captureState) {
    const { photos } = await drawnMedia(castMember('Theo'));
    const page = await harness.openApp(await addMember(harness.server, { live: false }));
    await expect(getHeading(page, 'About you')).toBeVisible();
    await captureState(page, '01-about');

    await getButton(page, 'More').click();
    await page.getByRole('radio', { name: 'In my own words' }).click();
    await getButton(page, 'Continue').click();
    await expect(page.getByText('Your name needs at least 2 characters.')).toBeVisible();
    await captureState(page, '02-about-errors');

    await getButton(page, 'Close').click();
    await captureState(page, '03-leave-setup');
    await getButton(page, 'Cancel').click();

    await page.getByRole('textbox', { name: 'Name' }).fill('Theo');
    await page.getByRole('radio', { name: 'Man', exact: true }).click();
    await page.getByRole('radio', { name: 'Something serious' }).click();
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Add photo 1')).toBeVisible();
    await captureState(page, '04-photos-empty');

    await getButton(page, 'Add photo 1').click();
    await captureState(page, '05-photos-source');
    await chooseFromLibrary(page, [photos[0], await fileOf(Buffer.from('not a photo'), 'jpg')]);
    await expect(getButton(page, 'Photo 1, No face found')).toBeVisible();
    await expect(getButton(page, 'Photo 2, Not added')).toBeVisible();
    await captureState(page, '06-photos-errors');
  },

  async 'intro and the later setup steps'(harness, captureState) {
    const { intro, photos } = await drawnMedia(castMember('Theo'));
    const member = await harness.addDemoMember('Theo');
    await rewindSetup(harness.server, member, 'intro');
    const page = await harness.openApp(member);
    await expect(getButton(page, 'Record an intro')).toBeVisible();
    await captureState(page, '07-intro-empty');

    await stubCameraImage(page, photos[0]);
    await getButton(page, 'Record an intro').click();
    await expect(getButton(page, 'Start recording')).toBeEnabled();
    await captureState(page, '08-recorder');
    await getButton(page, 'Start recording').click();
    await expect(page.getByRole('timer')).toHaveText(/0:(?!0[01])/);
    await captureState(page, '09-recording');
    await getButton(page, 'Close').click();

    await getButton(page, 'Record an intro').click();
    await expect(getButton(page, 'Start recording')).toBeEnabled();
    await stubCameraFailure(page);
    await getButton(page, 'Flip camera').click();
    await expect(getHeading(page, 'The camera didn’t start')).toBeVisible();
    await captureState(page, '10-camera-failed');
    await getButton(page, 'Go back').click();
    await getButton(page, 'Record an intro').click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureState(page, '11-camera-denied');

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose from library').click();
    await captureState(page, '12-intro-preparing');
    await (await fileChooser).setFiles(await clipFile(12));
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, '13-intro-too-short');

    await chooseFromLibrary(page, intro);
    await getButton(page, 'Start later').click();
    await captureState(page, '14-trim');
    await getButton(page, 'Preview my intro').click();
    await getButton(page, /^Add a prompt/).click();
    await captureState(page, '15-prompts');
    await page.getByRole('radio', { name: 'My perfect Sunday' }).click();
    await page.getByRole('textbox', { name: 'Caption' }).fill('Market, swim, nap. In that order.');
    await captureState(page, '16-preview');

    const restoreUploads = await failEndpoint(page, 'uploadMedia', RATE_LIMIT_ERROR);
    await getButton(page, 'Use this intro').click();
    await expect(page.getByText(RATE_LIMIT_ERROR.message)).toBeVisible();
    await captureState(page, '17-intro-failed');
    restoreUploads();

    const releaseProcessing = await delayEndpoint(page, 'getMedia');
    await getButton(page, 'Try again').click();
    await expect(page.getByText('Finishing your intro')).toBeVisible();
    await captureState(page, '18-intro-processing');

    await getButton(page, 'Continue').click();
    await expect(getHeading(page, 'Say a little more')).toBeVisible();
    await captureState(page, '19-bio');
    releaseProcessing();
    await getButton(page, 'Continue').click();
    await expect(getHeading(page, 'What are you into?')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Intro upload' })).toBeHidden({ timeout: 60_000 });
    await captureState(page, '20-interests');
    await page.getByRole('textbox', { name: 'Search interests' }).fill('bagpipes');
    await captureState(page, '21-interests-no-results');

    await getButton(page, 'Continue').click();
    await getButton(page, 'Use my location').click();
    await expect(page.getByText('Location access is off')).toBeVisible();
    await captureState(page, '22-location-denied');
    await page.getByRole('textbox', { name: 'Type your city' }).fill('paris');
    await expect(getButton(page, /Texas/)).toBeVisible();
    await captureState(page, '23-location-namesakes');

    await harness.setOffline(page, true);
    await page.getByRole('textbox', { name: 'Type your city' }).fill('porto');
    await expect(getHeading(page, 'No connection')).toBeVisible();
    await captureState(page, '24-location-offline');
    await harness.setOffline(page, false);
    await getButton(page, /^Porto/).click();

    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Go live')).toBeVisible();
    await captureState(page, '25-go-live');
  },

  async 'edit profile'(harness, captureState) {
    const { photos } = await drawnMedia(castMember('Theo'));
    const { displayName } = RIGHT_TO_LEFT_PROFILE;
    const page = await harness.openApp(
      await harness.addDemoMember('Theo', { ...MAX_LENGTH_PROFILE, displayName }),
    );
    await openEditProfile(page);
    await captureState(page, '26-edit-profile');

    await getButton(page, /^Intro,/).click();
    await captureState(page, '27-intro-published');

    await chooseFromLibrary(page, await createUnplayableClip(34));
    await expect(page.getByText('This video can’t play here yet')).toBeVisible();
    await captureState(page, '28-trim-unplayable');
    await harness.setOffline(page, true);
    await getButton(page, 'Upload, then preview').click();
    await expect(getButton(page, 'Cancel upload')).toBeVisible();
    await captureState(page, '29-intro-offline');
    await harness.setOffline(page, false);
    await expect(getButton(page, 'Discard')).toBeVisible({ timeout: 60_000 });
    await captureState(page, '30-intro-awaiting-preview');
    await getButton(page, 'Done').click();

    await getButton(page, /^Photos,/).click();
    await delayEndpoint(page, 'uploadMedia');
    await addPhotos(page, [photos[0]]);
    await expect(getButton(page, /^Photo \d, \d+%/)).toBeVisible();
    await captureState(page, '31-photos-uploading');
    await getButton(page, 'Photo 2').click();
    await captureState(page, '32-photo-menu');
  },
} satisfies Scenes;
