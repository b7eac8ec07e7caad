import { useQuery } from '@tanstack/react-query';
import type { Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { EmptyState, RowGroup } from '@/components/molecules';
import {
  DayOneNotice,
  PastRequestRow,
  RequestCard,
  RequestFate,
} from '@/components/organisms/requests';
import { ListBody } from '@/components/templates';
import { useSafetyMenu } from '@/discover/useSafetyMenu';
import { useMyApps } from '@/listing';
import { refreshTopics } from '@/offline';
import { useMe } from '@/profile';
import { explainRecord } from '@/record';
import { NextDayReminder } from '@/reminders';
import { icons } from '@/theme';
import { EnoughPartners } from './EnoughPartners';
import { pairKeyOf } from './moves';
import { getLimitWarning } from './partnershipLimit';
import { pendingQuery } from './queries';
import { RefusedMoves } from './RefusedMoves';
import { RequestChoices } from './RequestChoices';
import type { Tie } from './ties';
import { nextStepAfter } from './usePastRequests';
import { useRequestRows } from './useRequestRows';
import { useRequestSheet } from './useRequestSheet';

const WHEN_EMPTY = {
  incoming: 'Offers to test your apps arrive here. Asking first is quicker.',
  outgoing: 'Requests that you send wait here for an answer, for up to 7 days.',
};

type Props = { direction: Partnership['direction']; ties: Tie[] };

export const RequestList = ({ direction, ties }: Props) => {
  const { data, error } = useQuery(pendingQuery);
  const myApps = useMyApps().data;
  const { cards, recent } = useRequestRows(direction, ties);
  const { ask, sheet } = useRequestSheet();
  const menu = useSafetyMenu();
  const { activeCount } = useMe();
  const isAcceptable = ({ standing, partner }: Tie) =>
    standing === 'incoming' && !getLimitWarning(activeCount, partner.activeCount);
  const canAccept = direction === 'incoming' && ties.some(isAcceptable);

  const renderCard = (request: Tie | Partnership) => {
    const { id: partnershipId, partner, partnerApp } = request;
    return (
      <RequestCard
        request={request}
        isOpen={'standing' in request}
        onOpenApp={() => router.push(`/apps/${partnerApp.id}`)}
        onExplainRecord={() => explainRecord(partner)}
        onMore={
          direction === 'incoming' && partnershipId
            ? () => menu.open({ person: partner, about: { partnershipId } })
            : undefined
        }
      >
        {'standing' in request ? (
          <RequestChoices request={request} />
        ) : (
          <RequestFate request={request} action={nextStepAfter(request, ask)} />
        )}
      </RequestCard>
    );
  };

  return (
    <>
      <ListBody
        items={data || cards.length > 0 ? cards : undefined}
        error={error}
        onRefresh={() => refreshTopics('partnerships')}
        keyExtractor={(request) => request.id ?? pairKeyOf(request)}
        renderItem={({ item }) => renderCard(item)}
        header={
          <>
            <RefusedMoves ties={ties} />
            {myApps?.map((app) => (
              <EnoughPartners key={app.id} app={app} ties={ties} />
            ))}
            {canAccept ? <DayOneNotice whenShort={<NextDayReminder />} /> : null}
          </>
        }
        empty={
          <EmptyState
            icon={icons.arrowLeftRight}
            title={`No ${direction} requests`}
            message={WHEN_EMPTY[direction]}
            action={{ label: 'Browse apps', onPress: () => router.navigate('/') }}
          />
        }
        footer={
          recent.length > 0 ? (
            <RowGroup title="Recent">
              {recent.map((request) => (
                <PastRequestRow
                  key={request.id}
                  request={request}
                  action={nextStepAfter(request, ask)}
                />
              ))}
            </RowGroup>
          ) : null
        }
      />
      {sheet}
      {menu.sheets}
    </>
  );
};
