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
  /** Makes the whole toast lead somewhere. */
  onPress?: () => void;
};

type ToastOptions = ToastContent & {
  durationMs?: number;
  /** Keeps it off a screen whose lower part must stay readable. */
  atTop?: boolean;
};

const USUAL_DURATION_MS = 4000;

let showing: { options: ToastOptions; until: number } | undefined;
let waiting: ToastOptions | undefined;

export const showToast = (options: ToastOptions) => {
  const { durationMs = USUAL_DURATION_MS, atTop = Keyboard.isVisible(), ...content } = options;
  showing = { options, until: performance.now() + durationMs };
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
  // Clears the previous toast's timeout, which could fire before the next render and hide this one.
  Toast.hide();
  Toast.show({
    type: 'notice',
    props: content,
    position: atTop ? 'top' : undefined,
    visibilityTime: durationMs,
    onHide: () => {
      if (showing?.options !== options) return;
      const next = waiting;
      showing = waiting = undefined;
      // The library is still putting this one away.
      if (next) setTimeout(() => showToastInTurn(next));
    },
  });
};

/** For news, which must not push aside an Undo, or the answer to what the user just did. */
export const showToastInTurn = (options: ToastOptions) => {
  const isTaken = showing && !showing.options.onPress && showing.until > performance.now();
  if (isTaken) waiting = options;
  else showToast(options);
};

export const hideToast = () => Toast.hide();

/** A toast would vanish with the sheet that hosts it, so the next host shows the rest of it. */
export const handOverToast = () => {
  if (!showing) return;
  const durationMs = showing.until - performance.now();
  if (durationMs > 0) showToast({ ...showing.options, durationMs });
};
