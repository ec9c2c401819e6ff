import sharp from 'sharp';
import { getButton } from '../support/browser/account';
import { dragCard, getTopCard, getTopCardName, swipeCard } from '../support/browser/deck';
import { expect, test } from '../support/browser/fixtures';
import { delayEndpoint } from '../support/browser/network';
import { addMember } from '../support/members';
import { getSavedSwipes } from '../support/swipes';

const countPlayingVideos = (page) =>
  page.locator('video').evaluateAll((videos) => videos.filter((video) => !video.paused).length);

async function openDeck(harness, candidateCount) {
  const viewer = await addMember(harness.server);
  const candidates = new Map();
  for (let index = 0; index < candidateCount; index++) {
    const displayName = `Member ${index}`;
    candidates.set(displayName, await harness.addDemoMember('Maya', { displayName }));
  }
  const page = await harness.openApp(viewer);
  await expect(getTopCard(page)).toBeVisible();
  const expectSavedSwipes = (expected) =>
    expect.poll(() => getSavedSwipes(harness.server, viewer)).toEqual(expected);
  return { page, viewer, candidates, expectSavedSwipes };
}

/** Returns each swipe in the format of `getSavedSwipes`, with the name that was on screen. */
async function swipeCards(page, actions) {
  const swipes = [];
  for (const action of actions) {
    const displayName = await getTopCardName(page);
    await swipeCard(page, action);
    await expect(getTopCard(page, displayName)).toBeHidden();
    swipes.push(`${action} ${displayName}`);
  }
  return swipes;
}

test('five fast swipes each save the person who was on screen', async ({ harness }) => {
  const { page, expectSavedSwipes } = await openDeck(harness, 6);
  await expectSavedSwipes(await swipeCards(page, ['like', 'pass', 'pass', 'like', 'like']));
});

test('a short or a vertical drag saves nothing', async ({ harness }) => {
  const { page, expectSavedSwipes } = await openDeck(harness, 3);
  const displayName = await getTopCardName(page);
  for (const [deltaX, deltaY] of [
    [40, 0],
    [60, 300],
  ]) {
    await dragCard(page, deltaX, deltaY);
    await page.mouse.up();
  }
  // Swipes are sent in order, so a like from either drag would be saved before this pass.
  await getButton(page, 'Pass').click();
  await expectSavedSwipes([`pass ${displayName}`]);
});

test('a swipe does not count as a tap on the video', async ({ harness }) => {
  const { page } = await openDeck(harness, 2);
  await swipeCards(page, ['pass']);
  await expect(getButton(page, 'Tap for sound')).toBeVisible();
});

test('a page that arrives in mid-drag does not change the dragged card', async ({ harness }) => {
  const { page, expectSavedSwipes } = await openDeck(harness, 2);
  const releasePage = await delayEndpoint(page, 'discover');
  await addMember(harness.server, { displayName: 'Best fit' });
  await page.reload();
  const displayName = await getTopCardName(page);

  await dragCard(page, 170);
  releasePage();
  await page.waitForFunction(() => localStorage.getItem('persist:deck').includes('Best fit'));
  await page.mouse.up();

  await expect(getTopCard(page, displayName)).toBeHidden();
  await expectSavedSwipes([`like ${displayName}`, ...(await swipeCards(page, ['pass', 'pass']))]);
});

test('a card that is blocked in mid-drag does not pass its swipe to the next', async ({ harness }) => {
  const { page, viewer, candidates, expectSavedSwipes } = await openDeck(harness, 3);
  const displayName = await getTopCardName(page);

  await dragCard(page, 170);
  await viewer.api.block({ body: { userId: candidates.get(displayName).id } });
  await expect(getTopCard(page, displayName)).toBeHidden();
  await page.mouse.up();

  await expectSavedSwipes(await swipeCards(page, ['pass', 'pass']));
});

