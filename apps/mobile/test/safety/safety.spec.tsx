import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  createDeveloper,
  fill,
  findHeading,
  network,
  press,
  renderApp,
  restartApp,
  startSwap,
  stored,
} from '../support';
import { picture } from '../evidence/gallery';

let me, imani, swap;

beforeEach(async () => {
  [me, imani] = [await createDeveloper(), await createDeveloper('Imani Okoro')];
  swap = await startSwap(me, imani);
});

const choose = async (item: string) => {
  await press('More');
  await press(item);
};

describe('a report', () => {
  beforeEach(async () => {
    renderApp(`/partnerships/${swap.id}`, { as: me });
    await choose('Report partner');
  });

  it('needs a ground, and words when it is none of the usual ones', async () => {
    await press('Send report');
    await screen.findByText('Choose what is wrong.');
    await press('Something else', 'radio');
    await press('Send report');
    await screen.findByText('Say what happened.');
    expect(network.calls).not.toContain('POST /reports');
  });

  it('keeps its words through a failure and a closed sheet, and blocks nobody unasked', async () => {
    await press('Harassment or abuse', 'radio');
    await fill(/^What happened/, 'Threats');
    network.goOffline();
    await press('Send report');
    await screen.findByText(/can’t be reached/);
    await press('Close');

    network.goOnline();
    await choose('Report partner');
    await waitFor(() => expect(screen.getByDisplayValue('Threats')).toBeOnTheScreen());
    await press('Send report');
    await findHeading('Block Imani Okoro too?');
    await press('Not now');
    expect((await me.api.listBlocked({ query: {} })).items).toEqual([]);
  });
});

it('drops a deleted partner’s saved words and pictures at the next start, unopened', async () => {
  const isSaved = (text: string) => [...stored.values()].some((value) => value.includes(text));
  const proof = await imani.api.submitEvidence({
    params: { id: swap.id },
    body: { note: 'A private note' },
    files: [picture()],
  });
  renderApp(`/partnerships/${swap.id}/day?evidenceId=${proof.id}`, { as: me });
  await screen.findByText('A private note');
  await waitFor(() => expect(isSaved('A private note')).toBe(true));

  network.goOffline();
  await imani.api.deleteMe();
  await restartApp('/settings');
  await findHeading('Settings');
  const clearPictures = jest.spyOn(Image, 'clearDiskCache').mockClear();
  network.goOnline();

  await waitFor(() => expect(['A private note', 'Imani'].filter(isSaved)).toEqual([]));
  expect(clearPictures).toHaveBeenCalled();
});
