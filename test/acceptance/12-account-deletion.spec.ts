import {
  getField,
  getHeading,
  getMeTab,
  passAgeGate,
  pasteMailedCode,
  pressButton,
  pressSheetButton,
  requestSignInCode,
} from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { addMember, matchUp } from '../support/members';
import { PASSWORD } from '../support/sign-up';

test('12. a deleted profile disappears for its match, and sign-in starts fresh onboarding', async ({
  harness,
}) => {
  const ana = await addMember(harness.server, { displayName: 'Ana' });
  const ben = await addMember(harness.server, { displayName: 'Ben' });
  await matchUp(ben, ana);
  const [anaPage, benPage] = await Promise.all([harness.openApp(ana), harness.openApp(ben)]);
  await benPage.getByRole('tab', { name: 'Chats' }).click();
  const matchName = benPage.getByText('Ana', { exact: true });
  await expect(matchName).toBeVisible();

  await test.step('Ana deletes her account', async () => {
    await getMeTab(anaPage).click();
    await pressButton(anaPage, 'Delete account');
    await pressButton(anaPage, 'Delete my account');
    await pressSheetButton(anaPage, 'Delete for good');
    await expect(anaPage.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  await test.step('her profile disappears for Ben', async () => {
    await expect(matchName).toBeHidden();
    await expect(ben.api.getProfile({ params: { userId: ana.id } })).rejects.toMatchObject({ status: 404 });
  });

  await test.step('signing in leads through Age Gate to the first setup step', async () => {
    await requestSignInCode(anaPage, ana.email);
    await pasteMailedCode(harness, anaPage, ana.email);
    await passAgeGate(anaPage);
    await getField(anaPage, 'Password').fill(PASSWORD);
    await pressButton(anaPage, 'Create account');
    await expect(getHeading(anaPage, 'About you')).toBeVisible();
  });
});
