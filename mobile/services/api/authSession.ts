import { endpoints, type Tokens } from '@second-take/contract';
import type { AxiosRequestConfig } from 'axios';
import { ApiError, isTransient, SIGNED_OUT, toFailure } from '@/utils/failure';
import { createHttp, type HttpOptions } from './http';

interface AuthSessionOptions extends HttpOptions {
  onTokensRefreshed: (tokens: Tokens) => Promise<void>;
  onRefreshRejected: () => Promise<void>;
}

export type AuthSession = ReturnType<typeof createAuthSession>;

/**
 * Each session has its own axios instance, so a request that is pending at sign-out cannot be retried
 * with the next member's token or deliver its response to them.
 */
export function createAuthSession(initialTokens: Tokens, options: AuthSessionOptions) {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;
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
    assertOpen();
    if (rejectedToken === tokens.accessToken) {
      pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = undefined));
    }
    await pendingRefresh;
    return tokens.accessToken;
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
    getTokens: () => tokens,
    close() {
      isClosed = true;
    },
  };
}
