import { MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';
import { and, type AnyColumn, desc, eq, type SQL, sql } from 'drizzle-orm';
import { testerCount } from '../apps/app.counts';
import { isFindableBy, isOwnedBy } from '../apps/app.visibility';
import type { Db } from '../db/driver';
import { apps, partnerships, users } from '../db/schema';
import { hasMember, isOpenAt } from '../partnerships/conditions';
import { cardColumns } from './listing.columns';

const askerId = sql.placeholder('askerId');
const now = sql.placeholder('now');

/**
 * People are read in a ring of ids that starts at the asker's own, first those active this week
 * and then the rest. So askers meet different people, and a page never reads more than its own.
 */
export const RING_LEGS = ['>=', '<'].flatMap((activity) =>
  ['>', '<'].map(
    (side) => sql`${users.id} ${sql.raw(side)} (select ${askerId}::uuid) and
      ${users.lastActiveOn} ${sql.raw(activity)} (select ${sql.placeholder('activeSince')}::date)`,
  ),
);

function selectRing(db: Db) {
  const legs = RING_LEGS.map(
    (isOnLeg, leg) => sql`(
      select ${sql.raw(String(leg))} as leg, ${users.id} as person_id from ${users}
      where ${isOnLeg} and ${users.id} > (select ${sql.placeholder(`after${leg}`)}::uuid)
      order by ${users.id} limit (select null::int)
    )`,
  );
  return db
    .select({ leg: sql<number>`leg`.as('leg'), personId: sql<string>`person_id`.as('person_id') })
    .from(sql`(${sql.join(legs, sql` union all `)}) as legs`)
    .as('ring');
}

/** One column of the asker's own partnerships: `ifAsked` where they asked, or else `ifAnswered`. */
const mySide = (ifAsked: AnyColumn, ifAnswered: AnyColumn) =>
  sql`case ${partnerships.requesterId} when ${askerId} then ${ifAsked} else ${ifAnswered} end`;

const { requesterId, recipientId, requesterAppId, recipientAppId } = partnerships;
const partner = mySide(recipientId, requesterId);
const partnerApp = mySide(recipientAppId, requesterAppId);
const appId = sql.placeholder('appId');

const ofMine = (column: SQL, which: SQL) =>
  sql`(select ${column} from ${partnerships} where ${hasMember(askerId)} and ${which})`;

const engaged = ofMine(
  partner,
  sql`${appId} in (${requesterAppId}, ${recipientAppId}) and ${isOpenAt(now)}`,
);
const decliners = ofMine(
  partner,
  sql`${requesterAppId} = ${appId} and ${partnerships.status} = 'declined'`,
);

/** People whom the asker could ask for this app, each with the app that a swap would help most. */
export function selectCandidates(db: Db) {
  const ring = selectRing(db);
  const card = db
    .select({
      ...cardColumns,
      lastActiveOn: users.lastActiveOn,
      testerCount: testerCount.as('tester_count'),
      hasDeclined: sql<boolean>`${users.id} = any(array${decliners})`.as('has_declined'),
    })
    .from(apps)
    .innerJoin(users, eq(users.id, apps.ownerId))
    .where(
      and(
        isOwnedBy(ring.personId),
        isFindableBy(askerId),
        sql`${users.activeCount} < ${MAX_ACTIVE_PARTNERSHIPS}`,
        sql`${users.id} <> all(array${engaged})`,
      ),
    )
    .orderBy((app) => [
      sql`${apps.id} = any(array${ofMine(partnerApp, isOpenAt(now))})`,
      app.testerCount,
      desc(apps.createdAt),
    ])
    .limit(1)
    .as('card');
  return db.select().from(ring).crossJoinLateral(card);
}
