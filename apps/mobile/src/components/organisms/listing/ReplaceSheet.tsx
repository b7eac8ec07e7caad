import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Text } from '../../atoms';
import { ConfirmSheet, RowGroup } from '../../molecules';

type Props = {
  changes: readonly { label: string; typed: string; pasted: string }[];
  onAnswer: (replace: boolean) => void;
};

/** Asks before pasted text takes the place of typed text. */
export const ReplaceSheet = ({ changes, onAnswer }: Props) => (
  <ConfirmSheet
    visible={changes.length > 0}
    title="Replace what you entered?"
    cancelLabel="Keep mine"
    confirmLabel="Replace"
    onConfirm={() => onAnswer(true)}
    onClose={() => onAnswer(false)}
  >
    <RowGroup>
      {changes.map(({ label, typed, pasted }) => (
        <Column key={label} gap="xxs" style={styles.change}>
          <Text variant="caption" tone="tertiary">
            Pasted {label}
          </Text>
          <Text variant="label">{pasted}</Text>
          {typed ? (
            <Text variant="small" tone="secondary" numberOfLines={3}>
              Yours: {typed}
            </Text>
          ) : null}
        </Column>
      ))}
    </RowGroup>
  </ConfirmSheet>
);

const styles = StyleSheet.create({
  change: { paddingVertical: space.md },
});
