import { ImageStore } from '@turnabout/api';
import { describe, expect, it, vi } from 'vitest';
import { openChat, textsOf } from '../../support/chat';
import { imageFiles } from '../../support/everything-stored';
import { approve, sendEvidence } from '../../support/evidence';
import { serverForFile, serverForTest } from '../../support/server';
import { activeSwap, pendingRequest, toNextDay } from '../../support/swaps';

const server = await serverForFile();
await toNextDay(server);

const read = async (who, path) => (await who.get(path)).body;

describe('acceptance', () => {
  it('Delete account', async () => {
    const { id, requester: leaver, recipient: partner, requesterApp } = await activeSwap(server);
    const discovered = async () => (await read(partner, '/apps')).items.map((app) => app.id);
    expect(await discovered()).toContain(requesterApp.id);

    expect((await leaver.delete('/me')).status).toBe(204);

    expect(await read(partner, `/partnerships/${id}`)).toMatchObject({
      status: 'ended',
      closeCause: 'account_deleted',
      partner: { displayName: 'Deleted user' },
      partnerApp: { name: 'Deleted app' },
    });
    expect(await discovered()).not.toContain(requesterApp.id);
  });
});

it('cancels pending requests in both directions', async () => {
  const leaver = await server.developer();
  const sent = await pendingRequest(server, { requester: leaver });
  const received = await pendingRequest(server, { recipient: leaver });
  await leaver.delete('/me');
  expect((await read(sent.recipient, `/partnerships/${sent.id}`)).status).toBe('cancelled');
  expect((await read(received.requester, `/partnerships/${received.id}`)).status).toBe('cancelled');
});

it('stops every device’s tokens and sockets at once', async () => {
  const leaver = await server.developer();
  const laptop = await server.signIn(leaver.email);
  const socket = await server.connect(laptop.accessToken);
  await socket.roundTrip();
  await leaver.delete('/me');

  expect(await socket.closed).toBe(4401);
  expect((await server.withToken(laptop.accessToken).get('/me')).status).toBe(401);
  expect((await server.anyone.post('/auth/refresh', laptop)).status).toBe(401);
});

it('keeps each message’s place, and tells the partner’s device to replace its copies', async () => {
  const { id, ada, ben } = await openChat(server);
  await ada.say('Hello');
  await ben.say('Hi');
  await ada.say('Goodbye');
  const { revision } = await ben.conversation();
  await ada.delete('/me');

  const all = ['partnerships', 'evidence', 'chat', 'notifications', 'listings'];
  await ben.socket.next('changed', ({ topics }) => all.every((topic) => topics.includes(topic)));
  expect(textsOf(await ben.history())).toEqual(['deleted user', 'Hi', 'deleted user']);
  expect((await ben.conversation()).revision).toBeGreaterThan(revision);
  expect((await read(ben, '/me/deleted-partners')).items).toEqual([
    { partnerId: ada.id, partnershipId: id },
  ]);
  expect(await ben.failToSay('Are you there?')).toMatchObject({ code: 'read_only' });
});

it('leaves the partner’s reliability as it was, and frees their place', async () => {
  const { id, requester: leaver, recipient: partner } = await activeSwap(server);
  await approve(leaver, await sendEvidence(partner, id));
  await toNextDay(server, 2);
  await leaver.delete('/me');
  await toNextDay(server, 2);
  expect(await read(partner, '/me')).toMatchObject({
    dueDays: 2,
    approvedDays: 1,
    activeCount: 0,
    leftEarlyCount: 0,
  });
});

it('asks the partner for no review of screenshots that are gone', async () => {
  const { id, requester: leaver, recipient: partner } = await activeSwap(server);
  const { imageUrls } = await sendEvidence(leaver, id);
  await leaver.delete('/me');
  expect((await partner.get(imageUrls[0])).status).toBe(404);
  expect((await read(partner, '/me/reviews')).items).toEqual([]);
});

it('lets the same address sign up afresh', async () => {
  const { requester: leaver } = await activeSwap(server);
  await leaver.delete('/me');
  const returned = await server.developer({ email: leaver.email });
  expect(returned.id).not.toBe(leaver.id);
  expect((await read(returned, '/partnerships')).items).toEqual([]);
});

it('deletes an account that never got a name', async () => {
  const unnamed = await server.developer({ displayName: null });
  expect((await unnamed.delete('/me')).status).toBe(204);
  expect((await unnamed.get('/me')).status).toBe(401);
});

it('removes the files later when they cannot be removed at once', async () => {
  const own = await serverForTest({ settings: { LOG_LEVEL: 'silent' } });
  const { id, requester: leaver } = await activeSwap(own);
  await sendEvidence(leaver, id);
  const remove = vi.spyOn(own.app.get(ImageStore), 'remove').mockRejectedValue(new Error('Down'));

  expect((await leaver.delete('/me')).status).toBe(204);
  expect(await imageFiles(own)).not.toEqual([]);
  remove.mockRestore();
  await own.runJobs();
  expect(await imageFiles(own)).toEqual([]);
});
