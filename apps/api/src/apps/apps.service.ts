import { Injectable } from '@nestjs/common';
import { type AppChanges, GROUP_LINK_NEEDED, MAX_APPS, type NewApp } from '@turnabout/shared';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { onlyRow } from '../db/only-row';
import { apps, partnerships, sides, users } from '../db/schema';
import { fileApps } from '../directory/directory';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { inGoodStanding } from '../users/users.service';
import { isOwnedBy } from './app.visibility';
import { type AppRow, OwnApps } from './own-apps';

/** What a tester follows to get in. */
const WAY_IN = ['packageName', 'testLink', 'groupLink'] as const;

type Sibling = Pick<AppRow, 'id' | 'name' | 'packageName'>;

@Injectable()
export class AppsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly notifier: Notifier,
    private readonly ownApps: OwnApps,
  ) {}

  create(ownerId: string, fields: NewApp) {
    return this.database.transaction(async (tx) => {
      const siblings = await lockShelf(tx, ownerId);
      const repeatedId = await findRepeat(tx, ownerId, fields.clientId);
      if (repeatedId) return this.ownApps.read(tx, repeatedId);

      requireUnusedPackage(siblings, fields.packageName);
      if (siblings.length >= MAX_APPS) {
        throw ApiError.conflict(
          'too_many_apps',
          `You can have up to ${MAX_APPS} apps. Delete one to add another.`,
        );
      }
      const { id } = await tx
        .insert(apps)
        .values({ ...fields, ...admissionOf(fields), ownerId, createdAt: this.clock.now() })
        .returning({ id: apps.id })
        .then(onlyRow);
      await fileApps(tx, eq(apps.id, id));
      this.changes.tell(tx, [ownerId], ['myApps']);
      return this.ownApps.read(tx, id);
    });
  }

  /** The caller has locked the app. */
  async update(tx: Tx, before: AppRow, edits: AppChanges): Promise<void> {
    const values = { ...edits, ...admissionOf(edits, before) };
    const after = { ...before, ...values };
    if (after.packageName !== before.packageName) {
      requireUnusedPackage(await lockShelf(tx, before.ownerId), after.packageName);
    }
    await this.ownApps.write(tx, before, values);
    const wayInChanged = WAY_IN.some((field) => after[field] !== before[field]);
    await this.tellPartners(tx, before, wayInChanged);
  }

  private async tellPartners(tx: Tx, app: AppRow, wayInChanged: boolean): Promise<void> {
    const partners = await tx
      .selectDistinctOn([sides.userId], {
        userId: sides.userId,
        partnershipId: sides.partnershipId,
      })
      .from(sides)
      .innerJoin(partnerships, eq(partnerships.id, sides.partnershipId))
      .where(and(eq(sides.testedAppId, app.id), eq(partnerships.status, 'active')));

    const partnerIds = partners.map(({ userId }) => userId);
    this.changes.tell(tx, partnerIds, ['partnerships']);
    if (!wayInChanged) return;
    for (const partner of partners) {
      await this.notifier.notify(tx, {
        ...partner,
        type: 'link_changed',
        actorId: app.ownerId,
        appId: app.id,
      });
    }
  }
}

/** An owner's apps, read under the owner's row lock so that no parallel call can add to them. */
async function lockShelf(tx: Tx, ownerId: string): Promise<Sibling[]> {
  const [owner] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, ownerId), inGoodStanding))
    .for('no key update');
  if (!owner) throw ApiError.unauthorized();
  return tx
    .select({ id: apps.id, name: apps.name, packageName: apps.packageName })
    .from(apps)
    .where(isOwnedBy(ownerId));
}

async function findRepeat(tx: Tx, ownerId: string, clientId?: string) {
  if (!clientId) return undefined;
  const [app] = await tx
    .select({ id: apps.id })
    .from(apps)
    .where(and(isOwnedBy(ownerId), eq(apps.clientId, clientId)));
  return app?.id;
}

function requireUnusedPackage(siblings: Sibling[], packageName: string): void {
  const holder = siblings.find((app) => app.packageName === packageName);
  if (!holder) return;
  const message = `Your app ${holder.name} already has this package name.`;
  throw ApiError.conflict('package_in_use', message, {
    existingId: holder.id,
    fields: { packageName: message },
  });
}

type WayIn = Pick<AppRow, 'admission' | 'groupLink'>;

/** A group link alone means a Google Group, and an email list keeps no link. */
function admissionOf(given: Partial<WayIn>, stored?: WayIn): WayIn {
  const admission =
    given.admission ?? (given.groupLink ? 'google_group' : (stored?.admission ?? 'email_list'));
  if (admission === 'email_list') return { admission, groupLink: null };

  const { groupLink = stored?.groupLink } = given;
  if (!groupLink) throw ApiError.badField('groupLink', GROUP_LINK_NEEDED);
  return { admission, groupLink };
}
