import { act, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { saveDraft } from '@/offline';
import { signInAs } from '../auth/steps';
import {
  createDeveloper,
  currentRoute,
  fill,
  findHeading,
  keystore,
  network,
  newEmail,
  press,
  renderApp,
  storedKeys,
} from '../support';

const confirmDeletion = async () => {
  await press('Delete my account');
  await fill('Type DELETE to confirm', 'delete ');
  await press('Delete forever');
};

it('waits for the typed word', async () => {
  renderApp('/delete-account', { as: await createDeveloper() });
  await press('Delete my account');
  await fill('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
});

it('leaves nothing of the account on the phone', async () => {
  const noor = await createDeveloper();
  renderApp('/delete-account', { as: noor });
  await findHeading('Delete account');
  await act(() => saveDraft({ name: 'note', version: 1, schema: z.string() }, 'one', 'Half a'));
  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  await expect(noor.api.getMe()).rejects.toThrow('401');
  expect(storedKeys('').filter((key) => key.includes(noor.id))).toEqual([]);
  expect(keystore.size).toBe(0);

  await press('Done');
  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(screen.queryByText(/You were signed out/)).toBeNull();
});

it('says so, and deletes nothing, while offline', async () => {
  const noor = await createDeveloper();
  renderApp('/delete-account', { as: noor });
  await findHeading('Delete account');
  network.goOffline();
  await confirmDeletion();
  await waitFor(() => expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen());
  await expect(noor.api.getMe()).resolves.toMatchObject({ status: 'active' });
});

it('leads someone signed out through sign-in to the deletion, with no profile to set up', async () => {
  renderApp('/delete-account');
  await findHeading('What goes');
  await signInAs(newEmail());
  await confirmDeletion();
  await screen.findByText('Your account is deleted');
  expect(currentRoute()).toBe('/delete-account');
});
