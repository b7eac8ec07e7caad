import { screen, waitFor } from '@testing-library/react-native';
import { readListingText } from '@turnabout/shared';
import { Share } from 'react-native';
import {
  createDeveloper,
  listApp,
  network,
  press,
  renderApp,
  restartApp,
  sendRequest,
} from '../support';
import { appsOf, GROUP } from './steps';

test('an app is unlisted and listed again from its card', async () => {
  const me = await createDeveloper();
  await listApp(me);
  renderApp('/my-apps', { as: me });

  await press('More for Fernlog');
  await press(/^Unlist/);
  await screen.findByText('Hidden from Discover.');
  expect(await appsOf(me)).toMatchObject([{ status: 'unlisted' }]);

  await press(/^List it/);
  await screen.findByText('Listed');
  expect(await appsOf(me)).toMatchObject([{ status: 'listed' }]);
});

test('listed apps come before unlisted ones', async () => {
  const me = await createDeveloper();
  const { id } = await listApp(me, { name: 'Older' });
  await me.api.updateApp({ params: { id }, body: { status: 'unlisted' } });
  await listApp(me, { name: 'Newer' });
  renderApp('/my-apps', { as: me });

  const [first] = await screen.findAllByText(/^(Older|Newer)$/);
  expect(first).toHaveTextContent('Newer');
});

test('offline, the cards stay and a change says that it failed', async () => {
  const me = await createDeveloper();
  await listApp(me);
  renderApp('/my-apps', { as: me });
  await screen.findByText('Fernlog');
  network.goOffline();
  await restartApp('/my-apps');

  await press('More for Fernlog');
  await press(/^Unlist/);
  await screen.findByText(/can’t be reached/);
  expect(screen.getByText('Listed')).toBeOnTheScreen();
});

test('deleting says which requests it cancels', async () => {
  const me = await createDeveloper();
  await sendRequest(await createDeveloper(), me);
  renderApp('/my-apps', { as: me });

  await press('More for Fernlog');
  await press('Delete');
  await screen.findByText(/This cancels 1 pending request\./);
  await press('Delete');
  await screen.findByText('Add your first app');
  expect(await appsOf(me)).toEqual([]);
});

test('deleting is blocked, with the reason, as soon as a partnership starts', async () => {
  const [me, partner] = await Promise.all([createDeveloper(), createDeveloper()]);
  const { id } = await sendRequest(me, partner);
  renderApp('/my-apps', { as: me });
  await press('More for Tide Clock');

  await partner.api.acceptRequest({ params: { id } });
  await screen.findByText('Not while it is in 1 active partnership.');
  expect(screen.getByRole('button', { name: /^Delete/ })).toBeDisabled();
});

test('Share gives a post that reads back as the listing, without what to try', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const me = await createDeveloper();
  const { packageName, testLink } = await listApp(me, {
    groupLink: GROUP,
    needs: { costsMoney: true },
    instructions: 'Use code 42',
  });
  renderApp('/my-apps', { as: me });
  await press('Share Fernlog');
  await waitFor(() => expect(share).toHaveBeenCalled());

  const { message } = share.mock.calls[0][0];
  expect(message).toMatch(/^Fernlog needs 12 testers.*costs money/s);
  expect(message).not.toContain('code 42');
  expect(readListingText(message)).toEqual({ packageName, testLink, groupLink: GROUP });
});
