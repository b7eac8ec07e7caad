import { readFile } from 'node:fs/promises';
import { joinChat } from '../support/chat';
import { closedTest } from '../support/closed-test';
import { approve, sendEvidence } from '../support/evidence';
import { listApp } from '../support/swaps';
import { button, expect, openTab, shown, test } from './support';

const dateOf = (at: Date) =>
  at.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

test('an app goes from no testers to its day to apply, and its record is exported', async ({
  server,
  open,
}) => {
  const fernlog = await closedTest(server, {
    name: 'Fernlog',
    groupLink: 'https://groups.google.com/g/fern',
  });
  const owner = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });
  const card = owner.getByTestId('readiness');
  await expect(card).toContainText('0 of 12 testers12 to find');

  const first = await fernlog.swapWith();
  await expect(card).toContainText('1 getting in');
  const keen = await open({ as: first.tester, path: `/partnerships/${first.id}` });
  await button(keen, 'I joined').click();
  await button(keen, 'I opted in, and I’ll stay').click();
  await expect(card).toContainText('1 of 12 testers');
  await keen.close();
  await approve(fernlog.owner, await sendEvidence(first.tester, first.id));
  await (await joinChat(first.tester, first.id)).say('It closes on rotation', { tag: 'bug' });

  await fernlog.optedIn(9);
  const [unsure] = await fernlog.optedIn(1, { promising: false });
  await fernlog.goTo(3, 9);
  await button(owner, 'Other ways to find testers').click();
  await button(owner, /^Add an outside tester/).click();
  await owner.getByLabel('Name or label').fill('Sam');
  await owner.getByLabel('Opted in on').fill(fernlog.timeOf(2, 0).toISOString().slice(0, 10));
  await button(owner, 'Add tester').click();
  await expect(card).toContainText('12 of 12 testers');
  await expect(card).toContainText(`you can apply on ${dateOf(fernlog.timeOf(16, 0))}`);

  await expect(shown(owner, `No promise yet from ${unsure.tester.displayName}.`)).toBeVisible();
  await button(owner, 'Ask to stay').click();
  const asked = await open({ as: unsure.tester, path: '/tests' });
  await button(asked, 'I’ll stay').click();
  await expect(owner.getByText(/may leave early/)).toHaveCount(0);

  await fernlog.goTo(17, 1);
  await asked.visit('/tests');
  await expect(asked.getByTestId('kept-app')).toContainText('Fernlog');
  await expect(shown(owner, 'Time to apply')).toBeVisible();

  await button(owner, 'Feedback').click();
  await button(owner, 'Mark fixed').click();
  await owner.getByLabel('Fixed in version').fill('1.4');
  await button(owner, 'Save').click();
  await expect(shown(owner, 'Fixed in 1.4')).toBeVisible();
  await button(owner, 'Open in chat').click();
  await expect(owner.getByTestId('message')).toContainText('It closes on rotation');
  await owner.visit(`${fernlog.path}/testers`);

  await button(owner, 'Record').click();
  await button(owner, 'Copy').click();
  await expect.poll(owner.clipboardText).toContain('Closed test record: Fernlog');
  const record = await owner.clipboardText();
  expect(record).toContain('11 swap partners from Turnabout');
  expect(record).toMatch(/Tester 1: since .*; approved screenshots on 1 day\./);
  expect(record).toMatch(/Tester 12: .*outside tester/);
  expect(record).toMatch(/Version 1\.4, .*“It closes on rotation”/);
  expect(record).not.toMatch(/Developer \d|Sam/);

  await button(owner, 'Back').click();
  await button(owner, 'Release testers').click();
  await owner.getByRole('switch', { name: /^Unlist the app too/ }).click();
  await button(owner, 'Release').click();
  await expect(card).toContainText('Released');
  await expect(shown(owner, 'Tick the people you would like to ask.')).toBeVisible();
  await expect(asked.getByTestId('kept-app')).toHaveCount(0);
  await openTab(asked, 'Inbox');
  await expect(asked.getByText(/^Thank you for testing Fernlog/).first()).toBeVisible();
  await expect
    .poll(async () => (await fernlog.owner.get(fernlog.path)).body.status)
    .toBe('unlisted');

  await button(owner, 'Another round').click();
  await button(owner.getByRole('dialog'), 'Send 11 requests').click();
  await expect(owner.getByRole('heading', { name: '11 requests sent', exact: true })).toBeVisible();
});

