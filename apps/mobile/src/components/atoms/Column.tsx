import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/theme';

type Props = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export const Column = ({ gap, align, fill, style, ...rest }: Props) => (
  <View
    style={[{ gap: gap && space[gap], alignItems: align }, fill && styles.fill, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
