import { endpoints, type InputOf, type Tokens } from '@second-take/contract';
import type { AxiosRequestConfig } from 'axios';
import { ApiError, isTransient, SIGNED_OUT, toFailure } from '@/utils/failure';
import { createHttp, type HttpOptions } from './http';

interface AuthSessionOptions extends HttpOptions {
  onTokensRefreshed: (tokens: Tokens) => Promise<void>;
  onRefreshRejected: () => Promise<void>;
}

export type PasswordChange = InputOf<typeof endpoints.resetPassword>['body'];

export type AuthSession = ReturnType<typeof createAuthSession>;

/**
 * Each session has its own axios instance, so a request that is pending at sign-out cannot be retried
 * with the next member's token or deliver its response to them.
 */
export function createAuthSession(initialTokens: Tokens, options: AuthSessionOptions) {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;
  let lastPasswordChange: Promise<void> | undefined;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw new ApiError(SIGNED_OUT);
  }

  const anonymousHttp = createHttp(options);
  const authorizedHttp = createHttp(options);
  authorizedHttp.interceptors.request.use((request) => {
    assertOpen();
    request.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
    return request;
  });

  async function rotateTokens() {
    try {
      const body = { refreshToken: tokens.refreshToken };
      tokens = (await anonymousHttp.post<Tokens>(endpoints.refresh.path, body)).data;
    } catch (error) {
      if (isTransient(toFailure(error))) throw error;
      if (!isClosed) await options.onRefreshRejected();
    }
    assertOpen();
    await options.onTokensRefreshed(tokens);
  }

  /** Concurrent callers share one refresh. None is started if `rejectedToken` is already replaced. */
  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    // The server revokes `tokens` and closes the socket before it responds to a password change.
    await Promise.allSettled([lastPasswordChange]);
    assertOpen();
    if (rejectedToken === tokens.accessToken) {
      pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = undefined));
    }
    await pendingRefresh;
    return tokens.accessToken;
  }

  async function sendPasswordChange(body: PasswordChange) {
    // A refresh response that arrived later would overwrite the new tokens with revoked ones.
    await Promise.allSettled([pendingRefresh]);
    tokens = (await anonymousHttp.post<Tokens>(endpoints.resetPassword.path, body)).data;
    assertOpen();
    await options.onTokensRefreshed(tokens);
  }

  async function sendRequest<Reply>(config: AxiosRequestConfig) {
    const { accessToken } = tokens;
    const response = await authorizedHttp.request<Reply>(config).catch(async (error: unknown) => {
      if (toFailure(error).code !== 'signed_out') throw error;
      await refreshAccessToken(accessToken);
      return authorizedHttp.request<Reply>(config);
    });
    assertOpen();
    return response;
  }

  return {
    sendRequest,
    refreshAccessToken,
    /** Keeps this session open, so that pending requests are retried with the new tokens. */
    changePassword(body: PasswordChange) {
      lastPasswordChange = sendPasswordChange(body);
      return lastPasswordChange;
    },
    getTokens: () => tokens,
    close() {
      isClosed = true;
    },
  };
}
