import { HOUR_MS } from '@turnabout/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, pendingRequest, toNextDay } from '../../support/swaps';
import { noticesOf, recordOf, statesOf, viewOf } from './helpers';

const server = await serverForFile();
beforeEach(() => toNextDay(server));

const bothProve = ({ id, requester, recipient }) =>
  Promise.all([sendEvidence(requester, id), sendEvidence(recipient, id)]);

async function marksAfterLeaving({ id, requester }) {
  expect((await requester.post(`/partnerships/${id}/leave`)).status).toBe(200);
  return (await recordOf(requester)).leftEarlyCount;
}

it('leaving ends the swap for both, says who and why, and stops the days', async () => {
  const { id, requester, recipient } = await activeSwap(server);
  await toNextDay(server);
  await requester.post(`/partnerships/${id}/leave`, { reason: ' My phone broke. ' });
  await toNextDay(server, 20);

  const swap = await viewOf(recipient, id);
  expect(swap).toMatchObject({
    status: 'ended',
    endedBy: requester.id,
    endReason: 'My phone broke.',
    dayNumber: 2,
  });
  expect(statesOf(swap.myDays)).toEqual(['missed', ...Array(13).fill('closed')]);
  expect(await recordOf(recipient)).toMatchObject({
    dueDays: 1,
    activeCount: 0,
    completedCount: 0,
    leftEarlyCount: 0,
  });
});

it('leaving again, by either member, succeeds and changes nothing', async () => {
  const { id, requester, recipient } = await activeSwap(server);
  const { body } = await requester.post(`/partnerships/${id}/leave`, { reason: 'First' });
  for (const member of [requester, recipient]) {
    expect((await member.post(`/partnerships/${id}/leave`, { reason: 'Again' })).status).toBe(200);
  }
  expect(await viewOf(requester, id)).toEqual(body);
  expect(await noticesOf(recipient)).toEqual(['request_received', 'partner_left']);
});

it('a request cannot be left, and too long a reason ends nothing', async () => {
  const [pending, active] = [await pendingRequest(server), await activeSwap(server)];
  expect((await pending.requester.post(`/partnerships/${pending.id}/leave`)).status).toBe(409);
  const reply = await active.requester.post(`/partnerships/${active.id}/leave`, {
    reason: 'x'.repeat(201),
  });
  expect(reply).toMatchObject({ status: 400, body: { fields: { reason: expect.any(String) } } });
  expect((await viewOf(active.requester, active.id)).status).toBe('active');
});

describe('“left early”', () => {
  it('is counted when the partner has kept their side', async () => {
    const swap = await activeSwap(server);
    await bothProve(swap);
    await toNextDay(server);
    expect(await marksAfterLeaving(swap)).toBe(1);
  });

  it('is not counted once the partner has missed a day', async () => {
    const swap = await activeSwap(server);
    await toNextDay(server);
    expect(await marksAfterLeaving(swap)).toBe(0);
  });

  it('is counted after a rejection that could still be put right', async () => {
    const swap = await activeSwap(server);
    const [mine] = await bothProve(swap);
    await reject(swap.recipient, mine);
    expect(await marksAfterLeaving(swap)).toBe(1);
  });

  it('is not counted after a rejection stood at a day’s end, even if that is later overturned', async () => {
    const swap = await activeSwap(server);
    const [mine] = await bothProve(swap);
    await reject(swap.recipient, mine);
    await toNextDay(server);
    expect(await marksAfterLeaving(swap)).toBe(0);
    await approve(swap.recipient, mine);
    expect(await recordOf(swap.requester)).toMatchObject({ approvedDays: 1, leftEarlyCount: 0 });
  });

  it.each([
    { hours: 47, isCleared: false, marks: 1 },
    { hours: 48, isCleared: false, marks: 0 },
    { hours: 48, isCleared: true, marks: 1 },
  ])(
    'is $marks after “I can’t install” $hours hours ago (cleared: $isCleared)',
    async ({ hours, isCleared, marks }) => {
      const swap = await activeSwap(server);
      await swap.requester.post(`/partnerships/${swap.id}/obstacle`, { cause: 'country' });
      await bothProve(swap);
      await server.advance(24 * HOUR_MS);
      await bothProve(swap);
      await server.advance((hours - 24) * HOUR_MS);
      if (isCleared) await swap.requester.post(`/partnerships/${swap.id}/install`);
      expect(await marksAfterLeaving(swap)).toBe(marks);
    },
  );
});
