import { View } from 'react-native';
import { makeStyles } from '@/theme';

export const Divider = () => <View style={useStyles().line} />;

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.line },
}));
