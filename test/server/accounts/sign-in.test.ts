import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../../server/src/platform/time';
import { serverForFile } from '../../support/server-for-file';
import { join, newAddress, PASSWORD, signUp } from '../../support/sign-up';

const server = await serverForFile();
const logIn = (email, password, client = server.client()) => client.logIn({ body: { email, password } });
const verify = (email, code, token?) => server.client(token).verifyCode({ body: { email, code } });
const refresh = ({ refreshToken }) => server.client().refresh({ body: { refreshToken } });
const statuses = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.status ?? 200).sort();

async function codeFor(email) {
  await server.client().requestCode({ body: { email } });
  return server.mailbox.latestCode(email);
}

test('an address and a code work as people type and paste them', async () => {
  await join(server, 'ana@example.com');
  await expect(logIn(' Ana@Example.COM ', PASSWORD)).resolves.toHaveProperty('accessToken');
  const code = await codeFor('ana@example.com');
  await expect(verify(' ANA@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).resolves.toHaveProperty(
    'accessToken',
  );
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await join(server);
  const answer = (address) =>
    logIn(address, 'not the password').catch((error) => ({ ...error, message: error.message }));
  expect(await answer(email)).toEqual(await answer(newAddress()));
  expect(await answer(email)).toMatchObject({ status: 401 });
});

describe('a mailed code', () => {
  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { email } = await join(server);
    const code = await codeFor(email);
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: tries }, () => verify(email, wrong)));
    expect(await statuses([verify(email, code)])).toEqual([status]);
  });

  test('works once, even when sent twice at the same moment', async () => {
    const { email } = await join(server);
    const code = await codeFor(email);
    expect(await statuses([verify(email, code), verify(email, code)])).toEqual([200, 422]);
  });

  test('expires after ten minutes', async () => {
    const { email } = await join(server);
    const code = await codeFor(email);
    server.clock.advance(10 * MINUTE);
    await expect(verify(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
  });

  test('for an address without an account goes on to confirm a new one', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    await expect(verify(email, code)).rejects.toMatchObject({ status: 404, code: 'no_account' });
    const { accessToken } = await signUp(server, email);
    await expect(verify(email, code, accessToken)).resolves.toMatchObject({ existingAccount: false });
  });

  test('resets the password and ends the other sign-ins', async () => {
    const { email, api, tokens } = await join(server);
    const fresh = await server
      .client()
      .resetPassword({ body: { email, code: await codeFor(email), password: 'caf\u00e9 au lait' } });
    expect(await statuses([api.getMe(), refresh(tokens), logIn(email, PASSWORD)])).toEqual([401, 401, 401]);
    expect(await statuses([refresh(fresh), logIn(email, 'cafe\u0301 au lait')])).toEqual([200, 200]);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const { api, tokens } = await join(server);
    server.clock.advance(14 * MINUTE);
    await api.getMe();
    server.clock.advance(MINUTE);
    await expect(api.getMe()).rejects.toMatchObject({ status: 401, code: 'signed_out' });
    await expect(server.client((await refresh(tokens)).accessToken).getMe()).resolves.toHaveProperty('id');
  });

  test('a lost reply costs nothing, but reuse after the successor ends the sign-in', async () => {
    const { tokens } = await join(server);
    await refresh(tokens);
    const latest = await refresh(await refresh(tokens));
    await expect(refresh(tokens)).rejects.toMatchObject({ status: 401 });
    expect(await statuses([refresh(latest), server.client(latest.accessToken).getMe()])).toEqual([401, 401]);
  });

  test('signing out ends that sign-in alone', async () => {
    const { email, api, tokens } = await join(server);
    const otherDevice = await logIn(email, PASSWORD);
    await api.logOut({ body: tokens });
    expect(await statuses([api.getMe(), refresh(tokens)])).toEqual([401, 401]);
    expect(await statuses([refresh(otherDevice)])).toEqual([200]);
  });
});

describe('limits', () => {
  const times = (count, call) => statuses(Array.from({ length: count }, call));

  test('a stranger gets ten wrong passwords, and cannot lock the owner out', async () => {
    const { email } = await join(server);
    const stranger = server.client();
    expect(await times(120, () => logIn(email, 'a guess', stranger))).toEqual([
      ...Array(10).fill(401),
      ...Array(110).fill(429),
    ]);
    await expect(logIn(email, PASSWORD, stranger)).rejects.toMatchObject({
      message: expect.stringMatching(/^Too many wrong passwords\. Try again in 1\d minutes\.$/),
      retryAfter: expect.stringMatching(/^\d+$/),
    });
    await expect(logIn(email, PASSWORD)).resolves.toHaveProperty('accessToken');
  });

  test('codes stop at five from one IP address, and at a ceiling from many', async () => {
    const [email, client] = [newAddress(), server.client()];
    expect(await times(6, () => client.requestCode({ body: { email } }))).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
    await times(22, () => server.client().requestCode({ body: { email } }));
    expect(server.mailbox.mailFor(email)).toHaveLength(25);
  });

  test('one IPv6 network gets twenty sign-ups an hour', async () => {
    const from = (_, host) =>
      server
        .client(undefined, `2001:db8:ffff::${host + 1}`)
        .signUp({ body: { email: newAddress(), password: PASSWORD, dob: '1990-01-01' } });
    expect(await times(21, from)).toEqual([...Array(20).fill(200), 429]);
  });
});
