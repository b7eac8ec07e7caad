import { Jobs } from '@turnabout/api';
import { DAY_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();
const { anyone } = server;

describe('the outbox', () => {
  it("lists an address's codes, newest first, however the address is written", async () => {
    const email = 'ada+play@example.com';
    await anyone.post('/auth/code', { email });
    await anyone.post('/auth/code', { email: 'someone.else@example.com' });
    await anyone.post('/auth/code', { email });

    const { items } = (await anyone.get('/dev/outbox?to=Ada+Play@Example.com')).body;
    expect(items).toEqual(Array(2).fill({ to: email, code: expect.stringMatching(/^\d{8}$/) }));
    expect((await anyone.post('/auth/signin', { email, code: items[0].code })).status).toBe(200);
  });

  it('finds a phone number whose plus sign was not escaped', async () => {
    await anyone.post('/auth/code', { phone: '+12025550123' });
    const { body } = await anyone.get('/dev/outbox?to=+12025550123');
    expect(body.items).toMatchObject([{ to: '+12025550123' }]);
  });

  it('shows no other mail', async () => {
    server.outbox.add({ channel: 'mail', to: 'digest@example.com', text: 'You have a request.' });
    expect((await anyone.get('/dev/outbox?to=digest@example.com')).body).toEqual({ items: [] });
  });
});

describe('the clock', () => {
  it('answers once the jobs have run at the new time', async () => {
    let ranAt = 0;
    server.app.get(Jobs).register('note the time', async () => {
      ranAt = server.clock.now().getTime();
    });
    const tomorrow = server.clock.now().getTime() + DAY_MS;

    const { status, body } = await anyone.post('/dev/clock', { advanceMs: DAY_MS });
    expect(status).toBe(200);
    expect(ranAt).toBeGreaterThanOrEqual(tomorrow);
    expect(Date.parse(body.now)).toBeGreaterThanOrEqual(ranAt);
  });

  it.each([-1, '5', null, undefined, 1e18])('refuses to move by %s', async (advanceMs) => {
    expect(await anyone.post('/dev/clock', { advanceMs })).toMatchObject({
      status: 400,
      body: { fields: { advanceMs: expect.any(String) } },
    });
  });
});

describe('who is answered', () => {
  async function statusesFor(caller) {
    const calls = [
      { url: '/dev' },
      { url: '/dev/page.js' },
      { url: '/dev/outbox' },
      { url: '/dev/clock', method: 'POST', payload: { advanceMs: 0 } },
    ];
    const replies = await Promise.all(
      calls.map((call) => server.app.inject({ ...call, ...caller })),
    );
    return [...new Set(replies.map((reply) => reply.statusCode))];
  }

  it.each([
    ['by name', { headers: { host: 'localhost:3000' } }],
    ['from its own page', { headers: { host: '127.0.0.1:3000', origin: 'http://127.0.0.1:3000' } }],
    ['over IPv6', { remoteAddress: '::1', headers: { host: '[::1]:3000' } }],
    ['on a dual-stack socket', { remoteAddress: '::ffff:127.0.0.1' }],
  ])('this machine is, %s', async (_how, caller) => {
    expect(await statusesFor(caller)).toEqual([200]);
  });

  it.each([
    ['another machine', { remoteAddress: '192.0.2.7' }],
    ['a call to another name', { headers: { host: 'localhost.example.com' } }],
    ['another site', { headers: { origin: 'https://example.com' } }],
    [
      'another local port',
      { headers: { host: 'localhost:3000', origin: 'http://localhost:8000' } },
    ],
    ['a sandboxed page', { headers: { origin: 'null' } }],
    ...['x-forwarded-for', 'x-forwarded-host', 'forwarded', 'x-real-ip', 'via'].map((header) => [
      `a proxy that sets ${header}`,
      { headers: { [header]: '127.0.0.1' } },
    ]),
  ])('%s finds nothing there', async (_who, caller) => {
    expect(await statusesFor(caller)).toEqual([404]);
  });
});
