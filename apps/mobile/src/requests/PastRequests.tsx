import { useQuery } from '@tanstack/react-query';
import { DAY_MS, DELETED_APP_NAME, type Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { RowGroup } from '@/components/molecules';
import { answeredAt, PastRequestRow } from '@/components/organisms/requests';
import { useActivePartnerships } from '@/partnerships';
import { useNow } from '@/time';
import { pairKeyOf } from './moves';
import { closedRequestsQuery } from './queries';
import type { Tie } from './ties';
import { useRequestSheet } from './useRequestSheet';

const RECENT_MS = 14 * DAY_MS;
const MOST_SHOWN = 20;

type Props = { direction: Partnership['direction']; ties: Tie[] };

/** What became of recent requests: the latest for each pair of apps. */
export const PastRequests = ({ direction, ties }: Props) => {
  const closed = useQuery(closedRequestsQuery).data ?? [];
  const accepted = useActivePartnerships().data ?? [];
  const now = useNow();
  const { ask, sheet } = useRequestSheet();

  const reopened = new Set(ties.map(pairKeyOf));
  const isLatest = (request: Partnership) =>
    !reopened.has(pairKeyOf(request)) &&
    request === closed.find((each) => pairKeyOf(each) === pairKeyOf(request));
  const recent = [...accepted, ...closed.filter(isLatest)]
    .filter((each) => each.direction === direction && now.getTime() - answeredAt(each) < RECENT_MS)
    .sort((one, other) => answeredAt(other) - answeredAt(one))
    .slice(0, MOST_SHOWN);

  const actionOf = (request: Partnership) => {
    const { id, status, myApp, partnerApp } = request;
    if (status === 'active')
      return { label: 'Open', onPress: () => router.push(`/partnerships/${id}`) };
    if ([myApp.name, partnerApp.name].includes(DELETED_APP_NAME)) return undefined;
    return {
      label: direction === 'outgoing' ? 'Ask again' : 'Request',
      onPress: () => ask(request),
    };
  };

  return (
    <>
      {recent.length > 0 ? (
        <RowGroup title="Recent">
          {recent.map((request) => (
            <PastRequestRow
              key={request.id}
              request={request}
              now={now}
              action={actionOf(request)}
            />
          ))}
        </RowGroup>
      ) : null}
      {sheet}
    </>
  );
};
