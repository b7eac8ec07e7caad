import { sendEvidence } from '../support/evidence';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../support/swaps';
import { button, expect, pngFile, tab, test, type Phone } from './support';
import { tabAndPress, tabAndType, tabTo } from './support/keyboard';

const getField = (phone: Phone, name: string) => phone.getByRole('textbox', { name });

const listItems = async (developer, path: string) => (await developer.get(path)).body.items;

const isFocusInSheet = (phone: Phone) =>
  phone.getByRole('dialog').evaluate((sheet) => sheet.contains(document.activeElement));

test('signing in works by keyboard', async ({ server, open }) => {
  const phone = await open();

  await tabAndPress(button(phone, 'Sign in with email'), 'Enter');
  await tabAndType(getField(phone, 'Email address'), 'noor@example.com');
  await phone.keyboard.press('Enter');
  await expect(phone.getByLabel('Sign-in code')).toBeFocused();
  await phone.keyboard.type(server.outbox.codes('noor@example.com')[0].code);

  await expect(getField(phone, 'Display name')).toBeVisible();
});

test('profile setup works by keyboard', async ({ server, open }) => {
  const developer = await server.developer({ displayName: null });
  const phone = await open({ as: developer });

  await tabAndType(getField(phone, 'Display name'), 'Noor Rahman');
  await tabAndPress(button(phone, 'Continue'), 'Enter');

  await expect.poll(async () => (await developer.get('/me')).body.displayName).toBe('Noor Rahman');
});

test('adding an app works by keyboard', async ({ server, open }) => {
  const phone = await open({ as: await server.developer(), path: '/apps/new' });
  const testLink = 'https://play.google.com/apps/testing/io.fernlog';

  await tabAndType(getField(phone, 'App name'), 'Fernlog');
  await tabAndType(getField(phone, 'Package name'), 'io.fernlog');
  await tabAndType(getField(phone, 'Opt-in test link'), testLink);
  await tabAndPress(button(phone, /^Category/), 'Enter');
  await tabAndPress(phone.getByRole('radio', { name: 'Tools' }), 'Space');
  await tabAndPress(button(phone, 'Save and list'), 'Enter');

  await expect(phone.getByTestId('own-app')).toContainText('Listed');
});

test('requesting a partnership works by keyboard', async ({ server, open }) => {
  const [requester, recipient] = [await server.developer(), await server.developer()];
  await listApp(requester);
  await listApp(recipient, { name: 'Tide Clock' });
  const phone = await open({ as: requester });

  await tabAndPress(phone.getByRole('link', { name: 'Tide Clock' }), 'Enter');
  await tabAndPress(button(phone, 'Request partnership'), 'Enter');
  await tabAndPress(button(phone, 'Send request'), 'Space');

  await expect
    .poll(() => listItems(recipient, '/partnerships'))
    .toMatchObject([{ status: 'pending' }]);
});

test('accepting a request works by keyboard', async ({ server, open }) => {
  const { recipient, requester, requesterApp } = await pendingRequest(server);
  const phone = await open({ as: recipient });

  await tabAndPress(tab(phone, 'Requests'), 'Space');
  await tabAndPress(button(phone, `Accept ${requesterApp.name}`), 'Enter');

  await expect
    .poll(() => listItems(requester, '/partnerships'))
    .toMatchObject([{ status: 'active' }]);
});

test('submitting evidence works by keyboard', async ({ server, open }) => {
  await toNextDay(server);
  const { requester } = await activeSwap(server);
  const phone = await open({ as: requester, path: '/tests' });

  await tabAndPress(phone.getByTestId('swap'), 'Enter');
  await tabAndPress(button(phone, 'Submit today’s evidence'), 'Enter');
  const fileChooser = phone.waitForEvent('filechooser');
  await tabAndPress(button(phone, 'Add screenshots'), 'Enter');
  await (await fileChooser).setFiles(await pngFile());
  await tabAndPress(button(phone, 'Send evidence'), 'Enter');

  await expect(button(phone, 'Day 1, submitted')).toBeVisible();
});

test('approving evidence works by keyboard', async ({ server, open }) => {
  const { id, requester, recipient } = await activeSwap(server);
  await sendEvidence(requester, id);
  const phone = await open({ as: recipient, path: `/partnerships/${id}` });

  await tabAndPress(button(phone, 'Review partner evidence'), 'Enter');
  await expect(button(phone, 'Approve')).toBeEnabled();
  await tabAndPress(button(phone, 'Approve'), 'Enter');
  await tabAndPress(button(phone, 'Done'), 'Enter');

  await expect(button(phone, 'Day 1, approved')).toBeVisible();
});

test('sending a message works by keyboard', async ({ server, open }) => {
  const { id, requester, recipient } = await activeSwap(server);
  const phone = await open({ as: requester });

  await tabAndPress(tab(phone, 'Inbox'), 'Enter');
  await tabAndPress(phone.getByRole('link', { name: recipient.displayName }), 'Enter');
  await tabAndType(getField(phone, 'Message'), 'Hello');
  await phone.keyboard.press('Enter');

  await expect
    .poll(() => listItems(recipient, `/partnerships/${id}/messages`))
    .toMatchObject([{ text: 'Hello' }]);
});

test('opening a sheet moves focus into it', async ({ server, open }) => {
  const phone = await open({ as: await server.developer(), path: '/settings' });

  await tabAndPress(button(phone, 'Sign out'), 'Enter');

  await expect.poll(() => isFocusInSheet(phone)).toBe(true);
});

test('Tab wraps from a sheet’s last control to its first', async ({ server, open }) => {
  const phone = await open({ as: await server.developer(), path: '/settings' });
  const sheet = phone.getByRole('dialog');
  await tabAndPress(button(phone, 'Sign out'), 'Enter');
  await tabTo(button(sheet, 'Sign out'));

  await phone.keyboard.press('Tab');

  await expect(button(sheet, 'Close')).toBeFocused();
});

test('Escape closes a sheet and returns focus to its trigger', async ({ server, open }) => {
  const phone = await open({ as: await server.developer(), path: '/settings' });
  await tabAndPress(button(phone, 'Sign out'), 'Enter');
  await expect(phone.getByRole('dialog')).toBeVisible();

  await phone.keyboard.press('Escape');

  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await expect(button(phone, 'Sign out')).toBeFocused();
});

test('a sheet opened from a menu returns focus to the menu’s trigger', async ({ server, open }) => {
  const { id, requester } = await activeSwap(server);
  const phone = await open({ as: requester, path: `/partnerships/${id}` });
  await tabAndPress(button(phone, 'More'), 'Enter');
  await tabAndPress(button(phone, 'Leave partnership'), 'Enter');

  await tabAndPress(button(phone, 'Stay'), 'Enter');

  await expect(button(phone, 'More')).toBeFocused();
});
