import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { HOUR_MS, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFETIME_MS } from '@turnabout/shared';
import { and, eq, gt, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { SETTINGS, type Settings } from '../config/settings';
import { Database, type Tx } from '../db/database';
import { onlyRow } from '../db/only-row';
import { signInCodes } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Jobs } from '../jobs/jobs';
import { Log } from '../logging/log';
import type { Recipient } from './code.sender';
import { TokenService } from './token.service';

const MAX_WRONG_TRIES = 5;
const HOURLY_PER_CLIENT_AND_ADDRESS = 5;
const HOURLY_PER_ADDRESS = 20;

const countOf = (condition?: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);

@Injectable()
export class CodesService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tokens: TokenService,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    jobs.register('forget old sign-in codes', () =>
      database.db.delete(signInCodes).where(lte(signInCodes.createdAt, this.ago(HOUR_MS))),
    );
  }

  /** Earlier codes stay good, so a late mail still works and a stranger's request voids nothing. */
  async send(recipient: Recipient, client: string): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const { addressHash, codeHash } = this.hashesOf(recipient.address, code);
    const clientHash = this.tokens.hash('client', client);

    const { id } = await this.database.transaction(async (tx) => {
      await takeTurn(tx, clientHash);
      await takeTurn(tx, addressHash);
      await this.requireWithinLimits(tx, addressHash, clientHash);
      const row = { addressHash, clientHash, codeHash, createdAt: this.clock.now() };
      return onlyRow(await tx.insert(signInCodes).values(row).returning({ id: signInCodes.id }));
    });

    try {
      await recipient.send(code);
    } catch (error) {
      this.log.error('A sign-in code could not be sent', String(error).replaceAll(code, '[code]'));
      // Our failure uses up none of the hour's codes, unless someone has been guessing at it.
      await this.database.db
        .delete(signInCodes)
        .where(and(eq(signInCodes.id, id), eq(signInCodes.wrongTries, 0)));
      throw ApiError.unavailable('The code could not be sent. Check the address and try again.');
    }
  }

  /**
   * A right code spends every live code of the address. A wrong one counts against each of them,
   * so the caller must commit either way.
   */
  async spend(tx: Tx, address: string, code: string): Promise<boolean> {
    const { addressHash, codeHash } = this.hashesOf(address, code);
    await takeTurn(tx, addressHash);
    const live = and(
      eq(signInCodes.addressHash, addressHash),
      gt(signInCodes.createdAt, this.ago(SIGN_IN_CODE_LIFETIME_MS)),
      lt(signInCodes.wrongTries, MAX_WRONG_TRIES),
      isNull(signInCodes.spentAt),
    );
    const matches = await tx.$count(signInCodes, and(live, eq(signInCodes.codeHash, codeHash)));
    const outcome =
      matches > 0
        ? { spentAt: this.clock.now() }
        : { wrongTries: sql`${signInCodes.wrongTries} + 1` };
    await tx.update(signInCodes).set(outcome).where(live);
    return matches > 0;
  }

  private async requireWithinLimits(tx: Tx, addressHash: string, clientHash: string) {
    const toAddress = eq(signInCodes.addressHash, addressHash);
    const byClient = eq(signInCodes.clientHash, clientHash);
    const sent = await tx
      .select({
        toAddress: countOf(toAddress),
        byClient: countOf(byClient),
        both: countOf(and(toAddress, byClient)),
      })
      .from(signInCodes)
      .where(and(or(toAddress, byClient), gt(signInCodes.createdAt, this.ago(HOUR_MS))))
      .then(onlyRow);

    if (
      sent.both >= HOURLY_PER_CLIENT_AND_ADDRESS ||
      sent.toAddress >= HOURLY_PER_ADDRESS ||
      sent.byClient >= this.settings.CODES_PER_CLIENT_PER_HOUR
    ) {
      throw ApiError.tooOften('Too many codes were asked for. Try again in an hour.');
    }
  }

  private hashesOf(address: string, code: string) {
    return {
      addressHash: this.tokens.hash('address', address),
      codeHash: this.tokens.hash('code', `${code}:${address}`),
    };
  }

  private ago(ms: number): Date {
    return new Date(this.clock.now().getTime() - ms);
  }
}

/** Waits for any other transaction with this key. There may be no row yet to lock instead. */
async function takeTurn(tx: Tx, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
