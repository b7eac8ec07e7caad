import { Button } from '@/components/atoms';
import { useNow } from '@/time';
import { RESEND_AFTER_MS } from './pendingCode';

const SECOND_MS = 1000;

type Props = { sentAt: number; onPress: () => unknown };

export const ResendButton = ({ sentAt, onPress }: Props) => {
  const waitedMs = Math.max(useNow(SECOND_MS).getTime() - sentAt, 0);
  const secondsLeft = Math.ceil((RESEND_AFTER_MS - waitedMs) / SECOND_MS);
  return (
    <Button
      label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend code'}
      variant="text"
      size="pill"
      disabled={secondsLeft > 0}
      onPress={onPress}
    />
  );
};
