import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api.error';
import { Access } from '../http/route.decorator';
import { nameRequired, StandingService } from './standing.service';
import { TokenService } from './token.service';

/** Stands before every route, so one that says nothing about access is closed. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokenService,
    private readonly standing: StandingService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(Access, targets);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = request.headers.authorization?.match(/^bearer +(\S+)$/i)?.[1];
    const bearer = token ? this.tokens.readAccessToken(token) : undefined;
    const standing = bearer && (await this.standing.check(bearer));
    if (!standing) throw ApiError.unauthorized();

    request.caller = bearer;
    if (!standing.isNamed && access !== 'signed_in') throw nameRequired();
    return true;
  }
}
