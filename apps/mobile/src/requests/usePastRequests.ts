import { useQuery } from '@tanstack/react-query';
import { DAY_MS, DELETED_APP_NAME, type Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import type { Action } from '@/components/molecules';
import { answeredAt } from '@/components/organisms/requests';
import { useActivePartnerships } from '@/partnerships';
import { useNow } from '@/time';
import { pairKeyOf } from './moves';
import type { Wanted } from './offers';
import { closedRequestsQuery } from './queries';
import type { Tie } from './ties';

const RECENT_MS = 14 * DAY_MS;

/** What became of recent requests: the latest for each pair of apps, last answered first. */
export const usePastRequests = (
  direction: Partnership['direction'],
  ties: Tie[],
): Partnership[] => {
  const closed = useQuery(closedRequestsQuery).data ?? [];
  const accepted = useActivePartnerships().data ?? [];
  const now = useNow();

  const reopened = new Set(ties.map(pairKeyOf));
  const isLatest = (request: Partnership) =>
    !reopened.has(pairKeyOf(request)) &&
    request === closed.find((each) => pairKeyOf(each) === pairKeyOf(request));
  return [...accepted, ...closed.filter(isLatest)]
    .filter((each) => each.direction === direction && now.getTime() - answeredAt(each) < RECENT_MS)
    .sort((one, other) => answeredAt(other) - answeredAt(one));
};

export const nextStepAfter = (
  request: Partnership,
  ask: (wanted: Wanted) => void,
): Action | undefined => {
  const { id, status, direction, myApp, partnerApp } = request;
  if (status === 'active')
    return { label: 'Open', onPress: () => router.push(`/partnerships/${id}`) };
  if ([myApp.name, partnerApp.name].includes(DELETED_APP_NAME)) return undefined;
  return { label: direction === 'outgoing' ? 'Ask again' : 'Request', onPress: () => ask(request) };
};
