import { expect } from 'vitest';
import { httpClient } from './http-client';
import { connectSocket } from './socket-client';

let developersMade = 0;

export const claimsOf = (accessToken: string) =>
  JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url').toString());

/** Signs in by mailed code, as anyone would, and returns the token pair. */
export async function signIn({ url, outbox }, email: string) {
  const anyone = httpClient(url);
  expect(await anyone.post('/auth/code', { email })).toMatchObject({ status: 202 });
  const reply = await anyone.post('/auth/signin', { email, code: outbox.codes(email)[0].code });
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}

/** Someone who stays signed in however far the clock moves. A `displayName` of null sets none. */
export async function createDeveloper(
  server,
  profile: { email?: string; displayName?: string | null; bio?: string } = {},
) {
  developersMade += 1;
  const {
    email = `developer${developersMade}@example.com`,
    displayName = `Developer ${developersMade}`,
    bio,
  } = profile;
  let latest = signIn(server, email);

  async function renewIfExpiring(pair) {
    const secondsLeft = claimsOf(pair.accessToken).exp - server.clock.now().getTime() / 1000;
    if (secondsLeft > 120) return pair;
    const { status, body } = await httpClient(server.url).post('/auth/refresh', pair);
    return status === 200 ? body : signIn(server, email);
  }

  const tokens = () => (latest = latest.then(renewIfExpiring));
  const accessToken = async () => (await tokens()).accessToken;
  const client = httpClient(server.url, accessToken);
  if (displayName !== null) {
    expect(await client.patch('/me', { displayName, bio })).toMatchObject({ status: 200 });
  }

  return {
    ...client,
    id: claimsOf(await accessToken()).sub,
    email,
    displayName,
    tokens,
    connect: async () => connectSocket(server.url, await accessToken()),
  };
}

export type Developer = Awaited<ReturnType<typeof createDeveloper>>;
