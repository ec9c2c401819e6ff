import {
  addMemberWithPassword,
  EMAIL,
  fillCredentials,
  getField,
  getMeTab,
  pasteMailedCode,
  pressButton,
  requestSignInCode,
} from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';

test.beforeEach(({ harness }) => addMemberWithPassword(harness));

test('password sign-in ignores spaces and letter case in the address', async ({ harness }) => {
  const page = await harness.openApp();
  await pressButton(page, 'Sign in');

  await fillCredentials(page, ' Ana@Example.COM ');
  await getField(page, 'Password').press('Enter');

  await expect(getMeTab(page)).toBeVisible();
});

test('a mailed code signs in', async ({ harness }) => {
  const page = await harness.openApp();

  await requestSignInCode(page);
  await pasteMailedCode(harness, page);

  await expect(getMeTab(page)).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({ harness }) => {
  const password = 'a brand new password';
  const page = await harness.openApp();
  await pressButton(page, 'Sign in');
  await getField(page, 'E-mail').fill(EMAIL);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send the code');
  await pasteMailedCode(harness, page);
  await getField(page, 'New password').fill(password);
  await pressButton(page, 'Save password');

  await expect(getMeTab(page)).toBeVisible();
  expect(await harness.server.client().logIn({ body: { email: EMAIL, password } })).toHaveProperty(
    'accessToken',
  );
});
