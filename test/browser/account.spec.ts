import { joinChat } from '../support/chat';
import { activeSwap } from '../support/swaps';
import { button, expect, test, type Phone } from './support';

const savedOn = (phone: Phone) => phone.evaluate(() => JSON.stringify(localStorage));

async function confirmDeletion(phone: Phone) {
  await expect(phone.getByText('What goes')).toBeVisible();
  await button(phone, 'Delete my account').click();
  await expect(button(phone, 'Delete forever')).toBeDisabled();
  await phone.getByLabel('Type DELETE to confirm').fill('DELETE');
  // The socket hears of the end first, and its refresh is refused.
  phone.allowConsole(/401/);
  await button(phone, 'Delete forever').click();
  await expect(phone.getByText('Your account is deleted')).toBeVisible();
}

test('Delete account', async ({ server, open }) => {
  const leaver = await server.developer({ displayName: 'Imani Okoro' });
  const { id, recipient, requesterApp } = await activeSwap(server, { requester: leaver });
  await (await joinChat(leaver, id)).say('Build 14 is out');

  const partner = await open({ as: recipient, path: `/chat/${id}` });
  await expect(partner.getByTestId('message')).toContainText('Build 14 is out');
  await button(partner, 'Back').click();
  const card = partner.getByText(requesterApp.name, { exact: true }).first();
  await expect(card).toBeVisible();
  await expect.poll(() => savedOn(partner)).toContain('Build 14');

  const phone = await open({ as: leaver });
  await button(phone, 'Settings').click();
  await button(phone, 'Delete my account').click();
  await confirmDeletion(phone);
  await button(phone, 'Done').click();
  await expect(button(phone, 'Sign in with email')).toBeVisible();
  expect(await savedOn(phone)).not.toContain(leaver.id);

  await expect(card).toBeHidden();
  await expect.poll(() => savedOn(partner)).not.toMatch(/Build 14|Imani/);
  await partner.visit(`/partnerships/${id}`);
  await expect(partner.getByText(/Your partner deleted their account/)).toBeVisible();
  await partner.visit(`/chat/${id}`);
  await expect(partner.getByTestId('message')).toContainText('deleted user');
});

test('the public page leads through sign-in to the deletion', async ({ server, open }) => {
  const leaver = await server.developer();
  const phone = await open({ path: '/delete-account' });
  await button(phone, 'Sign in with email').click();
  await phone.getByLabel('Email address').fill(leaver.email);
  await button(phone, 'Send code').click();
  const code = phone.getByLabel('Sign-in code');
  await code.waitFor();
  await code.fill(server.outbox.codes(leaver.email)[0].code);

  await confirmDeletion(phone);
  expect((await leaver.get('/me')).status).toBe(401);
});
