import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { z } from 'zod';

/** Safari says that the Enter which ends a composition is not composing. Only its code tells. */
const plainEnter = z.object({
  keyCode: z.literal(13),
  shiftKey: z.literal(false),
  isComposing: z.literal(false),
});

export const composerField = {
  props: { rows: 1 },

  fitToText: (field: TextInput | null): void => {
    if (!(field instanceof HTMLElement)) return;
    field.style.height = 'auto';
    field.style.height = `${field.scrollHeight}px`;
  },

  isSendKey: ({ nativeEvent }: TextInputKeyPressEvent): boolean =>
    plainEnter.safeParse(nativeEvent).success,
};
