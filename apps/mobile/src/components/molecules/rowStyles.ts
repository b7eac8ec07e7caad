import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const rowStyles = StyleSheet.create({
  block: { paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md - 1 },
});
