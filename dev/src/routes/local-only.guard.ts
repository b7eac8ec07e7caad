import { BlockList, isIPv6 } from 'node:net';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { ApiError } from '@turnabout/api';
import type { FastifyRequest } from 'fastify';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /forwarded|^via$|(real|client|connecting)-ip$/;

function isLocal({ socket: { remoteAddress: peer = '' }, headers }: FastifyRequest): boolean {
  const { host = '', origin } = headers;
  return (
    loopback.check(peer, isIPv6(peer) ? 'ipv6' : 'ipv4') &&
    LOOPBACK_HOST.test(host) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)) &&
    (origin === undefined || origin === `http://${host}`)
  );
}

/**
 * These routes hand out sign-in codes, so they answer only someone at this machine: not the
 * network, a tunnel, a rebound DNS name, or another site open in the same browser.
 */
@Injectable()
export class LocalOnlyGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (!isLocal(context.switchToHttp().getRequest<FastifyRequest>())) throw ApiError.notFound();
    return true;
  }
}
