import {
  type Endpoint,
  endpoints,
  type InputArguments,
  type Problem,
  type ReplyOf,
  toRequest,
} from '@second-take/contract';

type Table = typeof endpoints;
export type ApiClient = {
  [Name in keyof Table]: (...input: InputArguments<Table[Name]>) => Promise<ReplyOf<Table[Name]>>;
};

interface ClientOptions {
  token?: string | (() => Promise<string>);
  /** Stands for the caller's IP address, on a server that trusts one proxy hop. */
  ip?: string;
}

/** One function for each endpoint. An error response rejects with `{status, code, message, field}`. */
export function createApiClient(serverUrl: string, { token, ip }: ClientOptions = {}): ApiClient {
  async function call(endpoint: Endpoint, input: object = {}): Promise<unknown> {
    const { method, url, body } = toRequest(endpoint, input as never);
    const bearer = typeof token === 'function' ? await token() : token;
    const response = await fetch(serverUrl + url, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(ip && { 'x-forwarded-for': ip }),
      },
      body: JSON.stringify(body),
    });
    if (response.ok) return response.status === 204 ? undefined : response.json();
    const { error } = (await response.json()) as { error: Problem };
    throw Object.assign(new Error(error.message), error, {
      status: response.status,
      retryAfter: response.headers.get('retry-after'),
    });
  }

  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [name, (input?: object) => call(endpoint, input)]),
  ) as ApiClient;
}
