import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface SignedIn {
  userId: string;
  signInId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: SignedIn;
  }
}

/** Who is calling, on any route that is not public. */
export const Caller = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<FastifyRequest>().caller,
);
