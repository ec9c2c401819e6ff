import { pressButton } from '../../support/browser/account';
import { openChat } from '../../support/browser/chat';
import { addSeenMatch, chooseChatOption, logDate, openTab } from '../../support/browser/date-steps';
import { expect } from '../../support/browser/fixtures';
import { addMember } from '../../support/members';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import { captureQueryStates } from '../query-states';
import type { Scenes } from '../scene-runner';

export default {
  async 'rate and plan'(harness, captureState) {
    const [theo, ines] = await Promise.all([harness.addDemoMember('Theo'), harness.addDemoMember('Inês')]);
    const { matchId } = await addSeenMatch(theo, ines);
    const date = await logDate(ines, matchId, -2, 'Café Lume');
    await ines.api.rateDate({ params: { id: date.id }, body: { answer: 'yes' } });
    const page = await harness.openApp(theo, { reducedMotion: 'reduce' });

    await openTab(page, 'Chats');
    await expect(page.getByText('How was it with Inês?')).toBeVisible();
    await captureState(page, 'dates-to-rate');
    await pressButton(page, /How was it with/);
    await captureState(page, 'rate');
    await pressButton(page, 'Yes!');
    await expect(page.getByText('It’s a mutual yes from you and Inês.')).toBeVisible();
    await captureState(page, 'mutual-yes');

    await pressButton(page, 'Plan the next date');
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await page.getByLabel('Place (optional)').fill('North Wall');
    await captureState(page, 'logger');
    await pressButton(page, 'Save date');
    await expect(page.getByText('You’re meeting')).toBeVisible();
    await captureState(page, 'cards');

    await pressButton(page, 'Move or cancel');
    await captureState(page, 'logger-move');
    await pressButton(page, 'Cancel this date');
    await captureState(page, 'logger-cancel');
    const [upcomingDate] = (await ines.api.listDates({ query: {} })).items;
    await ines.api.cancelDate({ params: { id: String(upcomingDate?.id) } });
    await expect(page.getByText('This date isn’t here any more')).toBeVisible();
    await captureState(page, 'logger-not-found');
  },

  async 'long names and failures'(harness, captureState) {
    const member = await addMember(harness.server);
    const other = await harness.addDemoMember('Maya', MAX_LENGTH_PROFILE);
    const { matchId } = await addSeenMatch(member, other);
    await logDate(
      other,
      matchId,
      -2,
      'The little kiosk at the top of the Miradouro de São Pedro de Alcântara',
    );
    const page = await harness.openApp(member);
    await openChat(page, String(MAX_LENGTH_PROFILE.displayName));
    await expect(page.getByText('How was your date?')).toBeVisible();
    await captureState(page, 'card-unrated');

    await chooseChatOption(page, /^We’re meeting/);
    await pressButton(page, 'Save date');
    await expect(page.getByText('Choose a day and time.')).toBeVisible();
    await captureState(page, 'logger-invalid');
    await pressButton(page, 'Close');

    await pressButton(page, 'Rate your date');
    await pressButton(page, 'No way');
    await expect(page.getByText('Moderators don’t see ratings')).toBeVisible();
    await captureState(page, 'rate-no-way');
    await pressButton(page, 'Done');

    await pressButton(page, 'Change your answer');
    await captureState(page, 'rate-edit');
    await harness.setOffline(page, true);
    await pressButton(page, 'Maybe');
    await expect(page.getByText('Your answer wasn’t saved')).toBeVisible();
    await captureState(page, 'rate-offline');
  },

  async 'past matches'(harness, captureState) {
    const member = await addMember(harness.server);
    const page = await harness.openApp(member);
    await openTab(page, 'Me');
    await captureQueryStates(page, captureState, {
      name: 'past-matches',
      endpoint: 'listPastMatches',
      openScreen: () => pressButton(page, 'Past matches'),
    });
    await expect(page.getByText('No past matches')).toBeVisible();
    await captureState(page, 'past-matches-empty');

    for (const profile of [{ displayName: 'Kai' }, RIGHT_TO_LEFT_PROFILE, MAX_LENGTH_PROFILE]) {
      const other = await addMember(harness.server, profile);
      const { matchId } = await addSeenMatch(other, member);
      await logDate(other, matchId, -2);
      if (profile.displayName === 'Kai') await other.api.deleteAccount();
      else await other.api.unmatch({ params: { id: matchId } });
    }
    await expect(page.getByRole('button', { name: /^Rate your date on/ })).toHaveCount(2);
    await captureState(page, 'past-matches');
  },
} satisfies Scenes;
