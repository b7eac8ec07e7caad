import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { type Endpoint, type ResultOf, successStatus } from '@turnabout/shared';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './api.error';
import { notJson } from './body-parsers';
import { parseInput } from './parse-input';
import { SerializedJson } from './serialized-json';

const reflector = new Reflector();
const Serves = Reflector.createDecorator<Endpoint>();

/** Who may call a route. A route that does not say is for signed-in people with a name. */
export const Access = Reflector.createDecorator<NonNullable<Endpoint['access']> | 'named'>();

/** Opens a route, or a controller, that is not in the endpoint table. */
export const Public = () => Access('public');

type Result<E extends Endpoint> = E extends { reply: unknown }
  ? ResultOf<E> | SerializedJson
  : unknown;
type Handler<E extends Endpoint> = (...inputs: never[]) => Result<E> | Promise<Result<E>>;

/** Serves an endpoint. The result is parsed with `endpoint.reply`, unless it is `SerializedJson`. */
export function Route<E extends Endpoint>(endpoint: E) {
  return (controller: object, name: string, descriptor: { value?: Handler<E> }): void => {
    parseReplies(endpoint, descriptor);
    applyDecorators(
      RequestMapping({ path: endpoint.path, method: RequestMethod[endpoint.method] }),
      HttpCode(successStatus(endpoint)),
      Access(endpoint.access ?? 'named'),
      Serves(endpoint),
    )(controller, name, descriptor);
  };
}

/** Wraps the handler itself, because an interceptor would cost every call an RxJS pipeline. */
function parseReplies(
  { reply }: Endpoint,
  descriptor: { value?: (...inputs: never[]) => unknown },
): void {
  const handler = descriptor.value;
  if (!reply || !handler) return;
  const compiled = z.compile(reply);
  descriptor.value = async function (...inputs) {
    const result = await handler.apply(this, inputs);
    return result instanceof SerializedJson ? result : compiled.parse(result);
  };
  // Decorators written below @Route, a guard among them, have left their marks on the handler.
  for (const key of Reflect.getOwnMetadataKeys(handler)) {
    Reflect.defineMetadata(key, Reflect.getOwnMetadata(key, handler), descriptor.value);
  }
}

/**
 * The checked `{params, query, body}` of a `@Route`, to be typed `InputOf<typeof endpoints.x>`.
 * An endpoint with files gets no `body`: its handler reads the form, and calls `parseInput`.
 */
export const Input = createParamDecorator((_: unknown, context) => {
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  const endpoint = reflector.get(Serves, context.getHandler());

  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw ApiError.notFound();
  const json = endpoint.files ? undefined : endpoint.body;
  if (json && request.isMultipart()) throw notJson();

  return {
    params: params?.data,
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: json && parseInput(json, request.body ?? {}),
  };
});
