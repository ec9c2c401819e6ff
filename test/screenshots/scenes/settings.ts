import { getHeading, getMeTab, pressButton, pressSheetButton } from '../../support/browser/account';
import { expect } from '../../support/browser/fixtures';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import type { Scenes } from '../scene-runner';
import { addMember } from '../../support/members';

export default {
  async 'Me tab and account'(harness, captureState) {
    await harness.addDemoMember('Maya');
    const page = await harness.openApp(await harness.addDemoMember('Theo'), { reducedMotion: 'reduce' });
    await expect(page.getByRole('button', { name: /^Pass/ })).toBeVisible();
    await getMeTab(page).click();
    await expect(page.getByText('Live in Discover')).toBeVisible();
    await captureState(page, '01-me');

    await getHeading(page, 'Safety').evaluate((heading) => heading.scrollIntoView());
    await captureState(page, '02-me-scrolled');

    await pressButton(page, 'Change password');
    await expect(getHeading(page, 'Change your password')).toBeVisible();
    await captureState(page, '03-change-password');
    await pressButton(page, 'Back');

    await pressButton(page, /^Sign out/);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState(page, '04-sign-out');
    await pressSheetButton(page, 'Stay signed in');

    await pressButton(page, 'Delete account');
    await expect(getHeading(page, 'Delete account')).toBeVisible();
    await captureState(page, '05-delete-account');

    await harness.setOffline(page, true);
    await pressButton(page, 'Delete my account');
    await pressSheetButton(page, 'Delete for good');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, '06-delete-account-offline');
    await pressSheetButton(page, 'Keep my account');
    await pressButton(page, 'Back');

    await page.getByRole('tab', { name: 'Discover' }).click();
    await pressButton(page, /^Pass/);
    await getMeTab(page).click();
    await pressButton(page, /^Sign out/);
    await expect(page.getByText('Still on this phone: 1 swipe.')).toBeVisible();
    await captureState(page, '07-sign-out-unsent');
  },

  async 'not live'(harness, captureState) {
    const member = await harness.addDemoMember('Noor', RIGHT_TO_LEFT_PROFILE);
    const reporter = await addMember(harness.server);
    const moderator = await addMember(harness.server, { role: 'moderator' });
    const fileReport = (reason) => reporter.api.report({ body: { userId: member.id, reason } });
    const decideReport = ({ id }, body) => moderator.api.decideReport({ params: { id }, body });
    const offensiveReport = await fileReport('offensive');
    const page = await harness.openApp(member, { reducedMotion: 'reduce' });
    await getMeTab(page).click();

    await page.getByRole('switch', { name: 'Pause profile' }).click();
    await expect(page.getByText('Switch off to return')).toBeVisible();
    await captureState(page, '08-paused');

    await member.api.updateSettings({ body: { paused: false } });
    await member.api.updateProfile({ body: MAX_LENGTH_PROFILE });
    const underageReport = await fileReport('underage');
    await expect(page.getByText('We’re checking a report about your age')).toBeVisible();
    await captureState(page, '09-underage-hold');

    await decideReport(offensiveReport, { action: 'hide_media', mediaId: member.videoId });
    await expect(page.getByRole('button', { name: 'Add a new intro' })).toBeVisible();
    await captureState(page, '10-hidden-intro');

    await decideReport(underageReport, { action: 'suspend' });
    await expect(getHeading(page, 'Your account is suspended')).toBeVisible();
    await captureState(page, '11-suspended');
  },
} satisfies Scenes;
