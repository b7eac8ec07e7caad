import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { Button, Column, Row, Text } from '../../atoms';

type Props = { text: string; reason: string; onRetry: () => unknown; onDiscard: () => unknown };

export const RefusalNote = ({ text, reason, onRetry, onDiscard }: Props) => (
  <Column align="flex-end" style={styles.note}>
    <Text role="alert" variant="caption" tone="danger" align="right">
      <Text weight="semibold">Not sent.</Text> {reason}
    </Text>
    <Row wrap style={styles.actions}>
      <Button
        label="Discard"
        aria-label={`Discard: ${text}`}
        variant="outline"
        size="pill"
        onPress={onDiscard}
      />
      <Button
        label="Retry"
        aria-label={`Retry: ${text}`}
        icon={icons.refreshCw}
        variant="tonal"
        size="pill"
        onPress={onRetry}
      />
    </Row>
  </Column>
);

const styles = StyleSheet.create({
  note: { paddingLeft: space.xxl, paddingRight: space.lg, paddingVertical: space.xxs },
  actions: { justifyContent: 'flex-end' },
});
