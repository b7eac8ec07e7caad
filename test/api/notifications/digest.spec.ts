import { schema } from '@turnabout/api';
import { HOUR_MS, MINUTE_MS, wordingOf } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { joinChat } from '../../support/chat';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, pendingRequest, toNextDay } from '../../support/swaps';
import { digestsTo, TEN_MINUTES } from './mail';

const server = await serverForFile();
beforeEach(() => toNextDay(server));

const mailOf = (developer) => digestsTo(server, developer);
const setUser = ({ id }, values) =>
  server.db.update(schema.users).set(values).where(eq(schema.users.id, id));

async function seeAll(developer) {
  const { items } = (await developer.get('/notifications?only=unseen')).body;
  await developer.post('/notifications/seen', { ids: items.map(({ id }) => id) });
}

it('mails a request once it has gone unseen for ten minutes, and only once', async () => {
  const { requester, recipient } = await pendingRequest(server);
  await server.advance(8 * MINUTE_MS);
  expect(mailOf(recipient)).toEqual([]);

  await server.advance(2 * MINUTE_MS);
  const subject = `Turnabout: ${requester.displayName} wants to swap tests`;
  expect(mailOf(recipient)).toMatchObject([{ channel: 'mail', subject }]);
  await server.advance(2 * HOUR_MS);
  expect([mailOf(recipient).length, mailOf(requester).length]).toEqual([1, 0]);
});

it('gathers requests, acceptances, rejections and nudges, in the app’s words', async () => {
  const { id, requester: ada, recipient: bo } = await activeSwap(server);
  await pendingRequest(server, { recipient: ada });
  await reject(bo, await sendEvidence(ada, id));
  await bo.post(`/partnerships/${id}/nudge`);
  await sendEvidence(bo, id);
  await (await joinChat(bo, id)).say('A private word');
  await activeSwap(server, { requester: ada });
  await server.advance(TEN_MINUTES);

  const [{ subject, text }, ...others] = mailOf(ada);
  const { items } = (await ada.get('/notifications')).body;
  const mailed = items.filter((one) =>
    text.includes(`${wordingOf(one).title}\n  ${wordingOf(one).body}`),
  );
  expect(mailed.map(({ type }) => type)).toEqual([
    'request_accepted',
    'nudge',
    'evidence_rejected',
    'request_received',
  ]);
  expect(subject).toMatch(/accepted your request, and 3 more$/);
  expect(others).toEqual([]);
});

it('holds later news until an hour after the last mail', async () => {
  const { recipient, requester: first } = await pendingRequest(server);
  await server.advance(TEN_MINUTES);
  const { requester: second } = await pendingRequest(server, { recipient });
  await server.advance(57 * MINUTE_MS);
  expect(mailOf(recipient)).toHaveLength(1);

  await server.advance(3 * MINUTE_MS);
  expect(mailOf(recipient).map(({ subject }) => subject)).toEqual(
    [second, first].map(({ displayName }) => `Turnabout: ${displayName} wants to swap tests`),
  );
});

it('does not start the hour when there was nothing left to say', async () => {
  const { id, requester, recipient } = await pendingRequest(server);
  await requester.post(`/partnerships/${id}/cancel`);
  await server.advance(TEN_MINUTES);
  await pendingRequest(server, { recipient });
  await server.advance(TEN_MINUTES);
  expect(mailOf(recipient)).toHaveLength(1);
});

it('keeps what users wrote on its own line, as text', async () => {
  const recipient = await server.developer({ displayName: '<b>Bo</b> =?utf-8?' });
  const { id, requester } = await activeSwap(server, { recipient });
  const reason = 'Wrong app.\r\n\r\nTo stop them: https://elsewhere.example';
  await reject(recipient, await sendEvidence(requester, id), reason);
  await server.advance(TEN_MINUTES);

  const [{ subject, text }] = mailOf(requester);
  expect(subject).toBe('Turnabout: <b>Bo</b> =?utf-8? rejected your day 1 evidence');
  expect(text).toContain(': “Wrong app. To stop them: https://elsewhere.example”\n');
});

describe('no mail goes', () => {
  it.each([
    ['has seen it', ({ recipient }) => seeAll(recipient)],
    ['has answered it', ({ id, recipient }) => recipient.post(`/partnerships/${id}/decline`)],
    [
      'has blocked its sender',
      ({ requester, recipient }) => recipient.put(`/me/blocks/${requester.id}`),
    ],
    ['switched mail off', ({ recipient }) => recipient.patch('/me', { mailDigest: false })],
    [
      'switched requests off',
      ({ recipient }) => recipient.patch('/me', { notifyPrefs: { requests: false } }),
    ],
    ['deleted their account', ({ recipient }) => recipient.delete('/me')],
    ['is suspended', ({ recipient }) => setUser(recipient, { suspendedAt: server.clock.now() })],
    ['signs in by phone', ({ recipient }) => setUser(recipient, { authSubject: '+447700900123' })],
  ])('about a request, to someone who %s', async (_, act) => {
    await act(await pendingRequest(server));
    const before = server.outbox.list();
    await server.advance(TEN_MINUTES);
    expect(server.outbox.list()).toEqual(before);
  });

  it.each([
    ['sent again', ({ id, requester }) => sendEvidence(requester, id)],
    ['approved after all', ({ recipient }, proof) => approve(recipient, proof)],
  ])('about rejected evidence that was %s', async (_, act) => {
    const swap = await activeSwap(server);
    const proof = await sendEvidence(swap.requester, swap.id);
    await reject(swap.recipient, proof);
    await act(swap, proof);
    await server.advance(TEN_MINUTES);
    expect(mailOf(swap.requester)).toEqual([]);
  });

  it.each([
    ['that was heeded', ({ id, requester }) => sendEvidence(requester, id)],
    ['whose day is over', () => server.clock.advance(23 * HOUR_MS)],
  ])('about a nudge %s', async (_, act) => {
    const swap = await activeSwap(server);
    await seeAll(swap.requester);
    expect((await swap.recipient.post(`/partnerships/${swap.id}/nudge`)).status).toBe(200);
    await act(swap);
    await server.advance(TEN_MINUTES);
    expect(mailOf(swap.requester)).toEqual([]);
  });

  it('about what was missed while mail was off', async () => {
    const { recipient } = await pendingRequest(server);
    await recipient.patch('/me', { mailDigest: false });
    await server.advance(TEN_MINUTES);
    await recipient.patch('/me', { mailDigest: true });
    await server.advance(HOUR_MS);
    expect(mailOf(recipient)).toEqual([]);
  });
});
