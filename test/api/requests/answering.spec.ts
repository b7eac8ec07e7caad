import { schema } from '@turnabout/api';
import { utcDateOf } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';
import { noticesOf, recordOf, statesOf, viewOf } from '../partnerships/helpers';

const server = await serverForFile();
await toNextDay(server);

it('Send and accept a request', async () => {
  const { id, requester, recipient } = await pendingRequest(server);
  await recipient.post(`/partnerships/${id}/accept`);

  for (const member of [requester, recipient]) {
    const { body } = await member.get('/partnerships?status=active');
    expect(body).toMatchObject({
      items: [{ id, status: 'active', dayNumber: 1, startDate: utcDateOf(server.clock.now()) }],
      nextCursor: null,
    });
    expect(statesOf(body.items[0].myDays)).toEqual(['today', ...Array(13).fill('upcoming')]);
    expect(await recordOf(member)).toMatchObject({ activeCount: 1, dueDays: 0 });
  }
  expect(await noticesOf(requester)).toEqual(['request_accepted']);
});

it.each([
  ['accept', 'recipient', 'active', ['request_accepted']],
  ['decline', 'recipient', 'declined', ['request_declined']],
  ['cancel', 'requester', 'cancelled', []],
])('a repeated %s succeeds and changes nothing', async (action, role, status, notices) => {
  const swap = await pendingRequest(server);
  const first = await swap[role].post(`/partnerships/${swap.id}/${action}`);
  const second = await swap[role].post(`/partnerships/${swap.id}/${action}`);
  expect(first).toMatchObject({ status: 200, body: { status } });
  expect(second.body).toEqual(first.body);
  expect(await noticesOf(swap.requester)).toEqual(notices);
});

it('an accept that is replayed after the swap ended does not start it again', async () => {
  const { id, requester, recipient } = await activeSwap(server);
  await requester.post(`/partnerships/${id}/leave`);
  expect(await recipient.post(`/partnerships/${id}/accept`)).toMatchObject({
    status: 200,
    body: { status: 'ended' },
  });
});

it.each([
  ['accept', 'requester'],
  ['decline', 'requester'],
  ['cancel', 'recipient'],
])('%s is not the %s’s move', async (action, role) => {
  const swap = await pendingRequest(server);
  expect((await swap[role].post(`/partnerships/${swap.id}/${action}`)).status).toBe(403);
  expect((await viewOf(swap[role], swap.id)).status).toBe('pending');
});

it.each([
  ['cancel', 'accept', 'This request was cancelled.'],
  ['cancel', 'decline', 'This request was cancelled.'],
  ['decline', 'accept', 'This request has already been declined.'],
  ['accept', 'decline', 'This request has already been accepted.'],
  ['accept', 'cancel', 'This request has already been accepted.'],
])('after %s, %s is refused with the reason', async (first, second, message) => {
  const { id, requester, recipient } = await pendingRequest(server);
  const move = (action) =>
    (action === 'cancel' ? requester : recipient).post(`/partnerships/${id}/${action}`);
  await move(first);
  expect(await move(second)).toMatchObject({ status: 409, body: { message } });
});

it('a request from someone who has since been suspended cannot be accepted', async () => {
  const { id, requester, recipient } = await pendingRequest(server);
  await server.db
    .update(schema.users)
    .set({ suspendedAt: server.clock.now() })
    .where(eq(schema.users.id, requester.id));
  expect(await recipient.post(`/partnerships/${id}/accept`)).toMatchObject({
    status: 409,
    body: { code: 'partner_unavailable' },
  });
});

it('an app’s instructions are shown only while the partnership is active', async () => {
  const recipient = await server.developer();
  const recipientApp = await listApp(recipient, { instructions: 'Log in as guest.' });
  const { id, requester } = await pendingRequest(server, { recipient, recipientApp });
  const instructions = async () => (await viewOf(requester, id)).partnerApp.instructions;

  expect(await instructions()).toBeNull();
  await recipient.post(`/partnerships/${id}/accept`);
  expect(await instructions()).toBe('Log in as guest.');
  await recipient.post(`/partnerships/${id}/leave`);
  expect(await instructions()).toBeNull();
});
