import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@turnabout/shared';
import * as Picker from 'expo-image-picker';
import { openSettings, openURL } from 'expo-linking';
import {
  createDeveloper,
  currentRoute,
  fill,
  findHeading,
  network,
  press,
  renderApp,
  restartApp,
  setAppState,
  setDeviceClockOffset,
  startSwap,
  stored,
  storedKeys,
} from '../support';
import { picture } from './gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
  openURL: jest.fn(),
}));

const chosen = { canceled: false, assets: [picture()] };
let me, swap;

beforeEach(async () => {
  Picker.getPendingResultAsync.mockResolvedValue(null);
  Picker.launchImageLibraryAsync.mockResolvedValue(chosen);
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  me = await createDeveloper();
  swap = await startSwap(me, await createDeveloper('Imani Okoro'));
  renderApp(`/submit?ids=${swap.id}`, { as: me });
  await findHeading('Day 1 evidence');
});

const sent = async () => (await me.api.listEvidence({ params: { id: swap.id }, query: {} })).items;
const findPreview = () => screen.findByRole('button', { name: 'Remove screenshot 1' });
const savedDrafts = () => storedKeys('draft:');

it('sends the chosen screenshots and the note, and keeps no draft', async () => {
  await press('Add screenshots');
  await findPreview();
  Picker.launchImageLibraryAsync.mockResolvedValue({ assets: [picture('icon.png')] });
  await press('Add screenshots');
  await screen.findByText('2 of 3');
  await fill('Note (optional)', 'Works offline.');
  await press('Send evidence');

  await screen.findByText('Day 1 evidence sent for Tide Clock.');
  expect(Picker.launchImageLibraryAsync.mock.calls).toMatchObject([
    [{ selectionLimit: 3 }],
    [{ selectionLimit: 2 }],
  ]);
  expect(await sent()).toMatchObject([{ note: 'Works offline.', screenshots: [{}, {}] }]);
  await waitFor(() => expect(currentRoute()).toBe('/'));
  expect(savedDrafts()).toEqual([]);
});

it('explains a denied gallery, links to settings, and still offers the picker', async () => {
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Add screenshots');
  await screen.findByText(/so that you can choose the screenshots/);

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Choose screenshots');
  await findPreview();
  expect(screen.getAllByRole('button', { name: /^Remove screenshot/ })).toHaveLength(1);
});

it('learns that an upload arrived although its reply was lost', async () => {
  await press('Add screenshots');
  await findPreview();
  network.loseNextReply(/^POST .*evidence$/);
  await press('Send evidence');
  await waitFor(async () => expect(await sent()).toHaveLength(1));

  await screen.findByText('Day 1 evidence sent for Tide Clock.');
  expect(await sent()).toHaveLength(1);
});

it('retries under the clientId of its first try, after a restart too', async () => {
  await press('Add screenshots');
  await findPreview();
  network.goOffline();
  await press('Send evidence');
  await screen.findByRole('button', { name: 'Retry' });
  const { clientId } = JSON.parse(stored.get(savedDrafts().find((key) => key.endsWith(swap.id))));

  network.goOnline();
  await restartApp(`/submit?ids=${swap.id}`);
  await press('Send evidence');

  await waitFor(async () => expect(await sent()).toMatchObject([{ clientId }]));
});

it('sends nothing while the note is too long', async () => {
  await press('Add screenshots');
  await fill('Note (optional)', 'x'.repeat(501));
  await press('Send evidence');
  await screen.findByText(/Too long by 1/);
  expect(network.calls).not.toContain(`POST /partnerships/${swap.id}/evidence`);
});

it('asks before a half-filled form is left', async () => {
  await fill('Note (optional)', 'Half a thought');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(savedDrafts()).toEqual([]));
});

it.each([
  ['the choice', () => Promise.resolve(chosen), '1 of 3'],
  ['nothing', () => Promise.resolve(null), '0 of 3'],
  ['an error', () => Promise.resolve({ code: 'ERR_FAILED', message: 'Failed' }), '0 of 3'],
])(
  'comes back to the form when Android closed the app behind the picker and kept %s',
  async (_kept, answer, count) => {
    Picker.launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));
    await fill('Note (optional)', 'Typed before the picker.');
    await press('Add screenshots');
    await waitFor(() => expect(Picker.launchImageLibraryAsync).toHaveBeenCalled());
    Picker.getPendingResultAsync.mockImplementationOnce(answer);

    await restartApp('/');

    await screen.findByDisplayValue('Typed before the picker.');
    await waitFor(() => expect(savedDrafts()).toHaveLength(1));
    await waitFor(() => expect(screen.getByText(count)).toBeOnTheScreen());
  },
);

it('finds, on return from the background, that the day has ended', async () => {
  await press('Add screenshots');
  await findPreview();
  // Any reply would set the app's clock back to the server's.
  network.goOffline();
  setAppState('background');
  setDeviceClockOffset(DAY_MS);
  setAppState('active');
  await screen.findByText('Day 1 has ended');
  await press('Send evidence');
  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'The day has changed' })).toBeOnTheScreen(),
  );
});

it('offers to copy the link when nothing can open the partner’s app', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  await press('Open Tide Clock');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen());
  expect(openURL).toHaveBeenCalledWith(swap.partnerApp.testLink);
});
