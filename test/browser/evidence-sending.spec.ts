import sharp from 'sharp';
import { reject, sendEvidence } from '../support/evidence';
import { activeSwap, listApp, toNextDay } from '../support/swaps';
import { button, expect, jpegFile, pngFile, test } from './support';

const addShots = (phone, files) => phone.pickFiles(button(phone, 'Add screenshots'), files);
const historyOf = async ({ id, requester }) =>
  (await requester.get(`/partnerships/${id}/evidence`)).body.items;

test.beforeEach(({ server }) => toNextDay(server));

test('Submit evidence', async ({ server, open }) => {
  const swap = await activeSwap(server);
  await swap.requester.post(`/partnerships/${swap.id}/opt-in`);
  const phone = await open({ as: swap.requester, path: `/partnerships/${swap.id}` });

  await button(phone, /Submit today.s evidence/).click();
  await expect(button(phone, 'Send evidence')).toBeDisabled();
  await addShots(phone, [await pngFile(), await jpegFile()]);
  await phone.getByLabel('Note (optional)').fill('The widget works offline.');
  await button(phone, 'Send evidence').click();

  await button(phone, 'Day 1, submitted').click();
  await expect(phone.getByText('The widget works offline.')).toBeVisible();
  await button(phone, 'Open screenshot 2').click();
  await expect(phone.getByRole('img', { name: 'Screenshot 2 of 2' })).toBeInViewport();
  const { items } = (await swap.recipient.get('/notifications')).body;
  expect(items[0]).toMatchObject({ type: 'evidence_submitted', partnershipId: swap.id });
});

test('Reject and resubmit', async ({ server, open }) => {
  const swap = await activeSwap(server);
  await sendEvidence(swap.requester, swap.id, { images: [(await pngFile()).buffer] });
  const tester = await open({ as: swap.requester, path: `/partnerships/${swap.id}` });
  const owner = await open({ as: swap.recipient, path: '/review' });

  await button(owner, 'Reject').click();
  await button(owner, 'Reject evidence').click();
  await expect(owner.getByText('Say why, so that your partner can put it right.')).toBeVisible();
  await button(owner, 'Not my app').click();
  await button(owner, 'Reject evidence').click();

  await button(tester, 'Day 1, rejected').click();
  await button(tester, 'Send new evidence').click();
  await expect(tester.getByText('Your last try was rejected')).toBeVisible();
  await expect(tester.getByText('These screenshots don’t show my app.').last()).toBeVisible();
  await addShots(tester, [await jpegFile()]);
  await button(tester, 'Send evidence').click();

  await expect(tester.getByTestId('attempt-2')).toContainText('Submitted');
  await expect(tester.getByTestId('attempt-1')).toContainText('Rejected');
  await button(tester, 'Back').click();
  await expect(button(tester, 'Day 1, submitted')).toBeVisible();
  await expect(owner.getByText(/Sent again after you said/)).toBeVisible();
});

test('twelve proofs are sent in two taps each', async ({ server, open }) => {
  const requester = await server.developer();
  const requesterApp = await listApp(requester);
  const swaps = [];
  while (swaps.length < 12) swaps.push(await activeSwap(server, { requester, requesterApp }));
  const phone = await open({ as: requester, path: '/tests' });

  await button(phone, 'Test 12 apps').click();
  for (let place = 1; place <= 12; place += 1) {
    await expect(phone.getByText(`App ${place} of 12`)).toBeVisible();
    await addShots(phone, [await (place % 2 ? pngFile : jpegFile)({ width: 360, height: 780 })]);
    await button(phone, place < 12 ? 'Send and next' : 'Send evidence').click();
  }

  await expect(phone.getByRole('heading', { name: 'My Tests' })).toBeVisible();
  expect(await phone.tapCount()).toBe(1 + 12 * 2);
  for (const swap of swaps) expect(await historyOf(swap)).toMatchObject([{ state: 'submitted' }]);
});

test('large pictures are shrunk on the device, upright and see-through as before', async ({
  server,
  open,
}) => {
  const swap = await activeSwap(server);
  const phone = await open({ as: swap.requester, path: `/submit?ids=${swap.id}` });
  const sideways = await jpegFile({ width: 3000, height: 1500 });
  const clear = { width: 1440, height: 3200, channels: 4, background: '#0000' };

  await addShots(phone, [
    {
      ...sideways,
      buffer: await sharp(sideways.buffer).withMetadata({ orientation: 6 }).toBuffer(),
    },
    {
      name: 'clear.png',
      mimeType: 'image/png',
      buffer: await sharp({ create: clear }).png().toBuffer(),
    },
  ]);
  await expect(phone.getByRole('img', { name: 'Screenshot 1' })).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
  await button(phone, 'Send evidence').click();
  await expect(phone.getByText(/Day 1 evidence sent/)).toBeVisible();

  const [{ screenshots }] = await historyOf(swap);
  expect(screenshots).toMatchObject([
    { width: 1080, height: 2160 },
    { width: 1080, height: 2400 },
  ]);
  const { channels } = await sharp((await swap.requester.get(screenshots[1].url)).body).stats();
  expect(channels[0].min).toBe(255);
});

