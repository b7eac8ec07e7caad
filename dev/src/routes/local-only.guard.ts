import { BlockList, isIP, isIPv6 } from 'node:net';
import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { ApiError, SETTINGS, type Settings } from '@turnabout/api';
import type { FastifyRequest } from 'fastify';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

const homeNetwork = new BlockList();
homeNetwork.addSubnet('10.0.0.0', 8);
homeNetwork.addSubnet('172.16.0.0', 12);
homeNetwork.addSubnet('192.168.0.0', 16);
homeNetwork.addSubnet('fc00::', 7, 'ipv6');

const HOST = /^(?:\[([^\]]+)\]|([^:]+))(?::\d+)?$/;
const FORWARDING_HEADER = /forwarded|^via$|(real|client|connecting)-ip$/;

function isWithin(ranges: BlockList[], address = ''): boolean {
  const family = isIPv6(address) ? 'ipv6' : 'ipv4';
  return isIP(address) > 0 && ranges.some((range) => range.check(address, family));
}

/** The call must come straight from one of the ranges, and name an address in them as its host. */
function requireDirect(context: ExecutionContext, ranges: BlockList[], appOrigin?: string): true {
  const { socket, headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const { host = '', origin } = headers;
  const [, bracketed, hostName = bracketed] = HOST.exec(host.toLowerCase()) ?? [];
  const isDirect =
    isWithin(ranges, socket.remoteAddress) &&
    (hostName === 'localhost' || isWithin(ranges, hostName)) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name)) &&
    [undefined, `http://${host}`, appOrigin].includes(origin);
  if (!isDirect) throw ApiError.notFound();
  return true;
}

/**
 * These routes hand out sign-in codes, so they answer only someone at this machine: not the
 * network, a tunnel, a rebound DNS name, or another site open in the same browser.
 */
@Injectable()
export class LocalOnlyGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    return requireDirect(context, [loopback]);
  }
}

/** For a route that needs a token. It also answers a phone nearby, and the app in watch mode. */
@Injectable()
export class SameNetworkGuard implements CanActivate {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  canActivate(context: ExecutionContext): boolean {
    return requireDirect(context, [loopback, homeNetwork], this.settings.environment.METRO_ORIGIN);
  }
}
