import { getButton } from '../../support/browser/account';
import { dragCard, getTopCard } from '../../support/browser/deck';
import { expect } from '../../support/browser/fixtures';
import { delayEndpoint, failEndpoint } from '../../support/browser/network';
import { clipFile } from '../../support/media-fixtures';
import { addMember } from '../../support/members';
import { setLikesUsed } from '../../support/swipes';
import { uploadAndWait } from '../../support/uploads';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import type { Scenes } from '../scene-runner';

export default {
  async 'card, profile and match'(harness, captureState) {
    const theo = await harness.addDemoMember('Theo');
    const maya = await harness.addDemoMember('Maya');
    await harness.addDemoMember('Noor', { interests: ['coffee', 'books'], age: 45 });
    await maya.api.swipe({ body: { toUserId: theo.id, action: 'like' } });
    await setLikesUsed(harness.server, theo, 24);
    const page = await harness.openApp(theo);
    await expect(getTopCard(page, 'Maya')).toBeVisible();
    await captureState(page, '01-discover');

    await dragCard(page, 110, -16);
    await captureState(page, '02-mid-swipe');
    await page.mouse.move(180, 280, { steps: 4 });
    await page.mouse.up();

    await getTopCard(page, 'Maya').click();
    await expect(getButton(page, 'Pause intro')).toBeVisible();
    await captureState(page, '03-profile-detail');

    await getButton(page, 'Like').click();
    await expect(page.getByText('You and Maya liked each other.')).toBeVisible();
    await captureState(page, '04-match');

    await getButton(page, 'Keep swiping').click();
    await getButton(page, 'Like').click();
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await captureState(page, '05-out-of-likes');

    await getButton(page, 'Not now').click();
    await page.getByRole('tab', { name: 'Me' }).click();
    const restoreEndpoint = await failEndpoint(page, 'getProfile');
    const releaseRequests = await delayEndpoint(page, 'getProfile');
    await getButton(page, 'Preview').click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureState(page, '18-profile-loading');

    releaseRequests();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureState(page, '19-profile-error');

    restoreEndpoint();
    await getButton(page, 'Try again').click();
    await expect(page.getByText('This is how other people see your profile.')).toBeVisible();
    await captureState(page, '20-own-preview');
  },

  async 'landscape intro'(harness, captureState) {
    const theo = await harness.addDemoMember('Theo');
    const maya = await harness.addDemoMember('Maya');
    await uploadAndWait(harness.server, maya, await clipFile(16, '640x360'), { kind: 'video' });
    const page = await harness.openApp(theo);
    await expect(getTopCard(page, 'Maya')).toBeVisible();
    await captureState(page, '21-landscape-card');

    await getTopCard(page, 'Maya').click();
    await expect(getButton(page, 'Pause intro')).toBeVisible();
    await captureState(page, '22-landscape-profile');
  },

  async 'long text and failures'(harness, captureState) {
    const viewer = await addMember(harness.server, { interests: MAX_LENGTH_PROFILE.interests });
    const longest = await harness.addDemoMember('Maya', MAX_LENGTH_PROFILE);
    const rightToLeft = await harness.addDemoMember('Noor', RIGHT_TO_LEFT_PROFILE);
    const updateMedia = (id, values) =>
      harness.server.db.updateTable('media').set(values).where('id', '=', id).execute();
    await updateMedia(longest.videoId, { caption: MAX_LENGTH_PROFILE.bio.slice(0, 200) });
    await updateMedia(rightToLeft.videoId, { storageKey: viewer.id });
    const page = await harness.openApp(viewer, { reducedMotion: 'reduce' });
    await expect(getButton(page, 'Tap to play')).toBeVisible();
    await captureState(page, '06-long-text-no-autoplay');

    await getTopCard(page).click();
    await page.getByText('10 in common').scrollIntoViewIfNeeded();
    await captureState(page, '07-long-profile');

    await getButton(page, 'Pass').click();
    await expect(page.getByText('Tap to retry')).toBeVisible();
    await captureState(page, '08-right-to-left-video-failed');

    await rightToLeft.api.updateSettings({ body: { paused: true } });
    await getTopCard(page).click();
    await expect(page.getByText('This profile isn’t available')).toBeVisible();
    await captureState(page, '09-profile-unavailable');

    await getButton(page, 'Go back').click();
    await harness.setOffline(page, true);
    await expect(page.getByText('That’s everyone for now')).toBeVisible();
    await captureState(page, '10-offline');
  },

  async 'states without cards'(harness, captureState) {
    const { db } = harness.server;
    const viewer = await addMember(harness.server, {
      preferences: { ageMin: 26, ageMax: 36, maxKm: 25, genders: ['woman'] },
    });
    const page = await harness.openApp(viewer);
    await expect(page.getByText('No one new nearby')).toBeVisible();
    await captureState(page, '11-empty');

    await getButton(page, 'Preferences').click();
    await expect(getButton(page, 'Save')).toBeVisible();
    await captureState(page, '12-preferences');

    await failEndpoint(page, 'discover');
    const releaseRequests = await delayEndpoint(page, 'discover');
    await getButton(page, 'Back').click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureState(page, '13-loading');

    releaseRequests();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureState(page, '14-error');

    await db.updateTable('media').set({ status: 'hidden' }).where('id', '=', viewer.videoId).execute();
    await page.reload();
    await expect(getButton(page, 'Add a new intro')).toBeVisible();
    await captureState(page, '15-not-live');

    await viewer.api.updateSettings({ body: { paused: true } });
    await page.reload();
    await expect(page.getByText('Your profile is paused')).toBeVisible();
    await captureState(page, '16-paused');

    await db.updateTable('users').set({ underageHold: true }).where('id', '=', viewer.id).execute();
    await page.reload();
    await expect(page.getByText('Your profile is on hold')).toBeVisible();
    await captureState(page, '17-underage-hold');
  },
} satisfies Scenes;
