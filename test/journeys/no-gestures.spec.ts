import { getButton, getField, pasteMailedCode, pressButton, submitSignUp } from '../support/browser/account';
import { getBubble, openChat, sendMessage } from '../support/browser/chat';
import { getTopCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import { addPhotos, chooseFromLibrary, previewAndUseIntro } from '../support/browser/profile-setup';
import { clipFile, facePhotoFile } from '../support/media-fixtures';
import { LISBON } from '../support/places';

async function completeSetup(page) {
  const steps = [
    async () => {
      await getField(page, 'Name').fill('Ana');
      await page.getByRole('radio', { name: 'Woman', exact: true }).click();
      await page.getByRole('radio', { name: 'Open to either' }).click();
    },
    async () => {
      await addPhotos(page, [await facePhotoFile()]);
      await getButton(page, 'Photo 1, Face found').waitFor();
    },
    async () => {
      await chooseFromLibrary(page, await clipFile(20));
      await previewAndUseIntro(page);
    },
    () => getField(page, 'Bio').fill('Slow runner, fast eater.'),
    () => page.getByRole('checkbox', { name: 'Climbing' }).click(),
    () => pressButton(page, 'Use my location'),
  ];
  for (const fillStep of steps) {
    await fillStep();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Go live');
}

test('the path from sign-up to a sent message needs only taps and typing', async ({ harness }) => {
  const maya = await harness.addDemoMember('Maya');
  const geolocation = { latitude: LISBON.lat, longitude: LISBON.lng };
  const page = await harness.openApp(undefined, { permissions: ['geolocation'], geolocation });

  await submitSignUp(page);
  await pasteMailedCode(harness, page);
  await completeSetup(page);
  await getTopCard(page, 'Maya').waitFor();
  const [ana] = (await maya.api.discover()).items;
  await maya.api.swipe({ body: { toUserId: ana.userId, action: 'like' } });
  await pressButton(page, 'Like');
  await pressButton(page, 'Send a message');
  await sendMessage(page, 'Hello');

  const mayaPage = await harness.openApp(maya);
  await openChat(mayaPage, 'Ana');
  await expect(getBubble(mayaPage, 'Hello')).toBeVisible();
});
