import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { animations, useReducedMotion } from '@/theme';

type Props = { children: ReactNode };

export const SkeletonGroup = ({ children }: Props) => {
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={still ? null : animations.pulse}
    >
      {children}
    </Animated.View>
  );
};
