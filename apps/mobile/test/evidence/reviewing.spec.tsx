import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { REVIEW_WINDOW_MS } from '@turnabout/shared';
import { Picture } from '@/components/atoms';
import {
  createDeveloper,
  findHeading,
  network,
  renderApp,
  restartApp,
  setAppState,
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

const drawn = (address: string) =>
  screen.UNSAFE_getAllByType(Picture).find(({ props }) => props.uri.endsWith(address))?.props;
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
  await waitFor(() => expect(approveButton()).toBeDisabled());
});

it('sends an approval after the app was closed while it could still be undone', async () => {
  act(() => drawn(first.imageUrls[0]).onLoad());
  await waitFor(() => {
    fireEvent.press(approveButton());
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  await restartApp('/review');

  await findHeading(/Imani Okoro/);
  await waitFor(async () => {
    const { items } = await me.api.listProofsToReview({ query: {} });
    expect(items).toMatchObject([{ id: second.id }]);
  });
});

it('drops, on return from the background, what has approved itself meanwhile', async () => {
  network.goOffline();
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 2 * REVIEW_WINDOW_MS);
  try {
    setAppState('active');
    await waitFor(() => expect(screen.getByText('Nothing to review')).toBeOnTheScreen());
  } finally {
    clock.mockRestore();
  }
});
