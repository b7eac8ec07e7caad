import { Injectable } from '@nestjs/common';
import { dayEndsAt, earliestApplyAt, evidenceStateAt, isRunning } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { isOwnersApp, noSuchApp } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { jsonRows } from '../db/json';
import { apps, evidence, partnerships, sides } from '../db/schema';
import { callRoll } from '../testers/roll-call';
import { testFacts } from '../testers/test-facts';
import { isOfCurrentTest, selectFeedback } from './feedback.query';

const proofs = jsonRows(
  {
    testerId: evidence.testerId,
    startDate: sql<string>`${partnerships.startDate}`,
    dayNumber: evidence.dayNumber,
    state: evidence.state,
    submittedAt: evidence.submittedAt,
  },
  sql`${sides} join ${partnerships} on ${partnerships.id} = ${sides.partnershipId}
    join ${evidence} on ${evidence.partnershipId} = ${sides.partnershipId}
      and ${evidence.testerId} = ${sides.userId}
    where ${sides.testedAppId} = ${apps.id} and not ${evidence.showsObstacle}
      and (${evidence.submittedAt} < ${sides.restartedAt}) is not true`,
);

/** Gathers what happened in an app's test, for the form that Google asks its owner to fill in. */
@Injectable()
export class TestRecorder {
  private readonly test;
  private readonly feedback;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.test = db
      .select({ ...testFacts, proofs })
      .from(apps)
      .where(isOwnersApp)
      .prepare('test_to_record');
    this.feedback = selectFeedback(db, isOfCurrentTest, 'all').prepare('feedback_to_record');
  }

  async recordOf(ownerId: string, appId: string) {
    const [test] = await this.test.execute({ ownerId, appId });
    if (!test) throw noSuchApp();
    const now = this.clock.now();
    const { partners, outsiders, optIns } = callRoll(test, now);

    // A set of dates, since two swaps with one person can each have a proof for the same day.
    const testedDays = new Map(partners.map(({ id }) => [id, new Set<number>()]));
    for (const proof of test.proofs.filter((one) => evidenceStateAt(one, now) === 'approved')) {
      testedDays.get(proof.testerId)?.add(dayEndsAt(proof.startDate, proof.dayNumber).getTime());
    }

    const testers = [
      ...partners.filter(({ runs }) => runs.length > 0),
      ...outsiders.map(({ id, optedInAt }) => ({
        id,
        standing: 'counting',
        runs: [{ from: optedInAt.getTime(), until: Infinity }],
      })),
    ].sort((one, other) => (one.runs[0]?.from ?? 0) - (other.runs[0]?.from ?? 0));
    const numbers = new Map(testers.map(({ id }, index) => [id, index + 1]));
    const feedback = await this.feedback.execute({ appId });

    return {
      earliestApplyAt: earliestApplyAt(optIns),
      testers: testers.map(({ id, standing, runs }, index) => ({
        number: index + 1,
        isPartner: testedDays.has(id),
        isCounting: standing === 'counting',
        runs: runs.map((run) => ({
          from: new Date(run.from),
          until: isRunning(run, now) ? null : new Date(run.until),
        })),
        daysTested: testedDays.get(id)?.size ?? 0,
      })),
      feedback: feedback
        .toReversed()
        .map((entry) => ({ ...entry, testerNumber: numbers.get(entry.author.id) ?? null })),
    };
  }
}
