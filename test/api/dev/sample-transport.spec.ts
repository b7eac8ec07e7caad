import { DAY_MS } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { GUEST } from '../../../dev/src/sample-world/cast/people';
import { apiFor } from '../../../dev/src/sample-world/client/transport';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

/** A sample's client, whose first `expiredTokenCount` access tokens expire before they are used. */
async function createClient(expiredTokenCount: number) {
  const { email } = await server.developer({ displayName: 'Ada' });
  let tokens = await server.signIn(email);
  let issuedCount = 0;

  async function issueAccessToken() {
    const { refreshToken } = tokens;
    tokens = (await server.anyone.post('/auth/refresh', { refreshToken })).body;
    issuedCount += 1;
    if (issuedCount <= expiredTokenCount) await server.clock.advance(DAY_MS);
    return tokens.accessToken;
  }

  const fastify = server.app.getHttpAdapter().getInstance();
  return apiFor(fastify, GUEST, { accessToken: issueAccessToken, discard: () => undefined });
}

it('retries a call with a new access token after a 401', async () => {
  const client = await createClient(1);

  await expect(client.getMe()).resolves.toMatchObject({ displayName: 'Ada' });
});

it('rejects with 401 if every access token is expired', async () => {
  const client = await createClient(Infinity);

  await expect(client.getMe()).rejects.toMatchObject({ status: 401 });
});
