import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
