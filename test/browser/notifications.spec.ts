import { HOUR_MS } from '@turnabout/shared';
import { digestsTo, stopLinkIn, TEN_MINUTES } from '../api/notifications/mail';
import { joinChat } from '../support/chat';
import { reject, sendEvidence } from '../support/evidence';
import { activeSwap, pendingRequest, toNextDay } from '../support/swaps';
import { button, expect, jpegFile, pngFile, tab, test } from './support';

async function swapWithBo(server) {
  await toNextDay(server);
  const bo = await server.developer({ displayName: 'Bo' });
  const { id, recipient: ada } = await activeSwap(server, { requester: bo });
  return { id, ada, bo };
}

const bell = (phone, name = 'Activity') => phone.getByRole('button', { name, exact: true });
const notice = (phone, name: RegExp) => phone.getByRole('alert').getByRole('link', { name });

test('check 5: the partner is told of evidence on screen, and a tap opens its review', async ({
  server,
  open,
}) => {
  const { id, ada, bo } = await swapWithBo(server);
  const reviewer = await open({ as: ada, path: '/tests' });
  await expect(bell(reviewer, 'Activity, 1 new')).toBeVisible();

  const tester = await open({ as: bo, path: `/submit?ids=${id}` });
  await tester.pickFiles(tester.getByRole('button', { name: 'Add screenshots' }), [
    await pngFile(),
    await jpegFile(),
  ]);
  await Promise.all([
    notice(reviewer, /Bo sent day 1 evidence/).click(),
    tester.getByRole('button', { name: /^Send/ }).click(),
  ]);
  await expect(reviewer.getByRole('button', { name: /^Approve/ })).toBeVisible();
});

test('a notification toast does not cover the header buttons', async ({ server, open }) => {
  const { id, ada, bo } = await swapWithBo(server);
  const phone = await open({ as: ada, path: '/tests' });
  await phone.emulateMedia({ reducedMotion: 'reduce' });
  const headerButton = await button(phone, 'Activity, 1 new').boundingBox();

  await sendEvidence(bo, id);

  const getToastTop = async () => (await notice(phone, /Bo sent day 1/).boundingBox()).y;
  await expect.poll(getToastTop).toBeGreaterThanOrEqual(headerButton.y + headerButton.height);
});

test('Activity lists what happened, clears the count, and leads to each screen', async ({
  server,
  open,
}) => {
  const { id, ada, bo } = await swapWithBo(server);
  await reject(bo, await sendEvidence(ada, id), 'That is your home screen.');
  await (await joinChat(bo, id)).sayAll(['Hello', 'Build 14 is out']);

  const phone = await open({ as: ada, path: '/my-apps' });
  await bell(phone, 'Activity, 3 new').click();
  await expect(phone.getByRole('link')).toHaveText([
    /Bo sent 2 messages.*Build 14 is out.*New/,
    /Bo rejected your day 1 evidence.*That is your home screen.*New/,
    /Bo wants to swap tests.*New/,
  ]);
  await bo.post(`/partnerships/${id}/nudge`);
  await expect(phone.getByRole('link', { name: /Bo nudged you.*New/ })).toBeVisible();
  await expect(notice(phone, /nudged/)).toHaveCount(0);

  await phone.getByRole('link', { name: /2 messages/ }).click();
  await expect(phone).toHaveURL(`${server.url}/web/chat/${id}`);
  await phone.goBack();
  await phone.goBack();
  await expect(bell(phone)).toBeVisible();
  await expect
    .poll(async () => (await ada.get('/notifications?only=unseen')).body.items)
    .toEqual([]);
});

test('a tap on a notice leaves an open sheet for the tab that it leads to', async ({
  server,
  open,
}) => {
  const ada = await server.developer();
  const phone = await open({ as: ada, path: '/settings' });
  await phone.getByRole('button', { name: /Reminder time/ }).click();
  await pendingRequest(server, { recipient: ada });

  await notice(phone, /wants to swap tests/).click();
  await expect(phone.getByRole('button', { name: /^Accept/ })).toBeVisible();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getByRole('navigation', { includeHidden: true })).toHaveCount(1);
  await expect(bell(phone)).toBeVisible();
});

