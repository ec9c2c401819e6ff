import { expect, type Page } from '@playwright/test';
import { hashPassword } from '../../../server/src/features/accounts/passwords';
import { addMember } from '../members';
import { PASSWORD } from '../sign-up';
import type { Harness } from './harness';

export const EMAIL = 'ana@example.com';
export const ADULT_DOB = '1995-06-15';

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Earlier screens of the stack stay in the DOM, so hidden fields are excluded. */
export const getField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const pressButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const pressSheetButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const getMeTab = (page: Page) => page.getByRole('tab', { name: 'Me', exact: true });

/** A live member who can sign in with `EMAIL` and `PASSWORD`. */
export async function addMemberWithPassword({ server }: Harness) {
  const member = await addMember(server, { displayName: 'Ana' });
  const credentials = { email: EMAIL, passwordHash: await hashPassword(PASSWORD) };
  await server.db.updateTable('users').set(credentials).where('id', '=', member.id).execute();
  return { ...member, email: EMAIL };
}

export async function passAgeGate(page: Page) {
  await getField(page, 'Date of birth').fill(ADULT_DOB);
  await pressButton(page, 'Continue');
  await pressSheetButton(page, 'That’s right');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillCredentials(page: Page, email = EMAIL, password = PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
}

/** From Welcome to the code screen. */
export async function submitSignUp(page: Page, email = EMAIL) {
  await pressButton(page, 'Get started');
  await passAgeGate(page);
  await fillCredentials(page, email);
  await pressButton(page, 'Create account');
  await expect(getField(page, 'Code')).toBeVisible();
}

/** From Welcome to the code screen. */
export async function requestSignInCode(page: Page, email = EMAIL) {
  await pressButton(page, 'Sign in');
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'E-mail me a code');
}

/** Pastes the latest code for `email` in the form "123 456". */
export async function pasteMailedCode({ server }: Harness, page: Page, email = EMAIL) {
  // The field appears only after the server has sent the mail.
  await expect(getField(page, 'Code')).toBeVisible();
  const code = server.mailbox.latestCode(email);
  await getField(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
}
