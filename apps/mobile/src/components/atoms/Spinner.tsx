import { ActivityIndicator } from 'react-native';
import { useTheme, type InkTone } from '@/theme';

type Props = { tone?: InkTone; label?: string };

export const Spinner = ({ tone = 'accent', label = 'Loading' }: Props) => (
  <ActivityIndicator aria-label={label} color={useTheme().inks[tone]} />
);
