import { expectMessages, openChat, sendMessage } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { addCouple } from '../support/couple';

test('11. Offline messages: two messages sent in airplane mode arrive in order', async ({ harness }) => {
  const { ana, ben, conversationId } = await addCouple(harness.server);
  const [pageA, pageB] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);
  await Promise.all([openChat(pageA, 'Ben'), openChat(pageB, 'Ana Sofia')]);
  await harness.setOffline(pageA, true);

  await sendMessage(pageA, 'First');
  await sendMessage(pageA, 'Second');
  await expect(pageA.getByText('Waiting for a connection')).toBeVisible();
  await harness.setOffline(pageA, false);

  await expectMessages(pageB, ['First', 'Second']);
  await expectMessages(pageA, ['First', 'Second']);
  const { items } = await ben.api.listMessages({ params: { id: conversationId }, query: {} });
  expect(items.map(({ body }) => body)).toEqual(['First', 'Second']);
});
