import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Row, Text } from '../atoms';

type Props = { label: string; value: string; strong?: boolean };

/** One line of a key and value table, inside a `RowGroup`. A long value drops below its label. */
export const FactRow = ({ label, value, strong = false }: Props) => (
  <Row accessible spread wrap style={styles.row}>
    <Text variant="small" tone="secondary">
      {label}
    </Text>
    <Text selectable variant={strong ? 'strong' : 'small'} weight={strong ? 'bold' : 'medium'}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { rowGap: space.xxs, columnGap: space.lg, paddingVertical: space.md - 1 },
});
