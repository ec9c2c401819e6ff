import { pressButton } from '../../support/browser/account';
import {
  getBubble,
  getChatsTab,
  getComposer,
  getMatchButton,
  openChat,
  sendMessage,
} from '../../support/browser/chat';
import { expect } from '../../support/browser/fixtures';
import { delayEndpoint, failEndpoint } from '../../support/browser/network';
import { addReadMessages } from '../../support/chat-history';
import { addMatch } from '../../support/couple';
import { openSocket } from '../../support/socket-client';
import { MAX_LENGTH_PROFILE, RIGHT_TO_LEFT_PROFILE } from '../edge-case-profiles';
import type { Scenes } from '../scene-runner';

const getTimeFromNow = (hours) => new Date(Date.now() + hours * 3_600_000);

async function addDemoMatch(harness, viewer, name, options?) {
  const member = await harness.addDemoMember(name, options);
  return { member, ...(await addMatch(harness.server, member, viewer)) };
}

const logDate = ({ member, matchId }, hours, placeLabel) =>
  member.api.logDate({
    params: { id: matchId },
    body: { scheduledAt: getTimeFromNow(hours).toISOString(), placeLabel },
  });

/** Repeats the `typing` event during `capture`, because the indicator expires. */
async function captureWhileTyping(socket, conversationId, capture) {
  const timer = setInterval(() => socket.send({ type: 'typing', conversationId }), 700);
  await capture().finally(() => clearInterval(timer));
}

/** Answers every `message.send` with a permanent error. Applies from the next page load. */
const rejectMessages = (page) =>
  page.routeWebSocket(/\/ws$/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      const { type, tempId } = JSON.parse(frame);
      if (type !== 'message.send') return server.send(frame);
      const error = { code: 'invalid', message: 'We couldn’t save this message.' };
      socket.send(JSON.stringify({ type: 'message.ack', tempId, id: null, state: 'failed', error }));
    });
  });

