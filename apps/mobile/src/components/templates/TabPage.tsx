import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, useLargeText } from '@/theme';
import { Column, Row, Text } from '../atoms';
import { Page } from './Page';
import { pageStyles } from './pageStyles';

type Props = {
  title: string;
  actions?: ReactNode;
  banner?: ReactNode;
  /** Stays in place above the body: a search bar, chips or a segmented control. */
  toolbar?: ReactNode;
  /** A `ListBody` or a `ScrollBody`. */
  children: ReactNode;
};

/** One of the five tabs. The tab bar below it owns the bottom inset. */
export const TabPage = ({ title, actions, banner, toolbar, children }: Props) => (
  <Page>
    <Row spread style={styles.header}>
      <Text role="heading" variant={useLargeText() ? 'title' : 'display'}>
        {title}
      </Text>
      <Row gap="xxs">{actions}</Row>
    </Row>
    <View style={pageStyles.gutter}>{banner}</View>
    {toolbar ? (
      <Column gap="md" style={styles.toolbar}>
        {toolbar}
      </Column>
    ) : null}
    <View style={pageStyles.fill}>{children}</View>
  </Page>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm + space.xxs,
  },
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
