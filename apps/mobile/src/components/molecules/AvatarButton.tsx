import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '@/theme';
import { Avatar, Touchable } from '../atoms';

type Props = { name: string; label: string; onPress: () => void };

export const AvatarButton = ({ name, label, onPress }: Props) => (
  <Touchable onPress={onPress} style={styles.area}>
    <View role="img" aria-label={label}>
      <Avatar name={name} size={sizes.pill} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
