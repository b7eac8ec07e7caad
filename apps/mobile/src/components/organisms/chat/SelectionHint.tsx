import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';
import { Column, Text } from '../../atoms';

/** As tall as the composer, whose place it takes. */
export const SelectionHint = () => (
  <Column style={styles.hint}>
    <Text variant="small" tone="secondary" align="center">
      Tap messages to select them, then Copy.
    </Text>
  </Column>
);

const styles = StyleSheet.create({
  hint: { minHeight: sizes.touch, justifyContent: 'center' },
});
