import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Row, Text } from '../../atoms';

type Props = { count: number };

export const UnreadLine = ({ count }: Props) => {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.line}>
      <View style={styles.rule} />
      <Text variant="label" tone="accent">
        {count} new
      </Text>
      <View style={styles.rule} />
    </Row>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
