import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { icons, sizes, space, useLargeText } from '@/theme';
import { Column, IconButton, Name, Text } from '../atoms';

export type PageHeaderProps = {
  /** Words, or a part of the screen's own, such as a partner's avatar and name. */
  title?: ReactNode;
  subtitle?: string;
  onBack?: () => void;
  /** Shows a cross in place of the arrow, for a task that is left rather than gone back from. */
  onClose?: () => void;
  /** Text, a badge or a pill button at the far end. */
  aside?: ReactNode;
  /** Icon buttons at the far end. */
  actions?: ReactNode;
};

export const PageHeader = ({
  title,
  subtitle,
  onBack,
  onClose,
  aside,
  actions,
}: PageHeaderProps) => {
  const variant = useLargeText() ? 'label' : 'heading';
  const leave = onClose ?? onBack;
  return (
    <View style={[styles.header, !leave && styles.indented]}>
      {leave ? (
        <IconButton
          icon={onClose ? icons.x : icons.arrowLeft}
          label={onClose ? 'Close' : 'Back'}
          onPress={leave}
        />
      ) : null}
      <Column fill>
        {title && typeof title === 'string' ? (
          <Name role="heading" variant={variant}>
            {title}
          </Name>
        ) : (
          title || null
        )}
        {subtitle ? (
          <Text variant="caption" tone="tertiary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {aside ? <View style={styles.aside}>{aside}</View> : null}
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    padding: space.xs,
    paddingTop: space.md,
  },
  indented: { paddingLeft: space.lg },
  aside: { maxWidth: '45%', paddingHorizontal: space.md },
});
