import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { endpoints, ERROR_STATUS } from '@second-take/contract';
import { onTestFinished } from 'vitest';
import { buildMe, buildId } from './builders';

export const ANA = { email: 'ana@example.com', password: 'ana-password' };
export const BEN = { email: 'ben@example.com', password: 'ben-password' };
export const MAILED_CODE = '123456';

const buildErrorReply = (code) => ({ error: { code, message: code } });

/** An HTTP server with login, token rotation and `/me`. Tests can replace or delay its routes. */
export async function startAccountServer() {
  const members = [ANA, BEN].map((login, index) => ({
    ...login,
    me: buildMe({ id: buildId(index + 1), email: login.email }),
  }));
  const accessTokens = new Map();
  const refreshTokens = new Map();
  const requests = [];
  let issuedCount = 0;

  function issueTokens(member, errorCode) {
    if (!member) return buildErrorReply(errorCode);
    const tokens = {
      accessToken: `secret-access-${++issuedCount}`,
      refreshToken: `secret-refresh-${issuedCount}`,
    };
    accessTokens.set(`Bearer ${tokens.accessToken}`, member);
    refreshTokens.set(tokens.refreshToken, member);
    return tokens;
  }

  const routes = {
    '/health': () => ({ status: 'ok' }),
    '/auth/login': ({ body }) =>
      issueTokens(
        members.find(({ email, password }) => email === body.email && password === body.password),
        'wrong_credentials',
      ),
    '/auth/refresh': ({ body }) => issueTokens(refreshTokens.get(body.refreshToken), 'signed_out'),
    [endpoints.resetPassword.path]({ body }) {
      if (body.code !== MAILED_CODE) return buildErrorReply('wrong_code');
      control.revokeSessions();
      return issueTokens(
        members.find(({ email }) => email === body.email),
        'no_account',
      );
    },
    '/auth/logout': ({ body }) => void refreshTokens.delete(body.refreshToken),
    '/me': ({ member }) => member?.me ?? buildErrorReply('signed_out'),
    '/me/profile': ({ member, body }) =>
      (member.me = { ...member.me, profile: { ...member.me.profile, ...body } }),
  };
  const handleDefault = ({ member }) => (member ? {} : buildErrorReply('signed_out'));

  const server = createServer(async (incoming, response) => {
    const { url, headers } = incoming;
    const raw = await text(incoming).catch(() => '');
    const body = headers['content-type'] === 'application/json' && raw ? JSON.parse(raw) : raw;
    const request = { url, headers, body, member: accessTokens.get(headers.authorization), response };
    requests.push(request);
    if (control.down) return response.destroy();
    const reply = await (routes[url] ?? handleDefault)(request);
    response.statusCode = ERROR_STATUS[reply?.error?.code] ?? response.statusCode;
    response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const control = {
    url: `http://127.0.0.1:${server.address().port}`,
    down: false,
    routes,
    getRequests: (url) => requests.filter((request) => request.url === url),
    expireAccessTokens: () => accessTokens.clear(),
    revokeSessions: () => [accessTokens, refreshTokens].forEach((tokens) => tokens.clear()),
    /** Computes responses for `url` immediately, but sends them only when the returned function is called. */
    holdResponses(url) {
      const handler = routes[url] ?? handleDefault;
      let release;
      const released = new Promise((resolve) => (release = resolve));
      routes[url] = async (request) => (await Promise.all([handler(request), released]))[0];
      return () => {
        routes[url] = handler;
        release();
      };
    },
  };
  return control;
}
