import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { icons, typography, type Glyph, type InkTone } from '@/theme';
import { Icon, Row, Text } from '../atoms';

type Props = { icon?: Glyph; tone?: InkTone; role?: 'alert'; children: ReactNode };

/** A line of small print behind an icon. */
export const Note = ({ icon = icons.info, tone = 'tertiary', role, children }: Props) => (
  <Row align="flex-start" role={role} aria-live={role ? 'polite' : undefined}>
    <View style={styles.firstLine}>
      <Icon icon={icon} size={14} tone={tone} />
    </View>
    <Text variant="caption" tone={tone}>
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  firstLine: { height: typography.caption.lineHeight, justifyContent: 'center' },
});
