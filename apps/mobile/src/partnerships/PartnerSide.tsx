import { countDays, countOf, type Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { api } from '@/api';
import { Badge, Button, Column, Text } from '@/components/atoms';
import { QuietPartner, SideCard } from '@/components/organisms/partnerships';
import { PartnerAccess } from '@/getting-in/PartnerAccess';
import { icons } from '@/theme';
import { makeMove } from './makeMove';
import { findReplacement, openDay } from './routes';
import { useDaysToReview } from './useDaysToReview';

type Props = { swap: Partnership };

export const PartnerSide = ({ swap }: Props) => {
  const { id, partnerDays } = swap;
  const isActive = swap.status === 'active';
  const canReview = useDaysToReview([swap]).some(({ partnershipId }) => partnershipId === id);
  const missed = countDays(partnerDays, 'missed');
  return (
    <SideCard
      side="partner"
      app={swap.myApp}
      days={partnerDays}
      onOpenDay={(dayNumber) => openDay(id, 'partner', dayNumber)}
      trailing={
        missed > 0 ? <Badge label={`${countOf(missed, 'day')} missed`} tone="danger" /> : null
      }
    >
      {isActive ? (
        <>
          <PartnerAccess swap={swap} />
          <QuietPartner
            swap={swap}
            onNudge={() => makeMove(api.nudgePartner, swap, 'Nudge sent.')}
            onFindReplacement={() => findReplacement(swap)}
          />
        </>
      ) : null}
      {isActive || canReview ? (
        <Column gap="sm">
          <Button
            label="Review partner evidence"
            icon={icons.checkCheck}
            variant="tonal"
            disabled={!canReview}
            onPress={() => router.navigate(`/review?partnershipId=${id}`)}
          />
          {canReview ? null : (
            <Text variant="caption" tone="tertiary" align="center">
              Nothing is waiting for your review.
            </Text>
          )}
        </Column>
      ) : null}
    </SideCard>
  );
};
