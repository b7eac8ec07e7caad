import type { Listing } from '@turnabout/shared';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/atoms';
import { ButtonCaption } from '@/components/organisms/requests';
import { useMyApps } from '@/listing';
import { icons, space } from '@/theme';
import { NOT_LOOKING, offersFor } from './offers';
import { answerRequest, cancelRequest } from './queuedMove';
import { tieWith, type Tie } from './ties';
import { useRequestSheet } from './useRequestSheet';
import { useTies } from './useTies';

type Props = { listing: Listing };

const captionOf = ({ status }: Listing, tie?: Tie): string => {
  if (!tie) {
    return status === 'listed' ? 'Free. Nothing starts until you both agree.' : NOT_LOOKING;
  }
  const mine = tie.myApp.name;
  if (tie.standing === 'partners') return `You are already partners. They test ${mine}.`;
  if (tie.standing === 'incoming') return `They have already offered to test ${mine}.`;
  return `You offered ${mine}. ${tie.waiting ? 'Waiting to send.' : 'Waiting for their answer.'}`;
};

/** The foot of App detail. */
export const RequestBar = ({ listing }: Props) => {
  const ties = useTies();
  const myApps = useMyApps().data ?? [];
  const { ask, sheet } = useRequestSheet();

  const wanted = { partnerApp: listing, partner: listing.owner };
  const tie = tieWith(ties, listing.id);
  const isListed = listing.status === 'listed';
  const another = offersFor(wanted, myApps, ties).find((it) => !it.isTaken && !it.crossing);
  const quiet = { variant: 'text', size: 'pill' } as const;

  return (
    <>
      {tie?.standing === 'incoming' ? (
        <Button label="Accept" icon={icons.check} onPress={() => ask(wanted)} />
      ) : (
        <Button
          label="Request partnership"
          icon={icons.arrowLeftRight}
          disabled={tie !== undefined || !isListed}
          onPress={() => ask(wanted)}
        />
      )}
      <ButtonCaption>{captionOf(listing, tie)}</ButtonCaption>
      {tie ? (
        <Row wrap gap="xl" style={styles.more}>
          {tie.standing === 'requested' ? (
            <Button {...quiet} label="Cancel request" onPress={() => cancelRequest(tie)} />
          ) : null}
          {tie.standing === 'incoming' ? (
            <Button {...quiet} label="Decline" onPress={() => answerRequest(tie, 'decline')} />
          ) : null}
          {tie.standing === 'partners' && tie.id && !tie.waiting ? (
            <Button
              {...quiet}
              label="Open partnership"
              onPress={() => router.push(`/partnerships/${tie.id ?? ''}`)}
            />
          ) : null}
          {another && isListed ? (
            <Button
              {...quiet}
              label="Offer another app"
              onPress={() => ask({ ...wanted, myApp: another.myApp })}
            />
          ) : null}
        </Row>
      ) : null}
      {sheet}
    </>
  );
};

const styles = StyleSheet.create({
  more: { justifyContent: 'center', paddingVertical: space.xs },
});
