import { DAY_MS, SERVER_TIME_HEADER } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { logLines } from '../../support/log-lines';
import { serverForFile, serverForTest } from '../../support/server';

const log = logLines();
const server = await serverForFile({
  settings: { LOG_LEVEL: 'debug' },
  adapters: { logStream: log },
});

it.each(['/meta', '/me', '/nothing'])('%s has security headers and our time', async (path) => {
  await server.clock.advance(DAY_MS);
  const before = server.clock.now().getTime();
  const headers = Object.fromEntries((await server.anyone.get(path)).headers);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'x-request-id': expect.any(String),
  });
  expect(Date.parse(headers[SERVER_TIME_HEADER])).toBeGreaterThanOrEqual(before);
});

it('logs each call, and never a token, code or address', async () => {
  const ada = await server.developer();
  const pair = await ada.tokens();
  await (await ada.connect()).roundTrip();
  await server.anyone.post('/auth/refresh', pair);
  await server.anyone.get(`/ws?token=${pair.accessToken}`);
  const { headers } = await ada.get(`/me?token=${pair.accessToken}`);

  const facts = { requestId: headers.get('x-request-id'), route: '/me', status: 200 };
  await expect
    .poll(() => log.lines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ ...facts, userId: ada.id }));
  for (const secret of [...Object.values(pair), server.outbox.codes()[0].code, ada.email]) {
    expect(log.lines.join('')).not.toContain(secret);
  }
});

it('limits each client’s calls across all routes, but never the health check', async () => {
  const { anyone } = await serverForTest({
    settings: { CALLS_PER_MINUTE: '2', TRUSTED_PROXIES: '127.0.0.0/8' },
  });
  const from = (client: string, path: string) =>
    anyone.get(path, undefined, { 'x-forwarded-for': client });

  await from('192.0.2.1', '/meta');
  await from('192.0.2.1', '/me');
  const refused = await from('192.0.2.1', '/meta');
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_often' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  expect((await from('192.0.2.1', '/health')).status).toBe(200);
  expect((await from('192.0.2.2', '/meta')).status).toBe(200);
});
