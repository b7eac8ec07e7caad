import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { dayLabel, useNow } from '@/time';
import { Text } from '../../atoms';

type Props = { at: number };

export const DayDivider = ({ at }: Props) => (
  <Text variant="caption" weight="medium" tone="tertiary" align="center" style={styles.day}>
    {dayLabel(at, useNow())}
  </Text>
);

const styles = StyleSheet.create({
  day: { paddingTop: space.md, paddingBottom: space.sm },
});
