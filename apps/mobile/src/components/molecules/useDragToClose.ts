import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/theme';

const ACTIVATION_DISTANCE_DP = 8;
const CLOSE_DISTANCE_DP = 96;
const CLOSE_VELOCITY_DP_PER_SECOND = 800;

/** A downward pan that moves `dragStyle`, and calls `onClose` if it ends far or fast enough. */
export const useDragToClose = (onClose: () => void) => {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .activeOffsetY(ACTIVATION_DISTANCE_DP)
        .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }, isReleased) => {
          const shouldClose =
            isReleased &&
            (translationY >= CLOSE_DISTANCE_DP || velocityY >= CLOSE_VELOCITY_DP_PER_SECOND);
          if (shouldClose) scheduleOnRN(onClose);
          // The delay lets a closing sheet unmount first. One that `onClose` keeps open moves back.
          const delayMs = shouldClose ? durations.enter : 0;
          offsetY.set(withDelay(delayMs, withTiming(0, { duration: durations.quick })));
        }),
    [offsetY, onClose],
  );

  return { dragGesture, dragStyle };
};
