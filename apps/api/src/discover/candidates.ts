import { MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';
import { and, type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { testerCount } from '../apps/app.counts';
import { isFindableBy, isOwnedBy } from '../apps/app.visibility';
import type { Db } from '../db/driver';
import { EXPECT_FEW, given } from '../db/given';
import { apps, partnerships, users } from '../db/schema';
import { hasMember, isOpenAt } from '../partnerships/conditions';
import { selectCardsAt } from './cards-at';
import { cardColumns } from './listing.columns';

const askerId = given('askerId', 'uuid');
const now = sql.placeholder('now');

/**
 * People are read in a ring of ids that starts at the asker's own, first those active this week
 * and then the rest. So askers meet different people, and a page never reads more than its own.
 */
export const RING_LEGS = ['>=', '<'].flatMap((activity) =>
  ['>', '<'].map(
    (side) => sql`${users.id} ${sql.raw(side)} ${askerId} and
      ${users.lastActiveOn} ${sql.raw(activity)} ${given('activeSince', 'date')}`,
  ),
);

const legs = RING_LEGS.map(
  (isOnLeg, leg) => sql`(
    select ${sql.raw(String(leg))} as leg, ${users.id} as "personId" from ${users}
    where ${isOnLeg} and ${users.id} > ${given(`after${leg}`, 'uuid')}
    order by ${users.id} ${EXPECT_FEW}
  )`,
);
const ring = sql<{ leg: number; personId: string }>`${sql.join(legs, sql` union all `)}`;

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

/** The user has no open request or swap with the asker's app. */
export const isNotEngaged = sql`${users.id} <> all(array${engaged})`;

const decliners = ofMine(
  partner,
  sql`${requesterAppId} = ${appId} and ${partnerships.status} = 'declined'`,
);

/** People whom the asker could ask for this app, each with the app that a swap would help most. */
export const selectCandidates = (db: Db, count: number) =>
  selectCardsAt(db, {
    places: ring,
    columns: {
      ...cardColumns,
      testerCount,
      lastActiveOn: users.lastActiveOn,
      hasDeclined: sql<boolean>`${users.id} = any(array${decliners})`,
    },
    where: and(
      isOwnedBy(sql`place."personId"`),
      isFindableBy(askerId),
      sql`${users.activeCount} < ${MAX_ACTIVE_PARTNERSHIPS}`.inlineParams(),
      isNotEngaged,
    ),
    orderBy: sql`${apps.id} = any(array${ofMine(partnerApp, isOpenAt(now))}),
      "testerCount", ${apps.createdAt} desc`,
    count,
  });
