import { DAY_MS, TEST_DAYS, TESTERS_NEEDED } from '../limits';
import type { Attempt } from './day-states';
import { completesAt, type Instant } from './days';

const msOf = (instant: Instant) => new Date(instant).getTime();

type Entrant = {
  optedInAt: Instant | null;
  /** A new package name is a new test, and what came before it shows nothing. */
  restartedAt: Instant | null;
  attempts: readonly (Omit<Attempt, 'dayNumber'> & { showsObstacle: boolean })[];
};

/** When a swap first showed its tester to be in the test: by their word, or by their evidence. */
export const testingSinceOf = ({ optedInAt, restartedAt, attempts }: Entrant): Date | null => {
  const proofs = attempts.filter(
    ({ state, showsObstacle }) => state !== 'rejected' && !showsObstacle,
  );
  const moments = [optedInAt ?? [], proofs.map(({ submittedAt }) => submittedAt)]
    .flat()
    .map(msOf)
    .filter((moment) => moment >= msOf(restartedAt ?? 0));
  return moments.length > 0 ? new Date(Math.min(...moments)) : null;
};

export type TestedSwap = {
  startDate: string;
  acceptedAt: Instant;
  /** Set only if it stopped before it could complete. */
  endedAt: Instant | null;
  testingSince: Instant | null;
};

export type StayPromise = {
  promisedAt: Instant;
  /** What a late promise vouches for, since no running swap does. */
  optedInSince: Instant | null;
  endedAt: Instant | null;
};

/** An unbroken time in one test, in milliseconds since 1970. Under a promise it never ends. */
export type Run = { from: number; until: number };

/** A swap that opens by `reach` carries a stretch on. A promise has to open by `until`. */
type Stretch = Run & { opensAt: number; reach: number; isSwap: boolean };

const endOf = ({ endedAt }: StayPromise) => (endedAt === null ? Infinity : msOf(endedAt));

const stretchOfSwap = (swap: TestedSwap, promises: readonly StayPromise[]): Stretch => {
  // Nobody opts in twice, so a swap with no opt-in carries a run on, though it cannot start one.
  const from = swap.testingSince === null ? Infinity : msOf(swap.testingSince);
  const start = { opensAt: msOf(swap.acceptedAt), from, isSwap: true };
  if (swap.endedAt !== null) {
    return { ...start, until: msOf(swap.endedAt), reach: msOf(swap.endedAt) };
  }
  const completion = completesAt(swap.startDate).getTime();
  const timely = promises.filter(({ promisedAt }) => msOf(promisedAt) < completion);
  const until = Math.max(completion, ...timely.map(endOf));
  // A swap whose day 1 follows this one's day 14 touches it.
  return { ...start, until, reach: Math.max(until, completion + DAY_MS - 1) };
};

const stretchOfPromise = (promise: StayPromise): Stretch[] => {
  if (promise.optedInSince === null) return [];
  const [from, until] = [msOf(promise.optedInSince), endOf(promise)];
  return [{ opensAt: from, from, until, reach: until, isSwap: false }];
};

/** One person's times in one app's test, oldest first. */
export const runsOf = (swaps: readonly TestedSwap[], promises: readonly StayPromise[]): Run[] => {
  const stretches = [
    ...swaps.map((swap) => stretchOfSwap(swap, promises)),
    ...promises.flatMap(stretchOfPromise),
  ].sort((one, other) => one.opensAt - other.opensAt);

  const joined: Stretch[] = [];
  for (const stretch of stretches) {
    const last = joined.at(-1);
    if (last && stretch.opensAt <= (stretch.isSwap ? last.reach : last.until)) {
      last.from = Math.min(last.from, stretch.from);
      last.until = Math.max(last.until, stretch.until);
      last.reach = Math.max(last.reach, stretch.reach);
    } else {
      joined.push(stretch);
    }
  }
  return joined.flatMap(({ from, until }) => (from === Infinity ? [] : { from, until }));
};

export const isRunning = (run: Run | undefined, now: Instant): boolean =>
  run !== undefined && run.until > msOf(now);

const fullTestAfter = (optIn: Instant) => new Date(msOf(optIn) + TEST_DAYS * DAY_MS);

/** Takes the opt-in times of those who count now. Below twelve there is no such day yet. */
export const earliestApplyAt = (optIns: readonly Instant[]): Date | null => {
  const twelfth = optIns.map(msOf).sort((one, other) => one - other)[TESTERS_NEEDED - 1];
  return twelfth === undefined ? null : fullTestAfter(twelfth);
};

/** The same day, supposing that any testers who are missing join now. */
export const projectedApplyAt = (optIns: readonly Instant[], now: Instant): Date =>
  earliestApplyAt(optIns) ?? fullTestAfter(now);

export const fullDaysSince = (optIn: Instant, now: Instant): number =>
  Math.max(0, Math.floor((msOf(now) - msOf(optIn)) / DAY_MS));
