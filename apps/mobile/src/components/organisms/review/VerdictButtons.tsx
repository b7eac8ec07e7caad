import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { icons, useLargeText } from '@/theme';
import { Button } from '../../atoms';
import { ButtonRow } from '../../molecules';

/** Longer than the gap between the two halves of a double tap. */
const SETTLE_MS = 500;

type Props = {
  /** False until a screenshot is on screen. */
  isSeen: boolean;
  isLast: boolean;
  onReject: () => void;
  onApprove: () => unknown;
};

/** Mounted afresh for each proof. At first it takes no taps: they were meant for the one before. */
export const VerdictButtons = ({ isSeen, isLast, onReject, onApprove }: Props) => {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  const isTextLarge = useLargeText();
  const label = isLast ? 'Approve' : 'Approve and next';
  const disabled = isSettled && !isSeen;
  return (
    <View style={isSettled ? null : styles.settling}>
      <ButtonRow favourLast>
        <Button
          label="Reject"
          icon={icons.x}
          variant="danger"
          disabled={disabled}
          onPress={onReject}
        />
        <Button
          label={isTextLarge ? 'Approve' : label}
          aria-label={label}
          icon={icons.check}
          disabled={disabled}
          onPress={() => (isSettled ? onApprove() : undefined)}
        />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  settling: { opacity: 0.65, pointerEvents: 'none' },
});
