import {
  expectMessages,
  getBubble,
  getChatsTab,
  getComposer,
  openChat,
  sendMessage,
} from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { delayEndpoint } from '../support/browser/network';
import { addReadMessages } from '../support/chat-history';
import { addCouple } from '../support/couple';
import { openSocket } from '../support/socket-client';

test('loading older messages does not move the visible ones', async ({ harness }) => {
  const couple = await addCouple(harness.server);
  const history = Array.from({ length: 120 }, (_, index) => [couple.ana, `Message ${index + 1}`]);
  await addReadMessages(harness.server, couple, history);
  const page = await harness.openApp(couple.ben);
  await openChat(page, 'Ana Sofia');
  await getBubble(page, 'Message 115').hover();
  const releaseRequests = await delayEndpoint(page, 'listMessages');
  const oldestBubble = getBubble(page, 'Message 70');
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(oldestBubble).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  const expectedBox = await oldestBubble.boundingBox();

  releaseRequests();

  await expect(getBubble(page, 'Message 60')).toBeAttached();
  expect(await oldestBubble.boundingBox()).toEqual(expectedBox);
});

test('history, a queued message and the draft are shown after a restart without a connection', async ({
  harness,
}) => {
  const couple = await addCouple(harness.server);
  await addReadMessages(harness.server, couple, [
    [couple.ana, 'Hello'],
    [couple.ben, 'Hi there'],
  ]);
  const page = await harness.openApp(couple.ben);
  await openChat(page, 'Ana Sofia');
  await expectMessages(page, ['Hello', 'Hi there']);
  harness.setServerReachable(page, false);
  await sendMessage(page, 'Queued');
  await getComposer(page).fill('Unfinished');
  await page.waitForFunction(() => localStorage.getItem('persist:drafts')?.includes('Unfinished'));

  await page.reload();
  await openChat(page, 'Ana Sofia');

  await expectMessages(page, ['Hello', 'Hi there', 'Queued']);
  await expect(getComposer(page)).toHaveValue('Unfinished');
});

test('a message sent after the access token expired is delivered', async ({ harness }) => {
  const { ben } = await addCouple(harness.server);
  const page = await harness.openApp(ben);
  await openChat(page, 'Ana Sofia');

  harness.server.clock.advance(16 * 60_000);
  await sendMessage(page, 'Still here');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('messages to a member who was away raise one notice, which opens the chat', async ({ harness }) => {
  const { ana, ben, conversationId } = await addCouple(harness.server);
  const socket = await openSocket(harness.server, ana);
  await socket.say(conversationId, 'One');
  await socket.say(conversationId, 'Two');

  const page = await harness.openApp(ben);
  await page.getByRole('button', { name: 'Ana Sofia Sent you a message.' }).click();

  await expectMessages(page, ['One', 'Two']);
  await expect(page.getByText('Sent you a message.')).toBeHidden();
  await expect.poll(() => ben.api.listNotices()).toEqual({ items: [] });
});

test('unmatching removes the chat for both members', async ({ harness }) => {
  const { ana, ben } = await addCouple(harness.server);
  const page = await harness.openApp(ben);
  await openChat(page, 'Ana Sofia');

  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name: 'Unmatch' }).click();
  await expect(page.getByText('Unmatch Ana Sofia?')).toBeVisible();
  await page.getByRole('button', { name: 'Unmatch' }).click();

  await expect(page.getByText('No matches yet')).toBeVisible();
  expect((await ana.api.listMatches({ query: {} })).items).toEqual([]);
});

test('an opener from the Match Modal fills the composer', async ({ harness }) => {
  const [maya, theo] = await Promise.all([harness.addDemoMember('Maya'), harness.addDemoMember('Theo')]);
  await maya.api.swipe({ body: { toUserId: theo.id, action: 'like' } });
  const page = await harness.openApp(theo);
  await page.getByRole('button', { name: /^Like\b/ }).click();
  const openerButton = page.getByRole('button', { name: /\?$/ }).first();
  const expectedDraft = await openerButton.innerText();

  await openerButton.click();

  await expect(getComposer(page)).toHaveValue(expectedDraft);
});

test('a chat that was first opened offline loads its history after reconnecting', async ({ harness }) => {
  const couple = await addCouple(harness.server);
  await addReadMessages(harness.server, couple, [
    [couple.ben, 'Hello'],
    [couple.ana, 'Hi there'],
  ]);
  const page = await harness.openApp(couple.ben);
  await getChatsTab(page).click();
  await expect(page.getByText('Hi there')).toBeVisible();
  await harness.setOffline(page, true);
  await openChat(page, 'Ana Sofia');
  await expect(page.getByText('Earlier messages didn’t load.')).toBeVisible();

  await harness.setOffline(page, false);

  await expectMessages(page, ['Hello', 'Hi there']);
});