test('after 100 swipes and leaving the tab, at most three players exist and none plays', async ({
  harness,
}) => {
  const { page, viewer } = await openDeck(harness, 103);
  // Runs in the page, because 100 round trips through Playwright take several times longer.
  await page.evaluate(async () => {
    for (let swipeCount = 0; swipeCount < 100;) {
      const passButton = document.querySelector('[aria-label="Pass"][tabindex="0"]');
      passButton?.click();
      if (passButton) swipeCount++;
      await new Promise(requestAnimationFrame);
    }
  });
  await expect.poll(() => getSavedSwipes(harness.server, viewer)).toHaveLength(100);
  await expect.poll(() => countPlayingVideos(page)).toBe(1);

  await page.getByRole('tab', { name: 'Chats' }).click();

  await expect.poll(() => countPlayingVideos(page)).toBe(0);
  expect(await page.locator('video').count()).toBeLessThanOrEqual(3);
});

test('only the video of Profile Detail plays while it is open', async ({ harness }) => {
  const { page } = await openDeck(harness, 2);
  await getTopCard(page).click();
  await expect(page.getByText(/^0:(?!00)\d\d \/ /)).toBeVisible();
  expect(await countPlayingVideos(page)).toBe(1);
});

test('after Profile Detail closes, the card plays and is not black', async ({ harness }) => {
  const { page } = await openDeck(harness, 2);
  await getTopCard(page).click();
  await getButton(page, 'Close').click();
  await expect(getTopCard(page)).toBeVisible();

  const screenshot = await page.screenshot({ clip: { x: 40, y: 130, width: 300, height: 60 } });
  const [redChannel] = (await sharp(screenshot).stats()).channels;
  expect(redChannel.mean).toBeGreaterThan(150);
  await expect.poll(() => countPlayingVideos(page)).toBe(1);
});

test('swipes made during an outage are saved in order after a restart', async ({ harness }) => {
  const { page, expectSavedSwipes } = await openDeck(harness, 4);
  harness.setServerReachable(page, false);
  const swipesBeforeRestart = await swipeCards(page, ['like', 'pass']);
  await page.waitForFunction(
    () => JSON.parse(JSON.parse(localStorage.getItem('persist:deck')).cards).length === 2,
  );
  await page.reload();
  const swipesAfterRestart = await swipeCards(page, ['like']);

  harness.setServerReachable(page, true);

  await expectSavedSwipes([...swipesBeforeRestart, ...swipesAfterRestart]);
});

test('a subscriber rewinds the pass that emptied the deck', async ({ harness }) => {
  const viewer = await addMember(harness.server);
  await viewer.api.verifySubscription({ body: { receipt: `sample:monthly:${viewer.id}` } });
  await harness.addDemoMember('Maya');
  const page = await harness.openApp(viewer);
  await swipeCards(page, ['pass']);

  await getButton(page, 'Rewind').click();

  await expect(getTopCard(page, 'Maya')).toBeInViewport({ ratio: 1 });
  expect(await getSavedSwipes(harness.server, viewer)).toEqual([]);
});

test('one tap in the empty state widens the age range', async ({ harness }) => {
  const viewer = await addMember(harness.server, { preferences: { ageMin: 30, ageMax: 35 } });
  await harness.addDemoMember('Maya', { age: 27 });
  const page = await harness.openApp(viewer);
  await getButton(page, 'Show ages 25–40').click();
  await expect(getTopCard(page, 'Maya')).toBeVisible();
});

test('adding non-binary people in Preferences shows a member with a custom label', async ({ harness }) => {
  const viewer = await addMember(harness.server, { preferences: { genders: ['woman'] } });
  await addMember(harness.server, { displayName: 'Kai', gender: 'Two-spirit', genderGroup: 'nonbinary' });
  const page = await harness.openApp(viewer);
  await getButton(page, 'Preferences').click();
  await page.getByRole('checkbox', { name: 'Non-binary people' }).click();
  await getButton(page, 'Save').click();
  await expect(getTopCard(page, 'Kai')).toBeVisible();
});
