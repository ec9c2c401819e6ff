import type { z } from 'zod';

/**
 * - `public`: anyone.
 * - `account`: any signed-in account, even an unconfirmed or suspended one.
 * - `member`: confirmed and not suspended.
 * - `moderator`: a member with that role.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text fields of a multipart body, which come before its `file`. */
  form?: z.ZodObject;
  /** Without one, the answer is an empty 204. */
  reply?: z.ZodType;
  status?: number;
}

export type Endpoints = Record<string, Endpoint>;

type InputPart = 'params' | 'query' | 'body';

/** What a caller passes: only the parts that the endpoint has. */
export type InputOf<E extends Endpoint> = { -readonly [Part in InputPart & keyof E]: z.output<E[Part]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : undefined;

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  body?: unknown;
}

export type InputArguments<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [input: InputOf<E>];

type UrlValues = Record<string, string | number | undefined>;

export function toRequest<E extends Endpoint>(endpoint: E, ...[input]: InputArguments<E>): HttpRequest {
  const { params, query, body } = (input ?? {}) as { params?: UrlValues; query?: UrlValues; body?: unknown };
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const search = Object.entries(query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return { method: endpoint.method, url: search ? `${path}?${search}` : path, body };
}