test('a bad file is named with its cause, and the good ones stay', async ({ server, open }) => {
  const swap = await activeSwap(server);
  const phone = await open({ as: swap.requester, path: `/submit?ids=${swap.id}` });
  phone.allowConsole(/status of 400/);
  const good = await pngFile();

  await addShots(phone, [
    good,
    { ...good, name: 'notes.png', buffer: Buffer.from('%PDF-1.7') },
    { ...good, name: 'nothing.png', buffer: Buffer.alloc(0) },
    good,
  ]);
  await expect(phone.getByText(/“notes.png” .* not a JPEG, PNG or WebP/)).toBeVisible();
  await expect(phone.getByText('“nothing.png” is empty.')).toBeVisible();
  await expect(phone.getByText('You chose 4, and there was room for only 3.')).toBeVisible();

  await addShots(phone, [{ ...good, buffer: good.buffer.subarray(0, good.buffer.length / 2) }]);
  await expect(button(phone, 'Remove screenshot 2')).toBeVisible();
  await button(phone, 'Send evidence').click();
  await expect(phone.getByText(/The second file is damaged or cut off/)).toBeVisible();
  await button(phone, 'Remove screenshot 2').click();
  await button(phone, 'Send evidence').click();
  await expect(phone.getByText(/Day 1 evidence sent/)).toBeVisible();
});

test('Cancel and a lost connection keep everything, and nothing goes until Retry', async ({
  server,
  open,
}) => {
  const swap = await activeSwap(server);
  const phone = await open({ as: swap.requester, path: `/submit?ids=${swap.id}` });
  await addShots(phone, [await pngFile(), await jpegFile()]);
  await phone.getByLabel('Note (optional)').fill('Kept.');

  const devtools = await phone.context().newCDPSession(phone);
  const limitUploads = (uploadThroughput) =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUploads(2000);
  await button(phone, 'Send evidence').click();
  await expect(phone.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
  await button(phone, 'Cancel').click();
  await limitUploads(-1);
  await devtools.detach();

  await phone.setOffline(true);
  await button(phone, 'Send evidence').click();
  await expect(button(phone, 'Retry')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.getByText('Sending needs a connection.')).toBeHidden();
  expect(await historyOf(swap)).toEqual([]);

  await button(phone, 'Retry').click();
  await expect(phone.getByText(/Day 1 evidence sent/)).toBeVisible();
  expect(await historyOf(swap)).toMatchObject([{ note: 'Kept.', screenshots: [{}, {}] }]);
});

test('a form left open past midnight says so before it sends', async ({ server, open }) => {
  const swap = await activeSwap(server);
  const path = `/submit?ids=${swap.id}`;
  const phone = await open({ as: swap.requester, path, timeZone: 'Asia/Kolkata' });
  phone.allowConsole(/status of 40[19]/);
  await expect(phone.getByText(/Day 1 ends at 5:30\sam/)).toBeVisible();
  await addShots(phone, [await pngFile()]);
  await expect(button(phone, 'Send evidence')).toBeEnabled();

  await toNextDay(server);
  await button(phone, 'Send evidence').click();
  await expect(phone.getByRole('heading', { name: 'The day has changed' })).toBeVisible();
  expect(await historyOf(swap)).toEqual([]);
  await button(phone, 'Send for day 2').click();

  await expect(phone.getByText(/Day 2 evidence sent/)).toBeVisible();
  expect(await historyOf(swap)).toMatchObject([{ dayNumber: 2 }]);
});

test('a reused screenshot warns its sender first, and then its reviewer', async ({
  server,
  open,
}) => {
  const swap = await activeSwap(server);
  const file = await pngFile();
  await reject(
    swap.recipient,
    await sendEvidence(swap.requester, swap.id, { images: [file.buffer] }),
  );
  await toNextDay(server);
  const tester = await open({ as: swap.requester, path: `/submit?ids=${swap.id}` });
  tester.allowConsole(/status of 409/);

  await addShots(tester, [{ ...file, name: 'renamed.png' }]);
  await button(tester, 'Send evidence').click();
  await expect(tester.getByText('Same image as day 1')).toBeVisible();
  expect(await historyOf(swap)).toHaveLength(1);
  await button(tester, 'Send anyway').click();

  const owner = await open({ as: swap.recipient, path: '/review' });
  await expect(owner.getByText('Same image as day 1')).toBeVisible();
  await button(owner, 'Compare').click();
  await expect(owner.getByRole('img', { name: 'Screenshot from day 1' })).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
});
