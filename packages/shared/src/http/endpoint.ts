import type { z } from 'zod';

/** One REST route. The server's routing, the OpenAPI document and the clients derive from it. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Left out, the caller must be signed in and have a display name. */
  access?: 'public' | 'signed_in';
  /** Left out, it is 200 with a reply and 204 without. */
  status?: 201 | 202;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON or, beside `files`, the text parts of a multipart form. */
  body?: z.ZodType;
  files?: { field: string; max: number };
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
};

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const successStatus = ({ status, reply, produces }: Endpoint): number =>
  status ?? ((reply ?? produces) ? 200 : 204);

export const endpointPath = ({ path }: Endpoint, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What the server's handler receives, checked and cleaned. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

/** What the server's handler returns. */
export type ResultOf<E extends Endpoint> = E extends { reply: infer R } ? z.input<R> : undefined;

/** What a caller gets back. */
export type ReplyOf<E extends Endpoint> = E extends { reply: infer R } ? z.output<R> : undefined;
