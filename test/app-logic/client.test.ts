import { endpoints } from '@second-take/contract';
import axios from 'axios';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '@/services/api/client';
import { toFailure } from '@/utils/failure';
import { ANA, BEN, MAILED_CODE, startAccountServer } from './support/accountServer';
import { createFakeDevice } from './support/fakeDevice';

async function createSignedInClient() {
  const server = await startAccountServer();
  const { secureStorage } = createFakeDevice();
  const callbacks = { onRefreshRejected: vi.fn(), onReachability: vi.fn() };
  const client = createApiClient({ apiUrl: server.url, secureStorage, ...callbacks });
  const signIn = async (body) => client.startSession(await client.callEndpoint(endpoints.logIn, { body }));
  await signIn(ANA);
  return { server, client, secureStorage, signIn, ...callbacks };
}

const getFailureCode = (request) =>
  request.then(
    () => 'no failure',
    (error) => toFailure(error).code,
  );
const sendFiveInParallel = (sendRequest) => Promise.all(Array.from({ length: 5 }, sendRequest));

test('five requests that get a 401 together share one refresh, and all succeed', async () => {
  const { server, client, secureStorage, onRefreshRejected } = await createSignedInClient();
  server.expireAccessTokens();

  const replies = await sendFiveInParallel(() => client.callEndpoint(endpoints.getMe));

  expect(replies.map(({ email }) => email)).toEqual(Array(5).fill(ANA.email));
  expect(server.getRequests('/auth/refresh')).toHaveLength(1);
  expect([...secureStorage.values.values()].join()).toContain('secret-refresh-2');
  expect(onRefreshRejected).not.toHaveBeenCalled();
});

test('a 401 that arrives after the refresh has finished causes no second one', async () => {
  const { server, client } = await createSignedInClient();
  server.expireAccessTokens();
  const release = server.holdResponses('/notices');
  const slow = client.callEndpoint(endpoints.listNotices);

  await client.callEndpoint(endpoints.getMe);
  release();

  expect(await getFailureCode(slow)).toBe('no failure');
  expect(server.getRequests('/auth/refresh')).toHaveLength(1);
});

test('a refresh that times out signs nobody out, and the next one works', async () => {
  const realAdapter = axios.defaults.adapter;
  let useShortTimeout = true;
  axios.defaults.adapter = (config) => {
    const timeoutDivisor = useShortTimeout && config.url === '/auth/refresh' ? 300 : 1;
    return axios.getAdapter(realAdapter)({ ...config, timeout: config.timeout / timeoutDivisor });
  };
  onTestFinished(() => void (axios.defaults.adapter = realAdapter));
  const { server, client, onRefreshRejected } = await createSignedInClient();
  server.expireAccessTokens();
  const release = server.holdResponses('/auth/refresh');

  expect(await sendFiveInParallel(() => getFailureCode(client.callEndpoint(endpoints.getMe)))).toEqual(
    Array(5).fill('unreachable'),
  );
  expect(onRefreshRejected).not.toHaveBeenCalled();

  useShortTimeout = false;
  release();
  expect(await client.callEndpoint(endpoints.getMe)).toMatchObject({ email: ANA.email });
});

test.each([
  ['a captive portal', 200, '<html>Log in</html>', 'unreachable'],
  ['a proxy’s own 401', 401, '<html>No</html>', 'unreachable'],
  ['a server fault', 500, { error: { code: 'internal', message: '' } }, 'internal'],
  ['a rate limit', 429, { error: { code: 'too_fast', message: '' } }, 'too_fast'],
])('a refresh answered by %s keeps the tokens', async (_, status, reply, code) => {
  const { server, client, secureStorage, onRefreshRejected } = await createSignedInClient();
  const before = new Map(secureStorage.values);
  server.expireAccessTokens();
  server.routes['/auth/refresh'] = ({ response }) => {
    response.statusCode = status;
    return reply;
  };

  expect(await getFailureCode(client.callEndpoint(endpoints.getMe))).toBe(code);
  expect(secureStorage.values).toEqual(before);
  expect(onRefreshRejected).not.toHaveBeenCalled();
});

test('a refused refresh signs out once and clears secure storage', async () => {
  const { server, client, secureStorage, onRefreshRejected } = await createSignedInClient();
  server.revokeSessions();

  expect(await sendFiveInParallel(() => getFailureCode(client.callEndpoint(endpoints.getMe)))).toEqual(
    Array(5).fill('signed_out'),
  );
  expect(onRefreshRejected).toHaveBeenCalledOnce();
  expect(secureStorage.values.size).toBe(0);
});

