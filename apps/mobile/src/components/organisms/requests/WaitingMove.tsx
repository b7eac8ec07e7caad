import { StyleSheet } from 'react-native';
import { icons, sizes } from '@/theme';
import { Badge, Button, Row } from '../../atoms';

const LABELS = {
  send: 'Waiting to send',
  accept: 'Accepted · waiting to send',
  decline: 'Declined · waiting to send',
  cancel: 'Cancelled · waiting to send',
};

type Props = { move: keyof typeof LABELS; onUndo: () => unknown };

/** Stands in for a request's buttons until the server has confirmed what was chosen. */
export const WaitingMove = ({ move, onUndo }: Props) => (
  <Row spread wrap aria-live="polite" style={styles.row}>
    <Badge label={LABELS[move]} icon={icons.clock} tone={move === 'accept' ? 'good' : 'neutral'} />
    <Button label="Undo" variant="tonal" size="pill" onPress={onUndo} />
  </Row>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
});
