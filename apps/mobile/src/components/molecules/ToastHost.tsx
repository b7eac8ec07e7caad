import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { AlwaysDark, durations, sizes, useReducedMotion } from '@/theme';
import type { ToastContent } from './toast';
import { ToastCard } from './ToastCard';

/** Enough to clear the tab bar, or a bottom bar with a line of small print. */
const BAR_CLEARANCE = 104;

const config = {
  // The library only slides a finished toast away, where a keyboard could still reach its button.
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? (
      <AlwaysDark>
        <ToastCard {...props} />
      </AlwaysDark>
    ) : null,
};

type Props = { position?: 'top' | 'bottom' };

export const ToastHost = ({ position = 'bottom' }: Props) => {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      type="notice"
      config={config}
      position={position}
      // Below the page header, so that a toast cannot intercept a tap on Back.
      topOffset={top + sizes.header}
      bottomOffset={bottom + BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: still ? 0 : durations.enter }}
    />
  );
};
