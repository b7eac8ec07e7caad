import { useEffect, useState } from 'react';
import { icons, useLargeText } from '@/theme';
import { Button } from '../../atoms';
import { ButtonRow } from '../../molecules';

/** Longer than the interval between the two taps of a double tap. */
export const DOUBLE_TAP_GUARD_MS = 500;

type Props = {
  /** False until a screenshot is on screen. */
  isSeen: boolean;
  isLast: boolean;
  onReject: () => void;
  onApprove: () => unknown;
};

/** Mounted once for each proof. It starts disabled, so that a double tap reviews only one proof. */
export const VerdictButtons = ({ isSeen, isLast, onReject, onApprove }: Props) => {
  const [isGuardActive, setGuardActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuardActive(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  const isTextLarge = useLargeText();
  const label = isLast ? 'Approve' : 'Approve and next';
  const disabled = isGuardActive || !isSeen;
  return (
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
        onPress={onApprove}
      />
    </ButtonRow>
  );
};
