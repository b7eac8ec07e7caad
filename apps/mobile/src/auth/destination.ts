import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { createStore } from 'zustand/vanilla';
import { useCurrentLink } from '@/navigation/useCurrentLink';
import type { Entry } from './useEntry';

/** What opens over Discover once the user is in. */
export const destination = createStore<string | null>(() => null);

/** A newcomer's next step, unless a link brought them here. */
export const leadToAddApp = (): void => destination.setState((link) => link ?? '/apps/new');

/** For the signed-in layout: keeps the link of someone who must sign in first, then opens it. */
export const useDestination = (stage: Entry['stage']): void => {
  const link = useCurrentLink();
  const isOwnRoute = useSegments()[0] === '(signed-in)';
  // Only the arrival counts. The screen that one person signs out from is not for the next.
  const hasArrived = useRef(false);

  useEffect(() => {
    if (hasArrived.current || !isOwnRoute || stage === 'checking') return;
    hasArrived.current = true;
    if (stage === 'inside') {
      const wanted = destination.getState();
      destination.setState(null);
      if (wanted) router.push(wanted);
    } else if (link !== '/') {
      destination.setState(link);
    }
  }, [link, isOwnRoute, stage]);
};
