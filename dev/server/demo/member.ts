import { startSignIn } from '../../../server/src/features/accounts';
import type { Context } from '../../../server/src/platform/context';
import { MINUTE } from '../../../server/src/platform/time';
import { type ApiClient, createApiClient } from '../api-client';
import type { Person } from './cast';

const TOKEN_REUSE = 10 * MINUTE;

export interface DemoMember {
  id: string;
  person: Person;
  serverUrl: string;
  token: () => Promise<string>;
  api: ApiClient;
}

export const emailOf = ({ displayName }: Person): string =>
  `${displayName.normalize('NFD').replace(/\W/g, '').toLowerCase()}@secondtake.example`;

export function localUrlOf({ settings: { HOST, PORT } }: Context): string {
  const host = HOST === '0.0.0.0' ? '127.0.0.1' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

/** Acts through the public API. It needs no password, since a developer may have changed that. */
export function actAs(ctx: Context, id: string, person: Person): DemoMember {
  let signIn: { at: number; accessToken: Promise<string> } | undefined;
  function token() {
    const now = ctx.clock.now().getTime();
    if (!signIn || Math.abs(now - signIn.at) > TOKEN_REUSE) {
      signIn = { at: now, accessToken: startSignIn(ctx, id).then(({ accessToken }) => accessToken) };
    }
    return signIn.accessToken;
  }
  const serverUrl = localUrlOf(ctx);
  return { id, person, serverUrl, token, api: createApiClient(serverUrl, { token }) };
}

const loggedMessages = new Set<string>();

/** Logs each message once. A 4xx status is expected, because demo members can be blocked, suspended or deleted. */
export function logUnexpectedError(error: unknown): void {
  const isClientError = error instanceof Error && 'status' in error && Number(error.status) < 500;
  if (isClientError || loggedMessages.has(String(error))) return;
  loggedMessages.add(String(error));
  console.error(`Demo members could not act. ${String(error)}`);
}
