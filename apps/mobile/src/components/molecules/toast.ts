import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/theme';
import type { Action } from './action';

export type ToastContent = {
  message: string;
  title?: string;
  tone?: Tone;
  /** Such as Undo. Pressing it also closes the toast. */
  action?: Action;
};

type ToastOptions = ToastContent & {
  durationMs?: number;
  /** Keeps it off a screen whose lower part must stay readable. */
  atTop?: boolean;
};

const USUAL_DURATION_MS = 4000;

let showing: { options: ToastOptions; until: number } | undefined;

export const showToast = (options: ToastOptions) => {
  const { durationMs = USUAL_DURATION_MS, atTop = Keyboard.isVisible(), ...content } = options;
  showing = { options, until: performance.now() + durationMs };
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'notice',
    props: content,
    position: atTop ? 'top' : undefined,
    visibilityTime: durationMs,
    onHide: () => {
      if (showing?.options === options) showing = undefined;
    },
  });
};

export const hideToast = () => Toast.hide();

/** A toast would vanish with the sheet that hosts it, so the next host shows the rest of it. */
export const handOverToast = () => {
  if (!showing) return;
  const durationMs = showing.until - performance.now();
  if (durationMs > 0) showToast({ ...showing.options, durationMs });
};
