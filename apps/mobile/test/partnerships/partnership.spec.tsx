import { screen, waitFor } from '@testing-library/react-native';
import {
  createDeveloper,
  fill,
  findHeading,
  network,
  press,
  renderApp,
  restartApp,
  sendRequest,
  startSwap,
} from '../support';

const openSwap = async (prepare = async (_world) => undefined) => {
  const [me, partner] = [await createDeveloper(), await createDeveloper('Imani Okoro')];
  const swap = await startSwap(me, partner);
  await prepare({ me, partner, swap });
  renderApp(`/partnerships/${swap.id}`, { as: me });
  await findHeading('Day 1 of 14');
  return { asPartnerSeesIt: () => partner.api.getPartnership({ params: { id: swap.id } }) };
};

it('shows both sides’ days and the notice, and says why there is nothing to review', async () => {
  await openSwap();

  expect(screen.getAllByLabelText(/^Day \d+, /)).toHaveLength(28);
  expect(screen.getByText(/do not guarantee production access/)).toBeOnTheScreen();
  await screen.findByText('Nothing is waiting for your review.');
  expect(screen.getByRole('button', { name: 'Review partner evidence' })).toBeDisabled();
});

it('warns before leaving, and keeps the reason when the call fails', async () => {
  const { asPartnerSeesIt } = await openSwap();
  await press('More');
  await press('Leave partnership');
  await screen.findByText(/will see this as “left early”/);
  await fill('Reason (optional)', 'My phone broke.');

  network.goOffline();
  await press('Leave');
  await screen.findByText(/can’t be reached/);
  network.goOnline();
  await press('Leave');

  await screen.findByText('You left on day 1');
  expect(await asPartnerSeesIt()).toMatchObject({ status: 'ended', endReason: 'My phone broke.' });
  expect(screen.queryByText('Submit today’s evidence')).toBeNull();
});

it('shares nothing until the Play email is an address', async () => {
  const { asPartnerSeesIt } = await openSwap();
  await press('Share my Play email');
  await fill('Play email', 'noor at gmail');
  await press('Save and share');

  await screen.findByText(/Enter an email address/);
  expect((await asPartnerSeesIt()).partnerProgress.playEmail).toBeNull();
});

it('shares a saved Play email in one tap, and can take it back', async () => {
  const { asPartnerSeesIt } = await openSwap(({ me }) =>
    me.api.updateMe({ body: { playEmail: 'Noor@gmail.com' } }),
  );
  await press('Share my Play email');
  await screen.findByRole('button', { name: 'Send a screenshot' });
  expect((await asPartnerSeesIt()).partnerProgress.playEmail).toBe('Noor@gmail.com');

  await press('More');
  await press(/Stop sharing my Play email/);
  await screen.findByRole('button', { name: 'Share my Play email' });
  expect((await asPartnerSeesIt()).partnerProgress.playEmail).toBeNull();
});

it('leads through a Google Group, opting in and installing', async () => {
  const { asPartnerSeesIt } = await openSwap(({ partner, swap }) =>
    partner.api.updateApp({
      params: { id: swap.partnerApp.id },
      body: { admission: 'google_group', groupLink: 'https://groups.google.com/g/tide' },
    }),
  );
  for (const step of ['I joined', 'I opted in, and I’ll stay', 'I installed it']) await press(step);
  await screen.findByText(/^You promised to stay opted in/);

  await waitFor(() => expect(screen.queryByText('Install the app')).toBeNull());
  expect((await asPartnerSeesIt()).partnerProgress.installedAt).not.toBeNull();
});

it('says so when a step could not be saved', async () => {
  await openSwap();
  network.goOffline();
  await press('I’ve already opted in');

  await screen.findByText(/can’t be reached/);
  expect(screen.queryByText(/Opted in since/)).toBeNull();
});

it('sends a link to a request on to Requests, and shows a stranger nothing', async () => {
  const me = await createDeveloper();
  const { id } = await sendRequest(await createDeveloper('Imani Okoro'), me);
  renderApp(`/partnerships/${id}`, { as: me });
  await screen.findByRole('button', { name: 'Open Requests' });

  await restartApp(`/partnerships/${id}`, { as: await createDeveloper('Luka B.') });
  await waitFor(() => expect(screen.getByText('No such partnership')).toBeOnTheScreen());
});
