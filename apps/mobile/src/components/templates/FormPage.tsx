import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { BottomBar } from './BottomBar';
import { Page } from './Page';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { pageStyles } from './pageStyles';

type Props = PageHeaderProps & { banner?: ReactNode; footer?: ReactNode; children: ReactNode };

/** The bottom bar rides on the keyboard, and the focused field and its error stay above both. */
export const FormPage = ({ banner, footer, children, ...header }: Props) => {
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(bottom);
  return (
    <Page>
      <PageHeader {...header} />
      <View style={pageStyles.gutter}>{banner}</View>
      <KeyboardAwareScrollView
        bottomOffset={barHeight - bottom + space.xxl}
        keyboardShouldPersistTaps="handled"
        style={pageStyles.fill}
        contentContainerStyle={pageStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </Page>
  );
};
