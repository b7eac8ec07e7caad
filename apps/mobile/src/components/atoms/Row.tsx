import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/theme';

type Props = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
};

export const Row = ({ gap = 'sm', align = 'center', spread, wrap, style, ...rest }: Props) => (
  <View
    style={[
      styles.row,
      { gap: space[gap], alignItems: align },
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
