import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText, type TextVariant } from '@/theme';
import { Column, Name, Row } from '../atoms';

type Props = {
  /** An app's icon, a pair of them, or an avatar. */
  leading: ReactNode;
  /** Small words above the name, such as "You test". */
  overline?: string;
  name: string;
  variant?: TextVariant;
  detail?: string;
  /** A badge, a pill button or a chevron. It drops to its own line when there is no room. */
  trailing?: ReactNode;
  /** A further line, such as badges. */
  children?: ReactNode;
};

/** The top of nearly every card: a picture, one-line names, and something at the end. */
export const NameRow = ({
  leading,
  overline,
  name,
  variant,
  detail,
  trailing,
  children,
}: Props) => (
  <Row wrap style={styles.row}>
    <Row
      gap="md"
      style={[styles.main, overline ? styles.compact : null, useLargeText() && styles.roomy]}
    >
      {leading}
      <Column fill>
        {overline ? (
          <Name variant="caption" tone="tertiary">
            {overline}
          </Name>
        ) : null}
        <Name variant={variant}>{name}</Name>
        {detail ? (
          <Name variant="small" tone="secondary">
            {detail}
          </Name>
        ) : null}
        {children ? (
          <Row wrap gap="xs" style={styles.more}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  // A row with an overline has a small icon, which leaves room for a pill button at 320 dp.
  compact: { flexBasis: 136 },
  roomy: { flexBasis: '85%' },
  more: { marginTop: 3, columnGap: 6 },
});
