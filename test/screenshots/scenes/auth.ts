import {
  ADULT_DOB,
  EMAIL,
  fillCredentials,
  getField,
  getHeading,
  pasteMailedCode,
  pressButton,
  pressSheetButton,
} from '../../support/browser/account';
import { expect } from '../../support/browser/fixtures';
import { failEndpoint } from '../../support/browser/network';
import type { Scenes } from '../scene-runner';

export default {
  async 'sign-up'(harness, captureState) {
    const page = await harness.openApp();
    await expect(getHeading(page, 'Second Take')).toBeVisible();
    await captureState(page, '01-welcome');

    await pressButton(page, 'Get started');
    await getField(page, 'Date of birth').fill(`${new Date().getFullYear() - 16}-01-01`);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, '02-age-refused');

    await getField(page, 'Date of birth').fill(ADULT_DOB);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState(page, '03-age-confirmation');

    await pressSheetButton(page, 'That’s right');
    await expect(page.getByRole('dialog')).toBeHidden();
    await fillCredentials(page, 'ana@example', 'short');
    await pressButton(page, 'Create account');
    await expect(page.getByRole('alert')).toHaveCount(2);
    await captureState(page, '04-sign-up-errors');

    harness.server.mailbox.setDown(true);
    await fillCredentials(page);
    await pressButton(page, 'Create account');
    await pressButton(page, 'Send again');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, '05-code-not-sent');

    harness.server.mailbox.setDown(false);
    await pressButton(page, 'Wrong address?');
    await fillCredentials(page);
    await captureState(page, '06-correct-address');

    await pressButton(page, 'Send a new code');
    await getField(page, 'Code').fill('482');
    await captureState(page, '07-code');

    await pressButton(page, 'Close');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState(page, '08-cancel-sign-up');
  },

  async 'sign-in and legal pages'(harness, captureState) {
    const page = await harness.openApp();
    for (const [title, name] of [
      ['Community rules', 'rules'],
      ['Terms', 'terms'],
      ['Privacy', 'privacy'],
    ]) {
      await pressButton(page, title);
      await expect(page.getByText('Write to support')).toBeVisible();
      await captureState(page, `legal-${name}`);
      await pressButton(page, 'Back');
    }

    await pressButton(page, 'Sign in');
    await fillCredentials(page);
    await pressButton(page, 'Sign in');
    await expect(page.getByText('don’t match')).toBeVisible();
    await captureState(page, '09-sign-in-wrong-password');

    await harness.setOffline(page, true);
    await pressButton(page, 'Sign in');
    await expect(page.getByText('Check your connection')).toBeVisible();
    await captureState(page, '10-sign-in-offline');
    await harness.setOffline(page, false);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();

    await pressButton(page, 'Forgot password?');
    const message = 'You’ve asked for several codes. Try again in 42 minutes.';
    const restoreEndpoint = await failEndpoint(page, 'requestCode', { code: 'too_fast', message });
    await pressButton(page, 'Send the code');
    await expect(page.getByText(message)).toBeVisible();
    await captureState(page, '11-forgot-password-rate-limit');

    restoreEndpoint();
    await pressButton(page, 'Send the code');
    await getField(page, 'Code').fill('1234');
    await getField(page, 'New password').fill('a brand new password');
    await pressButton(page, 'Save password');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, '12-reset-password');

    await pasteMailedCode(harness, page);
    await pressButton(page, 'Save password');
    await expect(page.getByText(`There’s no account for ${EMAIL} yet`)).toBeVisible();
    await captureState(page, '13-no-account');
  },
} satisfies Scenes;
