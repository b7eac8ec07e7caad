import { StyleSheet } from 'react-native';
import { useLargeText } from '@/theme';
import { Name, Row, Text } from '../../atoms';

type Props = { name: string; dayNumber: number };

/** A long name is cut, and the day never is. */
export const ProofTitle = ({ name, dayNumber }: Props) => {
  const variant = useLargeText() ? 'label' : 'heading';
  return (
    <Row accessible role="heading" gap="xs">
      <Name variant={variant}>{name}</Name>
      <Text variant={variant} style={styles.day}>
        · day {dayNumber}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  day: { flexShrink: 0 },
});