test('an open page reminds at the chosen time, and says that a closed one cannot', async ({
  server,
  open,
}) => {
  const { ada } = await swapWithBo(server);
  // Older news would take the reminder's place on screen.
  const { items } = (await ada.get('/notifications')).body;
  await ada.post('/notifications/seen', { ids: items.map(({ id }) => id) });
  const phone = await open({ as: ada, timeZone: 'Asia/Kolkata' });
  await phone.clock.install();
  await phone.visit('/settings');
  await expect(phone.getByText(/only while this page is open/)).toBeVisible();

  await phone.getByRole('button', { name: /Reminder time/ }).click();
  await phone.getByLabel('Remind me at').fill('05:00');
  await expect(
    phone.getByText('That leaves only 30 min, and a reminder can come late.'),
  ).toBeVisible();
  await phone.getByLabel('Remind me at').fill('06:40');
  await phone.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByRole('button', { name: /Reminder time.*6:40\sam/ })).toBeVisible();

  await phone.fastForwardOffline(TEN_MINUTES);
  await notice(phone, /Time for today’s testing.*by 5:30\sam/).click();
  await expect(phone.getByRole('heading', { name: 'My Tests' })).toBeVisible();
});

/** Accepts a request ten minutes before midnight UTC, with the next-day reminder switched on. */
async function acceptWithReminder(server, open) {
  await toNextDay(server);
  await server.advance(23 * HOUR_MS - TEN_MINUTES);
  const { recipient } = await pendingRequest(server);
  const phone = await open({ as: recipient, timeZone: 'Asia/Tokyo' });
  await phone.clock.install();
  await phone.visit('/requests');

  await phone.getByRole('switch', { name: /Remind me when the next day starts.*9:00\sam/ }).click();
  await phone.getByRole('button', { name: /^Accept/ }).click();
  await expect(phone.getByRole('alert').getByText(/are partners$/)).toBeVisible();
  // The badge and the reminders are computed from the same query.
  await expect(tab(phone, 'My Tests')).toContainText('1');
  return phone;
}

test('a late accept offers a reminder for the next day', async ({ server, open }) => {
  const phone = await acceptWithReminder(server, open);

  await phone.fastForwardOffline(TEN_MINUTES);

  await expect(notice(phone, /A new testing day has started/)).toBeVisible();
});

test('a reminder whose timer is late survives a return to the page', async ({ server, open }) => {
  const phone = await acceptWithReminder(server, open);
  await phone.setOffline(true);
  // Unlike `fastForward`, this fires no timer.
  await phone.clock.setSystemTime((await phone.evaluate(() => Date.now())) + 2 * TEN_MINUTES);

  await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.clock.fastForward(TEN_MINUTES);

  await expect(notice(phone, /A new testing day has started/)).toBeVisible();
});

test('the link in a digest stops the mail without signing in', async ({ server, open }) => {
  const { recipient } = await pendingRequest(server);
  await server.advance(TEN_MINUTES);
  const { pathname, search } = stopLinkIn(digestsTo(server, recipient)[0]);
  const settings = await open({ as: recipient, path: '/settings' });
  const mailSwitch = settings.getByRole('switch', { name: /Email me what I miss/ });
  await expect(mailSwitch).toBeChecked();

  const browser = await open();
  await browser.goto(server.url + pathname + search);
  await browser.getByRole('button', { name: 'Stop the emails' }).click();
  await expect(browser.getByRole('heading', { name: 'The emails have stopped' })).toBeVisible();
  await expect(mailSwitch).not.toBeChecked();

  await mailSwitch.click();
  await expect.poll(async () => (await recipient.get('/me')).body.mailDigest).toBe(true);
});
