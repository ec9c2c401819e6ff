import { expect, test } from 'vitest';
import { HOUR } from '../../../server/src/platform/time';
import { serverForFile } from '../../support/server-for-file';
import { join, newAddress, PASSWORD, signUp } from '../../support/sign-up';

const server = await serverForFile();
const accountsWith = (email) =>
  server.db.selectFrom('users').selectAll().where('email', '=', email).execute();
const confirm = (token, email) =>
  server.client(token).verifyCode({ body: { email, code: server.mailbox.latestCode(email) } });

test('someone joins on their 18th birthday, and a day earlier leaves no record', async () => {
  server.clock.set('2030-05-10T12:00Z');
  const email = newAddress();
  const bornOn = (dob) => server.client().signUp({ body: { email, password: PASSWORD, dob } });
  await expect(bornOn('2012-05-11')).rejects.toMatchObject({ status: 422, code: 'underage' });
  expect(await accountsWith(email)).toEqual([]);
  expect(server.mailbox.mailFor(email)).toEqual([]);
  const { accessToken } = await bornOn('2012-05-10');
  expect(await server.client(accessToken).getMe()).toMatchObject({ age: 18, dob: '2012-05-10' });
});

test.each([
  [{ email: 'ana' }, 'email'],
  [{ email: 'ana@example.com\nBcc: eve@example.com' }, 'email'],
  [{ password: '1234567' }, 'password'],
  [{ password: 'x'.repeat(129) }, 'password'],
  [{ dob: '1995-02-30' }, 'dob'],
  [{ dob: '01/02/1995' }, 'dob'],
  [{ dob: '1995-06-15T00:00:00Z' }, 'dob'],
])('%j is refused beside its field', async (fault, field) => {
  const body = { email: newAddress(), password: PASSWORD, dob: '1995-06-15', ...fault };
  await expect(server.client().signUp({ body })).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    field,
  });
});

test('the password is stored as argon2id, and the code only as a hash', async () => {
  const email = newAddress();
  await signUp(server, email);
  expect((await accountsWith(email))[0].passwordHash).toMatch(/^\$argon2id\$/);
  const codes = await server.db.selectFrom('mailedCodes').select(['codeHash', 'addressHash']).execute();
  expect(JSON.stringify(codes)).not.toContain(server.mailbox.latestCode(email));
});

test('confirming needs the code and the newest account’s token', async () => {
  const email = newAddress();
  const first = await signUp(server, email);
  const second = await signUp(server, email);
  await expect(confirm(first.accessToken, email)).rejects.toMatchObject({ status: 401 });
  await expect(confirm(undefined, email)).rejects.toMatchObject({ status: 404, code: 'no_account' });
  const { accessToken, existingAccount } = await confirm(second.accessToken, email);
  expect(existingAccount).toBe(false);
  expect(await server.client(accessToken).getMe()).toMatchObject({ confirmed: true, setupStep: 'about' });
});

test('signing up with a member’s address looks the same, and its code opens the old account unchanged', async () => {
  const member = await join(server);
  const before = await member.api.getMe();
  const again = await signUp(server, member.email, 'another password');
  expect(again.codeSent).toBe(true);
  const logIn = (password) => server.client().logIn({ body: { email: member.email, password } });
  expect((await server.client((await logIn('another password')).accessToken).getMe()).confirmed).toBe(false);

  const signedIn = await confirm(again.accessToken, member.email);
  expect(signedIn.existingAccount).toBe(true);
  expect(await server.client(signedIn.accessToken).getMe()).toEqual(before);
  await expect(logIn('another password')).rejects.toMatchObject({ code: 'wrong_credentials' });
  await expect(logIn(PASSWORD)).resolves.toHaveProperty('accessToken');
});

test('with the mail server down the address is not stuck, and sending again works later', async () => {
  const email = newAddress();
  server.mailbox.setDown(true);
  const { accessToken, codeSent } = await signUp(server, email);
  expect(codeSent).toBe(false);
  const client = server.client();
  for (let attempt = 0; attempt < 7; attempt++) {
    await expect(client.requestCode({ body: { email } })).rejects.toMatchObject({ status: 503 });
  }
  server.mailbox.setDown(false);
  await client.requestCode({ body: { email } });
  await expect(confirm(accessToken, email)).resolves.toMatchObject({ existingAccount: false });
});

test('an unconfirmed account is erased after 24 hours', async () => {
  const [email, member] = [newAddress(), await join(server)];
  await signUp(server, email);
  server.clock.advance(23 * HOUR);
  await server.runChores();
  expect(await accountsWith(email)).toHaveLength(1);
  server.clock.advance(HOUR);
  await server.runChores();
  expect(await accountsWith(email)).toHaveLength(0);
  expect(await accountsWith(member.email)).toHaveLength(1);
});
