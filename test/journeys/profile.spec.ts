import { getButton } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { delayEndpoint } from '../support/browser/network';
import {
  chooseFromLibrary,
  createUnplayableClip,
  openEditProfile,
  previewAndUseIntro,
  rewindSetup,
} from '../support/browser/profile-setup';
import { clipFile } from '../support/media-fixtures';
import { addMember } from '../support/members';

const PROCESSING_TIMEOUT = { timeout: 60_000 };

const getProfile = async (member) => (await member.api.getMe()).profile;

async function openSetup(harness, step) {
  const member = await addMember(harness.server);
  await rewindSetup(harness.server, member, step);
  return { member, page: await harness.openApp(member) };
}

async function openEditor(harness, member, name) {
  const page = await harness.openApp(member);
  await openEditProfile(page);
  await getButton(page, name).click();
  return page;
}

const waitForPublishedIntro = (page) =>
  expect(getButton(page, /^Watch my intro/)).toBeVisible(PROCESSING_TIMEOUT);

test('a 33.2 s clip is cut where its handle is dragged', async ({ harness }) => {
  const { member, page } = await openSetup(harness, 'intro');
  await chooseFromLibrary(page, await clipFile(33.2));
  const length = page.getByText(/^\d\d\.\d s$/);
  await expect(length).toHaveText('30.0 s');

  await page.getByTestId('trim-start').hover();
  const handle = await page.getByTestId('trim-start').boundingBox();
  await page.mouse.down();
  await page.mouse.move(handle.x + 100, handle.y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(length).toHaveText(/^2[0-4]/);
  const expectedDurationSec = parseFloat(await length.innerText());
  await previewAndUseIntro(page);

  await waitForPublishedIntro(page);
  expect((await getProfile(member)).video.durationSec).toBeCloseTo(expectedDurationSec, 0);
});

test('a recording becomes the intro, with the prompt that was on screen', async ({ harness }) => {
  const { member, page } = await openSetup(harness, 'intro');
  await getButton(page, 'Record an intro').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(/0:(1[7-9]|2)/, { timeout: 40_000 });
  await getButton(page, 'Stop recording').click();
  await previewAndUseIntro(page);

  await waitForPublishedIntro(page);
  expect((await getProfile(member)).video).toMatchObject({ status: 'ready', prompt: 'My perfect Sunday' });
});

test('a clip that the device cannot play is published only after its processed preview', async ({
  harness,
}) => {
  const { member, page } = await openSetup(harness, 'intro');
  await chooseFromLibrary(page, await createUnplayableClip(16));
  await getButton(page, 'Preview').click(PROCESSING_TIMEOUT);
  expect((await getProfile(member)).video).toBeNull();

  await getButton(page, 'Use this intro').click();

  await waitForPublishedIntro(page);
  expect((await getProfile(member)).video).toMatchObject({ status: 'ready', durationSec: 16 });
});

test('an intro that was processing at a restart is published afterwards', async ({ harness }) => {
  const { page } = await openSetup(harness, 'intro');
  const releaseStatusRequests = await delayEndpoint(page, 'getMedia');
  await chooseFromLibrary(page, await clipFile(20));
  await previewAndUseIntro(page);
  await page.waitForFunction(() => localStorage.getItem('persist:uploads')?.includes('mediaId'));

  await page.reload();
  releaseStatusRequests();

  await waitForPublishedIntro(page);
});

test('with location denied, a typed city finishes setup', async ({ harness }) => {
  const { member, page } = await openSetup(harness, 'location');
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Location access is off')).toBeVisible();

  await page.getByRole('textbox', { name: 'Type your city' }).fill('paris');
  await getButton(page, /Texas/).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Go live').click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect(await member.api.getMe()).toMatchObject({ isLive: true, profile: { place: 'Paris, Texas' } });
});

test('a city can be corrected later', async ({ harness }) => {
  const member = await addMember(harness.server);
  const page = await openEditor(harness, member, /^Location/);
  await page.getByRole('textbox', { name: 'Type your city' }).fill('Oporto');
  await getButton(page, /^Porto/).click();
  await expect.poll(async () => (await getProfile(member)).place).toBe('Porto');
});

test.describe('photos', () => {
  const getPhotoIds = async (member) => (await getProfile(member)).photos.map(({ id }) => id);

  test('dragging a photo onto the first slot makes it first', async ({ harness }) => {
    const member = await harness.addDemoMember('Theo');
    const [firstId, secondId, ...otherIds] = await getPhotoIds(member);
    const page = await openEditor(harness, member, /^Photos,/);

    await getButton(page, 'Photo 2').hover();
    const target = await getButton(page, /^Photo 1/).boundingBox();
    await page.mouse.down();
    await expect(page.getByTestId('dragged-photo')).toBeVisible();
    await page.mouse.move(target.x + 80, target.y + 80, { steps: 6 });
    await page.mouse.up();

    await expect.poll(() => getPhotoIds(member)).toEqual([secondId, firstId, ...otherIds]);
    await expect(getButton(page, 'Remove photo')).toBeHidden();
  });

  test('removing the only photo of a live profile is refused with the reason', async ({ harness }) => {
    const page = await openEditor(harness, await addMember(harness.server), /^Photos,/);
    await getButton(page, /^Photo 1/).click();
    await getButton(page, 'Remove photo').click();
    await expect(page.getByRole('alert')).toContainText('Your profile needs at least one photo.');
  });
});
