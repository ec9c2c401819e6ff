import { pressButton } from '../../support/browser/account';
import { openChat } from '../../support/browser/chat';
import { addSeenMatch, chooseChatOption, openTab } from '../../support/browser/date-steps';
import { expect } from '../../support/browser/fixtures';
import { addMember } from '../../support/members';
import { openSocket } from '../../support/socket-client';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import { captureQueryStates } from '../query-states';
import type { Scenes } from '../scene-runner';

export default {
  async 'report and block'(harness, captureState) {
    const member = await addMember(harness.server);
    await addSeenMatch(member, await addMember(harness.server, MAX_LENGTH_PROFILE));
    const page = await harness.openApp(member);
    await openTab(page, 'Me');
    await harness.setOffline(page, true);
    await pressButton(page, 'Blocked people');
    await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
    await captureState(page, 'blocked-offline');
    await harness.setOffline(page, false);
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await captureState(page, 'blocked-empty');
    await pressButton(page, 'Back');

    await openChat(page, String(MAX_LENGTH_PROFILE.displayName));
    await chooseChatOption(page, 'Report or block');
    await captureState(page, 'sheet');
    await pressButton(page, /^Block Max/);
    await captureState(page, 'sheet-block');
    await pressButton(page, 'Cancel');

    await chooseChatOption(page, 'Report or block');
    await pressButton(page, /^Report Max/);
    await page.getByRole('radio', { name: 'Harassment' }).click();
    await page.getByRole('switch', { name: 'Block them too' }).click();
    await captureState(page, 'report');
    await pressButton(page, 'Report and block');
    await expect(page.getByText('What happens next')).toBeVisible();
    await captureState(page, 'report-sent');
    await pressButton(page, 'Done');

    const other = await addMember(harness.server, RIGHT_TO_LEFT_PROFILE);
    await member.api.block({ body: { userId: other.id } });
    await openTab(page, 'Me');
    await pressButton(page, 'Blocked people');
    await expect(page.getByRole('button', { name: /^Unblock/ })).toHaveCount(2);
    await captureState(page, 'blocked');
    await pressButton(page, /^Unblock Max/);
    await captureState(page, 'blocked-unblock');
  },

  async moderation(harness, captureState) {
    const { server } = harness;
    const [moderator, reporter, theo, maya, noor] = await Promise.all([
      addMember(server, { role: 'moderator', displayName: 'Robin' }),
      addMember(server),
      harness.addDemoMember('Theo'),
      harness.addDemoMember('Maya', MAX_LENGTH_PROFILE),
      harness.addDemoMember('Noor', RIGHT_TO_LEFT_PROFILE),
    ]);
    const page = await harness.openApp(moderator, { reducedMotion: 'reduce' });
    await openTab(page, 'Me');
    await captureQueryStates(page, captureState, {
      name: 'moderation-queue',
      endpoint: 'listReports',
      openScreen: () => pressButton(page, 'Moderation'),
    });
    await expect(page.getByText('No open reports')).toBeVisible();
    await captureState(page, 'moderation-queue-empty');
    await captureQueryStates(page, captureState, {
      name: 'moderation-history',
      endpoint: 'listModerationActions',
      openScreen: () => page.getByRole('radio', { name: 'History' }).click(),
    });
    await expect(page.getByText('No decisions yet')).toBeVisible();
    await captureState(page, 'moderation-history-empty');

    const { conversationId } = await addSeenMatch(reporter, theo);
    await (
      await openSocket(server, theo)
    ).say(conversationId, 'What street do you live on? I could come by tonight.');
    await (await openSocket(server, reporter)).say(conversationId, 'I’d rather not say. Please stop asking.');
    const note = 'He keeps asking for my address after I said no.';
    await reporter.api.report({ body: { userId: theo.id, reason: 'harassment', note } });
    const earlier = await maya.api.report({ body: { userId: theo.id, reason: 'fake' } });
    await moderator.api.decideReport({ params: earlier, body: { action: 'dismiss' } });
    const hidden = await noor.api.report({
      body: { userId: theo.id, reason: 'offensive', note: 'The intro.' },
    });
    await moderator.api.decideReport({
      params: hidden,
      body: { action: 'hide_media', mediaId: theo.videoId },
    });
    await reporter.api.report({ body: { userId: maya.id, reason: 'fake' } });
    await reporter.api.report({
      body: { userId: noor.id, reason: 'underage', note: 'Mentions school exams.' },
    });

    await page.getByRole('radio', { name: 'Queue' }).click();
    await expect(page.getByText(note)).toBeVisible();
    await captureState(page, 'moderation-queue');
    await captureQueryStates(page, captureState, {
      name: 'moderation-report',
      endpoint: 'getReport',
      openScreen: () => pressButton(page, /^Theo .*Harassment/),
    });
    await expect(page.getByText('Profile when reported')).toBeVisible();
    await captureState(page, 'moderation-report');
    await pressButton(page, /^Play/);
    const video = page.locator('video').filter({ visible: true });
    await expect(video).not.toHaveJSProperty('currentTime', 0);
    await pressButton(page, /^Pause/);
    await captureState(page, 'moderation-report-intro');
    await page.getByText('Dismissed', { exact: true }).scrollIntoViewIfNeeded();
    await captureState(page, 'moderation-report-messages');
    await pressButton(page, 'Hide media');
    await captureState(page, 'moderation-hide-media');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Suspend');
    await captureState(page, 'moderation-suspend');
    await pressButton(page, 'Suspend account');

    await page.getByRole('radio', { name: 'History' }).click();
    await expect(page.getByRole('button', { name: /^Undo/ })).toHaveCount(2);
    await captureState(page, 'moderation-history');
    await pressButton(page, /^Theo Account suspended/);
    await expect(page.getByText('This report is closed')).toBeVisible();
    await captureState(page, 'moderation-report-closed');
  },
} satisfies Scenes;
