import { randomUUID } from 'node:crypto';
import { schema } from '@turnabout/api';
import { MINUTE_MS, REQUEST_LIFETIME_MS } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest } from '../../support/swaps';
import { idsIn, noticesOf } from '../partnerships/helpers';

const server = await serverForFile();

async function strangers() {
  const [ada, ben] = [await server.developer(), await server.developer()];
  const [adaApp, benApp] = [await listApp(ada), await listApp(ben)];
  const offer = { requesterAppId: adaApp.id, recipientAppId: benApp.id };
  return { ada, ben, adaApp, benApp, offer };
}

const askAgain = ({ requester, requesterApp, recipientApp }) =>
  requester.post('/partnerships', {
    requesterAppId: requesterApp.id,
    recipientAppId: recipientApp.id,
  });

describe('sending a request', () => {
  it('shows each person their own side, and tells the recipient at once', async () => {
    const { ada, ben, adaApp, benApp, offer } = await strangers();
    const socket = await ben.connect();
    await socket.roundTrip();
    const { body } = await ada.post('/partnerships', { ...offer, note: ' Pixel 8, daily. ' });

    expect(body).toMatchObject({
      status: 'pending',
      direction: 'outgoing',
      note: 'Pixel 8, daily.',
      dayNumber: null,
      partner: { id: ben.id },
      myApp: { id: adaApp.id },
    });
    expect((await ben.get(`/partnerships/${body.id}`)).body).toMatchObject({
      direction: 'incoming',
      partner: { id: ada.id },
      myApp: { id: benApp.id },
      partnerApp: { id: adaApp.id },
    });
    expect(await noticesOf(ben)).toEqual(['request_received']);
    await socket.next('changed', ({ topics }) => topics.includes('partnerships'));
  });

  it('refuses my own app, and an offer of an app that is not mine', async () => {
    const { ada, adaApp, benApp } = await strangers();
    const second = await listApp(ada);
    const ask = (from, to) =>
      ada.post('/partnerships', { requesterAppId: from.id, recipientAppId: to.id });
    expect(await ask(adaApp, second)).toMatchObject({ status: 409, body: { code: 'own_app' } });
    expect(await ask(adaApp, adaApp)).toMatchObject({ status: 409, body: { code: 'own_app' } });
    expect((await ask(benApp, adaApp)).status).toBe(404);
    expect((await ask(adaApp, { id: randomUUID() })).status).toBe(404);
  });

  it('names each bad field', async () => {
    const { ada, offer } = await strangers();
    const reply = await ada.post('/partnerships', {
      ...offer,
      recipientAppId: '7',
      note: 'x'.repeat(201),
    });
    expect(reply.status).toBe(400);
    expect(Object.keys(reply.body.fields)).toEqual(['recipientAppId', 'note']);
  });

  it('cannot reach an unlisted app, but can offer one', async () => {
    const { ada, ben, adaApp, benApp, offer } = await strangers();
    await ben.patch(`/apps/${benApp.id}`, { status: 'unlisted' });
    expect((await ada.post('/partnerships', offer)).status).toBe(404);
    const reverse = { requesterAppId: benApp.id, recipientAppId: adaApp.id };
    expect((await ben.post('/partnerships', reverse)).status).toBe(201);
  });

  it('cannot reach a suspended developer', async () => {
    const { ada, ben, offer } = await strangers();
    await server.db
      .update(schema.users)
      .set({ suspendedAt: server.clock.now() })
      .where(eq(schema.users.id, ben.id));
    expect((await ada.post('/partnerships', offer)).status).toBe(404);
  });

  it('cannot cross a block in either direction', async () => {
    const { ada, ben, adaApp, benApp, offer } = await strangers();
    await server.db
      .insert(schema.blocks)
      .values({ blockerId: ben.id, blockedId: ada.id, createdAt: server.clock.now() });
    const reverse = { requesterAppId: benApp.id, recipientAppId: adaApp.id };
    expect((await ada.post('/partnerships', offer)).status).toBe(404);
    expect((await ben.post('/partnerships', reverse)).status).toBe(404);
  });
});

