import { schema } from '@turnabout/api';
import { HOUR_MS, MINUTE_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { claimsOf } from '../../support/developers';
import { serverForFile, serverForTest } from '../../support/server';

const server = await serverForFile();
const { anyone, outbox } = server;

async function codeFor(email: string) {
  expect((await anyone.post('/auth/code', { email })).status).toBe(202);
  return outbox.codes(email)[0].code;
}

const enter = (email: string, code: string) => anyone.post('/auth/signin', { email, code });
const otherThan = (code: string) => (code === '00000000' ? '11111111' : '00000000');
const guess = (email: string, code: string, times: number) =>
  Promise.all(Array.from({ length: times }, () => enter(email, otherThan(code))));

describe('a sign-in code', () => {
  it('is eight digits in a mail, and is stored with neither them nor the address', async () => {
    const code = await codeFor('stored@example.com');
    expect(code).toMatch(/^\d{8}$/);
    expect(outbox.list('stored@example.com')[0].text).toContain(code);

    const rows = await server.db.select().from(schema.signInCodes);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|stored@|127\\.0\\.0\\.1`));
  });

  it('works once, even when it is entered several times at once', async () => {
    const code = await codeFor('once@example.com');
    const replies = await Promise.all([1, 2, 3, 4].map(() => enter('once@example.com', code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it('works only for its own address', async () => {
    const code = await codeFor('mine@example.com');
    await codeFor('theirs@example.com');
    expect(await enter('theirs@example.com', code)).toMatchObject({
      status: 401,
      body: { code: 'wrong_code' },
    });
  });

  it('lives ten minutes', async () => {
    const early = await codeFor('early@example.com');
    const late = await codeFor('late@example.com');
    await server.clock.advance(8 * MINUTE_MS);
    expect((await enter('early@example.com', early)).status).toBe(200);
    await server.clock.advance(2 * MINUTE_MS);
    expect((await enter('late@example.com', late)).status).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries made at once gives %i', async (tries, status) => {
    const email = `tries${tries}@example.com`;
    const code = await codeFor(email);
    await guess(email, code, tries);
    expect((await enter(email, code)).status).toBe(status);
  });

  it('can be replaced after it was voided', async () => {
    await guess('voided@example.com', await codeFor('voided@example.com'), 5);
    const fresh = await codeFor('voided@example.com');
    expect((await enter('voided@example.com', fresh)).status).toBe(200);
  });

  it('outlives a request for another, and signing in spends both', async () => {
    const first = await codeFor('twice@example.com');
    const second = await codeFor('twice@example.com');
    expect((await enter('twice@example.com', first)).status).toBe(200);
    expect((await enter('twice@example.com', second)).status).toBe(401);
  });

  it.each([' ', '-'])('may be pasted with "%s" in it, for an address in any case', async (gap) => {
    const { id } = await server.developer({ email: 'pasted@example.com' });
    const code = await codeFor(' Pasted@Example.com ');
    const reply = await enter('PASTED@example.com', ` ${code.slice(0, 4)}${gap}${code.slice(4)}\n`);
    expect(claimsOf(reply.body.accessToken).sub).toBe(id);
  });

  it('is forgotten once it no longer counts toward a limit', async () => {
    await codeFor('forgotten@example.com');
    await server.advance(HOUR_MS);
    expect(await server.db.$count(schema.signInCodes)).toBe(0);
  });
});

it('answers alike whether or not the address has an account', async () => {
  const { email } = await server.developer();
  const answersFor = async (email: string) => {
    const asked = await anyone.post('/auth/code', { email });
    const [guessed] = await guess(email, outbox.codes(email)[0].code, 1);
    return [asked, guessed].map(({ status, body }) => ({ status, body }));
  };
  expect(await answersFor('nobody@example.com')).toEqual(await answersFor(email));
});

it.each([
  [{}, 'email'],
  [{ email: 'ada' }, 'email'],
  [{ email: 'ada@example.com\r\nBcc: eve@example.com' }, 'email'],
  [{ email: 'ada@example.com', phone: '+447400123456' }, 'email'],
  [{ phone: '12' }, 'phone'],
])('sends no code for %j, and names the field', async (address, field) => {
  const sent = outbox.list().length;
  const { status, body } = await anyone.post('/auth/code', address);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(outbox.list()).toHaveLength(sent);
});

describe('signing in by phone', () => {
  it('takes the number as people type it', async () => {
    expect((await anyone.get('/meta')).body.phoneSignIn).toBe(true);
    await anyone.post('/auth/code', { phone: '+44 7400 123-456' });
    const [{ channel, code }] = outbox.codes('+447400123456');
    expect(channel).toBe('sms');

    const { body } = await anyone.post('/auth/signin', { phone: '0044 7400123456', code });
    const me = await server.withToken(body.accessToken).get('/me');
    expect(me.body.authSubject).toBe('+447400123456');
  });

  it('is not offered without an SMS adapter', async () => {
    const mailOnly = await serverForTest({ adapters: { sms: null } });
    expect((await mailOnly.anyone.get('/meta')).body.phoneSignIn).toBe(false);
    expect(await mailOnly.anyone.post('/auth/code', { phone: '+447400123456' })).toMatchObject({
      status: 400,
      body: { fields: { phone: expect.stringContaining('not offered') } },
    });
  });
});