test('a wrong password is sent once, and is no reason to refresh', async () => {
  const { server, signIn } = await createSignedInClient();

  expect(await getFailureCode(signIn({ ...ANA, password: 'wrong-password' }))).toBe('wrong_credentials');
  expect(server.getRequests('/auth/login')).toHaveLength(2);
  expect(server.getRequests('/auth/refresh')).toHaveLength(0);
});

test('a request that outlives its sign-in is never resent as the next member', async () => {
  const { server, client, secureStorage, signIn, onRefreshRejected } = await createSignedInClient();
  server.expireAccessTokens();
  const release = server.holdResponses('/auth/refresh');
  const rewind = getFailureCode(client.callEndpoint(endpoints.rewind));
  await expect.poll(() => server.getRequests('/auth/refresh')).toHaveLength(1);

  await client.endSession();
  await signIn(BEN);
  const bensTokens = new Map(secureStorage.values);
  release();

  expect(await rewind).toBe('signed_out');
  expect(server.getRequests('/swipes/rewind')).toHaveLength(1);
  expect(secureStorage.values).toEqual(bensTokens);
  expect(onRefreshRejected).not.toHaveBeenCalled();
});

describe('changePassword', () => {
  const { path } = endpoints.resetPassword;
  const body = { email: ANA.email, code: MAILED_CODE, password: 'new-password' };

  test('a socket refresh before the response arrives resolves to the new access token', async () => {
    const { server, client, onRefreshRejected } = await createSignedInClient();
    const releaseResponse = server.holdResponses(path);
    const passwordChange = client.changePassword(body);
    await expect.poll(() => server.getRequests(path)).toHaveLength(1);

    const refresh = client.refreshAccessToken(client.getAccessToken());
    releaseResponse();
    await passwordChange;

    expect(await refresh).toBe('secret-access-2');
    expect(onRefreshRejected).not.toHaveBeenCalled();
  });

  test('a request that is pending during the change succeeds', async () => {
    const { server, client } = await createSignedInClient();
    const releaseResponse = server.holdResponses('/me');
    const request = client.callEndpoint(endpoints.getMe);

    await client.changePassword(body);
    releaseResponse();

    expect(await request).toMatchObject({ email: ANA.email });
  });

  test('the new tokens are saved after those of a pending refresh', async () => {
    const { server, client, secureStorage } = await createSignedInClient();
    const releaseResponse = server.holdResponses('/auth/refresh');
    const refresh = client.refreshAccessToken(client.getAccessToken());
    await expect.poll(() => server.getRequests('/auth/refresh')).toHaveLength(1);

    const passwordChange = client.changePassword(body);
    // One round trip, in which a password change that did not wait would complete.
    await client.callEndpoint(endpoints.health);
    releaseResponse();
    await Promise.all([refresh, passwordChange]);

    expect([...secureStorage.values.values()].join()).toContain('secret-refresh-3');
  });

  test('an expired access token is still refreshed after a wrong code', async () => {
    const { server, client } = await createSignedInClient();
    expect(await getFailureCode(client.changePassword({ ...body, code: '000000' }))).toBe('wrong_code');
    server.expireAccessTokens();

    expect(await client.callEndpoint(endpoints.getMe)).toMatchObject({ email: ANA.email });
  });
});

test('a POST without a body declares no content type', async () => {
  const { server, client } = await createSignedInClient();
  await client.callEndpoint(endpoints.goLive);
  expect(server.getRequests('/me/go-live')[0].headers).not.toHaveProperty('content-type');
});

function buildPhotoForm() {
  const form = new FormData();
  form.append('kind', 'photo');
  form.append('file', new Blob(['pixels']), 'me.jpg');
  return form;
}

test('an upload reports progress, and is sent whole again after a refresh', async () => {
  const { server, client } = await createSignedInClient();
  server.expireAccessTokens();
  const onProgress = vi.fn();

  await client.uploadMedia(buildPhotoForm(), { signal: new AbortController().signal, onProgress });

  const { headers, body } = server.getRequests('/media')[1];
  expect(headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(body).toMatch(/name="kind".*photo.*filename="me.jpg".*pixels/s);
  await expect.poll(() => onProgress.mock.lastCall).toEqual([1]);
});

test('cancelling an upload does not mark the server unreachable', async () => {
  const { server, client, onReachability } = await createSignedInClient();
  server.holdResponses('/media');
  const cancel = new AbortController();
  const upload = client.uploadMedia(buildPhotoForm(), { signal: cancel.signal, onProgress: vi.fn() });
  await expect.poll(() => server.getRequests('/media')).toHaveLength(1);

  cancel.abort();

  await expect(upload).rejects.toSatisfy(axios.isCancel);
  expect(onReachability).not.toHaveBeenCalledWith(false);
});
