import { useConnection } from '@/api';
import { OfflineBanner } from '@/components/molecules';
import { toServerTime, useNow, whenItWas } from '@/time';

type Props = {
  /** The `dataUpdatedAt` of the query that the screen shows. */
  updatedAt?: number;
};

export const ConnectionBanner = ({ updatedAt }: Props) => {
  const connection = useConnection();
  const now = useNow();
  if (connection === 'online') return null;

  const seen = updatedAt ? whenItWas(toServerTime(updatedAt), now) : undefined;
  return (
    <OfflineBanner
      title={connection === 'slow' ? 'Slow connection.' : 'Offline.'}
      detail={seen ? `Showing what you saw ${seen}.` : 'Still trying.'}
    />
  );
};
