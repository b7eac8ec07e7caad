import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOutboxEntries } from '@/offline';
import { useActivePartnerships } from '@/partnerships/useActivePartnerships';
import { useNow } from '@/time';
import { pendingQuery } from './queries';
import { queuedMove } from './queuedMove';
import { drawTies, type Tie } from './ties';

/** Every screen learns where I stand from here, so that they all agree, offline too. */
export const useTies = (): Tie[] => {
  const pending = useQuery(pendingQuery).data;
  const active = useActivePartnerships().data;
  const entries = useOutboxEntries(queuedMove);
  const now = useNow();
  return useMemo(
    () => drawTies([...(pending ?? []), ...(active ?? [])], entries, now),
    [pending, active, entries, now],
  );
};