test('Play emails are copied and saved, less any that could be a formula', async ({
  server,
  open,
}) => {
  const fernlog = await closedTest(server);
  for (const playEmail of ['Ada@gmail.com', '=1+1@example.com', 'ben@gmail.com']) {
    const { tester, id } = await fernlog.swapWith();
    await tester.patch('/me', { playEmail });
    await tester.post(`/partnerships/${id}/play-email`);
  }
  const phone = await open({ as: fernlog.owner, path: `${fernlog.path}/roster` });
  await button(phone, 'Play emails').click();
  await expect(phone.getByText(/left out: =1\+1@example\.com/)).toBeVisible();

  const [file] = await Promise.all([
    phone.waitForEvent('download'),
    button(phone, 'Save CSV').click(),
  ]);
  expect(await readFile(await file.path(), 'latin1')).toBe('Ada@gmail.com\nben@gmail.com\n');
  await button(phone, 'Copy 2 emails').click();
  await expect.poll(phone.clipboardText).toBe('Ada@gmail.com, ben@gmail.com');
});

test('a message to all testers outlives a failure and a restart', async ({ server, open }) => {
  const fernlog = await closedTest(server);
  const [{ tester, id }] = await fernlog.optedIn(3);
  const phone = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });
  await button(phone, 'Tell all').click();
  await phone.getByLabel('Message').fill('Build 14 is out');
  await phone.setOffline(true);
  await button(phone, 'Send to 3').click();
  await expect(phone.getByText(/can’t be reached/)).toBeVisible();

  await phone.setOffline(false);
  await phone.reload();
  await button(phone, 'Tell all').click();
  await button(phone, 'Send to 3').click();
  await expect(shown(phone, 'Sent to 3 testers.')).toBeVisible();
  expect((await tester.get(`/partnerships/${id}/messages`)).body.items).toMatchObject([
    { text: 'Build 14 is out' },
  ]);
});

test('My Tests shows a drop in testers, and links to the suggestions', async ({ server, open }) => {
  const fernlog = await closedTest(server);
  await fernlog.addFriends(10, 1, 0);
  const [leaver] = await fernlog.optedIn(2);
  const phone = await open({ as: fernlog.owner, path: '/tests' });
  const summary = phone.getByTestId('readiness-summary');
  await expect(summary).toContainText(`Apply around ${dateOf(fernlog.timeOf(15, 1))}`);

  await leaver.leave();

  await expect(summary).toContainText('11 of 12 testers1 to find');
  await summary.click();
  await expect(shown(phone, 'Suggested partners')).toBeVisible();
});

test('My Tests and My Apps link to the day to apply after the last swap', async ({
  server,
  open,
}) => {
  const fernlog = await closedTest(server, { name: 'Fernlog' });
  await fernlog.addFriends(11, 1, 0);
  await fernlog.optedIn(1);
  await fernlog.goTo(16, 1);
  const phone = await open({ as: fernlog.owner, path: '/tests' });

  await expect(phone.getByTestId('readiness-summary')).toContainText('Time to apply');
  await openTab(phone, 'My Apps');
  await button(phone, 'See progress: Fernlog').click();
  await expect(button(phone, 'Release testers')).toBeVisible();
});

test('the owner sees who declined to stay', async ({ server, open }) => {
  const fernlog = await closedTest(server);
  const [swap] = await fernlog.optedIn(1, { promising: false });
  const phone = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });
  await button(phone, 'Ask to stay').click();
  await expect(shown(phone, `You have asked ${swap.tester.displayName} to stay.`)).toBeVisible();

  await swap.takeBack();

  await expect(shown(phone, `${swap.tester.displayName} said no to staying.`)).toBeVisible();
});

test('suggestions exclude a partner who left and a tester who still counts', async ({
  server,
  open,
}) => {
  const fernlog = await closedTest(server);
  const [leaver] = await fernlog.optedIn(2);
  await leaver.leave();
  await fernlog.goTo(15, 9);
  await listApp(await server.developer(), { name: 'Hexfall' });
  const phone = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });

  await button(phone, 'Select 1').click();
  await button(phone, 'Send 1 request').click();

  await expect(phone.getByRole('dialog')).toContainText(/1 request sent.*Hexfall/);
});

test('the release sheet keeps its advice when the response is lost', async ({ server, open }) => {
  const fernlog = await closedTest(server);
  await fernlog.addFriends(11, 1, 0);
  await fernlog.optedIn(1);
  await fernlog.goTo(16, 1);
  const phone = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });
  phone.allowConsole(/ERR_FAILED/);
  await phone.route('**/release', (route) => route.fetch().then(() => route.abort()));

  await button(phone, 'Release testers').click();
  await button(phone, 'Release').click();

  await expect(phone.getByTestId('readiness')).toContainText('Released');
  await expect(phone.getByRole('dialog')).toContainText('Wait for Google’s answer first.');
});

test('one tap asks every finished tester to stay', async ({ server, open }) => {
  const fernlog = await closedTest(server);
  const swaps = await fernlog.optedIn(2, { promising: false });
  await fernlog.goTo(16, 9);
  const owner = await open({ as: fernlog.owner, path: `${fernlog.path}/testers` });

  await button(owner, 'Ask them').click();

  await expect(owner.getByText(/^You have asked .* to stay/)).toBeVisible();
  for (const { tester } of swaps) {
    expect(await fernlog.noticesOf('stay_asked', tester)).toHaveLength(1);
  }
});
