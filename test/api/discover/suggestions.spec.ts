import { randomUUID } from 'node:crypto';
import { MAX_ACTIVE_PARTNERSHIPS, REQUEST_LIFETIME_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { rankPartners } from '../../../apps/api/src/discover/rank-partners';
import { serverForTest } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';
import { boost, listByNewcomer, namesOf, setRecord } from './support';

async function suggest({ id, owner }, cursor = '') {
  const reply = await owner.get(`/apps/${id}/suggestions?cursor=${cursor}`);
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}

describe('suggested partners', () => {
  it('leaves out my testers, those in a request with my app, and anyone who is full', async () => {
    const server = await serverForTest();
    const mine = await listByNewcomer(server);
    expect(await suggest(mine)).toEqual({ items: [], nextCursor: null });

    const asMe = { requester: mine.owner, requesterApp: mine };
    await listApp((await activeSwap(server, asMe)).recipient);
    const asked = await pendingRequest(server, asMe);
    const asking = await pendingRequest(server, { recipient: mine.owner, recipientApp: mine });
    const full = await listByNewcomer(server);
    await setRecord(server, full.owner, { activeCount: MAX_ACTIVE_PARTNERSHIPS });
    const free = await listByNewcomer(server, { name: 'Free', needs: { costsMoney: true } });
    expect((await suggest(mine)).items).toMatchObject([
      { name: 'Free', needs: { costsMoney: true }, owner: { lastActive: 'today' } },
    ]);
    expect(await free.owner.get(`/apps/${mine.id}/suggestions`)).toMatchObject({ status: 404 });

    await server.clock.advance(REQUEST_LIFETIME_MS);
    expect(namesOf(await suggest(mine)).sort()).toEqual(
      ['Free', asked.recipientApp.name, asking.requesterApp.name].sort(),
    );
  });

  it('offers one app for each person, and rather one that I do not test yet', async () => {
    const server = await serverForTest();
    const mine = await listByNewcomer(server);
    const { owner } = await listByNewcomer(server, { name: 'Untested' });
    await activeSwap(server, { requester: mine.owner, recipient: owner });
    expect(namesOf(await suggest(mine))).toEqual(['Untested']);
  });

  it('ranks by activity, record and past answers, and gives a Boost nothing', async () => {
    const server = await serverForTest();
    const list = async (name: string, approvedDays: number) => {
      const app = await listByNewcomer(server, { name });
      await setRecord(server, app.owner, { dueDays: 100, approvedDays });
      return app;
    };
    await boost(server, await list('Away', 100), 10 * REQUEST_LIFETIME_MS);
    await toNextDay(server, 20);
    const mine = await listByNewcomer(server);
    await list('Steady', 98);
    await list('Patchy', 50);
    const unwilling = await list('Unwilling', 100);
    const { id } = await pendingRequest(server, {
      requester: mine.owner,
      requesterApp: mine,
      recipient: unwilling.owner,
      recipientApp: unwilling,
    });
    await unwilling.owner.post(`/partnerships/${id}/decline`);
    expect(namesOf(await suggest(mine))).toEqual(['Steady', 'Patchy', 'Unwilling', 'Away']);
  });

  it('pages through everyone once, the lately active first, differently for each asker', async () => {
    const server = await serverForTest();
    const crowd = (length: number) =>
      Promise.all(Array.from({ length }, () => listByNewcomer(server)));
    const away = await crowd(6);
    await toNextDay(server, 8);
    const [mine, ...active] = await crowd(55);

    const first = await suggest(mine);
    const second = await suggest(mine, first.nextCursor);
    const all = [...namesOf(first), ...namesOf(second)];
    expect(second.nextCursor).toBeNull();
    expect(all.slice(0, -6).sort()).toEqual(namesOf({ items: active }).sort());
    expect(all.slice(-6).sort()).toEqual(namesOf({ items: away }).sort());

    expect(namesOf(await suggest(mine))).toEqual(namesOf(first));
    const theirTop = namesOf(await suggest(active[0])).slice(0, 12);
    expect(theirTop.filter((name) => !all.slice(0, 12).includes(name)).length).toBeGreaterThan(1);
  });
});

describe('the ranking', () => {
  const person = (traits = {}) => ({
    ownerId: randomUUID(),
    lastActive: 'today',
    testerCount: 3,
    hasDeclined: false,
    dueDays: 100,
    approvedDays: 100,
    ...traits,
  });

  it('keeps every fourth place for a newcomer, however many veterans there are', () => {
    const newcomers = Array.from({ length: 3 }, () => person({ dueDays: 0, approvedDays: 0 }));
    const ranked = rankPartners(randomUUID(), [
      ...Array.from({ length: 30 }, () => person()),
      ...newcomers,
    ]);
    expect(ranked.flatMap(({ dueDays }, index) => (dueDays === 0 ? index + 1 : []))).toEqual([
      4, 8, 12,
    ]);
  });

  it('prefers someone still short of testers to a better record that has enough', () => {
    const [served, short] = [person({ testerCount: 12 }), person({ approvedDays: 80 })];
    expect(rankPartners(randomUUID(), [served, short])).toEqual([short, served]);
  });
});
