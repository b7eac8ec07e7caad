import { AccessibilityInfo } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';
import { create } from 'zustand';
import { durations } from './tokens';

/** Follows the system's setting as it changes; Reanimated's own hook reads it once, at launch. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});

export const animations = {
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: durations.enter },
  rise: {
    animationName: { from: { transform: [{ translateY: 160 }] } },
    animationDuration: durations.enter,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: durations.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} satisfies Record<string, CSSAnimationProperties>;
