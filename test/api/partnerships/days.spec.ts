import {
  completesAt,
  HOUR_MS,
  MINUTE_MS,
  reliabilityOf,
  REVIEW_WINDOW_MS,
  TEST_DAYS,
} from '@turnabout/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, toNextDay, untilNextDay } from '../../support/swaps';
import { idsIn, noticesOf, recordOf, statesOf, viewOf } from './helpers';

const server = await serverForFile();
beforeEach(() => toNextDay(server));

const firstDays = async (developer, id, count) =>
  statesOf((await viewOf(developer, id)).myDays).slice(0, count);
const countNotices = async (developer, type) =>
  (await noticesOf(developer)).filter((one) => one === type).length;

it('Missed day lowers reliability', async () => {
  const { id, requester: tester, recipient: owner } = await activeSwap(server);
  await approve(owner, await sendEvidence(tester, id));
  await toNextDay(server);
  expect(reliabilityOf(await recordOf(tester)).percent).toBe(100);

  await toNextDay(server);
  expect(await firstDays(tester, id, 4)).toEqual(['approved', 'missed', 'today', 'upcoming']);
  expect(reliabilityOf(await recordOf(tester)).percent).toBe(50);
  expect((await viewOf(owner, id)).partner).toMatchObject({ dueDays: 2, approvedDays: 1 });
});

it('Completion', async () => {
  const { id, requester, recipient } = await activeSwap(server);
  await toNextDay(server, TEST_DAYS - 1);
  expect(await viewOf(requester, id)).toMatchObject({ status: 'active', dayNumber: 14 });

  await toNextDay(server);
  await server.runJobs();
  for (const member of [requester, recipient]) {
    expect(await idsIn(member, 'completed')).toEqual([id]);
    expect(await idsIn(member, 'active')).toEqual([]);
    expect(await recordOf(member)).toMatchObject({
      completedCount: 1,
      activeCount: 0,
      dueDays: 14,
    });
    expect(await countNotices(member, 'partnership_completed')).toBe(1);
  }
});

it('a swap reads as completed, and cannot be left, before the job has run', async () => {
  const { id, requester } = await activeSwap(server);
  await server.clock.advance(untilNextDay(server, TEST_DAYS + 3));
  const early = await viewOf(requester, id);
  expect(early).toMatchObject({
    status: 'completed',
    dayNumber: 14,
    closedAt: completesAt(early.startDate).toISOString(),
  });
  expect(await idsIn(requester, 'completed')).toEqual([id]);
  expect((await requester.post(`/partnerships/${id}/leave`)).status).toBe(409);

  await server.runJobs();
  expect(await viewOf(requester, id)).toEqual({ ...early, partner: expect.anything() });
});

describe('a day', () => {
  it('counts once through a rejection, a resubmission and an approval', async () => {
    const { id, requester: tester, recipient: owner } = await activeSwap(server);
    const first = await sendEvidence(tester, id);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 0, approvedDays: 0 });
    await reject(owner, first);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 1, approvedDays: 0 });
    const second = await sendEvidence(tester, id);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 0, approvedDays: 0 });
    await approve(owner, second);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 1, approvedDays: 1 });
    expect(await recordOf(owner)).toMatchObject({ reviewsGiven: 2, approvalsGiven: 1 });
  });

  it('is approved after 48 unreviewed hours, even once the swap has ended', async () => {
    const { id, requester: tester, recipient: owner } = await activeSwap(server);
    await sendEvidence(tester, id);
    await owner.post(`/partnerships/${id}/leave`);
    await server.advance(REVIEW_WINDOW_MS - 10 * MINUTE_MS);
    expect(await firstDays(tester, id, 2)).toEqual(['submitted', 'closed']);

    await server.advance(10 * MINUTE_MS);
    expect(await firstDays(tester, id, 2)).toEqual(['approved', 'closed']);
    expect(await recordOf(tester)).toMatchObject({ dueDays: 1, approvedDays: 1 });
    expect((await recordOf(owner)).reviewsGiven).toBe(0);
  });

  it('wakes both members’ open apps when it turns', async () => {
    const { id, requester, recipient } = await activeSwap(server);
    await Promise.all([sendEvidence(requester, id), sendEvidence(recipient, id)]);
    await server.advance(23 * HOUR_MS - 5 * MINUTE_MS);
    const socket = await requester.connect();
    await socket.roundTrip();
    await server.advance(5 * MINUTE_MS);
    expect((await socket.next('changed')).topics).toContain('partnerships');
  });
});

describe('the warning that the day is ending', () => {
  it('comes once a day for all of someone’s swaps, and only while evidence is due', async () => {
    const { id, requester: late, requesterApp, recipient: prompt } = await activeSwap(server);
    await activeSwap(server, { requester: late, requesterApp });
    await sendEvidence(prompt, id);

    await server.advance(19 * HOUR_MS);
    expect(await countNotices(late, 'day_ending')).toBe(0);
    await server.advance(HOUR_MS);
    await server.advance(HOUR_MS);
    expect(await countNotices(late, 'day_ending')).toBe(1);
    expect(await countNotices(prompt, 'day_ending')).toBe(0);

    await server.advance(24 * HOUR_MS);
    expect(await countNotices(late, 'day_ending')).toBe(2);
  });

  it('is not sent for days that ended during downtime', async () => {
    const { requester } = await activeSwap(server);
    await toNextDay(server, 3);
    expect(await countNotices(requester, 'day_ending')).toBe(0);
    expect((await recordOf(requester)).dueDays).toBe(3);
  });
});
