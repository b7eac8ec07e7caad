import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { saveDraft } from '@/offline';
import { signInAs } from '../auth/steps';
import {
  createDeveloper,
  currentRoute,
  fill,
  findHeading,
  network,
  press,
  renderApp,
} from '../support';

let noor;

const openSettings = async () => {
  renderApp('/settings', { as: noor });
  await findHeading('Settings');
};

const confirmSignOut = async () => {
  await findHeading('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
};

beforeEach(async () => {
  noor = await createDeveloper('Noor Rahman');
});

describe('editing the profile', () => {
  beforeEach(async () => {
    await openSettings();
    await press('Edit profile');
  });

  it('saves the name, the bio and the Play email as typed, and shows the change', async () => {
    await fill('Display name', ' Noor R. ');
    await fill('Short bio (optional)', 'Plant apps');
    await fill('Play email (optional)', ' Noor@GoogleMail.com ');
    await press('Save');

    await waitFor(() => expect(currentRoute()).toBe('/settings'));
    expect(screen.getByText('Noor R.')).toBeOnTheScreen();
    expect(await noor.api.getMe()).toMatchObject({
      bio: 'Plant apps',
      playEmail: 'Noor@GoogleMail.com',
    });
  });

  it('puts each mistake beside its field and saves nothing', async () => {
    await fill('Display name', 'N');
    await fill('Play email (optional)', 'noor@');
    await press('Save');
    await waitFor(() => expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen());
    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect((await noor.api.getMe()).displayName).toBe('Noor Rahman');
  });

  it('keeps what was typed when the save fails, and asks before it is left', async () => {
    await fill('Short bio (optional)', 'Plant apps');
    network.goOffline();
    await press('Save');
    await waitFor(() => expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen());

    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Plant apps')).toBeOnTheScreen();
  });
});

describe('a notification toggle', () => {
  it('moves at once, and the last of several taps stands', async () => {
    await openSettings();
    for (const checked of [false, true, false]) {
      await press('Chat', 'switch');
      await screen.findByRole('switch', { name: 'Chat', checked });
    }
    await press('Requests', 'switch');
    await waitFor(async () =>
      expect((await noor.api.getMe()).notifyPrefs).toEqual({
        requests: false,
        evidence: true,
        chat: false,
      }),
    );
  });

  it('goes back, and says so, when it cannot be saved', async () => {
    await openSettings();
    network.goOffline();
    await press('Chat', 'switch');
    await waitFor(() => expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen());
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Chat', checked: true })).toBeOnTheScreen(),
    );
  });
});

describe('signing out', () => {
  const signInOnThisPhone = async () => {
    renderApp('/settings');
    await signInAs(noor.email);
    await press('Sign out');
  };

  it('leaves other devices signed in', async () => {
    await signInOnThisPhone();
    await confirmSignOut();
    await screen.findByRole('button', { name: 'Sign in with email' });
    await expect(noor.api.getMe()).resolves.toMatchObject({ id: noor.id });
  });

  it('everywhere ends their sign-ins too', async () => {
    await signInOnThisPhone();
    await press(/Sign out everywhere/, 'checkbox');
    await confirmSignOut();
    await screen.findByRole('button', { name: 'Sign in with email' });
    await expect(noor.api.getMe()).rejects.toThrow('401');
  });

  it('warns of what is unsent', async () => {
    await openSettings();
    await act(() => saveDraft({ name: 'note', version: 1, schema: z.string() }, 'one', 'Half a'));
    await press('Sign out');
    await waitFor(() => expect(screen.getByText('1 thing hasn’t been sent')).toBeOnTheScreen());
  });
});

it('shows the terms and the privacy notice, with the operator, to someone signed out', async () => {
  renderApp('/welcome');
  await press('Terms', 'link');
  await findHeading('What is not allowed');
  await waitFor(() => expect(screen.getByText('operator@example.com')).toBeOnTheScreen());

  await press('Privacy notice', 'tab');
  await findHeading('Who sees it');
  expect(currentRoute()).toBe('/legal/privacy');
});
