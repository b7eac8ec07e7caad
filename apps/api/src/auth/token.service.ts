import { createHmac, randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';
import { Clock } from '../clock/clock';
import { SETTINGS, type Settings } from '../config/settings';
import type { SignedIn } from '../http/caller.decorator';

const ACCESS_LIFETIME_SECONDS = 15 * 60;

const SIGNATURES_REMEMBERED = 5000;

const claimsSchema = z.object({ sub: z.string(), sid: z.string(), exp: z.number() });

/** What a valid access token says. Its sign-in may have ended since. */
export interface Bearer extends SignedIn {
  expiresAt: Date;
}

@Injectable()
export class TokenService {
  private readonly sign: (claims: object) => string;
  private readonly verify: (token: string) => unknown;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    const key = this.hash('key', 'access tokens');
    this.sign = createSigner({ key, algorithm: 'HS256' });
    // Expiry is checked below, by our clock. So all that is cached is that a signature is right.
    this.verify = createVerifier({
      key,
      algorithms: ['HS256'],
      ignoreExpiration: true,
      cache: SIGNATURES_REMEMBERED,
    });
  }

  /** Keyed, so that a copy of the database is not enough to try every code or address. */
  hash(kind: 'key' | 'address' | 'client' | 'code' | 'refresh' | 'stop', value: string): string {
    return createHmac('sha256', this.settings.AUTH_SECRET)
      .update(`${kind}:${value}`)
      .digest('base64url');
  }

  signAccessToken({ userId, signInId }: SignedIn): string {
    const iat = Math.floor(this.clock.now().getTime() / 1000);
    const exp = iat + ACCESS_LIFETIME_SECONDS;
    return this.sign({ sub: userId, sid: signInId, jti: randomUUID(), iat, exp });
  }

  readAccessToken(token: string): Bearer | undefined {
    try {
      const { sub, sid, exp } = claimsSchema.parse(this.verify(token));
      const expiresAt = new Date(exp * 1000);
      return expiresAt > this.clock.now() ? { userId: sub, signInId: sid, expiresAt } : undefined;
    } catch {
      return undefined;
    }
  }
}
