import { schema } from '@turnabout/api';
import { HOUR_MS, MINUTE_MS, REVIEW_WINDOW_MS, todayEndsAt } from '@turnabout/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, toNextDay } from '../../support/swaps';

const server = await serverForFile();
let id, tester, owner, evidence;

beforeEach(async () => {
  await toNextDay(server);
  ({ id, requester: tester, recipient: owner } = await activeSwap(server));
  evidence = await sendEvidence(tester, id);
});

const recordOf = async (developer) => (await developer.get('/me')).body;
const queue = async () => (await owner.get('/me/reviews')).body.items;
const askAgain = (asker) => asker.post(`/evidence/${evidence.id}/second-look`);
const conflict = (code) => ({ status: 409, body: { code } });
const countTold = async (developer, type) =>
  (await developer.get('/notifications')).body.items.filter((item) => item.type === type).length;

describe('a verdict', () => {
  it.each([
    ['approved', approve, 1],
    ['rejected', reject, 0],
  ])(
    'of %s counts and is told once, however often it is sent',
    async (state, give, approvedDays) => {
      const replies = await Promise.all([give(owner, evidence), give(owner, evidence)]);
      await server.advance(MINUTE_MS);
      replies.push(await give(owner, evidence));

      expect(replies[0]).toMatchObject({ status: 200, body: { state, autoApproved: false } });
      for (const { body } of replies) expect(body).toEqual(replies[0].body);
      expect(await recordOf(tester)).toMatchObject({ dueDays: 1, approvedDays });
      expect(await countTold(tester, `evidence_${state}`)).toBe(1);
    },
  );

  it('is not the tester’s to give', async () => {
    expect(await approve(tester, evidence)).toMatchObject({ status: 403 });
  });

  it.each([
    [{ decision: 'reject' }, 'reason'],
    [{ decision: 'reject', reason: ' \u200b ' }, 'reason'],
    [{ decision: 'reject', reason: 'x'.repeat(201) }, 'reason'],
    [{ decision: 'maybe' }, 'decision'],
  ])('of %j is refused', async (body, field) => {
    const reply = await owner.post(`/evidence/${evidence.id}/review`, body);
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([400, [field]]);
  });

  it('is final once it is an approval', async () => {
    await approve(owner, evidence);
    expect(await reject(owner, evidence)).toMatchObject(conflict('already_approved'));
  });

  it('keeps its first reason', async () => {
    await reject(owner, evidence, 'Blurred.');
    expect(await reject(owner, evidence, 'Wrong app.')).toMatchObject(conflict('already_rejected'));
  });

  it('can be given after an end', async () => {
    await tester.post(`/partnerships/${id}/leave`);
    expect(await reject(owner, evidence)).toMatchObject({ status: 200 });
    expect(await recordOf(tester)).toMatchObject({ dueDays: 1, approvedDays: 0 });
  });

  it('can be given after completion', async () => {
    await toNextDay(server, 13);
    const last = await sendEvidence(tester, id);
    await toNextDay(server);
    expect(await queue()).toMatchObject([{ id: last.id }]);
    expect(await approve(owner, last)).toMatchObject({ status: 200 });
    expect(await recordOf(tester)).toMatchObject({
      completedCount: 1,
      dueDays: 14,
      approvedDays: 2,
    });
  });

  it('comes too late after 48 hours, and reads the same before and after the job', async () => {
    await server.clock.advance(REVIEW_WINDOW_MS + MINUTE_MS);
    const list = async () => (await owner.get(`/partnerships/${id}/evidence`)).body.items;
    const whileLate = await list();

    expect(whileLate).toMatchObject([{ state: 'approved', autoApproved: true }]);
    expect(await queue()).toEqual([]);
    expect((await reject(owner, evidence)).body.message).toMatch(/approved itself/);
    expect(await approve(owner, evidence)).toMatchObject({ status: 200 });
    await server.runJobs();
    expect(await list()).toEqual(whileLate);
  });
});

describe('a rejection', () => {
  beforeEach(() => reject(owner, evidence, 'Blurred.'));

  it('can be turned into an approval, days later too', async () => {
    await toNextDay(server, 3);
    expect((await approve(owner, evidence)).body).toMatchObject({
      state: 'approved',
      rejectReason: null,
    });
    expect(await recordOf(tester)).toMatchObject({ dueDays: 3, approvedDays: 1 });
    expect(await recordOf(owner)).toMatchObject({ reviewsGiven: 1, approvalsGiven: 1 });
  });

  it('stands once newer evidence has been sent, though its repeat still succeeds', async () => {
    const newer = await sendEvidence(tester, id);
    expect(await approve(owner, evidence)).toMatchObject(conflict('superseded'));
    expect(await askAgain(tester)).toMatchObject(conflict('superseded'));
    expect(await reject(owner, evidence, 'Blurred.')).toMatchObject({ status: 200 });
    expect(await queue()).toMatchObject([{ id: newer.id, earlierReason: 'Blurred.' }]);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 0 });
  });

  it('lets its tester alone ask for another look, and tells the reviewer once', async () => {
    expect(await askAgain(owner)).toMatchObject({ status: 403 });
    const first = await askAgain(tester);
    await server.advance(HOUR_MS);

    expect(first.body).toMatchObject({ state: 'rejected', secondLookAskedAt: expect.any(String) });
    expect((await askAgain(tester)).body).toEqual(first.body);
    expect(await countTold(owner, 'second_look_asked')).toBe(1);
  });
});

it('offers no second look at evidence that was not rejected', async () => {
  expect(await askAgain(tester)).toMatchObject(conflict('not_rejected'));
});

it('queues all partners’ evidence, oldest first, with who, which app and until when', async () => {
  const other = await activeSwap(server, { recipient: owner });
  await sendEvidence(owner, id);
  await sendEvidence(other.requester, other.id, { showsObstacle: true });
  const { closedAt } = (await tester.post(`/partnerships/${id}/leave`)).body;

  expect(await queue()).toMatchObject([
    { id: evidence.id, tester: { displayName: tester.displayName }, resubmitUntil: closedAt },
    {
      app: { name: other.recipientApp.name },
      showsObstacle: true,
      resubmitUntil: todayEndsAt(server.clock.now()).toISOString(),
    },
  ]);
});

it('pages a long history without repeating or skipping an attempt', async () => {
  const { partnershipId, testerId, appId, dayNumber, imageRefs } = evidence;
  const day = { partnershipId, testerId, appId, dayNumber, imageRefs };
  await server.db.insert(schema.evidence).values(
    Array.from({ length: 100 }, (_, index) => {
      const submittedAt = new Date(Date.parse(evidence.submittedAt) + index + 1);
      return { ...day, attempt: index + 2, submittedAt };
    }),
  );
  const first = (await owner.get(`/partnerships/${id}/evidence`)).body;
  const second = (await owner.get(`/partnerships/${id}/evidence?cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...second.items].map(({ attempt }) => attempt)).toEqual(
    Array.from({ length: 101 }, (_, index) => 101 - index),
  );
  expect(second.nextCursor).toBeNull();
  expect(await owner.get('/me/reviews?cursor=junk')).toMatchObject({ status: 400 });
});
