import { MovableClock } from '@turnabout/dev';
import { expect, test } from './support';

// The page shows the clock's offset from real time, so this server starts with none.
test.override('serverOptions', ({}) => ({ adapters: { clock: new MovableClock() } }));

test('the /dev page shows a code as it arrives, copies it, and moves the clock', async ({
  server,
  open,
}) => {
  const phone = await open();
  await phone.goto(`${server.url}/dev`);
  await expect(phone.getByText('No codes yet')).toBeVisible();

  await server.anyone.post('/auth/code', { email: 'ada@example.com' });
  await phone.getByRole('button', { name: 'Copy the code for ada@example.com' }).click();
  await expect.poll(phone.clipboardText).toBe(server.outbox.codes()[0].code);

  await phone.getByRole('button', { name: '+ 2 days' }).click();
  await expect(phone.getByText('2 days ahead')).toBeVisible();
  expect(await phone.tapCount()).toBe(2);
});