describe('a second request for one pair of apps', () => {
  it('is refused with the id of the pending or active one', async () => {
    const [pending, active] = [await pendingRequest(server), await activeSwap(server)];
    expect(await askAgain(pending)).toMatchObject({
      status: 409,
      body: { code: 'already_requested', existingId: pending.id },
    });
    expect(await askAgain(active)).toMatchObject({
      status: 409,
      body: { code: 'already_partners', existingId: active.id },
    });
  });

  it('from the other side names the request to accept instead', async () => {
    const { id, recipient, requesterApp, recipientApp } = await pendingRequest(server);
    const crossed = {
      requester: recipient,
      requesterApp: recipientApp,
      recipientApp: requesterApp,
    };
    expect(await askAgain(crossed)).toMatchObject({
      status: 409,
      body: { code: 'crossed_request', existingId: id },
    });
  });

  it('is the first one again when it repeats its clientId, whatever has happened since', async () => {
    const { ada, ben, benApp, offer } = await strangers();
    const request = { ...offer, clientId: randomUUID() };
    const { id } = (await ada.post('/partnerships', request)).body;
    await ben.post(`/partnerships/${id}/decline`);
    await ben.patch(`/apps/${benApp.id}`, { status: 'unlisted' });
    expect(await ada.post('/partnerships', request)).toMatchObject({
      status: 201,
      body: { id, status: 'declined' },
    });
    expect(await noticesOf(ben)).toEqual(['request_received']);
  });

  it('is not taken for a repeat of someone else’s clientId', async () => {
    const clientId = randomUUID();
    const [one, other] = [await strangers(), await strangers()];
    const first = await one.ada.post('/partnerships', { ...one.offer, clientId });
    const second = await other.ada.post('/partnerships', { ...other.offer, clientId });
    expect(second.status).toBe(201);
    expect(second.body.id).not.toBe(first.body.id);
  });

  it('is welcome after a decline, a cancel or an end', async () => {
    const swap = await pendingRequest(server);
    const { requester, recipient } = swap;
    await recipient.post(`/partnerships/${swap.id}/decline`);
    const second = await pendingRequest(server, swap);
    await requester.post(`/partnerships/${second.id}/cancel`);
    const third = await activeSwap(server, swap);
    await requester.post(`/partnerships/${third.id}/leave`);
    expect((await askAgain(swap)).status).toBe(201);
  });
});

describe('expiry', () => {
  it('comes 7 × 24 hours after sending, and tells the sender once', async () => {
    const { id, requester } = await pendingRequest(server);
    await server.advance(REQUEST_LIFETIME_MS - 10 * MINUTE_MS);
    expect(await idsIn(requester, 'pending')).toEqual([id]);

    await server.advance(10 * MINUTE_MS);
    await server.runJobs();
    const { body } = await requester.get(`/partnerships/${id}`);
    expect(body).toMatchObject({ status: 'cancelled', closeCause: 'expired' });
    expect(Date.parse(body.closedAt) - Date.parse(body.createdAt)).toBe(REQUEST_LIFETIME_MS);
    expect(await noticesOf(requester)).toEqual(['request_expired']);
  });

  it('holds for reads, accepts and new requests while the job is late', async () => {
    const swap = await pendingRequest(server);
    const { id, recipient } = swap;
    await server.clock.advance(REQUEST_LIFETIME_MS);

    const early = await recipient.get(`/partnerships/${id}`);
    expect(await idsIn(recipient, 'pending')).toEqual([]);
    expect(await idsIn(recipient, 'cancelled')).toEqual([id]);
    expect(await recipient.post(`/partnerships/${id}/accept`)).toMatchObject({
      status: 409,
      body: { message: 'This request has expired.' },
    });
    expect((await askAgain(swap)).status).toBe(201);
    expect((await recipient.get(`/partnerships/${id}`)).body).toEqual(early.body);
  });
});
