import { expect, it } from 'vitest';
import { joinChat, numbered, textsOf } from '../../support/chat';
import { closedTest } from '../../support/closed-test';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

async function testWithFeedback() {
  const test = await closedTest(server);
  const [swap] = await test.optedIn(1);
  const [theirs, mine] = [
    await joinChat(swap.tester, swap.id),
    await joinChat(test.owner, swap.id),
  ];
  const bug = await theirs.say('It closes on rotation', { tag: 'bug' });
  const untagged = await theirs.say('Group plants by room');
  const myOwn = await mine.say('Yours is slow', { tag: 'bug' });
  const note = await sendEvidence(swap.tester, swap.id, { note: 'Added a fern' });
  await sendEvidence(test.owner, swap.id, { note: 'About their app' });
  return {
    ...test,
    ...{ swap, theirs, bug, untagged, myOwn, note },
    log: async (query = '') => (await test.owner.get(`${test.path}/feedback?${query}`)).body,
    fixPath: ({ id }) => `${test.path}/feedback/${id}/fix`,
  };
}

it('gathers what testers tagged or noted, newest first, with the way to each source', async () => {
  const { owner, swap, untagged, log } = await testWithFeedback();
  await owner.put(`/messages/${untagged.id}/tag`, { tag: 'idea' });

  const from = { partnershipId: swap.id, author: { id: swap.tester.id } };
  expect((await log()).items).toMatchObject([
    { ...from, kind: 'note', text: 'Added a fern', dayNumber: 1, seq: null },
    { ...from, kind: 'idea', text: 'Group plants by room', seq: 2 },
    { ...from, kind: 'bug', text: 'It closes on rotation', seq: 1 },
  ]);
  expect(textsOf(await log('only=idea'))).toEqual(['Group plants by room']);
  expect(Object.keys((await log('only=rants')).fields)).toEqual(['only']);
});

it('pages without repeating or skipping', async () => {
  const { theirs, log } = await testWithFeedback();
  for (const text of numbered(60)) await theirs.say(text, { tag: 'praise' });
  const first = await log('only=praise');
  const second = await log(`only=praise&cursor=${first.nextCursor}`);
  expect([...textsOf(first), ...textsOf(second)]).toEqual(numbered(60).reverse());
});

it('tells the author of a fix once, and takes that back if it is reopened', async () => {
  const { owner, swap, bug, log, fixPath, noticesOf } = await testWithFeedback();
  await owner.put(fixPath(bug), { version: '1.3' });
  await owner.put(fixPath(bug), { version: ' 1.4 ' });

  expect((await log('only=fixed')).items).toMatchObject([{ id: bug.id, fixedIn: '1.4' }]);
  expect(textsOf(await log('only=open'))).toEqual([]);
  expect(await noticesOf('feedback_fixed', swap.tester)).toMatchObject([
    { excerpt: '1.4: It closes on rotation' },
  ]);

  await owner.delete(fixPath(bug));
  expect(textsOf(await log('only=open'))).toEqual([bug.text]);
  expect(await noticesOf('feedback_fixed', swap.tester)).toEqual([]);
});

it('tells nobody of a fix across a block', async () => {
  const { owner, swap, bug, fixPath, noticesOf } = await testWithFeedback();
  await swap.tester.put(`/me/blocks/${owner.id}`);
  expect((await owner.put(fixPath(bug), { version: '1.3' })).body.fixedIn).toBe('1.3');
  expect(await noticesOf('feedback_fixed', swap.tester)).toEqual([]);
});

it('marks as fixed only what is in this app’s log', async () => {
  const [{ owner, untagged, myOwn, note, fixPath }, other] = [
    await testWithFeedback(),
    await testWithFeedback(),
  ];
  const statusFor = async (source) => (await owner.put(fixPath(source), { version: '2' })).status;
  expect(await Promise.all([note, untagged, myOwn, other.bug].map(statusFor))).toEqual([
    200, 404, 404, 404,
  ]);
});

it('records testers by number, with each day tested counted once', async () => {
  const test = await testWithFeedback();
  const { owner, swap, bug, note } = test;
  await approve(owner, note);
  const second = await test.swapWith(swap.tester);
  await approve(owner, await sendEvidence(swap.tester, second.id));
  await test.swapWith();
  await owner.put(test.fixPath(bug), { version: '1.4' });
  await test.goTo(2, 9);
  await test.addFriends(1, 2, 8);
  await reject(owner, await sendEvidence(swap.tester, swap.id));
  await test.goTo(3, 9);
  await sendEvidence(swap.tester, swap.id);
  await test.goTo(6, 9);

  const { body } = await owner.get(`${test.path}/record`);
  expect(body.testers).toMatchObject([
    { number: 1, isPartner: true, daysTested: 2, runs: [{ until: null }] },
    { number: 2, isPartner: false, daysTested: 0 },
  ]);
  expect(body.feedback).toMatchObject([
    { testerNumber: 1, text: bug.text, fixedIn: '1.4' },
    { testerNumber: 1, text: 'Added a fern', fixedIn: null },
  ]);
  expect(JSON.stringify(body)).not.toMatch(/Developer|Friend|[\da-f]{8}-[\da-f]{4}/);
});

it('excludes feedback from the record when it predates a new package name', async () => {
  const { owner, path, theirs } = await testWithFeedback();
  await server.advance(1000);
  await owner.patch(path, { packageName: 'com.example.restarted' });
  await theirs.say('The new build opens', { tag: 'praise' });

  const { body } = await owner.get(`${path}/record`);
  expect(body.feedback).toMatchObject([{ text: 'The new build opens' }]);
});
