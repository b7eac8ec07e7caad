import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api.error';

/** A flood limit for each client address, kept by each instance in real time. */
export async function limitCalls(fastify: FastifyInstance, perMinute: number): Promise<void> {
  await fastify.register(fastifyRateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    cache: 50_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => ApiError.tooOften(),
  });
}
