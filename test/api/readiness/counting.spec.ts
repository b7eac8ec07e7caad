import { describe, expect, it } from 'vitest';
import { closedTest } from '../../support/closed-test';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

describe('the day to apply', () => {
  it('is day 20 at 15:00 when the twelfth of fourteen opts in on day 6 at 15:00', async () => {
    const test = await closedTest(server);
    await test.optedIn(5);
    await test.goTo(3, 9);
    await test.optedIn(6);
    const short = await test.readiness();
    expect(short).toMatchObject({ testerCount: 11, earliestApplyAt: null });
    expect(test.tell(short.projectedApplyAt)).toBe('day 17, 9:00');

    await test.goTo(6, 15);
    await test.optedIn(1);
    await test.goTo(8, 8);
    await test.optedIn(2);
    const full = await test.readiness();
    expect(full).toMatchObject({ testerCount: 14, atRiskCount: 0 });
    expect(test.tell(full.earliestApplyAt)).toBe('day 20, 15:00');

    await test.goTo(20, 14);
    expect(await test.noticesOf('ready_to_apply')).toEqual([]);
    await test.goTo(20, 16);
    await Promise.all([server.runJobs(), test.goTo(23, 1)]);
    expect(await test.noticesOf('ready_to_apply')).toMatchObject([{ appId: test.app.id }]);
  });

  it('moves from day 15 to day 19 when one of twelve leaves and a spare came on day 5', async () => {
    const test = await closedTest(server);
    await test.addFriends(11, 1, 0);
    const [leaver] = await test.optedIn(1);
    await test.goTo(5, 10);
    await test.optedIn(1);
    expect(test.tell((await test.readiness()).earliestApplyAt)).toBe('day 15, 1:00');

    await leaver.leave();
    expect(test.tell((await test.readiness()).earliestApplyAt)).toBe('day 19, 10:00');
    expect(await test.entryOf(leaver)).toMatchObject({ standing: 'left' });
    expect(await test.noticesOf('testers_dropped')).toMatchObject([{ count: 12 }]);
  });

  it('is day 12 for twelve friends who opted in three days before day 1', async () => {
    const test = await closedTest(server);
    await test.addFriends(12, -2, 18);
    const { earliestApplyAt, outsiders } = await test.readiness();
    expect(test.tell(earliestApplyAt)).toBe('day 12, 18:00');

    await test.owner.delete(`${test.path}/outside-testers/${outsiders[0].id}`);
    expect(await test.readiness()).toMatchObject({ testerCount: 11, earliestApplyAt: null });
    expect(await test.noticesOf('testers_dropped')).toEqual([]);
  });

  it('is lost with those who gave no promise, whose swaps end an hour before it', async () => {
    const test = await closedTest(server);
    await test.addFriends(9, 1, 0);
    await test.optedIn(1);
    await test.optedIn(2, { promising: false });
    const before = await test.readiness();
    expect([test.tell(before.earliestApplyAt), before.atRiskCount]).toEqual(['day 15, 1:00', 2]);

    await server.clock.advance(test.timeOf(15, 2) - server.clock.now());
    const beforeAnyJob = (await test.owner.get(`${test.path}/readiness`)).body;
    expect(beforeAnyJob).toMatchObject({ testerCount: 10, earliestApplyAt: null });
    await server.runJobs();
    expect(await test.noticesOf('testers_dropped')).toMatchObject([{ count: 10 }]);
    expect(await test.noticesOf('ready_to_apply')).toEqual([]);
  });
});

