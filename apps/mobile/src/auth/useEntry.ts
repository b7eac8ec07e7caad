import { useQuery } from '@tanstack/react-query';
import type { User } from '@turnabout/shared';
import { hasProfile, meQuery, type Me } from '@/profile';
import { useAuth } from './useAuth';

export type Entry =
  | { stage: 'signedOut' }
  | { stage: 'checking'; error: Error | null; retry: () => unknown }
  | { stage: 'unnamed'; me: User }
  | { stage: 'inside'; me: Me };

/** How far the user has come on the way into the app. */
export const useEntry = (): Entry => {
  const isSignedIn = useAuth(({ status }) => status === 'signedIn');
  const { data: me, error, refetch } = useQuery({ ...meQuery, enabled: isSignedIn });
  if (!isSignedIn) return { stage: 'signedOut' };
  if (!me) return { stage: 'checking', error, retry: refetch };
  return hasProfile(me) ? { stage: 'inside', me } : { stage: 'unnamed', me };
};
