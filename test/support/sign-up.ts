import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse';

export const newAddress = () => `${randomUUID()}@example.com`;

export const signUp = (server: TestServer, email: string, password = PASSWORD) =>
  server.client().signUp({ body: { email, password, dob: '1995-06-15' } });

/** Signs up and confirms through the public routes. */
export async function join(server: TestServer, email = newAddress()) {
  const { accessToken } = await signUp(server, email);
  const tokens = await server
    .client(accessToken)
    .verifyCode({ body: { email, code: server.mailbox.latestCode(email) } });
  return { email, tokens, api: server.client(tokens.accessToken) };
}
