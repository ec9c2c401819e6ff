import {
  addMemberWithPassword,
  ADULT_DOB,
  EMAIL,
  fillCredentials,
  getField,
  getHeading,
  getMeTab,
  pasteMailedCode,
  pressButton,
  submitSignUp,
} from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';

test('sign-up with a pasted code confirms the account and opens setup', async ({ harness }) => {
  const page = await harness.openApp();

  await submitSignUp(page, ' Ana@Example.COM ');
  await pasteMailedCode(harness, page);

  await expect(getHeading(page, 'About you')).toBeVisible();
  const users = await harness.server.db.selectFrom('users').select(['email', 'dob', 'confirmedAt']).execute();
  expect(users).toEqual([{ email: EMAIL, dob: ADULT_DOB, confirmedAt: expect.any(Date) }]);
});

test('"Send again" delivers a code after the mail server was down during sign-up', async ({ harness }) => {
  const page = await harness.openApp();
  harness.server.mailbox.setDown(true);
  await submitSignUp(page);
  await expect(page.getByText(`We couldn’t send a code to ${EMAIL}`)).toBeVisible();

  harness.server.mailbox.setDown(false);
  await pressButton(page, 'Send again');
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  await pasteMailedCode(harness, page);

  await expect(getHeading(page, 'About you')).toBeVisible();
});

test('a mistyped address can be corrected on the code screen', async ({ harness }) => {
  const page = await harness.openApp();
  await submitSignUp(page, 'anna@example.com');

  await pressButton(page, 'Wrong address?');
  await expect(getField(page, 'E-mail')).toHaveValue('anna@example.com');
  await fillCredentials(page, EMAIL);
  await pressButton(page, 'Send a new code');
  await pasteMailedCode(harness, page);

  await expect(getHeading(page, 'About you')).toBeVisible();
});

test('sign-up with a member’s address opens the existing account and says so', async ({ harness }) => {
  await addMemberWithPassword(harness);
  const page = await harness.openApp();

  await submitSignUp(page);
  await pasteMailedCode(harness, page);

  await expect(page.getByText('You already had an account with this address')).toBeVisible();
  await expect(getMeTab(page)).toBeVisible();
});
