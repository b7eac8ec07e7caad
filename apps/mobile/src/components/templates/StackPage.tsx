import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from './BottomBar';
import { Page } from './Page';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { pageStyles } from './pageStyles';
import { ScrollBody } from './ScrollBody';

type Props = PageHeaderProps & {
  banner?: ReactNode;
  /** The fixed bottom bar, which holds the screen's main action. */
  footer?: ReactNode;
  /** Off for a body that fills the page and scrolls by itself, such as a `ListBody`. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
};

export const StackPage = ({
  banner,
  footer,
  scroll = true,
  onRefresh,
  children,
  ...header
}: Props) => (
  <Page>
    <PageHeader {...header} />
    <View style={pageStyles.gutter}>{banner}</View>
    <View style={pageStyles.fill}>
      {scroll ? <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody> : children}
    </View>
    <BottomBar>{footer}</BottomBar>
  </Page>
);
