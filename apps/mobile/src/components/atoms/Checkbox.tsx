import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Icon } from './Icon';

type Props = { checked: boolean };

/** The mark alone. The row around it takes the tap and says the state. */
export const Checkbox = ({ checked }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked ? <Icon icon={icons.check} size={16} tone="onAccent" /> : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.textTertiary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
