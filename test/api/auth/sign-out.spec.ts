import { schema } from '@turnabout/api';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

async function deviceOf(email: string) {
  const pair = await server.signIn(email);
  const socket = await server.connect(pair.accessToken);
  return { ...server.withToken(pair.accessToken), pair, socket };
}

async function expectStopped(device) {
  expect((await device.get('/me')).status).toBe(401);
  expect((await server.anyone.post('/auth/refresh', device.pair)).status).toBe(401);
  expect(await device.socket.closed).toBe(4401);
}

async function expectWorking(device) {
  expect((await device.get('/me')).status).toBe(200);
  await device.socket.roundTrip();
}

const setSuspension = (email: string, suspendedAt: Date | null) =>
  server.db.update(schema.users).set({ suspendedAt }).where(eq(schema.users.authSubject, email));

it('signing out stops this device’s tokens and socket, and no other’s', async () => {
  const [phone, laptop] = [await deviceOf('ada@example.com'), await deviceOf('ada@example.com')];
  expect((await phone.post('/auth/signout')).status).toBe(204);
  await expectStopped(phone);
  await expectWorking(laptop);
});

it('signing out everywhere stops all of one person’s devices', async () => {
  const [phone, laptop] = [await deviceOf('bo@example.com'), await deviceOf('bo@example.com')];
  const stranger = await deviceOf('cy@example.com');
  await phone.post('/auth/signout', { everywhere: true });
  await expectStopped(phone);
  await expectStopped(laptop);
  await expectWorking(stranger);
});

it('a suspension stops tokens, sockets and new sign-ins until it is lifted', async () => {
  const email = 'di@example.com';
  const phone = await deviceOf(email);
  const stranger = await deviceOf('ed@example.com');
  await setSuspension(email, server.clock.now());
  await server.runJobs();
  await expectStopped(phone);
  await expectWorking(stranger);

  expect((await server.anyone.post('/auth/code', { email })).status).toBe(202);
  const [{ code }] = server.outbox.codes(email);
  expect(await server.anyone.post('/auth/signin', { email, code })).toMatchObject({
    status: 403,
    body: { code: 'suspended' },
  });

  await setSuspension(email, null);
  await expectWorking(await deviceOf(email));
});
