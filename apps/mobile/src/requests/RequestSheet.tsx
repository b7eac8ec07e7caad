import { MAX_LENGTH, MAX_OUTGOING_REQUESTS, type OwnApp } from '@turnabout/shared';
import { useState } from 'react';
import { hasStatus, useConnection } from '@/api';
import { AppIcon, Button } from '@/components/atoms';
import {
  Callout,
  ChoiceRow,
  ControlledField,
  RowGroup,
  Sheet,
  showToast,
} from '@/components/molecules';
import { ButtonCaption, DayOneNotice, PartnerSummary } from '@/components/organisms/requests';
import { listingQuery } from '@/discover/queries';
import { useDetailQuery } from '@/offline';
import { useMe } from '@/profile';
import { NextDayReminder } from '@/reminders';
import { icons } from '@/theme';
import { chooseOffer, NOT_LOOKING, offersFor, type Offer, type Wanted } from './offers';
import { getLimitWarning } from './partnershipLimit';
import { answerRequest, sendRequest } from './queuedMove';
import { roomToAsk } from './ties';
import { useRequestNote } from './useRequestNote';
import { useTies } from './useTies';

type Props = { wanted: Wanted; myApps: OwnApp[]; onClose: () => void };

const obstacleTo = (offer: Offer | undefined, room: number) => {
  if (!offer) return 'Each of your apps already has a request or a swap with this one.';
  if (room > 0) return undefined;
  return `You have ${MAX_OUTGOING_REQUESTS} requests waiting. Cancel one, or wait for an answer.`;
};

export const RequestSheet = ({ wanted, myApps, onClose }: Props) => {
  const { partner, partnerApp } = wanted;
  const ties = useTies();
  const isOffline = useConnection() === 'offline';
  const { data: listing, error } = useDetailQuery(listingQuery(partnerApp.id));
  const isGone = hasStatus(error, 404) || listing?.status === 'unlisted';
  const limitWarning = getLimitWarning(useMe().activeCount, listing?.owner.activeCount);
  const note = useRequestNote(partnerApp.id);
  const [chosenId, setChosenId] = useState(wanted.myApp?.id);

  const offers = offersFor(wanted, myApps, ties);
  const offer = chooseOffer(offers, chosenId);
  const crossing = offer?.crossing;
  const obstacle = isGone ? NOT_LOOKING : obstacleTo(offer, roomToAsk(ties));

  const send = async (text?: string | null) => {
    if (!offer) return;
    await sendRequest({ myApp: offer.myApp, partnerApp, partner }, text);
    onClose();
    showToast(
      isOffline
        ? { message: 'Your request will be sent when you are back online.' }
        : { message: `You asked ${partner.displayName} to swap.`, tone: 'good' },
    );
  };

  const footer = crossing ? (
    <Button
      label="Accept their request"
      disabled={limitWarning !== undefined}
      onPress={() => answerRequest(crossing, 'accept').then(onClose)}
    />
  ) : (
    <>
      <Button
        label="Send request"
        icon={icons.send}
        disabled={obstacle !== undefined}
        onPress={() => note.submit(send)}
      />
      <ButtonCaption>{obstacle ?? 'You both give a screenshot a day, for 14 days.'}</ButtonCaption>
    </>
  );

  return (
    <Sheet
      visible
      title={crossing ? 'They asked you first' : 'Request partnership'}
      onClose={onClose}
      footer={footer}
    >
      <PartnerSummary app={partnerApp} owner={partner} />
      {limitWarning ? (
        <Callout tone="warning" icon={icons.hourglass}>
          {limitWarning}
        </Callout>
      ) : null}
      <RowGroup title="In return, they test">
        {offers.map(({ myApp, detail, isTaken }) => (
          <ChoiceRow
            key={myApp.id}
            kind="radio"
            leading={<AppIcon name={myApp.name} uri={myApp.iconUrl} size={36} />}
            label={myApp.name}
            detail={detail}
            checked={myApp === offer?.myApp}
            disabled={isTaken}
            onPress={() => setChosenId(myApp.id)}
          />
        ))}
      </RowGroup>
      {crossing?.note ? <Callout>{crossing.note}</Callout> : null}
      {crossing && !limitWarning ? <DayOneNotice whenShort={<NextDayReminder />} /> : null}
      {crossing ? null : (
        <ControlledField
          control={note.control}
          name="note"
          label="Note (optional)"
          placeholder="Say which phone you test on, or what you like about their app."
          limit={MAX_LENGTH.requestNote}
          multiline
          onChangeText={note.keep}
        />
      )}
    </Sheet>
  );
};
