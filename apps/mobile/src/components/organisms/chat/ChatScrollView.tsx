import type { ComponentProps } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = ComponentProps<typeof KeyboardChatScrollView>;

/** Lifts the messages with the keyboard, by as much as the composer rises. */
export const ChatScrollView = (props: Props) => (
  <KeyboardChatScrollView offset={useSafeAreaInsets().bottom} {...props} />
);
