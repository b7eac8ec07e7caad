import { act, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { ToastHost } from '@/components/molecules';
import { LinkSheet, openLink, shareText } from '@/handoff';
import { useLinkQuestion } from '@/handoff/openLink';
import { press } from '../support/gestures';
import { render } from '../support/render';

const PLAY_LINK = 'https://play.google.com/apps/testing/com.example.fernlog';

beforeEach(() => {
  useLinkQuestion.setState({ isAsking: false }, true);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  render(
    <>
      <LinkSheet />
      <ToastHost />
    </>,
  );
});

it.each([PLAY_LINK, 'https://groups.google.com/g/fernlog'])('opens %s at once', async (link) => {
  await act(async () => openLink(link));

  expect(Linking.openURL).toHaveBeenCalledWith(link);
});

it.each([
  ['https://example.com/beta', 'example.com'],
  ['https://play.google.com.example.com/', 'play.google.com.example.com'],
  ['https://play.google.com@example.com/', 'example.com'],
])('shows the host of %s first', async (link, host) => {
  await act(async () => openLink(link));
  expect(screen.getByText(host)).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();

  await press('Open link');

  expect(Linking.openURL).toHaveBeenCalledWith(link);
});

it('warns of a host that only looks like Google Play’s', async () => {
  await act(async () => openLink('https://pl\u0430y.google.com/apps'));

  expect(screen.getByText(/unusual letters/)).toBeOnTheScreen();
});

it.each(['javascript:alert(1)', 'intent://scan', 'not a link'])('never opens %s', async (link) => {
  await act(async () => openLink(link));

  expect(screen.queryByText('Open link')).toBeNull();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('offers to copy a link that the phone cannot open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));
  openLink(PLAY_LINK);

  await press('Copy');

  await waitFor(async () => expect(await getStringAsync()).toBe(PLAY_LINK));
});

it('copies a text that cannot be shared', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No Activity found'));

  await act(() => shareText('Test Fernlog with me'));

  expect(await getStringAsync()).toBe('Test Fernlog with me');
});
