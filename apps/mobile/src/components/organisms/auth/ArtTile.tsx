import { StyleSheet, View } from 'react-native';
import { fixedColors, type Glyph } from '@/theme';

type Props = { icon: Glyph; color: string; size: number };

/** An app's icon, in an illustration. */
export const ArtTile = ({ icon: Drawing, color, size }: Props) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size, borderRadius: size * 0.26, backgroundColor: color },
    ]}
  >
    <Drawing size={size / 2} color={fixedColors.white} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
