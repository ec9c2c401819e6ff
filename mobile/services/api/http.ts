import { ErrorReply } from '@second-take/contract';
import axios, { isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError, UNREACHABLE, type Failure } from '@/utils/failure';

const TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  /** Called after each request, with whether the server responded. */
  onReachability: (isReachable: boolean) => void;
}

/** A body that is not an `ErrorReply` comes from a proxy or a captive portal. */
function parseFailure(response: AxiosResponse | undefined): Failure {
  const reply = ErrorReply.safeParse(response?.data);
  if (reply.success) return reply.data.error;
  if (response?.status === 413) return { code: 'too_large', message: 'That’s too large to send.' };
  return UNREACHABLE;
}

/** An axios instance that rejects with `ApiError`, except for aborted requests. */
export function createHttp({ apiUrl, onReachability }: HttpOptions): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  http.interceptors.request.use((request) => {
    // axios defaults a POST without a body to `application/x-www-form-urlencoded`.
    if (request.data === undefined) request.headers.setContentType(false);
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      onReachability(true);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const failure = parseFailure(error.response);
      onReachability(failure !== UNREACHABLE);
      throw new ApiError(failure);
    },
  );
  return http;
}