describe('a partner', () => {
  it('counts from evidence on day 1, although they confirm opting in on day 2', async () => {
    const test = await closedTest(server);
    const swap = await test.swapWith();
    expect(await test.readiness()).toMatchObject({
      testerCount: 0,
      joiningCount: 1,
      toFindCount: 11,
    });
    await test.goTo(1, 20);
    await sendEvidence(swap.tester, swap.id);
    await test.goTo(2, 9);
    await swap.optIn();
    expect(test.tell((await test.entryOf(swap)).since)).toBe('day 1, 20:00');
  });

  it('does not count by a shot of an obstacle, nor by a rejected one until it is approved', async () => {
    const test = await closedTest(server);
    const swap = await test.swapWith();
    await sendEvidence(swap.tester, swap.id, { showsObstacle: true });
    await test.goTo(2, 9);
    const proof = await sendEvidence(swap.tester, swap.id);
    await reject(test.owner, proof);
    expect(await test.entryOf(swap)).toMatchObject({ standing: 'joining', since: null });

    await approve(test.owner, proof);
    expect(test.tell((await test.entryOf(swap)).since)).toBe('day 2, 9:00');
  });

  it('is one tester across two swaps, from day 1 until the second ends after day 23', async () => {
    const test = await closedTest(server);
    const [first] = await test.optedIn(1, { promising: false });
    await test.goTo(10, 12);
    await (await test.swapWith(first.tester)).optIn();
    expect(await test.readiness()).toMatchObject({
      testerCount: 1,
      partners: [{ id: first.tester.id }],
    });

    await test.goTo(20, 12);
    const { since, until } = await test.entryOf(first);
    expect([since, until].map(test.tell)).toEqual(['day 1, 1:00', 'day 24, 0:00']);
  });

  it.each([
    ['overlaps the first', 10, 'counting', 'day 24, 0:00'],
    ['touches the first', 15, 'counting', 'day 29, 0:00'],
    ['comes after a break', 16, 'joining', 'day 15, 0:00'],
  ])('who opted in once, with a second swap that %s on day %i, is %s', async (_, day, ...want) => {
    const test = await closedTest(server);
    const [first] = await test.optedIn(1, { promising: false });
    await test.goTo(day, 12);
    await test.swapWith(first.tester);
    await test.goTo(17, 12);
    const { standing, since, until } = await test.entryOf(first);
    expect([test.tell(since), standing, test.tell(until)]).toEqual(['day 1, 1:00', ...want]);
  });

  it.each([
    ['keeps day 1 through a second round that starts on day 15', 15, false, 'day 1, 1:00'],
    ['starts again on day 16 after a day between two rounds', 16, false, 'day 16, 12:00'],
    ['keeps day 1 when a promise bridges the week before a second round', 22, true, 'day 1, 1:00'],
  ])('%s', async (_, day, promising, since) => {
    const test = await closedTest(server);
    const [first] = await test.optedIn(1, { promising });
    await test.goTo(day, 12);
    const second = await test.swapWith(first.tester, first.requesterApp);
    await second.optIn();
    await second.takeBack();
    const entry = await test.entryOf(first);
    expect([entry.standing, test.tell(entry.since)]).toEqual(['counting', since]);
  });

  it('still counts when quiet, but someone else has to be found', async () => {
    const test = await closedTest(server);
    const [quiet, steady] = await test.optedIn(2);
    await sendEvidence(steady.tester, steady.id);
    await test.goTo(2, 9);
    expect(await test.readiness()).toMatchObject({
      testerCount: 2,
      quietCount: 1,
      toFindCount: 11,
    });

    await sendEvidence(quiet.tester, quiet.id);
    expect(await test.readiness()).toMatchObject({ quietCount: 0, toFindCount: 10 });
    await test.goTo(16, 1);
    expect(await test.readiness()).toMatchObject({ testerCount: 2, quietCount: 0 });
  });

  it('can be taken off the count, and put back with their first date', async () => {
    const test = await closedTest(server);
    const [swap] = await test.optedIn(1);
    const setCounted = (isCounted) =>
      test.owner.put(`${test.path}/testers/${swap.tester.id}`, { isCounted });
    await setCounted(false);
    expect(await test.readiness()).toMatchObject({
      testerCount: 0,
      partners: [{ standing: 'uncounted' }],
    });

    await test.goTo(4, 4);
    await setCounted(true);
    expect(test.tell((await test.entryOf(swap)).since)).toBe('day 1, 1:00');
  });
});

it('counts everyone who opts in at the same moment', async () => {
  const test = await closedTest(server);
  const swaps = [];
  while (swaps.length < 8) swaps.push(await test.swapWith());
  await Promise.all(swaps.flatMap((swap) => [swap.optIn(), swap.promise(), swap.promise()]));
  expect(await test.readiness()).toMatchObject({ testerCount: 8, atRiskCount: 0 });
});

it('starts again on day 4 with a new package name, but not with a new link', async () => {
  const test = await closedTest(server);
  await test.addFriends(2, 1, 0);
  const [swap] = await test.optedIn(1);
  await sendEvidence(swap.tester, swap.id);
  await test.goTo(4, 8);
  await test.owner.patch(test.path, {
    packageName: test.app.packageName,
    testLink: 'https://example.com/new',
  });
  expect(await test.readiness()).toMatchObject({ testerCount: 3 });

  const renamed = await test.owner.patch(test.path, { packageName: 'com.example.renamed' });
  expect(renamed.body.testerCount).toBe(0);
  await test.goTo(5, 10);
  expect(await test.entryOf(swap)).toMatchObject({ standing: 'joining', isPromised: false });
  await swap.optIn();
  expect(test.tell((await test.entryOf(swap)).since)).toBe('day 5, 10:00');
});

it('leaves those who finished with the old package name out of the new test', async () => {
  const test = await closedTest(server);
  const [{ tester, id }] = await test.optedIn(1);
  await test.goTo(16, 1);
  await test.owner.patch(test.path, { packageName: 'com.example.renamed' });
  expect((await tester.post(`/partnerships/${id}/stay`)).body.code).toBe('test_over');
  expect(await test.readiness()).toMatchObject({ testerCount: 0, partners: [] });
});

it('refuses an outside tester from the future, with no name, or twice', async () => {
  const test = await closedTest(server);
  const add = async (label, optedInAt) => {
    const { status, body } = await test.owner.post(`${test.path}/outside-testers`, {
      label,
      optedInAt,
    });
    return [status, ...Object.keys(body.fields ?? {})];
  };
  expect(await add('Zoë', test.timeOf(2, 0))).toEqual([400, 'optedInAt']);
  expect(await add('Zoë', '0002-01-01T00:00:00Z')).toEqual([400, 'optedInAt']);
  expect(await add('Zoë', 'yesterday')).toEqual([400, 'optedInAt']);
  expect(await add(' \u200b', test.timeOf(1, 0))).toEqual([400, 'label']);
  expect(await add('Zoë', test.timeOf(1, 0))).toEqual([201]);
  expect(await add(' ZOE ', test.timeOf(1, 0))).toEqual([409, 'label']);
});

it('takes 100 outside testers and no more', async () => {
  const test = await closedTest(server);
  await test.addFriends(100, 1, 0);
  const oneMore = { label: 'One more', optedInAt: test.timeOf(1, 0) };
  const { status, body } = await test.owner.post(`${test.path}/outside-testers`, oneMore);
  expect([status, body.code]).toEqual([409, 'too_many_testers']);
});
