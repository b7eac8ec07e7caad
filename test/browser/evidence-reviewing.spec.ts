import { approve, reject, sendEvidence } from '../support/evidence';
import { activeSwap, listApp, toNextDay } from '../support/swaps';
import { button, expect, jpegFile, pngFile, test } from './support';

const heading = (phone, name: RegExp) => phone.getByRole('heading', { name });
const queueOf = async (owner) => (await owner.get('/me/reviews')).body.items;

/** An owner with one proof from each of "Tester 1", "Tester 2" and so on. */
async function ownerWithProofs(server, count: number, firstFiles?) {
  await toNextDay(server);
  const recipient = await server.developer();
  const recipientApp = await listApp(recipient);
  const swaps = [];
  for (let n = 1; n <= count; n += 1) {
    const requester = await server.developer({ displayName: `Tester ${n}` });
    const swap = await activeSwap(server, { requester, recipient, recipientApp });
    const files = (n === 1 && firstFiles) || [
      await (n % 2 ? pngFile : jpegFile)({ width: 360, height: 780 }),
    ];
    const images = files.map(({ buffer }) => buffer);
    swaps.push({ ...swap, evidence: await sendEvidence(requester, swap.id, { images }) });
  }
  return { owner: recipient, swaps };
}

test('twelve proofs are approved in 13 taps', async ({ server, open }) => {
  const { owner } = await ownerWithProofs(server, 12);
  const phone = await open({ as: owner, path: '/tests' });

  await button(phone, 'Review 12').click();
  for (let place = 1; place <= 12; place += 1) {
    await expect(heading(phone, new RegExp(`^Tester ${place} `))).toBeVisible();
    await button(phone, /^Approve/).click();
  }

  await expect(phone.getByText('You approved 12.')).toBeVisible();
  expect(await phone.tapCount()).toBe(13);
  await expect.poll(async () => (await owner.get('/me')).body.approvalsGiven).toBe(12);
});

test('a double tap approves one proof, and Undo takes that back unsent', async ({
  server,
  open,
}) => {
  const { owner } = await ownerWithProofs(server, 3);
  const phone = await open({ as: owner, path: '/tests' });
  await phone.clock.install();
  await phone.visit('/review');
  await expect(button(phone, 'Approve and next')).toBeEnabled();
  await button(phone, 'Approve and next').hover();

  await expect(() => phone.clock.pauseAt(Date.now() + 2000)).toPass();
  for (let taps = 0; taps < 2; taps += 1) {
    await phone.mouse.down();
    await phone.mouse.up();
    await expect(heading(phone, /^Tester 2/)).toBeVisible();
    await phone.clock.runFor(200);
  }
  await button(phone, 'Undo').dispatchEvent('click');
  await expect(heading(phone, /^Tester 1/)).toBeVisible();
  await phone.clock.resume();

  await expect(phone.getByText('1 of 3')).toBeVisible();
  await button(phone, 'Reject').click();
  await button(phone, 'Not my app').click();
  await button(phone, 'Reject evidence').click();
  await expect.poll(() => queueOf(owner)).toHaveLength(2);
  expect((await owner.get('/me')).body).toMatchObject({ reviewsGiven: 1, approvalsGiven: 0 });
});

test('reviews made offline outlive a restart, and one that is refused says so', async ({
  server,
  open,
}) => {
  const { owner, swaps } = await ownerWithProofs(server, 2);
  const phone = await open({ as: owner, path: '/review' });
  phone.allowConsole(/status of 409/);
  await expect(button(phone, 'Approve and next')).toBeEnabled();
  await phone.waitForNetworkIdle();
  await phone.context().setOffline(true);

  await button(phone, 'Approve and next').click();
  await expect(heading(phone, /^Tester 2/)).toBeVisible();
  await button(phone, 'Reject').click();
  await button(phone, 'Not my app').click();
  await button(phone, 'Reject evidence').click();
  await expect(phone.getByText(/You approved 1 and rejected 1/)).toBeVisible();
  await phone.setOffline(true);
  await phone.reload();
  await approve(owner, swaps[1].evidence);
  await phone.setOffline(false);

  await expect(phone.getByText(/Your review wasn’t saved.*already approved/)).toBeVisible();
  await expect.poll(() => queueOf(owner)).toEqual([]);
});

