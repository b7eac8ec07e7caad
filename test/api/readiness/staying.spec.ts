import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { closedTest } from '../../support/closed-test';
import { serverForFile } from '../../support/server';
import { listApp, pendingRequest } from '../../support/swaps';

const server = await serverForFile();

const staysOf = async ({ tester }) => (await tester.get('/me/stays')).body.items;

describe('a promise', () => {
  it('keeps a tester past day 14, owing nothing, until they take it back on day 18', async () => {
    const test = await closedTest(server);
    const [swap] = await test.optedIn(1);
    await test.goTo(18, 9);
    expect(await test.entryOf(swap)).toMatchObject({ standing: 'counting', until: null });
    expect(await staysOf(swap)).toMatchObject([
      { state: 'promised', app: { id: test.app.id }, isInSwap: false },
    ]);
    expect((await swap.tester.get('/me')).body.dueDays).toBe(14);

    await swap.takeBack();
    await swap.takeBack();
    const { standing, until } = await test.entryOf(swap);
    expect([standing, test.tell(until)]).toEqual(['finished', 'day 18, 9:00']);
    expect(await test.noticesOf('testers_dropped')).toMatchObject([{ count: 0 }]);
    expect(await staysOf(swap)).toEqual([]);
  });

  it('taken back during the swap leaves them counted, and at risk', async () => {
    const test = await closedTest(server);
    const [swap] = await test.optedIn(1);
    await swap.takeBack();
    expect(await test.readiness()).toMatchObject({ testerCount: 1, atRiskCount: 1 });
  });

  it.each([
    [17, { neverOptedOut: true }, 'day 1, 1:00'],
    [17, {}, 'day 17, 9:00'],
    [15, { neverOptedOut: true }, 'day 1, 1:00'],
    [15, { neverOptedOut: false }, 'day 15, 9:00'],
  ])('made late, on day %i, with %j counts from %s', async (day, body, since) => {
    const test = await closedTest(server);
    const [swap] = await test.optedIn(1, { promising: false });
    await test.goTo(day, 9);
    await swap.promise(body);
    await test.goTo(18, 9);
    await swap.promise();
    const entry = await test.entryOf(swap);
    expect([entry.standing, test.tell(entry.since)]).toEqual(['counting', since]);
  });

  it('does not count someone who never opted in', async () => {
    const test = await closedTest(server);
    await (await test.swapWith()).promise();
    await test.goTo(16, 1);
    expect(await test.readiness()).toMatchObject({ testerCount: 0 });
  });

  it('that keeps nobody on the count can be asked for and given again', async () => {
    const test = await closedTest(server);
    const [first] = await test.optedIn(1, { promising: false });
    await test.goTo(20, 9);
    const second = await test.swapWith(first.tester);
    await second.promise();
    await second.leave();

    await test.owner.post(`${test.path}/ask-to-stay`, { testerId: first.tester.id });
    expect(await staysOf(first)).toMatchObject([{ state: 'asked' }]);
    await test.goTo(21, 9);
    await first.promise();
    const { standing, since } = await test.entryOf(first);
    expect([standing, test.tell(since)]).toEqual(['counting', 'day 21, 9:00']);
  });

  it('does not keep someone who has left every swap early', async () => {
    const test = await closedTest(server);
    const [first] = await test.optedIn(1, { promising: false });
    await first.leave();
    await test.goTo(3, 9);
    const second = await test.swapWith(first.tester);
    await second.promise({ neverOptedOut: true });
    await second.leave();
    expect(await test.readiness()).toMatchObject({ testerCount: 0 });
  });

  it('that meets a release is either ended by it or made after it', async () => {
    const test = await closedTest(server);
    const swaps = await test.optedIn(8, { promising: false });
    await Promise.all([
      test.owner.post(`${test.path}/release`),
      ...swaps.map((swap) => swap.promise()),
    ]);
    const { partners } = await test.readiness();
    expect(partners.filter((one) => one.isPromised === (one.releasedAt !== null))).toEqual([]);
  });

  it.each([
    ['the owner blocks', (test, { tester }) => test.owner.put(`/me/blocks/${tester.id}`)],
    ['the tester blocks', (test, { tester }) => tester.put(`/me/blocks/${test.owner.id}`)],
    ['the tester deletes their account', (_, { tester }) => tester.delete('/me')],
  ])('ends when %s', async (_, act) => {
    const test = await closedTest(server);
    const [swap] = await test.optedIn(2);
    await test.goTo(16, 1);
    await act(test, swap);
    expect(await test.readiness()).toMatchObject({ testerCount: 1 });
    expect(await test.entryOf(swap)).toMatchObject({ standing: 'finished', isReachable: false });
  });

  it('is refused after leaving, across a block, and for a deleted app', async () => {
    const test = await closedTest(server);
    const [left, blocked, orphaned] = await test.optedIn(3);
    const statusFor = async ({ tester, id }) =>
      (await tester.post(`/partnerships/${id}/stay`)).status;
    await left.leave();
    await test.goTo(16, 1);
    await test.owner.put(`/me/blocks/${blocked.tester.id}`);
    expect([await statusFor(left), await statusFor(blocked)]).toEqual([409, 409]);

    await test.owner.delete(test.path);
    expect(await statusFor(orphaned)).toBe(409);
    expect(await Promise.all([left, blocked, orphaned].map(staysOf))).toEqual([[], [], []]);
  });
});

