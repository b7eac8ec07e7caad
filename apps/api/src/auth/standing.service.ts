import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { given } from '../db/given';
import { signIns, users } from '../db/schema';
import { ApiError } from '../http/api.error';
import type { SignedIn } from '../http/caller.decorator';
import { inGoodStanding, UsersService } from '../users/users.service';

const MOST_AT_ONCE = 500;

export const nameRequired = () =>
  ApiError.forbidden('name_required', 'Choose a display name first.');

/** Asks the database whether a sign-in still stands. Never cached, so an end holds at once. */
@Injectable()
export class StandingService {
  private readonly signIns;

  constructor(
    { db }: Database,
    private readonly accounts: UsersService,
  ) {
    const lookUp = db
      .select({ id: signIns.id, displayName: users.displayName, lastActiveOn: users.lastActiveOn })
      .from(signIns)
      .innerJoin(users, and(eq(users.id, signIns.userId), inGoodStanding))
      .where(sql`${signIns.id} = any(${given('ids', 'uuid[]')})`)
      .prepare('look_up_sign_ins');

    // Calls that arrive together share a statement, which starts only after they have all arrived.
    this.signIns = new DataLoader(
      async (ids: readonly string[]) => {
        const found = new Map((await lookUp.execute({ ids })).map((row) => [row.id, row]));
        return ids.map((id) => found.get(id));
      },
      { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: (run) => setImmediate(run) },
    );
  }

  async check({ userId, signInId }: SignedIn): Promise<{ isNamed: boolean } | undefined> {
    const user = await this.signIns.load(signInId);
    if (!user) return undefined;
    await this.accounts.noteActivity(userId, user.lastActiveOn);
    return { isNamed: user.displayName !== null };
  }

  /** Those of these sign-ins that still stand. */
  async checkMany(signInIds: string[]): Promise<Set<string>> {
    const rows = await Promise.all(signInIds.map((id) => this.signIns.load(id)));
    return new Set(rows.flatMap((row) => row?.id ?? []));
  }
}
