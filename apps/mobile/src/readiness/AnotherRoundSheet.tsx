import { useQuery } from '@tanstack/react-query';
import { countOf, type OwnApp, TEST_DAYS } from '@turnabout/shared';
import { useState } from 'react';
import { Button, Text } from '@/components/atoms';
import {
  ChoiceRow,
  EmptyState,
  ErrorState,
  ListSkeleton,
  RowGroup,
  Sheet,
} from '@/components/molecules';
import { PartnerSummary } from '@/components/organisms/requests';
import { askAll, type Asked } from '@/suggestions/askAll';
import { ResultsSheet } from '@/suggestions/ResultsSheet';
import { icons } from '@/theme';
import { pastPartnersQuery } from './queries';

const NOTE = `I need another ${TEST_DAYS} days of testing. Shall we swap again?`;

type Props = { app: OwnApp; onClose: () => void };

/** Asks all of an app's past partners again at once. */
export const AnotherRoundSheet = ({ app, onClose }: Props) => {
  const {
    data: listings,
    error,
    refetch,
  } = useQuery({ ...pastPartnersQuery(app.id), staleTime: 0 });
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const [asked, setAsked] = useState<Asked[]>();
  if (asked) return <ResultsSheet asked={asked} onClose={onClose} />;

  const ticked = listings?.filter(({ id }) => !untickedIds.includes(id)) ?? [];
  const toggle = (id: string) =>
    setUntickedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  const unanswered = error ? (
    <ErrorState message={error.message} onRetry={refetch} />
  ) : (
    <ListSkeleton count={2} />
  );

  return (
    <Sheet
      visible
      title="Another round"
      onClose={onClose}
      footer={
        listings?.length ? (
          <Button
            label={
              ticked.length > 0
                ? `Send ${countOf(ticked.length, 'request')}`
                : 'Tick someone to ask'
            }
            icon={icons.send}
            disabled={ticked.length === 0}
            onPress={() => askAll(app, ticked, NOTE).then(setAsked)}
          />
        ) : null
      }
    >
      {listings ? null : unanswered}
      {listings?.length === 0 ? (
        <EmptyState
          icon={icons.rotateCcw}
          title="No past partners to ask"
          message="This lists people who completed a swap with this app, and still have an app that needs testers. Others can be asked to stay, from Testers."
        />
      ) : null}
      {listings?.length ? (
        <>
          <Text tone="secondary">{`Each gets a request with this note: “${NOTE}”`}</Text>
          <RowGroup>
            {listings.map((listing) => (
              <ChoiceRow
                key={listing.id}
                kind="checkbox"
                label={<PartnerSummary app={listing} owner={listing.owner} />}
                checked={ticked.includes(listing)}
                onPress={() => toggle(listing.id)}
              />
            ))}
          </RowGroup>
        </>
      ) : null}
    </Sheet>
  );
};
