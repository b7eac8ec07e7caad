import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { postEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';

// Other clients rely on these names, so they are spelled out here and not taken from the contracts.

const server = await serverForFile();
await toNextDay(server);

const USER = 'id displayName bio createdAt pushToken notifyPrefs status';
const RECORD = 'completedCount dueDays approvedDays';
const APP = `id ownerId name packageName testLink description category iconUrl status boostUntil
  createdAt`;
const PARTNERSHIP = `id requesterId requesterAppId recipientId recipientAppId status startDate
  endedBy endReason createdAt updatedAt`;
const EVIDENCE = `id partnershipId testerId appId dayNumber imageRefs imageUrls note state
  rejectReason submittedAt reviewedAt`;
const MESSAGE = 'id partnershipId senderId clientId seq text sentAt';

function expectFields(record: object, names: string) {
  expect(names.split(/\s+/).filter((name) => !(name in record))).toEqual([]);
  const times = Object.entries(record).filter(([name, value]) => /(At|Until)$/.test(name) && value);
  expect(times.filter(([, time]) => new Date(time).toISOString() !== time)).toEqual([]);
}

function expectList({ body }, names: string) {
  expect(body.nextCursor).toBeNull();
  expectFields(body.items[0], names);
}

it('names the fields of a user and an app', async () => {
  const [owner, visitor] = [await server.developer(), await server.developer()];
  expectFields((await owner.get('/me')).body, `${USER} ${RECORD}`);
  const { body } = await owner.patch('/me', { notifyPrefs: { chat: false }, pushToken: 'abc' });
  expect(body.notifyPrefs).toMatchObject({ requests: true, evidence: true, chat: false });

  const app = await listApp(owner, { category: 'games' });
  const path = `/apps/${app.id}`;
  expectFields(app, APP);
  expectList(await owner.get('/me/apps'), APP);
  expectList(await visitor.get('/apps?category=&cursor=&q=&sort='), APP);
  expectList(await visitor.get('/apps?category=games&sort=reliable'), APP);
  expectFields((await visitor.get(path)).body, APP);
  expectFields((await owner.patch(path, { ...app, status: 'unlisted' })).body, APP);
  expectFields((await owner.delete(path)).body, APP);
});

it.each([
  ['accept', 'recipient', pendingRequest, 'active'],
  ['decline', 'recipient', pendingRequest, 'declined'],
  ['cancel', 'requester', pendingRequest, 'cancelled'],
  ['leave', 'requester', activeSwap, 'ended'],
  ['opt-in', 'requester', activeSwap, 'active'],
  ['stay', 'requester', activeSwap, 'active'],
])('answers %s by the %s with the partnership, twice alike', async (move, who, start, status) => {
  const swap = await start(server);
  const first = await swap[who].post(`/partnerships/${swap.id}/${move}`);
  const again = await swap[who].post(`/partnerships/${swap.id.toUpperCase()}/${move}`);
  expectFields(first.body, PARTNERSHIP);
  expect([first.body.status, again.status, again.body]).toEqual([status, 200, first.body]);
  expectList(await swap[who].get(`/partnerships?status=${status}`), PARTNERSHIP);
});

it('names the fields of evidence, days, notifications and readiness', async () => {
  const { id, requester, recipient, recipientApp } = await activeSwap(server);
  const { body: proof } = await postEvidence(requester, id);
  expectFields(proof, EVIDENCE);
  expectList(await recipient.get(`/partnerships/${id}/evidence`), EVIDENCE);
  const review = { decision: 'approve', reason: null };
  expectFields((await recipient.post(`/evidence/${proof.id}/review`, review)).body, EVIDENCE);

  const { dayNumber, myDays, partnerDays } = (await requester.get(`/partnerships/${id}`)).body;
  expect([dayNumber, myDays.length, partnerDays.length]).toEqual([1, 14, 14]);
  expect(myDays[0]).toEqual({ dayNumber: 1, state: 'approved' });
  expectList(await recipient.get('/notifications'), 'id type partnershipId createdAt');
  expect((await recipient.get(`/apps/${recipientApp.id}/readiness`)).body).toMatchObject({
    testerCount: 1,
    atRiskCount: 1,
    earliestApplyAt: null,
  });
});

it('names the fields of frames, messages and the inbox', async () => {
  const { id: partnershipId, requester, recipient } = await activeSwap(server);
  const socket = await requester.connect();
  socket.send({ type: 'send', partnershipId, clientId: randomUUID(), text: 'Hello' });
  socket.send({ type: 'send', partnershipId, clientId: randomUUID(), text: ' ' });
  expectFields(await socket.next('message'), MESSAGE);
  expectFields(await socket.next('error'), 'clientId code message retryable');
  await socket.close();

  expectList(await recipient.get(`/partnerships/${partnershipId}/messages?cursor=`), MESSAGE);
  const inbox = await recipient.get('/inbox');
  expectList(inbox, 'partnershipId lastMessage unreadCount');
  expect(inbox.body.totalUnread).toBe(1);
});
