import type { TextInput, TextInputKeyPressEvent } from 'react-native';

/** Android's field grows by itself, and its Enter key starts a new line. */
export const composerField: {
  props: object;
  fitToText: (field: TextInput | null) => void;
  isSendKey: (event: TextInputKeyPressEvent) => boolean;
} = { props: {}, fitToText: () => undefined, isSendKey: () => false };
