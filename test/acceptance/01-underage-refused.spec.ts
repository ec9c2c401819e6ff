import { UNDERAGE_MESSAGE } from '@second-take/contract';
import { getField, pressButton } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';

test('1. a 17-year-old is refused, and no user record exists', async ({ harness }) => {
  const page = await harness.openApp();
  await pressButton(page, 'Get started');

  await getField(page, 'Date of birth').fill(`${new Date().getUTCFullYear() - 17}-01-01`);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText(UNDERAGE_MESSAGE);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'E-mail')).toBeHidden();
  expect(await harness.server.db.selectFrom('users').select('id').execute()).toEqual([]);
});
