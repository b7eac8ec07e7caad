import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { signIns, users } from '../db/schema';
import { ApiError } from '../http/api.error';
import type { SignedIn } from '../http/caller.decorator';
import { inGoodStanding, UsersService } from '../users/users.service';

const ofUserInGoodStanding = and(eq(users.id, signIns.userId), inGoodStanding);

export const nameRequired = () =>
  ApiError.forbidden('name_required', 'Choose a display name first.');

/** Asks the database whether a sign-in still stands. Never cached, so an end holds at once. */
@Injectable()
export class StandingService {
  private readonly lookUp;

  constructor(
    private readonly database: Database,
    private readonly accounts: UsersService,
  ) {
    this.lookUp = database.db
      .select({ displayName: users.displayName, lastActiveOn: users.lastActiveOn })
      .from(signIns)
      .innerJoin(users, ofUserInGoodStanding)
      .where(eq(signIns.id, sql.placeholder('signInId')))
      .prepare('look_up_sign_in');
  }

  async check({ userId, signInId }: SignedIn): Promise<{ isNamed: boolean } | undefined> {
    const [user] = await this.lookUp.execute({ signInId });
    if (!user) return undefined;
    await this.accounts.noteActivity(userId, user.lastActiveOn);
    return { isNamed: user.displayName !== null };
  }

  /** Those of these sign-ins that still stand. */
  async checkMany(signInIds: string[]): Promise<Set<string>> {
    const rows = await this.database.db
      .select({ id: signIns.id })
      .from(signIns)
      .innerJoin(users, ofUserInGoodStanding)
      .where(sql`${signIns.id} = any(${sql.param(signInIds)}::uuid[])`);
    return new Set(rows.map(({ id }) => id));
  }
}
