import { act, screen, waitFor } from '@testing-library/react-native';
import { REVIEW_WINDOW_MS } from '@turnabout/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import { useConnectionFacts } from '@/api/connection';
import { Picture } from '@/components/atoms';
import { DOUBLE_TAP_GUARD_MS } from '@/components/organisms/review/VerdictButtons';
import {
  createDeveloper,
  findHeading,
  network,
  press,
  renderApp,
  restartApp,
  setAppState,
  setDeviceClockOffset,
  startSwap,
} from '../support';
import { picture } from './gallery';

let me, first, second;

const proofFrom = async (name: string) => {
  const tester = await createDeveloper(name);
  const { id } = await startSwap(me, tester);
  return tester.api.submitEvidence({ params: { id }, body: {}, files: [picture()] });
};

beforeEach(async () => {
  me = await createDeveloper();
  first = await proofFrom('Dewi Lestari');
  second = await proofFrom('Imani Okoro');
  renderApp('/review', { as: me });
  await findHeading(/Dewi Lestari/);
});

const getPicture = (url: string) =>
  screen.UNSAFE_getAllByType(Picture).find(({ props }) => props.uri.endsWith(url));
const drawn = (url: string) => getPicture(url)?.props;
const approveButton = () => screen.getByRole('button', { name: /^Approve/ });

it('draws the thumbnail, the full pixels and the next proof, each with the token', () => {
  const authorization = `Bearer ${me.tokens.accessToken}`;
  expect(drawn(first.screenshots[0].thumbnailUrl)).toMatchObject({ authorization });
  expect(drawn(first.imageUrls[0])).toMatchObject({ authorization, allowDownscaling: false });
  expect(drawn(second.imageUrls[0])).toMatchObject({ authorization });
});

it('tries a failed screenshot with a new token, then offers Retry and no verdict', async () => {
  const before = drawn(first.imageUrls[0]);
  act(() => before.onError());
  await waitFor(() => expect(network.calls).toContain('POST /auth/refresh'));
  await waitFor(() => {
    act(() => drawn(first.imageUrls[0]).onError());
    expect(screen.getByText('A screenshot didn’t load')).toBeOnTheScreen();
  });
  await act(() => sleep(DOUBLE_TAP_GUARD_MS));
  expect(approveButton()).toBeDisabled();
});

it('loads a failed thumbnail again on reconnection', async () => {
  const getThumbnail = () => getPicture(first.screenshots[0].thumbnailUrl);
  network.goOffline();
  await waitFor(() => expect(useConnectionFacts.getState().isReachable).toBe(false));
  const failedThumbnail = getThumbnail();
  await act(async () => failedThumbnail.props.onError());

  network.goOnline();

  await waitFor(() => expect(getThumbnail() === failedThumbnail).toBe(false));
});

it('sends an approval after the app was closed while it could still be undone', async () => {
  act(() => drawn(first.imageUrls[0]).onLoad());
  await press(/^Approve/);
  await screen.findByRole('button', { name: 'Undo' });

  await restartApp('/review');

  await findHeading(/Imani Okoro/);
  await waitFor(async () => {
    const { items } = await me.api.listProofsToReview({ query: {} });
    expect(items).toMatchObject([{ id: second.id }]);
  });
});

it('drops, on return from the background, what has approved itself meanwhile', async () => {
  network.goOffline();
  setDeviceClockOffset(2 * REVIEW_WINDOW_MS);
  setAppState('active');
  await waitFor(() => expect(screen.getByText('Nothing to review')).toBeOnTheScreen());
});
