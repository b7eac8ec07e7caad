import { Injectable } from '@nestjs/common';
import {
  type Attempt,
  daysOf,
  earliestApplyAt,
  missedInARow,
  projectedApplyAt,
  TESTERS_NEEDED,
} from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { noBlockBetween } from '../apps/app.visibility';
import { isOwnersApp, noSuchApp } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import type { Db } from '../db/driver';
import { jsonRows } from '../db/json';
import { apps, evidence, partnerships, sides, users } from '../db/schema';
import { isActiveAt } from '../partnerships/conditions';
import { byTester, type CalledPartner, callRoll } from '../testers/roll-call';
import { isInCurrentTest, testFacts } from '../testers/test-facts';
import { inGoodStanding } from '../users/users.service';

const latestAttempt = jsonRows(
  { dayNumber: evidence.dayNumber, state: evidence.state, submittedAt: evidence.submittedAt },
  sql`${evidence}
    where ${evidence.partnershipId} = ${sides.partnershipId} and ${evidence.testerId} = ${sides.userId}
    order by ${evidence.dayNumber} desc, ${evidence.attempt} desc limit 1`,
);

/** What the owner sees of a tester in each swap, beyond what decides the count. */
const sightings = jsonRows(
  {
    testerId: users.id,
    displayName: users.displayName,
    playEmail: sql<
      string | null
    >`case when ${sides.playEmailSharedAt} is not null then ${users.playEmail} end`,
    isReachable: sql<boolean>`${inGoodStanding} and ${noBlockBetween(apps.ownerId, users.id)}`,
    startDate: partnerships.startDate,
    lastSent: sql<
      Attempt[] | null
    >`case when ${isActiveAt(sql.placeholder('now'))} then ${latestAttempt} end`,
  },
  sql`${sides} join ${partnerships} on ${partnerships.id} = ${sides.partnershipId}
    join ${users} on ${users.id} = ${sides.userId}
    where ${sides.testedAppId} = ${apps.id} and ${isInCurrentTest}`,
);

const selectTest = (db: Db) =>
  db
    .select({ ...testFacts, sightings })
    .from(apps)
    .where(isOwnersApp);

type Sighting = Awaited<ReturnType<typeof selectTest>>[number]['sightings'][number];

function describe({ runs, ...partner }: CalledPartner, seen: Sighting[], applyAt: Date, now: Date) {
  const run = runs.at(-1);
  const until = run && run.until !== Infinity ? new Date(run.until) : null;
  const misses = seen.flatMap(({ startDate, lastSent }) =>
    lastSent ? missedInARow(daysOf({ startDate, endedAt: null }, lastSent, now)) : [],
  );
  return {
    ...partner,
    displayName: seen[0]?.displayName ?? null,
    playEmail: seen.find(({ playEmail }) => playEmail)?.playEmail ?? null,
    isReachable: seen.some(({ isReachable }) => isReachable),
    since: run ? new Date(run.from) : null,
    until,
    isQuiet: misses.length > 0 && !misses.includes(0),
    isAtRisk: partner.standing === 'counting' && until !== null && until < applyAt,
  };
}

/** An owner's view of how far one app is on its way to twelve testers. */
@Injectable()
export class ReadinessService {
  private readonly test;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.test = selectTest(db).prepare('test_of_app');
  }

  async of(ownerId: string, appId: string, tx?: Tx) {
    const now = this.clock.now();
    const [test] = await (tx ? selectTest(tx) : this.test).execute({ ownerId, appId, now });
    if (!test) throw noSuchApp();

    const { optIns, outsiders, releasedAt, ...roll } = callRoll(test, now);
    const applyAt = projectedApplyAt(optIns, now);
    const seen = byTester(test.sightings);
    const partners = roll.partners.map((one) => describe(one, seen[one.id] ?? [], applyAt, now));
    const count = (test: (partner: (typeof partners)[number]) => boolean) =>
      partners.filter(test).length;
    const quietCount = count(({ standing, isQuiet }) => standing === 'counting' && isQuiet);
    const joiningCount = count(({ standing, isQuiet }) => standing === 'joining' && !isQuiet);
    const leavingCount = count(
      ({ isAtRisk, hasDeclinedToStay, isQuiet }) => isAtRisk && hasDeclinedToStay && !isQuiet,
    );
    const expectedCount = optIns.length + joiningCount - quietCount - leavingCount;

    return {
      testerCount: optIns.length,
      atRiskCount: count(({ isAtRisk }) => isAtRisk),
      quietCount,
      joiningCount,
      expectedCount,
      toFindCount: Math.max(0, TESTERS_NEEDED - expectedCount),
      earliestApplyAt: earliestApplyAt(optIns),
      projectedApplyAt: applyAt,
      releasedAt,
      partners,
      outsiders,
    };
  }
}
