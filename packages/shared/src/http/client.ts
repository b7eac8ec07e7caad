import { endpoints } from '../endpoints';
import { endpointPath, type Endpoint, type ReplyOf, type RequestOf } from './endpoint';

type Endpoints = typeof endpoints;
type AnyRequest = { params?: Record<string, string>; query?: object; body?: object };

/** Sends one call and resolves to its JSON. `Options` are the transport's own, such as files. */
export type Transport<Options> = (
  endpoint: Endpoint,
  path: string,
  request: Partial<AnyRequest & Options>,
) => Promise<unknown>;

type Call<E extends Endpoint, Options> = keyof RequestOf<E> extends never
  ? (request?: Partial<Options>) => Promise<ReplyOf<E>>
  : (request: RequestOf<E> & Partial<Options>) => Promise<ReplyOf<E>>;

export type ApiClient<Options> = { [Name in keyof Endpoints]: Call<Endpoints[Name], Options> };

/** A typed function for each endpoint, whose reply is parsed on arrival. */
export const bindEndpoints = <Options>(
  send: Transport<Options>,
  errorForBadReply = (cause: Error) => cause,
): ApiClient<Options> => {
  const bind =
    (endpoint: Endpoint) =>
    async (request: Partial<AnyRequest & Options> = {}) => {
      const json = await send(endpoint, endpointPath(endpoint, request.params), request);
      const reply = endpoint.reply?.safeParse(json);
      if (reply?.error) throw errorForBadReply(reply.error);
      return reply?.data;
    };
  const calls = Object.entries(endpoints).map(([name, endpoint]) => [name, bind(endpoint)]);
  return Object.fromEntries(calls) as ApiClient<Options>;
};
