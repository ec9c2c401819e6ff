import {
  endpoints,
  Tokens,
  toRequest,
  type Endpoint,
  type HttpRequest,
  type InputArguments,
  type ReplyOf,
} from '@second-take/contract';
import type { AxiosRequestConfig } from 'axios';
import type { KeyValueStore } from '@/services/core/types';
import { ApiError, SIGNED_OUT } from '@/utils/failure';
import { createAuthSession, type AuthSession, type PasswordChange } from './authSession';
import { createHttp, type HttpOptions } from './http';

const TOKENS_KEY = 'second-take.tokens';
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface ClientOptions extends HttpOptions {
  secureStorage: KeyValueStore;
  /** Called when the server rejects the refresh token, which ends the session. */
  onRefreshRejected: () => void;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient({ secureStorage, onRefreshRejected, ...httpOptions }: ClientOptions) {
  const anonymousHttp = createHttp(httpOptions);
  let session: AuthSession | undefined;

  const saveTokens = (tokens: Tokens) => secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));

  function clearSession() {
    session?.close();
    session = undefined;
    return secureStorage.removeItem(TOKENS_KEY);
  }

  function replaceSession(tokens: Tokens) {
    session?.close();
    session = createAuthSession(tokens, {
      ...httpOptions,
      onTokensRefreshed: saveTokens,
      onRefreshRejected() {
        onRefreshRejected();
        return clearSession();
      },
    });
  }

  function requireSession() {
    if (!session) throw new ApiError(SIGNED_OUT);
    return session;
  }

  async function sendRequest<Reply>({ method, url, body }: HttpRequest, options?: AxiosRequestConfig) {
    const config = { ...options, method, url, data: body };
    const response = await (session
      ? session.sendRequest<Reply>(config)
      : anonymousHttp.request<Reply>(config));
    return response.data;
  }

  const callEndpoint = <E extends Endpoint>(endpoint: E, ...input: InputArguments<E>) =>
    sendRequest<ReplyOf<E>>(toRequest(endpoint, ...input));

  return {
    sendRequest,
    callEndpoint,

    uploadMedia: (form: FormData, { signal, onProgress }: UploadOptions) =>
      sendRequest<ReplyOf<typeof endpoints.uploadMedia>>(
        { ...toRequest(endpoints.uploadMedia), body: form },
        {
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          // Android rejects FormData with any other content type. The native layer adds the boundary.
          headers: { 'Content-Type': 'multipart/form-data' },
          onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
        },
      ),

    getAccessToken: () => requireSession().getTokens().accessToken,
    refreshAccessToken: async (rejectedToken: string) => requireSession().refreshAccessToken(rejectedToken),

    changePassword: async (body: PasswordChange) => requireSession().changePassword(body),

    /** Loads the tokens from secure storage. Returns false if they are missing or unreadable. */
    async restoreSession(): Promise<boolean> {
      try {
        replaceSession(Tokens.parse(JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? 'null')));
        return true;
      } catch {
        return false;
      }
    },

    async startSession(tokens: Tokens) {
      replaceSession(tokens);
      await saveTokens(tokens);
    },

    async endSession() {
      const refreshToken = session?.getTokens().refreshToken;
      await clearSession();
      // Not awaited: sign-out must also work offline, and the tokens are already deleted locally.
      if (refreshToken) void Promise.allSettled([callEndpoint(endpoints.logOut, { body: { refreshToken } })]);
    },
  };
}
