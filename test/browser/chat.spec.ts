import { numbered, openChat, textsOf } from '../support/chat';
import { sendEvidence } from '../support/evidence';
import { expect, test } from './support';

const composerOf = (page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, text: string) => page.getByTestId('message').getByText(text, { exact: true });
const inThread = (page, text: string | RegExp) => page.getByTestId('thread').getByText(text);

async function say(page, text: string) {
  await composerOf(page).fill(text);
  await composerOf(page).press('Enter');
}

const untilSaved = (page, ...words: string[]) =>
  page.waitForFunction(
    (all) => all.every((word) => Object.keys(localStorage).join().includes(word)),
    words,
  );

test('Unread and copy', async ({ server, open }) => {
  const { ada, ben } = await openChat(server);
  await ben.sayAll(['First', 'Second', 'Third']);
  const phone = await open({ as: ada });
  const tab = phone.getByRole('tab', { name: /Inbox/ });
  await expect(tab).toContainText('3');

  await tab.click();
  await phone.getByRole('link', { name: /3 unread/ }).click();
  await expect(inThread(phone, '3 new')).toBeVisible();
  await phone.longPress(bubble(phone, 'Third'), phone.getByText('1 selected'));
  for (const name of ['Second', 'First', 'Second'])
    await phone.getByRole('checkbox', { name }).click();
  await expect(phone.getByText('2 selected')).toBeVisible();
  await phone.getByRole('button', { name: 'Copy' }).click();

  await expect(phone.getByText('2 messages copied.')).toBeVisible();
  expect(await phone.clipboardText()).toBe('First\nThird');
  await ben.socket.next('seen', ({ upToSeq }) => upToSeq === 3);
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(tab).toHaveText('Inbox');
});

test('Offline chat', async ({ server, open }) => {
  const { id, ada, ben } = await openChat(server);
  const phone = await open({ as: ada, path: `/chat/${id}` });
  await expect(inThread(phone, 'The swap started')).toBeVisible();

  await phone.setOffline(true);
  await say(phone, 'From the tunnel');
  await expect(inThread(phone, 'Sending')).toBeVisible();
  await ben.say('Missed you');
  await phone.setOffline(false);

  await expect(inThread(phone, /Sent$/)).toBeVisible();
  await expect(bubble(phone, 'Missed you')).toBeVisible();
  await expect(bubble(phone, 'From the tunnel')).toHaveCount(1);
  expect(textsOf(await ben.history())).toEqual(['From the tunnel', 'Missed you']);
});

test('a cold start with no server reads, searches and answers an unopened chat', async ({
  server,
  open,
}) => {
  const { ada, ben } = await openChat(server);
  await ben.sayAll(['The café map is blank', 'On my tablet']);
  const phone = await open({ as: ada, path: '/inbox' });
  await untilSaved(phone, '"me"', 'inbox', 'thread');

  await phone.setOffline(true);
  await phone.reload();
  await expect(phone.getByText('Offline.')).toBeVisible();
  await phone.getByRole('searchbox').fill('CAFE');
  await phone.getByRole('link', { name: /café map/ }).click();
  await say(phone, 'Which tablet?');
  await untilSaved(phone, 'outbox:');
  await phone.reload();
  await expect(bubble(phone, 'On my tablet')).toBeVisible();
  await expect(inThread(phone, 'Sending')).toBeVisible();
  await phone.setOffline(false);

  await ben.socket.next('message', ({ text }) => text === 'Which tablet?');
  await ben.socket.next('seen', ({ upToSeq }) => upToSeq >= 2);
});

test('two tabs lose nothing of each other’s', async ({ server, open }) => {
  const { id, ada, ben } = await openChat(server);
  const one = await open({ as: ada, path: `/chat/${id}` });
  const two = await one.context().newPage();
  await two.goto(one.url());
  for (const tab of [one, two]) await expect(inThread(tab, 'The swap started')).toBeVisible();

  await one.setOffline(true);
  for (const [index, text] of numbered(4).entries()) {
    const [tab, other] = index % 2 ? [two, one] : [one, two];
    await say(tab, text);
    await expect(bubble(other, text)).toBeVisible();
    await expect(composerOf(other)).toHaveValue('');
  }
  await composerOf(two).fill('A draft');
  await one.setOffline(false);

  for (const tab of [one, two]) {
    await expect(inThread(tab, /Sent$/)).toBeVisible();
    await expect(tab.getByTestId('message')).toHaveCount(4);
    await expect(composerOf(tab)).toHaveValue('A draft');
  }
  expect(textsOf(await ben.history()).toReversed()).toEqual(numbered(4));
});

test('Enter sends, but not with Shift or while an input method is composing', async ({
  server,
  open,
}) => {
  const { id, ada, ben } = await openChat(server);
  const proof = await sendEvidence(ben, id, { note: 'The reminder came late' });
  const phone = await open({ as: ada, path: `/chat/${id}?replyToEvidence=${proof.id}` });
  const devtools = await phone.context().newCDPSession(phone);
  await expect(composerOf(phone)).toBeFocused();

  await phone.keyboard.type('Thanks');
  await phone.keyboard.press('Shift+Enter');
  await devtools.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await devtools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
  await devtools.send('Input.insertText', { text: '日本' });
  await phone.keyboard.press('Enter');

  expect(await ben.socket.next('message')).toMatchObject({
    text: 'Thanks\n日本',
    quote: { id: proof.id },
  });
  await phone.getByRole('link', { name: /The reminder came late/ }).click();
  await expect(phone).toHaveURL(/\/day\?side=partner&day=1/);
});
