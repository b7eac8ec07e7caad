import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { durations, space } from '@/theme';

type Props = { children: ReactNode };

export const SkeletonGroup = ({ children }: Props) => {
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, !still && styles.pulse]}
    >
      {children}
    </Animated.View>
  );
};

const styles = css.create({
  group: { gap: space.md },
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: durations.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
