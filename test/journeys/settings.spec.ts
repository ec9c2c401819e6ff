import { readFile } from 'node:fs/promises';
import {
  addMemberWithPassword,
  EMAIL,
  getField,
  getMeTab,
  pasteMailedCode,
  pressButton,
  pressSheetButton,
} from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { addMember, matchUp } from '../support/members';

async function openSettings(harness) {
  const member = await addMemberWithPassword(harness);
  const page = await harness.openApp(member);
  await getMeTab(page).click();
  return { member, page };
}

test('each settings switch is saved on the server', async ({ harness }) => {
  const { member, page } = await openSettings(harness);

  for (const name of [
    /^Pause profile/,
    /^Hide my distance/,
    /^Messages/,
    /^Matches/,
    /^Views/,
    /^E-mail me/,
  ]) {
    await page.getByRole('switch', { name }).click();
  }

  await expect
    .poll(async () => (await member.api.getMe()).settings)
    .toMatchObject({
      paused: true,
      hideDistance: true,
      notifyMessages: false,
      notifyMatches: false,
      notifyViews: false,
      notifyByEmail: true,
    });
});

test('after a password change, this device stays signed in and receives socket events', async ({
  harness,
}) => {
  const { member, page } = await openSettings(harness);

  await pressButton(page, 'Change password');
  await pressButton(page, 'Send the code');
  await pasteMailedCode(harness, page);
  await getField(page, 'New password').fill('a brand new password');
  await pressButton(page, 'Save password');
  await page.getByRole('tab', { name: 'Chats' }).click();

  const { accessToken } = await harness.server
    .client()
    .logIn({ body: { email: EMAIL, password: 'a brand new password' } });
  const ben = await addMember(harness.server, { displayName: 'Ben' });
  await matchUp({ ...member, api: harness.server.client(accessToken) }, ben);
  await expect(page.getByText('Ben', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('"Download my data" shares the member’s data as JSON', async ({ harness }) => {
  const { member, page } = await openSettings(harness);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^second-take-[\d-]{10}\.json$/);
  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported.account).toMatchObject({ id: member.id, email: EMAIL });
});

test('signing out removes the member’s data and tokens from the device', async ({ harness }) => {
  const { page } = await openSettings(harness);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(EMAIL);

  await pressButton(page, /^Sign out/);
  await pressSheetButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/ana@example\.com|refreshToken/);
});
