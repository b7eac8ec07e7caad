import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { TokenService } from '../auth/token.service';

/** The key in a stop link. It never expires, and can do nothing but stop one user's digests. */
@Injectable()
export class StopKeys {
  constructor(private readonly tokens: TokenService) {}

  of(userId: string): string {
    return `${userId}.${this.tokens.hash('stop', userId)}`;
  }

  ownerOf(key = ''): string | undefined {
    const [userId = ''] = key.split('.');
    const [given, real] = [Buffer.from(key), Buffer.from(this.of(userId))];
    return given.length === real.length && timingSafeEqual(given, real) ? userId : undefined;
  }
}
