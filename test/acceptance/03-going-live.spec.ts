import { getButton } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { addPhotos, chooseFromLibrary, previewAndUseIntro } from '../support/browser/profile-setup';
import { clipFile, facePhotoFile } from '../support/media-fixtures';
import { addMember } from '../support/members';
import { LISBON } from '../support/places';

test('3. finishing setup with a photo and a 20 s video puts the profile in another member’s Discover', async ({
  harness,
}) => {
  const member = await addMember(harness.server, { live: false });
  const page = await harness.openApp(member, {
    permissions: ['geolocation'],
    geolocation: { latitude: LISBON.lat, longitude: LISBON.lng },
  });

  await page.getByRole('textbox', { name: 'Name' }).fill('Robin');
  await page.getByRole('radio', { name: 'Woman', exact: true }).click();
  await page.getByRole('radio', { name: 'Something serious' }).click();
  await getButton(page, 'Continue').click();

  await addPhotos(page, [await facePhotoFile()]);
  await expect(getButton(page, 'Photo 1, Face found')).toBeVisible();
  await getButton(page, 'Continue').click();

  await chooseFromLibrary(page, await clipFile(20));
  await previewAndUseIntro(page);
  await getButton(page, 'Continue').click();

  await page.getByRole('textbox', { name: 'Bio' }).fill('Slow runner, fast eater.');
  await getButton(page, 'Continue').click();

  await page.getByRole('checkbox', { name: 'Climbing' }).click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Use my location').click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Go live').click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect(await member.api.getMe()).toMatchObject({
    isLive: true,
    profile: {
      displayName: 'Robin',
      bio: 'Slow runner, fast eater.',
      interests: ['climbing'],
      place: 'Lisbon',
      video: { status: 'ready', durationSec: 20 },
    },
  });
  const viewerPage = await harness.openApp(await addMember(harness.server));
  await expect(getButton(viewerPage, /^Robin, 30\./)).toBeVisible();
});
