import { reject, sendEvidence } from '../support/evidence';
import { activeSwap, listApp, toNextDay } from '../support/swaps';
import { button, expect, pngFile, shown, test, type Phone } from './support';

test.beforeEach(({ server }) => toNextDay(server));

/** Holds requests that match `urlPattern` until the returned function is called. */
async function pauseRequests(phone: Phone, urlPattern: RegExp) {
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await phone.context().route(urlPattern, (route) => resumed.then(() => route.continue()));
  return resume;
}

const EVIDENCE_LIST_URL = /\/partnerships\/[^/]+\/evidence/;

test('a dropped GET is retried before any error is shown', async ({ server, open }) => {
  const { requester } = await activeSwap(server);
  const phone = await open({ as: requester, path: '/settings' });
  phone.allowConsole(/ERR_FAILED/);
  await phone.waitForNetworkIdle();
  // The reachability probe would also refetch a failed query.
  await pauseRequests(phone, /\/meta$/);
  await phone.route(/\/me\/blocks/, (route) => route.abort(), { times: 1 });

  await button(phone, 'Blocked developers').click();

  await expect(shown(phone, 'You haven’t blocked anyone')).toBeVisible();
});

test('a rejected day can be resubmitted while the cached evidence is stale', async ({
  server,
  open,
}) => {
  const { id, requester, recipient } = await activeSwap(server);
  const evidence = await sendEvidence(requester, id);
  const phone = await open({ as: requester, path: `/partnerships/${id}` });
  await button(phone, 'See today’s evidence').click();
  await expect(phone.getByTestId('attempt-1')).toContainText('Submitted');
  await button(phone, 'Back').click();
  await pauseRequests(phone, EVIDENCE_LIST_URL);

  await reject(recipient, evidence);
  await button(phone, 'Submit today’s evidence').click();

  await expect(button(phone, 'Add screenshots')).toBeVisible();
});

test('a day that is missing from the cached evidence shows as loading', async ({
  server,
  open,
}) => {
  const { id, requester, recipient } = await activeSwap(server);
  await sendEvidence(requester, id);
  const phone = await open({ as: requester, path: `/partnerships/${id}` });
  await button(phone, 'See today’s evidence').click();
  await expect(phone.getByTestId('attempt-1')).toBeVisible();
  await button(phone, 'Back').click();
  const resumeRequests = await pauseRequests(phone, EVIDENCE_LIST_URL);

  await sendEvidence(recipient, id, { note: 'The widget works.' });
  await button(
    phone.getByRole('group', { name: 'Your partner’s days' }),
    'Day 1, submitted',
  ).click();

  await expect(phone.getByLabel('Loading').visible()).toBeVisible();
  resumeRequests();
  await expect(shown(phone, 'The widget works.')).toBeVisible();
});

test('a review opened ahead of the queue’s refetch shows as loading', async ({ server, open }) => {
  const { id, requester, recipient } = await activeSwap(server);
  const phone = await open({ as: recipient, path: '/tests' });
  await phone.waitForNetworkIdle();
  await button(phone, /^Activity/).click();
  const resumeRequests = await pauseRequests(phone, /\/me\/reviews/);

  await sendEvidence(requester, id);
  await shown(phone, /sent day 1 evidence$/).click();

  await expect(phone.getByLabel('Loading').visible()).toBeVisible();
  resumeRequests();
  await expect(button(phone, 'Approve')).toBeVisible();
});

test('a screenshot that failed offline loads after reconnecting', async ({ server, open }) => {
  const { id, requester, recipient } = await activeSwap(server);
  await sendEvidence(requester, id, { images: [(await pngFile()).buffer] });
  const phone = await open({ as: recipient, path: '/tests' });
  await expect(button(phone, 'Review 1')).toBeVisible();
  await phone.waitForNetworkIdle();
  await phone.setOffline(true);
  await button(phone, 'Review 1').click();
  await expect(phone.getByText('A screenshot didn’t load')).toBeVisible();

  await phone.setOffline(false);

  await expect(button(phone, 'Approve')).toBeEnabled();
  await expect(phone.getByText('A screenshot didn’t load')).toBeHidden();
});

test('opting in does not wait for the partnership lists to refetch', async ({ server, open }) => {
  const recipient = await server.developer();
  const recipientApp = await listApp(recipient, { groupLink: 'https://groups.google.com/g/fern' });
  const { id, requester } = await activeSwap(server, { recipient, recipientApp });
  await requester.post(`/partnerships/${id}/join-group`);
  const phone = await open({ as: requester, path: '/tests' });
  await phone.getByTestId('swap').click();
  await pauseRequests(phone, /\/partnerships\?status=/);
  const failedUrls = [];
  phone.on('requestfailed', (request) => failedUrls.push(request.url()));

  await button(phone, 'I opted in, and I’ll stay').click();

  await expect(button(phone, 'I installed it')).toBeVisible();
  expect(
    failedUrls.filter((url) => url.includes('status=')),
    'timed-out list requests',
  ).toEqual([]);
});
