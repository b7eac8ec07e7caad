import { useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';

const HOME = '/';

let wanted = HOME;

/** Where signing in leads: the link that was opened, or else Add app for a newcomer. */
export const destinationFor = (isNewcomer: boolean): string =>
  wanted === HOME && isNewcomer ? '/apps/new' : wanted;

/** For the signed-in layout. It keeps the address of someone who has to sign in first. */
export const useRememberedLink = (isInside: boolean): void => {
  const href = useUnstableGlobalHref();
  const isOwnRoute = useSegments()[0] === '(signed-in)';
  // The screen that someone signs out from is not where the next person wants to go.
  const hasBeenInside = useRef(false);

  useEffect(() => {
    hasBeenInside.current ||= isInside;
    if (hasBeenInside.current) wanted = HOME;
    else if (isOwnRoute) wanted = href;
  }, [href, isOwnRoute, isInside]);
};
