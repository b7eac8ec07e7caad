import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, type TokenPair } from '@turnabout/shared';
import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { onlyRow } from '../db/only-row';
import { refreshTokens, signIns, users } from '../db/schema';
import { defineEvent, Events } from '../events/events';
import { ApiError } from '../http/api.error';
import { Jobs } from '../jobs/jobs';
import { inGoodStanding, UsersService } from '../users/users.service';
import { CodesService } from './codes.service';
import { TokenService } from './token.service';

const REFRESH_LIFETIME_MS = 60 * DAY_MS;

/** Without a `signInId`, all of the user's sign-ins. */
const whichSignIns = z.object({ userId: z.string(), signInId: z.string().optional() });
type WhichSignIns = z.infer<typeof whichSignIns>;

export const signInsEnded = defineEvent('sign_ins_ended', whichSignIns);

@Injectable()
export class SignInsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly codes: CodesService,
    private readonly tokens: TokenService,
    private readonly accounts: UsersService,
    jobs: Jobs,
  ) {
    jobs.register('forget expired sign-ins', async () => {
      await database.db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
      await database.db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, clock.now()));
    });
  }

  async signIn(address: string, code: string): Promise<TokenPair> {
    const pair = await this.database.transaction(async (tx) => {
      if (!(await this.codes.spend(tx, address, code))) return undefined;
      const user = await this.accounts.findOrCreate(tx, address);
      if (user.suspendedAt) throw ApiError.forbidden('suspended', 'This account is suspended.');

      const signIn = await tx
        .insert(signIns)
        .values({ userId: user.id, createdAt: this.clock.now(), expiresAt: this.nextExpiry() })
        .returning();
      return this.issuePair(tx, onlyRow(signIn));
    });
    if (pair) return pair;
    throw ApiError.unauthorized(
      'wrong_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }

  /**
   * The reply may be lost, so a token works until a later one has been used. After that it can
   * only be a copy, and using it ends the sign-in.
   */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const pair = await this.database.transaction(async (tx) => {
      const found = await this.lockSignInOf(tx, refreshToken);
      if (!found) return undefined;
      const { serial, signIn } = found;
      if (serial < signIn.lastUsed) {
        await this.end(tx, { userId: signIn.userId, signInId: signIn.id });
        return undefined;
      }
      const renewed = await tx
        .update(signIns)
        .set({ lastUsed: serial, lastIssued: signIn.lastIssued + 1, expiresAt: this.nextExpiry() })
        .where(eq(signIns.id, signIn.id))
        .returning();
      return this.issuePair(tx, onlyRow(renewed));
    });
    if (pair) return pair;
    throw ApiError.unauthorized();
  }

  signOut(which: WhichSignIns): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.accounts.forgetPushToken(tx, which.userId);
      await this.end(tx, which);
    });
  }

  /** Stops the tokens, and closes the sockets on every instance. */
  async end(tx: Tx, { userId, signInId }: WhichSignIns): Promise<void> {
    await tx
      .delete(signIns)
      .where(and(eq(signIns.userId, userId), signInId ? eq(signIns.id, signInId) : undefined));
    this.events.publish(tx, signInsEnded, { userId, signInId });
  }

  private async lockSignInOf(tx: Tx, refreshToken: string) {
    const [found] = await tx
      .select({ serial: refreshTokens.serial, signIn: signIns })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .innerJoin(users, and(eq(users.id, signIns.userId), inGoodStanding))
      .where(
        and(
          eq(refreshTokens.tokenHash, this.tokens.hash('refresh', refreshToken)),
          gt(refreshTokens.expiresAt, this.clock.now()),
        ),
      )
      .for('update', { of: signIns });
    return found;
  }

  private async issuePair(tx: Tx, signIn: typeof signIns.$inferSelect): Promise<TokenPair> {
    const { id: signInId, userId, lastIssued: serial, expiresAt } = signIn;
    const refreshToken = randomBytes(32).toString('base64url');
    const tokenHash = this.tokens.hash('refresh', refreshToken);
    await tx.insert(refreshTokens).values({ tokenHash, signInId, serial, expiresAt });
    return { accessToken: this.tokens.signAccessToken({ userId, signInId }), refreshToken };
  }

  private nextExpiry(): Date {
    return new Date(this.clock.now().getTime() + REFRESH_LIFETIME_MS);
  }
}
