import { useQuery } from '@tanstack/react-query';
import { isAtPartnershipLimit, type Partnership } from '@turnabout/shared';
import { useIsFocused } from 'expo-router';
import { pendingQuery } from './queries';

const POLL_INTERVAL_MS = 10_000;

const hasPartnerAtLimit = (requests: Partnership[] = []): boolean =>
  requests.some(({ partner }) => isAtPartnershipLimit(partner.activeCount));

/**
 * Polls the pending requests while the screen has focus and a partner is at the limit, because no
 * socket frame reports a change in another user's `activeCount`.
 */
export const useRefetchPartnersAtLimit = (): void => {
  useQuery({
    ...pendingQuery,
    subscribed: useIsFocused(),
    refetchOnMount: ({ state }) => hasPartnerAtLimit(state.data) && 'always',
    refetchInterval: ({ state }) => hasPartnerAtLimit(state.data) && POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
};
