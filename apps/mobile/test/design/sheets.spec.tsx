import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Toast from 'react-native-toast-message';
import { Input } from '@/components/atoms';
import { ConfirmSheet, hideToast, Sheet, showToast, ToastHost } from '@/components/molecules';
import { render } from '../support/render';
import { nativeViews } from './nativeViews';

const INSET = 48;

const modal = () => nativeViews().find((view) => view.props.onRequestClose);

const dragSheet = (event) =>
  act(() => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [event]);
    jest.runAllTicks();
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('closes a sheet on Back', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Sort" onClose={onClose} />);
  fireEvent(modal(), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['a long drag', { translationY: 150, velocityY: 0 }],
  ['a short, fast drag', { translationY: 30, velocityY: 1500 }],
])('closes a sheet after %s', (_, event) => {
  const onClose = jest.fn();
  render(<Sheet visible title="Sort" onClose={onClose} />);
  dragSheet(event);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps a sheet open after a short, slow drag', () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Sort" onClose={onClose} />);
  dragSheet({ translationY: 30, velocityY: 0 });
  expect(onClose).not.toHaveBeenCalled();
});

it('gives a sheet’s window its own gestures, toasts and room for the keyboard', () => {
  render(
    <Sheet visible title="Reject" onClose={jest.fn()}>
      <Input aria-label="Reason" />
    </Sheet>,
  );
  const root = modal().findByType(GestureHandlerRootView);
  expect(root.findAllByType(Toast)).toHaveLength(1);
  expect(
    within(root.findByProps({ behavior: 'padding' })).getByLabelText('Reason'),
  ).toBeOnTheScreen();
});

it('says why a confirmed action failed, and lets it be tried again', async () => {
  const onConfirm = jest.fn().mockRejectedValue(new Error('No connection.'));
  render(
    <ConfirmSheet
      visible
      title="Leave?"
      confirmLabel="Leave"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  await waitFor(() => expect(screen.getByText('No connection.')).toBeOnTheScreen());
  await screen.findByRole('button', { name: 'Leave', busy: false });
  expect(screen.getByRole('button', { name: 'Leave' })).toBeEnabled();
});

it('keeps toasts clear of the system bars', () => {
  render(<ToastHost />);
  const { topOffset, bottomOffset } = screen.UNSAFE_getByType(Toast).props;
  expect(Math.min(topOffset, bottomOffset)).toBeGreaterThan(INSET);
});

it('runs a toast’s action and takes the toast away', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Approved', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Approved')).toBeNull();
});

it('shows a toast over an open sheet, and keeps it when the sheet closes', () => {
  const app = (visible) => (
    <>
      <ToastHost />
      <Sheet visible={visible} title="Request" onClose={jest.fn()} />
    </>
  );
  render(app(true));
  act(() => showToast({ message: 'Request sent' }));
  expect(within(modal()).getByText('Request sent')).toBeOnTheScreen();

  screen.rerender(app(false));
  expect(screen.getByText('Request sent')).toBeOnTheScreen();
  act(hideToast);
});
