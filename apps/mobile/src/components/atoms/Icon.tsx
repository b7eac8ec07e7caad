import { View } from 'react-native';
import { useTheme, type Glyph, type InkTone } from '@/theme';

type Props = {
  icon: Glyph;
  size?: number;
  tone?: InkTone;
  /** For an icon that says something which no text beside it does. */
  label?: string;
};

export const Icon = ({ icon: Drawing, size = 20, tone = 'primary', label }: Props) => {
  const { inks } = useTheme();
  const drawing = <Drawing size={size} color={inks[tone]} />;
  return label ? (
    <View accessible role="img" aria-label={label}>
      {drawing}
    </View>
  ) : (
    <View aria-hidden>{drawing}</View>
  );
};
