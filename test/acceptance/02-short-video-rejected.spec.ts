import { getButton } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { chooseFromLibrary, rewindSetup } from '../support/browser/profile-setup';
import { clipFile } from '../support/media-fixtures';
import { addMember } from '../support/members';

test('2. a 12 s clip gets an error that asks for 15–30 s, and Continue stays disabled', async ({
  harness,
}) => {
  const member = await addMember(harness.server);
  await rewindSetup(harness.server, member, 'intro');
  const page = await harness.openApp(member);

  await chooseFromLibrary(page, await clipFile(12));

  await expect(page.getByRole('alert')).toContainText(
    'That clip is 12.0 s long. Your intro needs 15–30 seconds.',
  );
  await expect(getButton(page, 'Continue')).toBeDisabled();
  expect((await member.api.getMe()).profile).toMatchObject({ video: null, nextVideo: null });
});
