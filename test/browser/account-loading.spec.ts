import { button, expect, test } from './support';

/** Opens `/inbox` with a stored sign-in, an empty cache and a failing `GET /me`. */
async function openWithAccountError({ server, open }) {
  const phone = await open({ as: await server.developer(), path: '/favicon.ico' });
  phone.allowConsole(/ERR_FAILED/);
  await phone.route('**/me', (route) => route.abort());
  await phone.visit('/inbox');
  await expect(phone.getByText('Your account didn’t load')).toBeVisible();
  return phone;
}

test('the URL is unchanged while the account fails to load', async ({ server, open }) => {
  const phone = await openWithAccountError({ server, open });

  expect(phone.url()).toBe(`${server.url}/web/inbox`);
});

test('the requested route opens once the account loads', async ({ server, open }) => {
  const phone = await openWithAccountError({ server, open });
  await button(phone, 'Retry').focus();

  // A key press, because the app may retry by itself first and remove the button.
  await phone.unroute('**/me');
  await phone.keyboard.press('Enter');

  await expect(phone.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
