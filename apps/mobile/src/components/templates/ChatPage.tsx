import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';
import { Page } from './Page';
import { pageStyles } from './pageStyles';

type Props = Record<'header' | 'strip' | 'banner' | 'footer' | 'children', ReactNode>;

/** A thread between a fixed top and a bar that rides on the keyboard. */
export const ChatPage = ({ header, strip, banner, footer, children }: Props) => (
  <Page>
    {header}
    {strip}
    <View style={pageStyles.gutter}>{banner}</View>
    {children}
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <BottomBar>{footer}</BottomBar>
    </KeyboardStickyView>
  </Page>
);
