import { getBubble, getChatsTab, getMatchButton, openChat, sendMessage } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { addCouple } from '../support/couple';

// `npm run bench -- chat` measures the 2 s limit.
test('6. Live chat: B sees “hi” without refreshing, and A sees it read once B opens the chat', async ({
  harness,
}) => {
  const { ana, ben } = await addCouple(harness.server);
  const [pageA, pageB] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);
  await getChatsTab(pageB).click();
  await expect(getMatchButton(pageB, 'Ana Sofia')).toBeVisible();
  await openChat(pageA, 'Ben');

  await sendMessage(pageA, 'hi');

  await expect(getMatchButton(pageB, 'Ana Sofia')).toHaveAccessibleName(/1 unread, hi,/);
  await expect(pageA.getByText('Delivered', { exact: true })).toBeVisible();

  await getMatchButton(pageB, 'Ana Sofia').click();

  await expect(getBubble(pageB, 'hi')).toBeVisible();
  await expect(pageA.getByText('Read', { exact: true })).toBeVisible();
});