test('screenshots turn by swipe and arrow key, zoom on a double tap, and stay readable when tall', async ({
  server,
  open,
}) => {
  const files = [await pngFile(), await jpegFile({ height: 7000 })];
  const { owner } = await ownerWithProofs(server, 1, files);
  const phone = await open({ as: owner, path: '/review' });
  const shot = (n) => phone.getByRole('img', { name: `Screenshot ${n} of 2` });
  const widthOf = async (n) => Math.round((await shot(n).boundingBox()).width);
  await expect(button(phone, 'Approve')).toBeEnabled();
  const fitted = await widthOf(1);

  await phone.mouse.move(340, 300);
  await phone.mouse.down();
  await phone.mouse.move(40, 300, { steps: 8 });
  await phone.mouse.up();
  await expect(phone.getByText('Long image, part 1 of 5')).toBeVisible();
  expect(await widthOf(2)).toBeGreaterThan(fitted);

  await phone.keyboard.press('ArrowRight');
  await expect(phone.getByText('Long image, part 2 of 5')).toBeVisible();
  await phone.keyboard.press('ArrowLeft');
  await expect(phone.getByText('Long image, part 1 of 5')).toBeVisible();
  await button(phone, 'Previous image').click();
  await expect(shot(1)).toBeInViewport();

  await expect(async () => {
    await phone.mouse.dblclick(195, 300);
    await expect.poll(() => widthOf(1), { timeout: 3000 }).toBeGreaterThan(fitted * 2);
  }).toPass();
});

test('an unfair rejection is turned round after its tester asks for another look', async ({
  server,
  open,
}) => {
  const { owner, swaps } = await ownerWithProofs(server, 1);
  const [{ id, requester, evidence }] = swaps;
  await reject(owner, evidence);
  await toNextDay(server);
  const tester = await open({ as: requester, path: `/partnerships/${id}/day?side=mine&day=1` });
  const reviewer = await open({
    as: owner,
    path: `/partnerships/${id}/day?evidenceId=${evidence.id}`,
  });

  await button(tester, 'Ask for another look').click();
  await button(tester, 'Ask').click();
  await expect(reviewer.getByText(/Another look was asked for/)).toBeVisible();
  await expect(button(tester, /Ask for another look|Send new evidence/)).toBeHidden();
  await button(reviewer, 'Approve after all').click();
  await button(reviewer, 'Approve').click();

  await expect(tester.getByTestId('attempt-1')).toContainText('Approved');
  expect((await requester.get('/me')).body).toMatchObject({ dueDays: 1, approvedDays: 1 });
});

test('rejecting says first that the day is over, and that an obstacle is fair evidence', async ({
  server,
  open,
}) => {
  await toNextDay(server);
  const { id, requester, recipient } = await activeSwap(server);
  await sendEvidence(requester, id, { showsObstacle: true });
  await toNextDay(server);
  const phone = await open({ as: recipient, path: `/review?partnershipId=${id}` });

  await button(phone, 'Reject').click();

  await expect(phone.getByText('They can’t resubmit this day')).toBeVisible();
  await expect(phone.getByText(/what stopped them is fair evidence/)).toBeVisible();
});

test('a screenshot that does not load offers Retry, and no verdict until it has', async ({
  server,
  open,
}) => {
  const { owner } = await ownerWithProofs(server, 1);
  const phone = await open({ as: owner, path: '/tests' });
  phone.allowConsole(/ERR_FAILED/);
  await phone.route('**/screenshots/**', (route) => route.abort());

  await button(phone, 'Review 1').click();
  await expect(phone.getByText('A screenshot didn’t load')).toBeVisible();
  // Longer than the double-tap guard, which also disables the button.
  await phone.waitForTimeout(1000);
  await expect(button(phone, 'Approve')).toBeDisabled();
  await phone.unroute('**/screenshots/**');
  await button(phone, 'Retry').click();

  await expect(button(phone, 'Approve')).toBeEnabled();
});
