import { ApiError } from '@/api/ApiError';
import { Session, TOKENS_KEY } from '@/api/Session';
import { androidStorage, stored } from '../support/androidStorage';

const LIFETIME_MS = 15 * 60_000;

let now: number;
let issued: number;

const tokensFor = (sub: string) => {
  issued += 1;
  const claims = Buffer.from(JSON.stringify({ sub, exp: (now + LIFETIME_MS) / 1000, issued }));
  return {
    accessToken: `e30.${claims.toString('base64url')}.x`,
    refreshToken: `refresh ${issued}`,
  };
};
const failure = (status: number) =>
  new ApiError('retryable', { code: 'no', message: 'No.' }, status);

const signedIn = async () => {
  const refresh = jest.fn(async () => tokensFor('noor'));
  const session = new Session({ secrets: androidStorage, refresh, now: () => now });
  const tokens = tokensFor('noor');
  await session.begin(tokens);
  return { session, refresh, tokens };
};

beforeEach(() => {
  now = Date.parse('2031-05-01T00:00:00Z');
  issued = 0;
});

it('shares one refresh among all calls that meet a 401, and repeats each once', async () => {
  const { session, refresh, tokens } = await signedIn();
  const call = jest.fn(async (token) => {
    if (token === tokens.accessToken) throw failure(401);
    return 'answered';
  });

  const replies = await Promise.all([1, 2, 3].map(() => session.authorize(call)));

  expect(replies).toEqual(['answered', 'answered', 'answered']);
  expect(call).toHaveBeenCalledTimes(6);
  expect(refresh.mock.calls).toEqual([['refresh 1']]);
  expect(JSON.parse(stored.get(TOKENS_KEY)).refreshToken).toBe('refresh 2');
});

it('stays signed in when the repeated call meets a 401 too', async () => {
  const { session, refresh } = await signedIn();

  await expect(session.authorize(() => Promise.reject(failure(401)))).rejects.toThrow('No.');

  expect(refresh).toHaveBeenCalledTimes(1);
  expect(session.userId).toBe('noor');
});

it('judges expiry by the server’s clock', async () => {
  const { session, tokens } = await signedIn();
  expect(await session.freshToken()).toBe(tokens.accessToken);

  now += LIFETIME_MS;

  expect(await session.freshToken()).not.toBe(tokens.accessToken);
});

it.each([
  ['no connection', ApiError.offline(), 'noor'],
  ['a 429', failure(429), 'noor'],
  ['a 500', failure(500), 'noor'],
  ['a 401', failure(401), undefined],
])('signs out only on a refused refresh: %s', async (_, error, userId) => {
  const { session, refresh, tokens } = await signedIn();
  refresh.mockRejectedValue(error);

  await expect(session.replace(tokens.accessToken)).rejects.toBeInstanceOf(ApiError);

  expect(session.userId).toBe(userId);
  expect(stored.has(TOKENS_KEY)).toBe(userId !== undefined);
});

it('refreshes with the token that another tab saved since', async () => {
  const { session, refresh, tokens } = await signedIn();
  stored.set(TOKENS_KEY, JSON.stringify(tokensFor('noor')));

  await session.replace(tokens.accessToken);

  expect(refresh.mock.calls).toEqual([['refresh 2']]);
});

it('is not signed in again by a refresh that answers after sign-out', async () => {
  const { session, refresh, tokens } = await signedIn();
  refresh.mockImplementation(() => session.end().then(() => tokensFor('noor')));

  await expect(session.replace(tokens.accessToken)).rejects.toMatchObject({ code: 'signed_out' });

  expect(stored.has(TOKENS_KEY)).toBe(false);
});

it('never repeats one user’s call as the next user', async () => {
  const { session } = await signedIn();
  const call = jest.fn(async () => {
    await session.begin(tokensFor('imani'));
    throw failure(401);
  });

  await expect(session.authorize(call)).rejects.toMatchObject({ code: 'signed_out' });

  expect(call).toHaveBeenCalledTimes(1);
});

it.each(['{"accessToken":', '{"accessToken":"no token","refreshToken":"x"}'])(
  'starts signed out when the saved tokens are %s',
  async (text) => {
    const { session } = await signedIn();
    stored.set(TOKENS_KEY, text);

    await session.restore();

    expect(session.userId).toBeUndefined();
  },
);
