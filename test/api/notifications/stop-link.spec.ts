import { HOUR_MS } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';
import { pendingRequest } from '../../support/swaps';
import { digestsTo, stopLinkIn, TEN_MINUTES } from './mail';

const server = await serverForFile({ settings: { PUBLIC_URL: 'https://turnabout.example/' } });
const { anyone } = server;

async function mailedDeveloper() {
  const { recipient: ada } = await pendingRequest(server);
  await server.advance(TEN_MINUTES);
  const { origin, pathname, search } = stopLinkIn(digestsTo(server, ada)[0]);
  const getsMail = async () => (await ada.get('/me')).body.mailDigest;
  return { ada, origin, path: pathname + search, getsMail };
}

it('points at the public address, and changes nothing when it is merely opened', async () => {
  const { origin, path, getsMail } = await mailedDeveloper();
  expect(origin).toBe('https://turnabout.example');
  const { status, body } = await anyone.get(path);
  expect([status, String(body)]).toEqual([200, expect.stringContaining('<form method="post">')]);
  expect(await getsMail()).toBe(true);
});

it('stops the mail with no sign-in, and can be used twice', async () => {
  const { ada, path, getsMail } = await mailedDeveloper();
  expect([(await anyone.post(path)).status, (await anyone.post(path)).status]).toEqual([200, 200]);
  expect(await getsMail()).toBe(false);

  await pendingRequest(server, { recipient: ada });
  await server.advance(2 * HOUR_MS);
  expect(digestsTo(server, ada)).toHaveLength(1);
});

it('takes a mail client’s one-click form', async () => {
  const { path, getsMail } = await mailedDeveloper();
  await anyone.post(path, 'List-Unsubscribe=One-Click', {
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(await getsMail()).toBe(false);
});

it('explains a link that is cut short or names someone else', async () => {
  const [mine, theirs] = [await mailedDeveloper(), await mailedDeveloper()];
  for (const path of [
    '/mail/stop',
    mine.path.slice(0, -3),
    mine.path.replace(mine.ada.id, theirs.ada.id),
  ]) {
    const { status, body } = await anyone.post(path);
    expect([status, String(body)]).toEqual([404, expect.stringContaining('doesn’t work')]);
  }
  expect([await mine.getsMail(), await theirs.getsMail()]).toEqual([true, true]);
});

it('still answers after the account has been deleted', async () => {
  const { ada, path } = await mailedDeveloper();
  await ada.delete('/me');
  expect((await anyone.post(path)).status).toBe(200);
});
