import { schema } from '@turnabout/api';
import { DAY_MS, HOUR_MS } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { approve, postEvidence, reject } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, toNextDay } from '../../support/swaps';
import { recordOf, statesOf, viewOf } from './helpers';

const server = await serverForFile();

const member = { swap: fc.nat(1), role: fc.constantFrom('requester', 'recipient') };
const step = (kind: string, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const anyStep = fc.oneof(
  { weight: 14, arbitrary: step('submit', member) },
  {
    weight: 14,
    arbitrary: step('review', {
      back: fc.constantFrom(0, 0, 0, 1, 2, 4),
      decision: fc.constantFrom('approve', 'reject'),
    }),
  },
  { weight: 4, arbitrary: step('resubmit') },
  {
    weight: 10,
    arbitrary: step('wait', {
      hours: fc.constantFrom(1, 5, 11, 23, 24, 47, 49, 130),
      isDown: fc.boolean(),
    }),
  },
  { weight: 2, arbitrary: step('settleTwice') },
  { weight: 1, arbitrary: step('leave', member) },
);

/** Any move may be against a rule just then, but none may break the server. */
async function attempt(call) {
  const reply = await call;
  expect([200, 201, 409]).toContain(reply.status);
  return reply;
}

function playerOf(swaps) {
  const sent = [];
  const moves = {
    async submit({ swap, role }) {
      const { status, body } = await attempt(postEvidence(swaps[swap][role], swaps[swap].id));
      const reviewer = swaps[swap][role === 'requester' ? 'recipient' : 'requester'];
      if (status === 201) sent.unshift({ id: body.id, swap, role, reviewer });
    },
    review: ({ back, decision }) =>
      sent[back] && attempt({ approve, reject }[decision](sent[back].reviewer, sent[back])),
    async resubmit() {
      if (await moves.review({ back: 0, decision: 'reject' })) await moves.submit(sent[0]);
    },
    wait: ({ hours, isDown }) => (isDown ? server.clock : server).advance(hours * HOUR_MS),
    settleTwice: () => Promise.all([server.runJobs(), server.runJobs()]),
    leave: ({ swap, role }) =>
      attempt(swaps[swap][role].post(`/partnerships/${swaps[swap].id}/leave`)),
  };
  return (move) => moves[move.kind](move);
}

/** One tester's share of a swap, worked out from its stored rows with none of the product's rules. */
async function recount(id: string, userId: string, now: number) {
  const { partnerships, evidence } = schema;
  const [swap] = await server.db.select().from(partnerships).where(eq(partnerships.id, id));
  const proofs = await server.db
    .select()
    .from(evidence)
    .where(eq(evidence.partnershipId, id))
    .orderBy(evidence.attempt);
  const start = Date.parse(swap.startDate);
  const stop = swap.endedBy ? swap.closedAt.getTime() : now;

  const days = Array.from({ length: 14 }, (_, index) => {
    const last = proofs.findLast(
      (proof) => proof.testerId === userId && proof.dayNumber === index + 1,
    );
    if (last)
      return last.state === 'submitted' && now - last.submittedAt > 48 * HOUR_MS
        ? 'approved'
        : last.state;
    return start + (index + 1) * DAY_MS <= stop ? 'missed' : 'uncounted';
  });
  const verdicts = proofs.filter(
    (proof) => proof.testerId !== userId && proof.state !== 'submitted' && !proof.autoApproved,
  );
  const isOver = now >= start + 14 * DAY_MS;
  return {
    days,
    totals: {
      dueDays: days.filter((state) => ['approved', 'rejected', 'missed'].includes(state)).length,
      approvedDays: days.filter((state) => state === 'approved').length,
      completedCount: Number(!swap.endedBy && isOver),
      activeCount: Number(!swap.endedBy && !isOver),
      reviewsGiven: verdicts.length,
      approvalsGiven: verdicts.filter(({ state }) => state === 'approved').length,
    },
  };
}

async function expectedOf(person, swaps) {
  const now = server.clock.now().getTime();
  const shares = await Promise.all(swaps.map(({ id }) => recount(id, person.id, now)));
  const sum = (name) => shares.reduce((total, share) => total + share.totals[name], 0);
  return {
    days: shares.map(({ days }) => days),
    totals: Object.fromEntries(Object.keys(shares[0].totals).map((name) => [name, sum(name)])),
  };
}

async function shownTo(person, swaps) {
  const views = await Promise.all(swaps.map(({ id }) => viewOf(person, id)));
  const plain = (state) => (['today', 'upcoming', 'closed'].includes(state) ? 'uncounted' : state);
  return {
    days: views.map(({ myDays }) => statesOf(myDays).map(plain)),
    totals: await recordOf(person),
  };
}

it(
  'after any history, each record equals a recount from the evidence',
  { timeout: 600_000 },
  async () => {
    const statesSeen = new Set();
    const history = fc.array(anyStep, { minLength: 15, maxLength: 45, size: 'max' });

    const property = fc.asyncProperty(history, async (steps) => {
      await toNextDay(server);
      const first = await activeSwap(server);
      const second = await activeSwap(server, { recipient: first.requester });
      const play = playerOf([first, second]);
      for (const move of steps) await play(move);
      // Deadlines fall near whole hours, so none can pass during the comparison.
      await server.advance(HOUR_MS / 2);

      for (const [person, swaps] of [
        [first.requester, [first, second]],
        [first.recipient, [first]],
        [second.requester, [second]],
      ]) {
        const expected = await expectedOf(person, swaps);
        expect(await shownTo(person, swaps)).toMatchObject(expected);
        for (const state of expected.days.flat()) statesSeen.add(state);
        for (const { id } of swaps) statesSeen.add((await viewOf(person, id)).status);
      }
    });
    await fc.assert(property, { seed: 14, numRuns: 20, endOnFailure: true });

    expect([...statesSeen].sort().join(' ')).toBe(
      'active approved completed ended missed rejected submitted uncounted',
    );
  },
);