it('asks only those at risk to stay, once a day, and lets them say no', async () => {
  const test = await closedTest(server);
  const [sure] = await test.optedIn(1);
  const [willing, unwilling] = await test.optedIn(2, { promising: false });
  const ask = () => test.owner.post(`${test.path}/ask-to-stay`);
  const timesAsked = () =>
    Promise.all(
      [sure, willing, unwilling].map(
        async ({ tester }) => (await test.noticesOf('stay_asked', tester)).length,
      ),
    );

  await Promise.all([ask(), ask()]);
  expect(await staysOf(willing)).toMatchObject([{ state: 'asked', isInSwap: true }]);
  await willing.promise();
  await unwilling.takeBack();
  await ask();
  expect(await timesAsked()).toEqual([0, 1, 1]);
  expect(await staysOf(unwilling)).toEqual([]);

  await test.goTo(2, 1);
  await ask();
  expect(await timesAsked()).toEqual([0, 1, 1]);
  await test.owner.post(`${test.path}/ask-to-stay`, { testerId: unwilling.tester.id });
  expect(await timesAsked()).toEqual([0, 1, 2]);
});

it('asks the finished group to stay, except those who declined or never opted in', async () => {
  const test = await closedTest(server);
  const [first, second, declined] = await test.optedIn(3, { promising: false });
  const neverOptedIn = await test.swapWith();
  await test.owner.post(`${test.path}/ask-to-stay`, { testerId: declined.tester.id });
  await declined.takeBack();
  await test.goTo(16, 1);
  const [atRisk] = await test.optedIn(1, { promising: false });

  await test.owner.post(`${test.path}/ask-to-stay`, { group: 'finished' });

  const stays = await Promise.all([first, second, declined, neverOptedIn, atRisk].map(staysOf));
  expect(stays).toMatchObject([[{ state: 'asked' }], [{ state: 'asked' }], [], [], []]);
});

it('adds an at-risk tester who declined to stay to toFindCount', async () => {
  const test = await closedTest(server);
  await test.addFriends(11, 1, 0);
  const [swap] = await test.optedIn(1, { promising: false });
  await test.owner.post(`${test.path}/ask-to-stay`);
  expect(await test.readiness()).toMatchObject({ testerCount: 12, toFindCount: 0 });

  await swap.takeBack();

  expect(await test.readiness()).toMatchObject({
    testerCount: 12,
    expectedCount: 11,
    toFindCount: 1,
    partners: [{ hasDeclinedToStay: true }],
  });
});

it('releases everyone once, and says nothing as the last swaps run out', async () => {
  const test = await closedTest(server);
  const [early] = await test.optedIn(1);
  await test.goTo(16, 1);
  const [late] = await test.optedIn(1);
  await test.owner.post(`${test.path}/release`);
  const { body } = await test.owner.post(`${test.path}/release`);
  expect([body.testerCount, test.tell(body.releasedAt)]).toEqual([1, 'day 16, 1:00']);
  for (const swap of [early, late]) {
    expect(await test.noticesOf('released', swap.tester)).toHaveLength(1);
    expect(await staysOf(swap)).toMatchObject([{ state: 'released' }]);
  }

  await test.goTo(31, 1);
  expect(await test.noticesOf('testers_dropped')).toEqual([]);
  await test.swapWith(early.tester, early.requesterApp);
  expect(await test.readiness()).toMatchObject({ testerCount: 0, releasedAt: null });
  expect(await staysOf(early)).toEqual([]);
});

it('stays released when a released tester deletes their account', async () => {
  const test = await closedTest(server);
  const [gone] = await test.optedIn(2);
  await test.goTo(16, 1);
  await test.owner.post(`${test.path}/release`);
  await gone.tester.delete('/me');
  expect(test.tell((await test.readiness()).releasedAt)).toBe('day 16, 1:00');
});

it('tells each partner who counts or is in a swap once, however often it is sent', async () => {
  const test = await closedTest(server);
  const [staying] = await test.optedIn(1);
  const [finished] = await test.optedIn(1, { promising: false });
  await test.goTo(16, 1);
  const joining = await test.swapWith();
  const sameAgain = await test.swapWith(joining.tester);
  const news = { clientId: randomUUID(), text: ' Build 14 is out ' };
  const replies = await Promise.all(
    [1, 2].map(() => test.owner.post(`${test.path}/announcements`, news)),
  );

  expect(replies.map(({ body }) => body.sentCount)).toEqual([2, 2]);
  const textsIn = async ({ tester, id }) =>
    (await tester.get(`/partnerships/${id}/messages`)).body.items.map(({ text }) => text);
  expect(await Promise.all([staying, finished, joining, sameAgain].map(textsIn))).toEqual([
    ['Build 14 is out'],
    [],
    [],
    ['Build 14 is out'],
  ]);
});

it('gives a shared Play email past day 14, but not after an early end', async () => {
  const test = await closedTest(server);
  const swaps = await test.optedIn(3);
  for (const [index, { tester, id }] of swaps.entries()) {
    await tester.patch('/me', { playEmail: `tester${index}@gmail.com` });
    if (index < 2) await tester.post(`/partnerships/${id}/play-email`);
  }
  await swaps[1].leave();
  await test.goTo(16, 1);
  const { partners } = await test.readiness();
  expect(partners.map(({ playEmail }) => playEmail)).toEqual(['tester0@gmail.com', null, null]);
});

it('offers another round with each finisher who has a listed app and has not been asked', async () => {
  const test = await closedTest(server);
  const [same, moved, retired, asked, left] = await test.optedIn(5);
  await left.leave();
  await test.goTo(16, 1);
  await listApp(same.tester);
  const newer = await listApp(moved.tester);
  for (const { tester, requesterApp } of [moved, retired]) {
    await tester.patch(`/apps/${requesterApp.id}`, { status: 'unlisted' });
  }
  await pendingRequest(server, asked);

  const { items } = (await test.owner.get(`${test.path}/past-partners`)).body;
  expect(items.map(({ id }) => id)).toEqual([newer.id, same.requesterApp.id]);
});
