import { sendEvidence } from '../support/evidence';
import { activeSwap, pendingRequest, toNextDay } from '../support/swaps';
import { button, expect, test } from './support';

/** A phone whose calls and frames, after `stall`, neither fail nor are ever answered. */
async function stallablePhone({ server, open }, path: (swapId: string) => string) {
  await toNextDay(server);
  const { id, requester, recipient } = await activeSwap(server);
  await sendEvidence(requester, id);
  await pendingRequest(server, { recipient });

  let isStalled = false;
  const phone = await open({ as: recipient });
  await phone.route(
    ({ pathname }) => !pathname.startsWith('/web/'),
    (route) => (isStalled ? undefined : route.continue()),
  );
  await phone.routeWebSocket(/\/ws/, (socket) => {
    const far = socket.connectToServer();
    socket.onMessage((frame) => isStalled || far.send(frame));
  });
  await phone.visit(path(id));
  return { phone, stall: () => (isStalled = true) };
}

test('a message shows as it is sent', async ({ server, open }) => {
  const { phone, stall } = await stallablePhone({ server, open }, (id) => `/chat/${id}`);
  await expect(phone.getByText('The swap started')).toBeVisible();
  stall();
  await phone.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await button(phone, 'Send').click();
  await expect(phone.getByTestId('message')).toContainText('Hello');
});

test('an approval shows as it is tapped', async ({ server, open }) => {
  const { phone, stall } = await stallablePhone({ server, open }, () => '/review');

  await expect(button(phone, 'Approve')).toBeEnabled();
  stall();
  await button(phone, 'Approve').click();
  await expect(button(phone, 'Done')).toBeVisible();
});

test('an accept shows as it is tapped', async ({ server, open }) => {
  const { phone, stall } = await stallablePhone({ server, open }, () => '/requests');
  await expect(button(phone, /^Accept/)).toBeVisible();
  stall();
  await button(phone, /^Accept/).click();
  await expect(phone.getByText('Accepted · waiting to send')).toBeVisible();
});

test('a list seen before shows on a cold start', async ({ server, open }) => {
  const { phone, stall } = await stallablePhone({ server, open }, () => '/tests');
  await expect(phone.getByTestId('swap')).toBeVisible();
  await expect
    .poll(() => phone.evaluate(() => Object.keys(localStorage).join()))
    .toContain('active');
  stall();
  await phone.reload();
  await expect(phone.getByTestId('swap')).toContainText('Day 1 of 14');
});
