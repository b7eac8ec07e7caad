import { Injectable } from '@nestjs/common';
import { type userChangesSchema, utcDateOf } from '@turnabout/shared';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { onlyRow } from '../db/only-row';
import { apps, users } from '../db/schema';
import { fileApps } from '../directory/directory';
import { lockAppsOf } from '../directory/lock-apps';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';

/** Neither deleted nor suspended. */
export const inGoodStanding = sql`(${users.status} = 'active' and ${users.suspendedAt} is null)`;

@Injectable()
export class UsersService {
  private readonly byId;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
  ) {
    this.byId = database.db
      .select()
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')))
      .prepare('user_by_id');
  }

  get(userId: string) {
    return this.byId.execute({ userId }).then(requireAccount);
  }

  findOrCreate(tx: Tx, authSubject: string) {
    // The update changes nothing. It locks and returns the row that is already there.
    return tx
      .insert(users)
      .values({ authSubject, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: users.authSubject, set: { status: sql`${users.status}` } })
      .returning()
      .then(onlyRow);
  }

  update(userId: string, edits: z.output<typeof userChangesSchema>) {
    return this.database.transaction(async (tx) => {
      if (edits.displayName) await lockAppsOf(tx, userId);
      const user = await tx
        .update(users)
        .set({
          ...edits,
          notifyPrefs: sql`${users.notifyPrefs} || ${JSON.stringify(edits.notifyPrefs ?? {})}::jsonb`,
          termsAcceptedAt: edits.displayName
            ? sql`coalesce(${users.termsAcceptedAt}, ${this.clock.now()})`
            : undefined,
        })
        .where(and(eq(users.id, userId), inGoodStanding))
        .returning()
        .then(requireAccount);
      if (edits.displayName)
        await fileApps(tx, and(eq(apps.ownerId, userId), isNull(apps.deletedAt)));
      this.changes.tell(tx, [userId], ['me']);
      return user;
    });
  }

  /** Unlike `update`, this works for a suspended account too. */
  stopMail(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.update(users).set({ mailDigest: false }).where(eq(users.id, userId));
      this.changes.tell(tx, [userId], ['me']);
    });
  }

  /** A device that is still signed in saves its own again when the app next starts. */
  async forgetPushToken(tx: Tx, userId: string): Promise<void> {
    await tx.update(users).set({ pushToken: null }).where(eq(users.id, userId));
  }

  /** Writes at most once a day. */
  async noteActivity(userId: string, lastActiveOn: string | null): Promise<void> {
    const today = utcDateOf(this.clock.now());
    if (lastActiveOn !== null && lastActiveOn >= today) return;
    await this.database.db
      .update(users)
      .set({ lastActiveOn: today })
      .where(
        and(eq(users.id, userId), or(isNull(users.lastActiveOn), lt(users.lastActiveOn, today))),
      );
  }
}

/** The account may have been deleted since the call was let in. */
function requireAccount([user]: (typeof users.$inferSelect)[]) {
  if (!user?.authSubject) throw ApiError.unauthorized();
  return { ...user, authSubject: user.authSubject };
}
