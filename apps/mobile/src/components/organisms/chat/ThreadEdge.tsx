import { StyleSheet } from 'react-native';
import { icons, sizes, space } from '@/theme';
import { Button, Row, Spinner, Text } from '../../atoms';

type Props = { which: 'Earlier' | 'Newer'; hasFailed: boolean; onRetry: () => unknown };

/** Stands for messages that are not loaded. Both states are one height, so nothing shifts. */
export const ThreadEdge = ({ which, hasFailed, onRetry }: Props) => (
  <Row style={styles.edge}>
    {hasFailed ? (
      <>
        <Text variant="small" tone="secondary">
          {which} messages didn’t load.
        </Text>
        <Button
          label="Retry"
          icon={icons.refreshCw}
          variant="tonal"
          size="pill"
          onPress={onRetry}
        />
      </>
    ) : (
      <Spinner label={`Loading ${which.toLowerCase()} messages`} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  edge: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.lg },
});
