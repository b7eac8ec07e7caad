import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { joinChat } from '../support/chat';
import { postEvidence, reject, sendEvidence } from '../support/evidence';
import { activeSwap } from '../support/swaps';
import { startSite } from './support/site';
import { startTraffic } from './support/traffic';

const statusesOf = ({ instances }, path: string) =>
  Promise.all(instances.map(async ({ anyone }) => (await anyone.get(path)).status));

const NO_IMAGES = { status: 503, body: { message: expect.stringMatching(/^Images can’t be/) } };

describe('kill -9', () => {
  it('in the middle of sends, uploads and Boosts loses and doubles nothing', async () => {
    const site = await startSite();
    const traffic = await startTraffic(site);
    const killAll = () => Promise.all(site.instances.map(({ kill }) => kill()));

    await site.instances[0].kill();
    await traffic.untilFlowing();
    for (const table of ['evidence', 'boost_purchases']) {
      await site.database.interrupt(table, () => undefined, killAll);
      await site.addInstance();
      await traffic.untilFlowing();
    }
    await traffic.expectNothingLost();
  });

  it('leaves a deletion either undone or, files included, finished by another instance', async () => {
    const site = await startSite({ instances: 3 });
    const { id, requester: leaver, recipient: partner } = await activeSwap(site);
    await sendEvidence(leaver, id);
    await (await joinChat(leaver, id)).say('Hello');
    const deleteAccount = () => leaver.delete('/me').catch(() => undefined);
    const seenByPartner = async () => [
      (await partner.get(`/partnerships/${id}`)).body.status,
      (await partner.get(`/partnerships/${id}/messages`)).body.items[0].text,
      (await site.bucket.imageKeys()).length,
    ];

    await site.database.interrupt('images', deleteAccount, site.instances[0].kill);
    expect(await seenByPartner()).toEqual(['active', 'Hello', 2]);

    site.bucket.network.become('silent');
    void deleteAccount();
    await expect.poll(seenByPartner).toEqual(['ended', 'deleted user', 2]);
    await site.instances[1].kill();
    site.bucket.network.become('open');
    await expect.poll(seenByPartner).toEqual(['ended', 'deleted user', 0]);
  });
});

it('rides out a crash and restart of PostgreSQL', async () => {
  const site = await startSite();
  const [traffic, bystander] = [await startTraffic(site), await site.developer()];

  await site.database.crash();
  expect(await bystander.get('/me')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(await statusesOf(site, '/health')).toEqual([503, 503]);
  expect(await statusesOf(site, '/live')).toEqual([200, 200]);

  await site.database.start();
  await traffic.expectNothingLost();
  expect(await statusesOf(site, '/health')).toEqual([200, 200]);
});

it('sends sockets away when LISTEN drops, and takes them back', async () => {
  const site = await startSite();
  const traffic = await startTraffic(site);
  const socket = await (await site.developer()).connect();

  await site.database.rows(
    `select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'turnabout listener'`,
  );
  expect(await socket.closed).toBe(1012);
  await traffic.expectNothingLost();
});

describe('an image store', () => {
  it.each(['refusing', 'silent'])(
    'that is %s fails uploads clearly, and nothing else',
    async (state) => {
      const site = await startSite({ instances: 1, settings: { DATABASE_POOL_SIZE: '2' } });
      const { id, requester } = await activeSwap(site);
      const chat = await joinChat(requester, id);
      const traffic = await startTraffic(site);

      site.bucket.network.become(state);
      expect(await postEvidence(requester, id)).toMatchObject(NO_IMAGES);
      expect(await chat.say('Still here')).toMatchObject({ seq: 1 });

      site.bucket.network.become('open');
      await sendEvidence(requester, id);
      await traffic.expectNothingLost();
    },
  );

  it('that is full still shows what it has, and takes more once there is room', async () => {
    const site = await startSite({ instances: 1 });
    const { id, requester, recipient } = await activeSwap(site);
    const earlier = await sendEvidence(requester, id);
    await reject(recipient, earlier);
    const traffic = await startTraffic(site);

    await site.bucket.addBallast(randomBytes(3_000_000));
    // SeaweedFS learns a bucket's size a few seconds late.
    await expect
      .poll(async () => (await site.bucket.setQuota(1)).stdout, { interval: 500 })
      .toMatch(/read only/i);
    await expect
      .poll(async () => {
        const reply = await postEvidence(requester, id);
        if (reply.status === 201) await reject(recipient, reply.body);
        return reply;
      })
      .toMatchObject(NO_IMAGES);
    expect((await recipient.get(earlier.imageUrls[0])).status).toBe(200);

    await site.bucket.setQuota(1000);
    await traffic.expectNothingLost();
  });
});

it('says that a code was not sent while mail is down, and charges no limit for it', async () => {
  const site = await startSite({ instances: 1 });
  const traffic = await startTraffic(site);
  const askForCode = () =>
    site.instances[0].anyone.post('/auth/code', { email: 'ada@example.com' });

  for (const state of [...Array(5).fill('refusing'), 'silent']) {
    site.mail.network.become(state);
    expect(await askForCode()).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('could not be sent') },
    });
  }
  site.mail.network.become('open');
  expect((await askForCode()).status).toBe(202);
  await traffic.expectNothingLost();
  expect(site.instances[0].output()).not.toContain('ada@example.com');
});
