import { type Endpoint, ErrorReply, type InputOf, type ReplyOf } from '@second-take/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Authenticate, bearerToken, type Caller, requireAccess } from './access';

type Call<E extends Endpoint> = InputOf<E> & {
  caller: E['access'] extends 'public' ? Caller | undefined : Caller;
  request: FastifyRequest;
};

type Outcome<E extends Endpoint> = 'reply' extends keyof E ? ReplyOf<E> : unknown;

/** Serves one of the contract's endpoints: access first, then its input checked, then its reply trimmed to the schema. */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Outcome<E> | Promise<Outcome<E>>,
) => void;

export function createRouter(http: FastifyInstance, authenticate: Authenticate): Route {
  const callers = new WeakMap<FastifyRequest, Caller | undefined>();

  return (endpoint, handle) => {
    const { method, path, access, summary, params, query, body, form, reply } = endpoint;
    const status = endpoint.status ?? (reply ? 200 : 204);
    http.route({
      method,
      url: path,
      config: { endpoint },
      schema: {
        summary,
        security: access === 'public' ? [] : [{ bearer: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(form && { consumes: ['multipart/form-data'] }),
        response: { ...(reply && { [status]: reply }), '4xx': ErrorReply },
      },
      async onRequest(request) {
        const token = bearerToken(request.headers.authorization);
        const caller = token ? await authenticate(token) : undefined;
        if (access !== 'public') requireAccess(access, caller);
        callers.set(request, caller);
      },
      async handler(request, response) {
        const call = {
          params: request.params,
          query: request.query,
          body: request.body,
          caller: callers.get(request),
          request,
        };
        const outcome = await handle(call as Call<typeof endpoint>);
        return response
          .code(status)
          .header('cache-control', 'no-store')
          .send(reply ? outcome : undefined);
      },
    });
  };
}
