import { OBSTACLES } from '@turnabout/shared';
import { approve, sendEvidence } from '../support/evidence';
import { activeSwap, listApp, toNextDay } from '../support/swaps';
import { button, expect, pngFile, test, type Phone } from './support';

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
  await expect(tester.getByText('Show what stops you')).toBeVisible();

  await tester.visit(`/partnerships/${id}`);
  await button(tester, 'It’s installed').click();
  await expect(owner.getByText(/Add their Play country/)).toHaveCount(0);
});

async function sendScreenshot(phone: Phone) {
  await phone.pickFiles(button(phone, 'Add screenshots'), [await pngFile()]);
  await button(phone, 'Send evidence').click();
  await expect(phone.getByTestId('today')).toContainText('All done');
}

const getTesterCount = async ({ recipient, recipientApp }) =>
  (await recipient.get(`/apps/${recipientApp.id}/readiness`)).body.testerCount;

test.for([
  ['cannot install', 'obstacle', { cause: OBSTACLES[0] }],
  ['is waiting to be added', 'play-email', undefined],
])(
  'daily evidence from a partner who %s does not count them as a tester',
  async ([, action, body], { server, open }) => {
    await toNextDay(server);
    const swap = await activeSwap(server);
    await swap.requester.patch('/me', { playEmail: 'ada@gmail.com' });
    await swap.requester.post(`/partnerships/${swap.id}/${action}`, body);
    const phone = await open({ as: swap.requester, path: '/tests' });

    await button(phone, 'Test 1 app').click();
    await expect(phone.getByText('Show what stops you')).toBeVisible();
    await sendScreenshot(phone);

    expect(await getTesterCount(swap)).toBe(0);
  },
);

test('a tester clears an obstacle from the evidence form', async ({ server, open }) => {
  await toNextDay(server);
  const swap = await activeSwap(server);
  await swap.requester.post(`/partnerships/${swap.id}/obstacle`, { cause: OBSTACLES[0] });
  const phone = await open({ as: swap.requester, path: `/submit?ids=${swap.id}` });

  await button(phone, 'It’s installed now').click();

  await expect(phone.getByText(/^What to try/).first()).toBeVisible();
  expect(await getTesterCount(swap)).toBe(1);
});

test.for([
  ['google_group', 'Next: confirm that you joined and opted in'],
  ['email_list', 'Next: confirm that you opted in'],
])(
  'a tester with approved evidence is asked to confirm the skipped steps of %s',
  async ([admission, expectedLabel], { server, open }) => {
    const recipient = await server.developer();
    const recipientApp = await listApp(recipient, {
      admission,
      groupLink: 'https://groups.google.com/g/fernlog-testers',
    });
    const { id, requester } = await activeSwap(server, { recipient, recipientApp });
    await approve(recipient, await sendEvidence(requester, id));

    const phone = await open({ as: requester, path: '/tests' });

    await expect(phone.getByText(expectedLabel)).toBeVisible();
  },
);
