import { Mailer } from '@turnabout/api';
import { HOUR_MS, MINUTE_MS } from '@turnabout/shared';
import { beforeEach, expect, it, vi } from 'vitest';
import { serverForFile, serverForTest } from '../../support/server';

const server = await serverForFile({
  settings: {
    TRUSTED_PROXIES: '127.0.0.1',
    CODES_PER_CLIENT_PER_HOUR: undefined,
    LOG_LEVEL: 'silent',
  },
});

beforeEach(() => server.clock.advance(HOUR_MS));

const ask = (email: string, client: string, via = server) =>
  via.anyone.post('/auth/code', { email }, { 'x-forwarded-for': client });

/** Makes the calls at once, and counts the replies by status. */
async function race(times: number, call: (index: number) => Promise<{ status: number }>) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, i) => call(i)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

it('gives one client five codes an hour for an address, and leaves the owner theirs', async () => {
  expect(await race(25, () => ask('ada@example.com', '192.0.2.1'))).toEqual({ 202: 5, 429: 20 });
  expect((await ask('ada@example.com', '192.0.2.2')).status).toBe(202);

  await server.advance(55 * MINUTE_MS);
  expect((await ask('ada@example.com', '192.0.2.1')).status).toBe(429);
  await server.clock.advance(5 * MINUTE_MS);
  expect((await ask('ada@example.com', '192.0.2.1')).status).toBe(202);
});

it('gives an address twenty codes an hour from all clients', async () => {
  expect(await race(30, (i) => ask('bo@example.com', `192.0.2.${i}`))).toEqual({
    202: 20,
    429: 10,
  });
  expect(server.outbox.codes('bo@example.com')).toHaveLength(20);
});

it('gives one client sixty codes an hour in all', async () => {
  const counts = await race(70, (i) => ask(`person${i}@example.com`, '192.0.2.1'));
  expect(counts).toEqual({ 202: 60, 429: 10 });
});

it('counts one IPv6 network as one client', async () => {
  const counts = await race(8, (i) => ask('cy@example.com', `2001:db8::${i + 1}`));
  expect(counts).toEqual({ 202: 5, 429: 3 });
});

it('believes only the address that the trusted proxy added', async () => {
  const counts = await race(8, (i) => ask('di@example.com', `198.51.100.${i}, 192.0.2.1`));
  expect(counts).toEqual({ 202: 5, 429: 3 });
});

it('ignores a forwarded address when no proxy is trusted', async () => {
  const direct = await serverForTest();
  const counts = await race(8, (i) => ask('ed@example.com', `192.0.2.${i}`, direct));
  expect(counts).toEqual({ 202: 5, 429: 3 });
});

it('says so when mail cannot be sent, and does not count those codes', async () => {
  const send = vi.spyOn(server.app.get(Mailer), 'send').mockRejectedValue(new Error('down'));
  expect(await race(5, () => ask('flo@example.com', '192.0.2.1'))).toEqual({ 503: 5 });
  send.mockRestore();
  expect((await ask('flo@example.com', '192.0.2.1')).status).toBe(202);
});
