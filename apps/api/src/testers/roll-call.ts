import {
  awaitsRelease,
  completesAt,
  isRunning,
  runsOf,
  type TesterStanding,
} from '@turnabout/shared';
import { groupBy } from 'es-toolkit';
import type { TestFacts } from './test-facts';

const dateOf = (text?: string | null) => (text ? new Date(text) : null);

export const byTester = <Fact extends { testerId: string }>(
  facts: Fact[],
): Partial<Record<string, Fact[]>> => groupBy(facts, ({ testerId }) => testerId);

type Theirs = Partial<Pick<TestFacts, 'swaps' | 'promises' | 'marks'>>;

function partnerOf(id: string, latestSwapId: string, theirs: Theirs, now: Date) {
  const { swaps = [], promises = [], marks: [mark] = [] } = theirs;

  const kept = swaps.findLast(({ endedAt }) => endedAt === null);
  const isInSwap = kept !== undefined && completesAt(kept.startDate) > now;
  const runs = runsOf(swaps, promises);
  const isInTest = isRunning(runs.at(-1), now);
  const releasedAt = dateOf(mark?.releasedAt);
  const isBackSinceRelease = releasedAt && kept && new Date(kept.acceptedAt) > releasedAt;
  // A promise with no run to keep and no swap to start one must not stand in the way of another.
  const isPromised = (isInTest || isInSwap) && promises.some(({ endedAt }) => endedAt === null);
  const askedToStayAt = dateOf(mark?.askedToStayAt);

  const standingNow = (): TesterStanding => {
    if (mark?.isCounted === false) return 'uncounted';
    if (isInTest) return 'counting';
    if (isInSwap) return 'joining';
    return kept ? 'finished' : 'left';
  };

  return {
    id,
    partnershipId: kept?.id ?? latestSwapId,
    standing: standingNow(),
    runs,
    isInSwap,
    hasCompleted: swaps.some((swap) => swap.endedAt === null && completesAt(swap.startDate) <= now),
    isDeleted: swaps.some(({ isTesterDeleted }) => isTesterDeleted),
    isPromised,
    askedToStayAt,
    hasDeclinedToStay: askedToStayAt !== null && mark?.hasAnswered === true && !isPromised,
    releasedAt: isBackSinceRelease ? null : releasedAt,
  };
}

export type CalledPartner = ReturnType<typeof partnerOf>;

/** Where each of an app's testers stands, and the opt-in times of those who count. */
export function callRoll(facts: TestFacts, now: Date) {
  const latestSwaps = new Map(facts.swaps.map(({ testerId, id }) => [testerId, id]));
  const [swaps, promises, marks] = [
    byTester(facts.swaps),
    byTester(facts.promises),
    byTester(facts.marks),
  ];
  const partners = [...latestSwaps].map(([id, swapId]) =>
    partnerOf(id, swapId, { swaps: swaps[id], promises: promises[id], marks: marks[id] }, now),
  );
  const outsiders = facts.outsiders.map((one) => ({ ...one, optedInAt: new Date(one.optedInAt) }));
  const counting = partners.filter(({ standing }) => standing === 'counting');
  return {
    partners,
    outsiders,
    /** Null again as soon as anyone is taken on or asked back. */
    releasedAt: partners.some(awaitsRelease)
      ? null
      : (partners.findLast(({ releasedAt }) => releasedAt)?.releasedAt ?? null),
    optIns: [
      ...counting.flatMap(({ runs }) => runs.at(-1)?.from ?? []),
      ...outsiders.map(({ optedInAt }) => optedInAt),
    ],
  };
}
