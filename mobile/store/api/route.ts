import {
  toRequest,
  type Endpoint,
  type HttpRequest,
  type InputOf,
  type ReplyOf,
} from '@second-take/contract';
import type { z } from 'zod';

// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- RTK Query's way to say "no argument"
type VoidIfEmpty<Input> = keyof Input extends never ? void : Input;

export type ArgumentOf<E extends Endpoint> = VoidIfEmpty<InputOf<E>>;

const buildRequest = toRequest as (endpoint: Endpoint, input: unknown) => HttpRequest;

/** A contract endpoint for `build.query` or `build.mutation`. Its argument is `{ params, query, body }`. */
export const defineRoute = <E extends Endpoint>(endpoint: E) => ({
  query: (input: ArgumentOf<E>) => buildRequest(endpoint, input),
  transformResponse: (reply: unknown) => reply as ReplyOf<E>,
});

type PagedEndpoint = Endpoint & { query: z.ZodType; reply: z.ZodType<{ nextCursor: string | null }> };

interface PageRequest<E extends PagedEndpoint> {
  queryArg: VoidIfEmpty<Omit<z.output<E['query']>, 'cursor'>>;
  pageParam: string | null;
}

/** A list paged by cursor, for `build.infiniteQuery`. Its argument is the list's filters, if it has any. */
export const definePagedRoute = <E extends PagedEndpoint>(endpoint: E) => ({
  ...defineRoute(endpoint),
  query: ({ queryArg, pageParam }: PageRequest<E>) =>
    buildRequest(endpoint, { query: { ...queryArg, cursor: pageParam ?? undefined } }),
  infiniteQueryOptions: {
    initialPageParam: null as string | null,
    getNextPageParam: (page: ReplyOf<E>) => (page as ReplyOf<PagedEndpoint>).nextCursor,
  },
});
