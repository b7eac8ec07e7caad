import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Entry } from './useEntry';

/** What opens over Discover once the user is in. */
let destination: string | undefined;

/** A newcomer's next step, unless a link brought them here. */
export const leadToAddApp = (): void => {
  destination ??= '/apps/new';
};

/** For the signed-in layout: keeps the link of someone who must sign in first, then opens it. */
export const useDestination = (stage: Entry['stage']): void => {
  const href = useUnstableGlobalHref();
  const isOwnRoute = useSegments()[0] === '(signed-in)';
  // Only the arrival counts. The screen that one person signs out from is not for the next.
  const hasArrived = useRef(false);

  useEffect(() => {
    if (hasArrived.current || !isOwnRoute || stage === 'checking') return;
    hasArrived.current = true;
    if (stage !== 'inside') {
      if (href !== '/') destination = href;
    } else if (destination) {
      router.push(destination);
      destination = undefined;
    }
  }, [href, isOwnRoute, stage]);
};