export default {
  async 'chats and a conversation'(harness, captureState) {
    const { server } = harness;
    const theo = await harness.addDemoMember('Theo');
    const [ines, ama, noor] = await Promise.all(
      ['Inês', 'Ama', 'Noor', 'Kai', 'Maya'].map((name) => addDemoMatch(harness, theo, name)),
    );
    await addReadMessages(server, ines, [[theo, 'That playlist is so good']], getTimeFromNow(-90));
    await addReadMessages(server, ama, [[ama.member, 'Ask me anything']], getTimeFromNow(-1));
    await addReadMessages(
      server,
      noor,
      [
        [noor.member, 'Your intro made me laugh out loud on the tram'],
        [theo, 'That was take eleven, so thank you'],
      ],
      getTimeFromNow(-24),
    );
    await addReadMessages(server, noor, [[theo, 'Bouldering this week?']]);
    await logDate(ines, -3, 'Café Lume');
    const [noorSocket, amaSocket] = await Promise.all(
      [noor, ama].map(({ member }) => openSocket(server, member)),
    );
    await theo.api.updateSettings({ body: { notifyMessages: false } });
    await noorSocket.say(noor.conversationId, 'Yes please');
    await noorSocket.say(noor.conversationId, 'Thursday works. 7 at the wall?');
    await logDate(noor, 72, 'North Wall');

    const page = await harness.openApp(theo);
    await getChatsTab(page).click();
    await captureWhileTyping(amaSocket, ama.conversationId, async () => {
      await expect(page.getByText('typing…')).toBeVisible();
      await captureState(page, 'chats');
    });

    await getMatchButton(page, 'Noor').click();
    await sendMessage(page, 'See you there');
    const { message } = await noorSocket.next('message.new');
    noorSocket.send({ type: 'read', conversationId: noor.conversationId, upTo: message.seq });
    await captureWhileTyping(noorSocket, noor.conversationId, async () => {
      await expect(page.getByLabel('Noor is typing')).toBeVisible();
      await captureState(page, 'chat');
    });

    await pressButton(page, 'Chat options');
    await expect(page.getByText('Report or block')).toBeVisible();
    await captureState(page, 'chat-menu');
    await pressButton(page, 'Unmatch');
    await captureState(page, 'chat-unmatch');
    await pressButton(page, 'Cancel');

    await noor.member.api.unmatch({ params: { id: noor.matchId } });
    await expect(page.getByText('This chat has ended')).toBeVisible();
    await captureState(page, 'chat-ended');
    await pressButton(page, 'Back to chats');

    await openChat(page, 'Maya');
    await captureState(page, 'chat-new');
  },

  async 'loading, empty and error states'(harness, captureState) {
    const theo = await harness.addDemoMember('Theo');
    const page = await harness.openApp();
    const restoreMatches = await failEndpoint(page, 'listMatches');
    const releaseMatches = await delayEndpoint(page, 'listMatches');
    await page.evaluate(
      (tokens) => localStorage.setItem('second-take.tokens', tokens),
      JSON.stringify(theo.tokens),
    );
    await page.reload();
    await getChatsTab(page).click();
    await captureState(page, 'chats-loading');

    releaseMatches();
    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await captureState(page, 'chats-error');

    restoreMatches();
    await pressButton(page, 'Try again');
    await expect(page.getByText('No matches yet')).toBeVisible();
    await captureState(page, 'chats-empty');

    const maya = await harness.addDemoMember('Maya');
    const match = await addMatch(harness.server, theo, maya);
    await expect(getMatchButton(page, 'Maya')).toBeVisible();
    await captureState(page, 'chats-notice');

    await addReadMessages(harness.server, match, [
      [theo, 'Best ramen in town: go.'],
      [maya, 'Only if you can keep a secret'],
    ]);
    await failEndpoint(page, 'listMessages');
    const releaseMessages = await delayEndpoint(page, 'listMessages');
    await page.reload();
    await getChatsTab(page).click();
    await page.getByText('Only if you can keep a secret').click();
    await expect(getComposer(page)).toBeVisible();
    await captureState(page, 'chat-loading');

    releaseMessages();
    await expect(page.getByText('Earlier messages didn’t load.')).toBeVisible();
    await captureState(page, 'chat-error');
  },

  async 'long text, unsent messages and offline'(harness, captureState) {
    const { server } = harness;
    const theo = await harness.addDemoMember('Theo');
    const longName = await addDemoMatch(harness, theo, 'Inês', MAX_LENGTH_PROFILE);
    const rightToLeft = await addDemoMatch(harness, theo, 'Noor', RIGHT_TO_LEFT_PROFILE);
    await addDemoMatch(harness, theo, 'Kai', { displayName: 'Kaimana Keliʻikanakaʻole' });
    await addReadMessages(server, longName, [
      [longName.member, MAX_LENGTH_PROFILE.bio],
      [theo, `https://example.com/${'harmonium'.repeat(9)}`],
    ]);
    await addReadMessages(server, rightToLeft, [[rightToLeft.member, RIGHT_TO_LEFT_PROFILE.bio]]);

    const page = await harness.openApp(theo);
    await rejectMessages(page);
    await page.reload();
    await openChat(page, MAX_LENGTH_PROFILE.displayName);
    await expect(getBubble(page, MAX_LENGTH_PROFILE.bio)).toBeVisible();
    await getComposer(page).fill(`${MAX_LENGTH_PROFILE.bio.repeat(2)} And one more thing.`);
    await captureState(page, 'chat-over-limit');
    await pressButton(page, 'Back');

    await openChat(page, RIGHT_TO_LEFT_PROFILE.displayName);
    await sendMessage(page, 'Coffee on Saturday?');
    await expect(page.getByText('Tap to retry')).toBeVisible();
    await harness.setOffline(page, true);
    await sendMessage(page, 'Or Sunday, if that’s easier');
    await expect(page.getByText('Waiting for a connection')).toBeVisible();
    await captureState(page, 'chat-offline');

    await pressButton(page, 'Back');
    await expect(page.getByText('Message not sent')).toBeVisible();
    await captureState(page, 'chats-offline');
  },
} satisfies Scenes;
