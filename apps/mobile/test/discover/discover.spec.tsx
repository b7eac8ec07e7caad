import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ListingCard } from '@/components/organisms/discover/ListingCard';
import { createDeveloper, fill, listApp, network, press, renderApp, restartApp } from '../support';

jest.mock('@/components/organisms/discover/ListingCard', () => ({
  ListingCard: jest.fn(),
}));

const real = jest.requireActual('@/components/organisms/discover/ListingCard');
const SEARCH = 'Search apps or people';

const openDiscover = async (fields = {}) => {
  ListingCard.mockImplementation(real.ListingCard);
  const owner = await createDeveloper('Imani Okoro');
  const app = await listApp(owner, { name: randomUUID(), ...fields });
  renderApp('/', { as: await createDeveloper() });
  await screen.findAllByTestId('listing');
  return app;
};

describe('Discover', () => {
  it('draws no card again for a typed letter', async () => {
    await openDiscover();
    // Typing and clearing flushes any render that a response has scheduled.
    for (const text of ['x', '']) fireEvent.changeText(screen.getByLabelText(SEARCH), text);
    ListingCard.mockClear();

    fireEvent.changeText(screen.getByLabelText(SEARCH), 't');

    expect(screen.getByDisplayValue('t')).toBeOnTheScreen();
    expect(ListingCard).not.toHaveBeenCalled();
  });

  it('filters by a category from the sheet, which becomes a chip', async () => {
    const app = await openDiscover({ category: 'weather' });
    await fill(SEARCH, app.name);
    await press('Games', 'radio');
    await screen.findByText('No developers match; try clearing filters');

    await press('More categories');
    await press('Weather', 'radio');
    await screen.findByText(app.name);
    expect(screen.getByRole('radio', { name: 'Weather', checked: true })).toBeOnTheScreen();
  });

  it('opens from the saved copy with no connection, and so does a card on it', async () => {
    await openDiscover();
    network.goOffline();
    await restartApp('/');
    await screen.findByText(/Showing what you saw/);

    fireEvent.press((await screen.findAllByTestId('listing'))[0]);
    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'To test it' })).toBeOnTheScreen(),
    );
  });
});

it('App detail says so when its app has been unlisted', async () => {
  const owner = await createDeveloper('Imani Okoro');
  const { id } = await listApp(owner);
  await owner.api.updateApp({ params: { id }, body: { status: 'unlisted' } });
  renderApp(`/apps/${id}`, { as: await createDeveloper() });
  await waitFor(() => expect(screen.getByText('This app is no longer listed')).toBeOnTheScreen());
});
