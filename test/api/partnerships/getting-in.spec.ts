import { HOUR_MS } from '@turnabout/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';
import { noticesOf, viewOf } from './helpers';

const server = await serverForFile();
beforeEach(() => toNextDay(server));

const EMAIL = 'Ada.L@googlemail.com';

/** The requester is the tester throughout, and the recipient the owner. */
const move = ({ id, requester }, action: string, body?) =>
  requester.post(`/partnerships/${id}/${action}`, body);
const seenByOwner = async ({ id, recipient }) => (await viewOf(recipient, id)).partnerProgress;

async function sharedSwap(given = {}) {
  const swap = await activeSwap(server, given);
  await swap.requester.patch('/me', { playEmail: EMAIL });
  await move(swap, 'play-email');
  return swap;
}

describe('a Play email', () => {
  it('is shown as typed, to the one partner that it was shared with', async () => {
    const swap = await sharedSwap();
    const other = await activeSwap(server, { requester: swap.requester });
    expect((await seenByOwner(swap)).playEmail).toBe(EMAIL);
    const elsewhere = JSON.stringify(await viewOf(other.recipient, other.id));
    expect(elsewhere).not.toContain(EMAIL);
    expect(elsewhere).not.toContain(swap.requester.email);
  });

  it('cannot be shared before it is set, or before the swap starts', async () => {
    expect((await move(await activeSwap(server), 'play-email')).body.code).toBe('no_play_email');
    expect((await move(await pendingRequest(server), 'play-email')).body.code).toBe('not_active');
  });

  it('is withdrawn from a completed swap by a block', async () => {
    const swap = await sharedSwap();
    await toNextDay(server, 15);
    await swap.requester.put(`/me/blocks/${swap.recipient.id}`);
    expect((await seenByOwner(swap)).playEmail).toBeNull();
  });

  it('is withdrawn by an early end, and kept after completion until it is taken back', async () => {
    const [left, kept] = [await sharedSwap(), await sharedSwap()];
    await left.recipient.post(`/partnerships/${left.id}/leave`);
    await toNextDay(server, 15);
    expect((await seenByOwner(left)).playEmail).toBeNull();
    expect((await seenByOwner(kept)).playEmail).toBe(EMAIL);

    await kept.requester.delete(`/partnerships/${kept.id}/play-email`);
    expect((await seenByOwner(kept)).playEmail).toBeNull();
  });
});

describe('marking testers as added', () => {
  it('takes several at once, skips one who shared nothing, and can be repeated', async () => {
    const first = await sharedSwap();
    const owner = { recipient: first.recipient, recipientApp: first.recipientApp };
    const swaps = [first, await sharedSwap(owner), await activeSwap(server, owner)];
    const mark = () =>
      owner.recipient.post('/me/testers/added', { partnershipIds: swaps.map(({ id }) => id) });

    expect((await mark()).status).toBe(204);
    const progress = await Promise.all(swaps.map(seenByOwner));
    expect(progress.map(({ admittedAt }) => admittedAt !== null)).toEqual([true, true, false]);
    await server.advance(HOUR_MS);
    await mark();
    expect(await Promise.all(swaps.map(seenByOwner))).toEqual(progress);
  });

  it('marks nobody if one partnership is a stranger’s, and never marks the caller', async () => {
    const [mine, foreign] = [await sharedSwap(), await sharedSwap()];
    const reply = await mine.recipient.post('/me/testers/added', {
      partnershipIds: [mine.id, foreign.id],
    });
    expect(reply.status).toBe(404);
    await mine.requester.post('/me/testers/added', { partnershipIds: [mine.id] });
    expect((await seenByOwner(mine)).admittedAt).toBeNull();
  });
});

it('only a test with a Google Group can be joined by the tester alone', async () => {
  const recipient = await server.developer();
  const recipientApp = await listApp(recipient, {
    admission: 'google_group',
    groupLink: 'https://groups.google.com/g/testers',
  });
  const swap = await activeSwap(server, { recipient, recipientApp });
  expect((await move(swap, 'join-group')).body.myProgress.admittedAt).not.toBeNull();
  expect((await move(await activeSwap(server), 'join-group')).body.code).toBe('no_group');
});

it('opting in keeps its first time when it is repeated, and needs a started swap', async () => {
  const swap = await activeSwap(server);
  const { optedInAt } = (await move(swap, 'opt-in')).body.myProgress;
  await server.advance(HOUR_MS);
  await move(swap, 'opt-in');
  await move(swap, 'install');
  expect(optedInAt).not.toBeNull();
  expect(await seenByOwner(swap)).toMatchObject({ optedInAt, installedAt: expect.any(String) });
  expect((await move(await pendingRequest(server), 'opt-in')).status).toBe(409);
});

describe('“I can’t install”', () => {
  it('tells the owner each cause once, and a new cause does not restart the wait', async () => {
    const swap = await activeSwap(server);
    const { reportedAt } = (await move(swap, 'obstacle', { cause: 'country' })).body.myProgress
      .obstacle;
    await move(swap, 'obstacle', { cause: 'country' });
    await server.advance(HOUR_MS);
    await move(swap, 'obstacle', { cause: 'device' });
    expect((await seenByOwner(swap)).obstacle).toEqual({
      cause: 'device',
      reportedAt,
      clearedAt: null,
    });
    expect(await noticesOf(swap.recipient)).toEqual([
      'request_received',
      'cannot_install',
      'cannot_install',
    ]);
  });

  it('does not stop the days, and is cleared by installing', async () => {
    const swap = await activeSwap(server);
    await move(swap, 'obstacle', { cause: 'paid_app' });
    await toNextDay(server);
    const { body } = await move(swap, 'install');
    expect(body.myDays[0].state).toBe('missed');
    expect(body.myProgress.obstacle.clearedAt).not.toBeNull();
  });

  it('needs a known cause', async () => {
    const reply = await move(await activeSwap(server), 'obstacle', { cause: 'gremlins' });
    expect(reply.body.fields).toEqual({ cause: 'Choose what is in the way.' });
  });
});

describe('a nudge', () => {
  const nudgesOf = async ({ recipient }) =>
    (await noticesOf(recipient)).filter((type) => type === 'nudge');

  it('reaches the partner once a day, however often it is sent', async () => {
    const swap = await activeSwap(server);
    const replies = await Promise.all([move(swap, 'nudge'), move(swap, 'nudge')]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await nudgesOf(swap)).toHaveLength(1);
    await toNextDay(server);
    await move(swap, 'nudge');
    expect(await nudgesOf(swap)).toHaveLength(2);
  });

  it('is refused once the partner has sent today’s evidence', async () => {
    const swap = await activeSwap(server);
    await sendEvidence(swap.recipient, swap.id);
    expect(await move(swap, 'nudge')).toMatchObject({ status: 409, body: { code: 'nothing_due' } });
  });
});
