import {
  type ApiClient,
  bindEndpoints,
  type ErrorReply,
  errorReplySchema,
  type Page,
} from '@turnabout/shared';
import type { FastifyInstance } from 'fastify';
import { type Handle, HANDLES } from '../cast/people';

interface Attachments {
  files: Buffer[];
}

export type Api = ApiClient<Attachments>;

export interface Credentials {
  accessToken(): Promise<string>;
  discard(accessToken: string): void;
}

const ADDRESS_PREFIX = '127.77.0.';

export const isSampleAddress = (address: string) => address.startsWith(ADDRESS_PREFIX);

export class Refusal extends Error {
  readonly code: string;

  constructor(
    call: string,
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(`${call} was refused: ${reply.message}`);
    this.code = reply.code;
  }
}

/** For a move that a partner or the clock may have overtaken. */
export function unlessOvertaken(error: unknown): undefined {
  if (error instanceof Refusal && [404, 409].includes(error.status)) return undefined;
  throw error;
}

const textFields = (fields: object = {}) =>
  Object.entries(fields).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );

function formOf(fields: object | undefined, fileField: string, files: Buffer[] = []): FormData {
  const form = new FormData();
  for (const [name, value] of textFields(fields)) form.append(name, value);
  for (const file of files) form.append(fileField, new Blob([file]));
  return form;
}

/**
 * Calls the public routes, with every guard and limit, but with no network in between. That gives
 * each sample a client address of their own, so none uses up the limits of whoever is at this machine.
 */
export function apiFor(fastify: FastifyInstance, handle: Handle, credentials?: Credentials): Api {
  return bindEndpoints<Attachments>(
    async ({ method, files: rule }, path, { query, body, files }) => {
      const send = async () => {
        const token = await credentials?.accessToken();
        const reply = await fastify.inject({
          method,
          path,
          query: Object.fromEntries(textFields(query)),
          headers: token ? { authorization: `Bearer ${token}` } : {},
          body: rule ? formOf(body, rule.field, files) : body,
          remoteAddress: `${ADDRESS_PREFIX}${HANDLES.indexOf(handle) + 1}`,
        });
        if (token && reply.statusCode === 401) credentials?.discard(token);
        return reply;
      };

      let reply = await send();
      if (credentials && reply.statusCode === 401) reply = await send();
      if (reply.statusCode >= 400) {
        throw new Refusal(
          `${method} ${path}`,
          reply.statusCode,
          errorReplySchema.parse(reply.json()),
        );
      }
      return reply.body ? reply.json<unknown>() : undefined;
    },
  );
}

/** Each item of a list, fetching a page only when it is reached. */
export async function* itemsOf<Item>(list: (cursor: string) => Promise<Page<Item>>) {
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Item> = await list(cursor);
    yield* page.items;
    cursor = page.nextCursor;
  }
}
