import { randomUUID } from 'node:crypto';
import { schema } from '@turnabout/api';
import { DAY_MS, isDue, missedInARow } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { onPostgres } from '../../support/databases.mjs';
import { reject, sendEvidence } from '../../support/evidence';
import { serverForTest, startServer } from '../../support/server';
import { listApp } from '../../support/swaps';
import { temporaryFolder } from '../../support/temporary-folder';
import { everyItem, siteForFile, soon, statesOf } from './sample-world.support';

const site = await siteForFile();

// Making the world is slow, so these steps share one, and each builds on the last.
describe('the sample world', { timeout: 600_000 }, () => {
  let server, guest, ada, adasApp, listings, swapId;
  const swap = async (id = swapId) => (await ada.get(`/partnerships/${id}`)).body;
  const withStatus = async (who, status) =>
    (await who.get(`/partnerships?status=${status}`)).body.items;
  const swapFor = async (name) =>
    (await everyItem(ada, '/partnerships')).find(({ partnerApp }) => partnerApp.name === name);
  const moveClock = (days) => server.anyone.post('/dev/clock', { advanceMs: days * DAY_MS });
  const daysBehind = ({ clock }) => Math.abs(Math.round((site.clock.now() - clock.now()) / DAY_MS));

  async function answerTo(text) {
    const socket = await ada.connect();
    socket.send({ type: 'send', partnershipId: swapId, clientId: randomUUID(), text });
    const answer = await socket.next('message', ({ senderId }) => senderId !== ada.id);
    const before = socket.frames.map(({ type }) => type);
    await socket.close();
    return { text: answer.text, before };
  }

  it('is not ready while in the past, and leaves the clock true if it is stopped there', async () => {
    const first = await site.start();
    await soon(() => first.db.$count(schema.evidence)).toBeGreaterThan(0);
    expect(daysBehind(first)).toBeGreaterThan(0);
    expect((await first.anyone.get('/health')).status).toBe(503);
    // This one reads what was saved, as a start after a crash would.
    expect(site.clock.now().getTime()).toBeGreaterThan(Date.now());

    await site.stop(first);
    expect(daysBehind(first)).toBe(0);
  });

  it('is then made afresh, and only once if two instances start together', async () => {
    [server] = await Promise.all(onPostgres ? [site.start(), site.start()] : [site.start()]);
    for (const instance of site.running) {
      await soon(async () => (await instance.anyone.get('/health')).status, 500_000).toBe(200);
      expect(daysBehind(instance)).toBe(0);
      expect(instance.outbox.list()).toEqual([]);
    }
    expect(await server.db.$count(schema.apps)).toBe(25);
  });

  it('lists varied apps, by developers who are marked as samples', async () => {
    ada = await server.developer();
    listings = await everyItem(ada, '/apps');
    const details = await Promise.all(listings.map(({ id }) => ada.get(`/apps/${id}`)));
    const owners = details.map(({ body }) => body.owner);
    const shares = owners.filter((o) => o.dueDays > 0).map((o) => o.approvedDays / o.dueDays);

    expect(listings.filter(({ boosted }) => boosted)).toHaveLength(2);
    expect(listings.filter(({ iconUrl }) => iconUrl).length).toBeGreaterThan(20);
    expect(new Set(listings.map(({ category }) => category)).size).toBeGreaterThan(15);
    expect(owners.filter(({ bio }) => !bio.startsWith('Sample '))).toEqual([]);
    expect(owners).toContainEqual(expect.objectContaining({ dueDays: 0 }));
    expect(owners.filter(({ leftEarlyCount }) => leftEarlyCount > 0)).toHaveLength(1);
    expect(Math.max(...shares)).toBe(1);
    expect(Math.min(...shares)).toBeLessThan(0.6);
  });

  it('names an account in the middle of nine swaps, which signs in by mailed code', async () => {
    const { email } = (await server.anyone.get('/dev/sample-world')).body.account;
    guest = await server.developer({ email, displayName: null });
    const active = await withStatus(guest, 'active');
    const proofs = await everyItem(guest, '/me/reviews');
    const directions = (await withStatus(guest, 'pending')).map(({ direction }) => direction);

    expect(active).toHaveLength(9);
    expect(active.filter(({ myDays, dayNumber }) => isDue(myDays, dayNumber))).toHaveLength(2);
    expect(active.filter(({ partnerDays }) => missedInARow(partnerDays) > 1)).toHaveLength(1);
    expect(proofs).toHaveLength(3);
    expect(proofs[0].screenshots[0].sameAs).toMatchObject({ dayNumber: 4 });
    expect(new Set(directions)).toEqual(new Set(['incoming', 'outgoing']));
    expect((await guest.get('/inbox')).body.totalUnread).toBe(3);
    expect(await withStatus(guest, 'completed,ended')).toHaveLength(3);
  });

  it('sends a newcomer a request, then opts in and sends evidence', async () => {
    adasApp = await listApp(ada, { name: '<b>単語 & كلمات</b>' });
    await soon(() => withStatus(ada, 'pending')).toMatchObject([{ direction: 'incoming' }]);
    swapId = (await withStatus(ada, 'pending'))[0].id;
    await ada.post(`/partnerships/${swapId}/accept`);

    await soon(async () => (await swap()).partnerDays[0].state).toBe('submitted');
    const { playEmail, optedInAt } = (await swap()).partnerProgress;
    expect([playEmail, optedInAt]).toEqual([expect.any(String), expect.any(String)]);
  });

  it('tries again when rejected, rejects when asked to, and takes a second look', async () => {
    await reject(ada, (await everyItem(ada, '/me/reviews'))[0], 'That is not my app.');
    await soon(() => everyItem(ada, '/me/reviews')).toMatchObject([{ attempt: 2 }]);

    const mine = await sendEvidence(ada, swapId, { note: 'Please reject this.' });
    await soon(async () => (await swap()).myDays[0].state).toBe('rejected');
    await ada.post(`/evidence/${mine.id}/second-look`);
    await soon(async () => (await swap()).myDays[0].state).toBe('approved');
  });

  it('reads a message, types, and answers it', async () => {
    const { text, before } = await answerTo('Which phone do you have?');
    expect(text).toMatch(/^I am testing on a .+ with Android \d+\.$/);
    expect(before).toEqual(expect.arrayContaining(['seen', 'typing']));
  });

  it('then falls quiet, and only watches for newcomers', async () => {
    await soon(() => site.log.slice(-2).map(({ route }) => route)).toEqual(['/apps', '/apps']);
    expect(await everyItem(ada, `/partnerships/${swapId}/messages`)).toHaveLength(2);
  });

  it('carries on after each instance restarts, with no new codes or second welcome', async () => {
    const codesSent = () => site.log.filter(({ route }) => route === '/auth/code').length;
    const before = codesSent();
    for (const instance of [...site.running]) {
      await site.stop(instance);
      server = await site.start();
    }
    ada = await server.developer({ email: ada.email, displayName: null });
    guest = await server.developer({ email: guest.email, displayName: null });

    expect((await answerTo('Thanks!')).text).toBe('You are welcome!');
    expect(codesSent()).toBe(before + 2);
    expect(await everyItem(ada, '/partnerships')).toHaveLength(1);
    expect(await server.db.$count(schema.apps)).toBe(26);
  });

  it('sends and reviews evidence on the next day', async () => {
    await moveClock(1);
    await sendEvidence(ada, swapId);
    await soon(async () => (await swap()).myDays[1].state).toBe('approved');
    await soon(async () => (await swap()).partnerDays[1].state).toBe('submitted');
  });

  it('accepts enough requests for twelve partners', async () => {
    const taken = [guest.id, (await swap()).partner.id];
    const onePerOwner = new Map(listings.map((listing) => [listing.ownerId, listing]));
    const others = [...onePerOwner.values()].filter(({ ownerId }) => !taken.includes(ownerId));
    for (const { id } of others.slice(-11)) {
      await ada.post('/partnerships', { requesterAppId: adasApp.id, recipientAppId: id });
    }
    await soon(() => withStatus(ada, 'active')).toHaveLength(12);

    // Each swap slows the moves of the clock that follow, and three will do.
    for (const { id, partnerApp } of await withStatus(ada, 'active')) {
      const isKept = id === swapId || ['Stride Notes', 'Tiny Orbit'].includes(partnerApp.name);
      if (!isKept) await ada.post(`/partnerships/${id}/leave`);
    }
  });

  it('adds a tester who shares a Play email', async () => {
    const { id } = await swapFor('Stride Notes');
    await ada.patch('/me', { playEmail: 'ada.play@example.com' });
    await ada.post(`/partnerships/${id}/play-email`);
    await soon(async () => (await swap(id)).myProgress.admittedAt).not.toBeNull();
  });

  it('has one partner who misses days, unless nudged', async () => {
    await moveClock(3);
    const { id, partnerDays } = await swapFor('Tiny Orbit');
    expect(statesOf(partnerDays).slice(2, 4)).toEqual(['missed', 'today']);
    await ada.post(`/partnerships/${id}/nudge`);
    await soon(async () => (await swap(id)).partnerDays[3].state).toBe('submitted');
  });

  it('keeps up through fifteen days in one move, with a new screenshot on each', async () => {
    const before = site.clock.now();
    const { body } = await moveClock(15);
    expect(Math.round((Date.parse(body.now) - before) / DAY_MS)).toBe(15);

    const completed = await withStatus(ada, 'completed');
    const lapsed = completed.filter(({ partnerDays }) => statesOf(partnerDays).includes('missed'));
    expect(completed).toHaveLength(3);
    expect(lapsed.map(({ partnerApp }) => partnerApp.name)).toEqual(['Tiny Orbit']);

    const proofs = await everyItem(ada, `/partnerships/${swapId}/evidence`);
    const theirs = proofs.filter((p) => p.testerId !== ada.id).flatMap((p) => p.screenshots);
    expect(theirs.length).toBeGreaterThan(14);
    expect(theirs.filter(({ sameAs }) => sameAs)).toEqual([]);
    const messages = await everyItem(ada, `/partnerships/${swapId}/messages`);
    expect(messages.filter(({ tag }) => tag)).toHaveLength(1);
  });

  it('has done nothing for the named account all this while, and logged no error', async () => {
    const swaps = await everyItem(guest, '/partnerships');
    const { myDays } = swaps.find(({ partnerApp }) => partnerApp.name === 'Tide Clock');
    expect(statesOf(myDays).slice(5)).toEqual(Array(9).fill('missed'));
    expect(swaps.filter(({ closeCause }) => closeCause === 'expired')).toHaveLength(5);
    expect(site.log.filter(({ err }) => err)).toEqual([]);
  });

  it.skipIf(onPostgres)('is not made in a database that someone has used', async () => {
    const DATA_DIR = temporaryFolder();
    const without = await startServer({ settings: { DATA_DIR } });
    await without.developer().finally(without.stop);

    const later = await serverForTest({ settings: { DATA_DIR, SAMPLE_WORLD: 'on' } });
    expect((await later.anyone.get('/dev/sample-world')).body).toEqual({ account: null });
    expect(await later.db.$count(schema.users)).toBe(1);
  });
});
