import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { jsonRows } from '../db/json';
import {
  apps,
  outsideTesters,
  partnerships,
  promises,
  sides,
  testerMarks,
  users,
} from '../db/schema';

/** This side, of this partnership, was not over when its app's test last started again. */
export const isInCurrentTest = sql`(${partnerships.closedAt} <= ${sides.restartedAt}) is not true`;

// A deletion ends every running swap, so those need no look-up.
const isTesterDeleted = sql<boolean>`${partnerships.closedAt} is not null
  and (select ${users.status} = 'deleted' from ${users} where ${users.id} = ${sides.userId})`;

/** Selects, beside a row of `apps`, everything that its testers are counted from. */
export const testFacts = {
  appId: apps.id,
  ownerId: apps.ownerId,
  swaps: jsonRows(
    {
      id: partnerships.id,
      testerId: sides.userId,
      startDate: sql<string>`${partnerships.startDate}`,
      acceptedAt: sql<string>`${partnerships.acceptedAt}`,
      endedAt: sql<
        string | null
      >`case when ${partnerships.status} = 'ended' then ${partnerships.closedAt} end`,
      testingSince: sides.testingSince,
      isTesterDeleted,
    },
    sql`${sides} join ${partnerships} on ${partnerships.id} = ${sides.partnershipId}
      where ${sides.testedAppId} = ${apps.id} and ${isInCurrentTest}
      order by ${partnerships.acceptedAt}, ${partnerships.id}`,
  ),
  promises: jsonRows(
    {
      testerId: promises.testerId,
      promisedAt: promises.promisedAt,
      optedInSince: promises.optedInSince,
      endedAt: promises.endedAt,
    },
    sql`${promises} where ${promises.appId} = ${apps.id}`,
  ),
  marks: jsonRows(
    {
      testerId: testerMarks.testerId,
      askedToStayAt: testerMarks.askedToStayAt,
      hasAnswered: testerMarks.hasAnswered,
      releasedAt: testerMarks.releasedAt,
      isCounted: testerMarks.isCounted,
    },
    sql`${testerMarks} where ${testerMarks.appId} = ${apps.id}`,
  ),
  outsiders: jsonRows(
    { id: outsideTesters.id, label: outsideTesters.label, optedInAt: outsideTesters.optedInAt },
    sql`${outsideTesters} where ${outsideTesters.appId} = ${apps.id}
      order by ${outsideTesters.optedInAt}, ${outsideTesters.label}`,
  ),
};

export type TestFacts = SelectResultFields<typeof testFacts>;
