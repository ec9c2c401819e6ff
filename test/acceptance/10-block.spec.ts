import { pressButton } from '../support/browser/account';
import { openChat } from '../support/browser/chat';
import { addMatchedPair, chooseChatOption, openTab } from '../support/browser/date-steps';
import { expect, test } from '../support/browser/fixtures';
import { addMember } from '../support/members';

const EMPTY_DECK_TEXT = /No one new nearby/;

test('10. Block: the chat disappears for both, and neither is in the other’s Discover', async ({
  harness,
}) => {
  const { ana, ben } = await addMatchedPair(harness.server);
  const [anaPage, benPage] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);
  await openTab(benPage, 'Chats');
  await expect(benPage.getByRole('button', { name: 'Ana, new match' })).toBeVisible();

  await openChat(anaPage, 'Ben');
  await chooseChatOption(anaPage, 'Report or block');
  await pressButton(anaPage, /^Block Ben/);
  await pressButton(anaPage, 'Block');

  for (const page of [anaPage, benPage]) {
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
    await openTab(page, 'Discover');
    await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  }
});

// A match alone keeps two members out of each other's decks, so this test uses an unmatched pair.
test('10. Block: an unmatched member leaves both decks', async ({ harness }) => {
  const ana = await addMember(harness.server, { displayName: 'Ana' });
  const ben = await addMember(harness.server, { displayName: 'Ben' });
  const getBenDeck = async () => (await ben.api.discover()).items;
  expect(await getBenDeck()).toMatchObject([{ userId: ana.id }]);
  const page = await harness.openApp(ana);

  await pressButton(page, /^Ben, .*Open profile$/);
  await pressButton(page, /^Report or block/);
  await pressButton(page, /^Block Ben/);
  await pressButton(page, 'Block');

  await expect(page.getByText(EMPTY_DECK_TEXT)).toBeVisible();
  expect(await getBenDeck()).toEqual([]);
});
