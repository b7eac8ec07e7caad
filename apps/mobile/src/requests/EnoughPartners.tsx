import { countOf, type OwnApp, SPARE_TESTERS, TESTERS_NEEDED } from '@turnabout/shared';
import { useState } from 'react';
import { Callout, ConfirmSheet } from '@/components/molecules';
import { updateApp } from '@/listing';
import { icons } from '@/theme';
import { cancelRequest } from './queuedMove';
import { peopleWho, type Tie } from './ties';

const ENOUGH_PARTNERS = TESTERS_NEEDED + SPARE_TESTERS;

type Props = { app: OwnApp; ties: Tie[] };

/** Offers to stop the search once an app has partners to spare, since each one more is daily work. */
export const EnoughPartners = ({ app, ties }: Props) => {
  const [isAsking, setAsking] = useState(false);
  const partnerCount = peopleWho(ties, app.id, 'partners').size;
  const sent = ties.filter(
    ({ myApp, standing }) => myApp.id === app.id && standing === 'requested',
  );
  const isListed = app.status === 'listed';
  if (partnerCount < ENOUGH_PARTNERS || (!isListed && sent.length === 0)) return null;

  const stop = async () => {
    await updateApp(app.id, { status: 'unlisted' });
    for (const request of sent) await cancelRequest(request);
    setAsking(false);
  };
  const effects = [
    sent.length > 0 && `This cancels ${countOf(sent.length, 'request')} that you sent.`,
    isListed && `${app.name} leaves Discover until you list it again.`,
    'Its partnerships go on.',
  ];
  return (
    <>
      <Callout
        tone="good"
        icon={icons.partyPopper}
        title={`${app.name} has ${partnerCount} partners`}
        action={{ label: 'Stop looking', onPress: () => setAsking(true) }}
      >
        {`Google Play asks for ${TESTERS_NEEDED}.`}
      </Callout>
      <ConfirmSheet
        visible={isAsking}
        title="Stop looking for partners?"
        message={effects.filter(Boolean).join(' ')}
        cancelLabel="Keep looking"
        confirmLabel={sent.length > 0 ? 'Cancel and unlist' : 'Unlist'}
        onConfirm={stop}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
