import { activeSwap, toNextDay } from '../support/swaps';
import { button, expect, test } from './support';

test('a tester shares a Play email, is added with two others, opts in and installs', async ({
  server,
  open,
}) => {
  await toNextDay(server);
  const { id, requester, recipient, recipientApp } = await activeSwap(server);
  for (const playEmail of ['ben@gmail.com', 'cho@gmail.com']) {
    const other = await activeSwap(server, { recipient, recipientApp });
    await other.requester.patch('/me', { playEmail });
    await other.requester.post(`/partnerships/${other.id}/play-email`);
  }
  const owner = await open({ as: recipient, path: '/tests' });
  const tester = await open({ as: requester, path: '/tests' });
  await expect(button(owner, 'Add 2 testers')).toBeVisible();

  await tester.getByText('Next: share your Play email').click();
  await button(tester, 'Share my Play email').click();
  await tester.getByRole('textbox', { name: 'Play email' }).fill(' Ada.L@googlemail.com ');
  await button(tester, 'Save and share').click();
  await expect(tester.getByText('Waiting to be added', { exact: true })).toBeVisible();

  await button(owner, 'Add 3 testers').click();
  await button(owner, 'Copy 3 emails').click();
  await expect.poll(owner.clipboardText).toBe('Ada.L@googlemail.com, ben@gmail.com, cho@gmail.com');
  await button(owner, 'Mark 3 as added').click();
  await expect(owner.getByRole('dialog')).toHaveCount(0);

  await button(tester, 'I opted in, and I’ll stay').click();
  await button(tester, 'I installed it').click();
  await expect(tester.getByRole('list', { name: 'Getting into the test' })).toHaveCount(0);
  await owner.visit(`/partnerships/${id}`);
  await expect(owner.getByText(/^Opted in since/)).toBeVisible();
});

test('“I can’t install” tells the owner the cause, and offers to send a shot of it', async ({
  server,
  open,
}) => {
  await toNextDay(server);
  const { id, requester, recipient } = await activeSwap(server);
  const owner = await open({ as: recipient, path: `/partnerships/${id}` });
  const tester = await open({ as: requester, path: `/partnerships/${id}` });

  await button(tester, 'I can’t install').click();
  await button(tester, /^Not offered in this country/).click();
  await button(tester, 'Tell my partner').click();
  await expect(owner.getByText(/Add their Play country to the closed track/)).toBeVisible();
  await button(tester.getByRole('dialog'), 'Send a screenshot').click();
  await tester.waitForURL(({ search }) => search === `?ids=${id}&obstacle=1`);

  await tester.visit(`/partnerships/${id}`);
  await button(tester, 'It’s installed').click();
  await expect(owner.getByText(/Add their Play country/)).toHaveCount(0);
});
