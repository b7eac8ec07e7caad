import { act, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_GUARD_MS, VerdictButtons } from '@/components/organisms/review/VerdictButtons';
import { render } from '../support';

beforeEach(() => jest.useFakeTimers());

const renderButtons = ({ isSeen, elapsedMs }) => {
  render(<VerdictButtons isSeen={isSeen} isLast onReject={jest.fn()} onApprove={jest.fn()} />);
  act(() => jest.advanceTimersByTime(elapsedMs));
};

describe.each(['Approve', 'Reject'])('%s', (name) => {
  it('is disabled during the double-tap guard', () => {
    renderButtons({ isSeen: true, elapsedMs: DOUBLE_TAP_GUARD_MS - 1 });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('is enabled after the double-tap guard', () => {
    renderButtons({ isSeen: true, elapsedMs: DOUBLE_TAP_GUARD_MS });

    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  it('stays disabled until a screenshot has loaded', () => {
    renderButtons({ isSeen: false, elapsedMs: DOUBLE_TAP_GUARD_MS });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
