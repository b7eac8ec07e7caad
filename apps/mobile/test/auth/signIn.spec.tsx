import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { getItemAsync } from 'expo-secure-store';
import { randomInt } from 'node:crypto';
import { usePendingCode } from '@/auth/pendingCode';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import {
  codesSentTo,
  createDeveloper,
  currentRoute,
  fill,
  findHeading,
  keystore,
  network,
  newEmail,
  press,
  renderApp,
  restartApp,
  stored,
} from '../support';
import { askForCode, signInAs } from './steps';

const page = (title: string) => () => <StackPage title={title} onBack={goBack} />;
const routes = {
  '(signed-in)/apps/new': page('Add app'),
  '(signed-in)/linked/[id]': page('Linked'),
};

it('leads a newcomer through Profile setup to Add app, and from there to Discover', async () => {
  renderApp('/', { routes });
  await signInAs(`  ${newEmail().toUpperCase()} `);

  await fill('Display name', 'N');
  await press('Continue');
  await screen.findByText('Use at least 2 characters.');
  expect(screen.getByText(/By continuing you accept the Terms/)).toBeOnTheScreen();

  await fill('Display name', 'Noor Rahman');
  await press('Continue');
  await findHeading('Add app');

  await press('Back');
  await findHeading('Discover');
  expect(router.canGoBack()).toBe(false);
});

it('leads a returning user to Discover, with their tokens only in the secure store', async () => {
  const { email } = await createDeveloper();
  renderApp();

  await signInAs(email);

  await findHeading('Discover');
  expect(router.canGoBack()).toBe(false);
  const [{ refreshToken }] = [...keystore.values()].map((text) => JSON.parse(text));
  expect([...stored.values()].join()).not.toContain(refreshToken);
});

it('opens the link that someone came by, once they have signed in', async () => {
  const { email } = await createDeveloper();
  renderApp('/linked/7?day=3', { routes });

  await signInAs(email);

  await findHeading('Linked');
  await waitFor(() => expect(currentRoute()).toBe('/linked/7?day=3'));
  await press('Back');
  await findHeading('Discover');
});

it('opens a link that arrives while Welcome is showing', async () => {
  const { email } = await createDeveloper();
  renderApp('/', { routes });
  await findHeading(/You test mine/);

  await act(async () => router.navigate('/linked/7?day=3'));
  await waitFor(() => expect(currentRoute()).toBe('/welcome'));
  await signInAs(email);

  await waitFor(() => expect(currentRoute()).toBe('/linked/7?day=3'));
});

it('asks for a new code when the response to a correct one was lost', async () => {
  renderApp();
  network.loseNextReply(/POST \/auth\/signin/);
  await signInAs(newEmail());
  await screen.findByText(/Turnabout can’t be reached/);

  await press('Sign in');

  await waitFor(() =>
    expect(screen.getByText(/used up when the connection dropped/)).toBeOnTheScreen(),
  );
});

it('takes a phone number as people type it', async () => {
  const line = randomInt(100_000, 999_999);
  renderApp();
  await press('Sign in with phone');

  await fill('Phone number', `07400 ${line}`);
  await press('Send code');
  await screen.findByText(/Enter the number with its country code/);

  await fill('Phone number', `0044 (7400) ${line}`);
  await press('Send code');
  await findHeading('Check your messages');
  await fill('Sign-in code', (await codesSentTo(`+447400${line}`))[0]);

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen(),
  );
});

it('keeps the typed address when it is bad, or cannot be sent', async () => {
  renderApp('/sign-in');
  await fill('Email address', 'noor@');
  await press('Send code');
  await screen.findByText('Enter an email address, like name@example.com.');

  network.goOffline();
  await fill('Email address', 'noor@example.com');
  await press('Send code');

  await screen.findByText(/Check your connection/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('noor@example.com');
});

describe('the code screen', () => {
  let email: string;

  beforeEach(async () => {
    email = newEmail();
    renderApp();
    await askForCode(email);
  });

  it('names a wrong code, then takes the right one from a copied message', async () => {
    const [code] = await codesSentTo(email);
    await fill(
      'Sign-in code',
      code.replace(/^./, (digit) => String((Number(digit) + 1) % 10)),
    );
    await screen.findByText(/wrong|not right|expired/i);

    await setStringAsync(`Your code is ${code.slice(0, 4)} ${code.slice(4)}. It lasts 10 minutes.`);
    await press('Paste');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen(),
    );
  });

  it('offers a new code once its countdown has run out', async () => {
    expect(screen.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();

    act(() => usePendingCode.setState(({ sentAt }) => ({ sentAt: sentAt - 60_000 })));
    await press('Resend code');

    await screen.findByText('A new code is on its way.');
    expect(await codesSentTo(email)).toHaveLength(2);
  });

  it('is still there after Android closed the app, with a way back to the address', async () => {
    await restartApp();

    await press('Change email address');

    await screen.findByLabelText('Email address');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(email);
  });
});

it('returns to Profile setup while there is no name', async () => {
  renderApp('/', { as: await createDeveloper(null) });
  await findHeading('Set up your profile');

  await press('Sign out');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen(),
  );
});

it('starts at Welcome when a restored phone cannot open its tokens', async () => {
  const noor = await createDeveloper();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  renderApp('/', { as: noor });

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: /You test mine/ })).toBeOnTheScreen(),
  );
});
