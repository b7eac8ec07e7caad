import { act, screen } from '@testing-library/react-native';
import { showToast, ToastHost } from '@/components/molecules';
import { render } from '../support/render';

const DURATION_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Shows "Second" 1 ms before the timeout of "First", with no render between the two. */
function replaceToastAtTimeout() {
  render(<ToastHost />);
  act(() => showToast({ message: 'First', durationMs: DURATION_MS }));
  act(() => {
    jest.advanceTimersByTime(DURATION_MS - 1);
    showToast({ message: 'Second', durationMs: DURATION_MS });
    jest.advanceTimersByTime(1);
  });
}

it('does not hide a toast at the timeout of the previous one', () => {
  replaceToastAtTimeout();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('hides a replacement toast after its own duration', () => {
  replaceToastAtTimeout();

  act(() => jest.advanceTimersByTime(DURATION_MS));

  expect(screen.queryByText('Second')).toBeNull();
});
