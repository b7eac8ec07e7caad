import { button, expect, test, type Phone } from './support';

async function askForCode(phone: Phone, email: string) {
  await button(phone, 'Sign in with email').click();
  await phone.getByLabel('Email address', { exact: true }).fill(email);
  await phone.keyboard.press('Enter');
  await expect(phone.getByLabel('Sign-in code')).toBeVisible();
}

test('a newcomer pastes the mailed code, sets a name and is led to Add app', async ({
  server,
  open,
}) => {
  const phone = await open();
  await askForCode(phone, 'Noor@Example.com ');

  const [mail] = server.outbox.codes('noor@example.com');
  await phone.evaluate((text) => navigator.clipboard.writeText(text), mail.text);
  await button(phone, 'Paste').click();
  await phone.getByLabel('Display name').fill('Noor Rahman');
  await button(phone, 'Continue').click();

  await expect(phone).toHaveURL(/\/web\/apps\/new$/);
});

test('a link survives signing in, and a reload while the code is fetched', async ({
  server,
  open,
}) => {
  const { email } = await server.developer();
  const phone = await open({ path: '/my-apps' });
  await askForCode(phone, email);

  await phone.reload();
  await phone.getByLabel('Sign-in code').fill(server.outbox.codes(email)[0].code);

  await expect(phone.getByRole('heading', { name: 'My Apps' })).toBeVisible();
  await expect(phone).toHaveURL(/\/web\/my-apps$/);
});

test('a tab follows a sign-in and a sign-out in another', async ({ server, open }) => {
  const phone = await open();
  const otherTab = await phone.context().newPage();
  await otherTab.goto(phone.url());
  await askForCode(phone, 'noor@example.com');

  await phone.getByLabel('Sign-in code').fill(server.outbox.codes('noor@example.com')[0].code);
  await otherTab.getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.getByText('You were signed out')).toBeVisible();
});
