import { schema } from '@turnabout/api';
import { DAY_MS, MINUTE_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { claimsOf } from '../../support/developers';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

const signIn = async () => (await server.developer()).tokens();
const refresh = ({ refreshToken }) => server.anyone.post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await server.withToken(accessToken).get('/me')).status;

async function renewed(pair) {
  const reply = await refresh(pair);
  expect(reply.status).toBe(200);
  return reply.body;
}

describe('an access token', () => {
  it('lives fifteen minutes by the server’s clock', async () => {
    const pair = await signIn();
    await server.clock.advance(13 * MINUTE_MS);
    expect(await statusWith(pair)).toBe(200);
    await server.clock.advance(2 * MINUTE_MS);
    expect(await statusWith(pair)).toBe(401);
    expect(await statusWith(await renewed(pair))).toBe(200);
  });

  it('is refused when it is altered, unsigned or not one at all', async () => {
    const { accessToken, refreshToken } = await signIn();
    const [header, claims, signature] = accessToken.split('.');
    const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
    for (const bad of [
      `${header}.${encode({ ...claimsOf(accessToken), exp: 2 ** 34 })}.${signature}`,
      `${encode({ alg: 'none', typ: 'JWT' })}.${claims}.`,
      refreshToken,
    ]) {
      expect(await statusWith({ accessToken: bad })).toBe(401);
    }
  });
});

describe('a refresh token', () => {
  it('is replaced on use, and stored only as a hash', async () => {
    const first = await signIn();
    const second = await renewed(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(second.accessToken).not.toBe(first.accessToken);
    const stored = await server.db.select().from(schema.refreshTokens);
    expect(JSON.stringify(stored)).not.toContain(second.refreshToken);
  });

  it('still works after its replies were lost', async () => {
    const first = await signIn();
    await renewed(first);
    await renewed(first);
    expect(await statusWith(await renewed(await renewed(first)))).toBe(200);
  });

  it('can be used by several tabs at once, whichever reply they keep', async () => {
    const first = await signIn();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => renewed(first)));
    expect(await statusWith(await renewed(replies[2]))).toBe(200);
  });

  it('ends its sign-in, and no other, when it comes back after a later one', async () => {
    const ada = await server.developer();
    const first = await server.signIn(ada.email);
    const third = await renewed(await renewed(first));
    const socket = await server.connect(third.accessToken);

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect(await statusWith(third)).toBe(401);
    expect(await socket.closed).toBe(4401);
    expect((await ada.get('/me')).status).toBe(200);
  });

  it('lives sixty days from when it was issued', async () => {
    const [used, idle] = [await signIn(), await signIn()];
    await server.advance(59 * DAY_MS);
    const next = await renewed(used);
    await server.clock.advance(DAY_MS);
    expect((await refresh(idle)).status).toBe(401);
    await server.advance(58 * DAY_MS);
    expect((await refresh(next)).status).toBe(200);
  });

  it('is cleared away with its sign-in once it has expired', async () => {
    await signIn();
    await server.advance(60 * DAY_MS);
    expect(await server.db.$count(schema.refreshTokens)).toBe(0);
    expect(await server.db.$count(schema.signIns)).toBe(0);
  });

  it.each(['', 'unknown', 'a\0b'])('is refused when it is %j', async (refreshToken) => {
    expect((await refresh({ refreshToken })).status).toBe(401);
  });
});
