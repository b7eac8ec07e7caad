import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Log } from '../logging/log';
import type { ApiError } from './api.error';
import { toApiError } from './to-api-error';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(thrown: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    sendError(reply, toApiError(thrown, this.log, { requestId: reply.request.id }));
  }
}

export function sendError(reply: FastifyReply, error: ApiError): void {
  // The route may already have set the headers of the image that it meant to send.
  void reply
    .status(error.status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(error.toReply());
}
