import { screen, waitFor } from '@testing-library/react-native';
import { chosenAdapters } from '../../adapters.config';
import { createDeveloper, listApp, renderApp } from '../support';

jest.mock('@/adapters/billing', () => require('../../src/adapters/billing'));

test('a bundle takes an adapter only from a setting that names a real file', () => {
  expect(chosenAdapters({}).size).toBe(0);
  expect(() => chosenAdapters({ APP_BILLING_ADAPTER: 'nowhere.ts' })).toThrow(
    /APP_BILLING_ADAPTER/,
  );
});

test('without a billing adapter, Boosts are not on sale', async () => {
  const me = await createDeveloper();
  renderApp(`/apps/${(await listApp(me)).id}/boost`, { as: me });
  await waitFor(() => expect(screen.getByText('Boosts are not on sale')).toBeOnTheScreen());
});
