import { useQuery } from '@tanstack/react-query';
import { DELETED_APP_NAME, type Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { api } from '@/api';
import { Button, Column } from '@/components/atoms';
import { ConfirmSheet, Note } from '@/components/molecules';
import { isolated } from '@/components/organisms/partnerships';
import { refreshTopics } from '@/offline';
import { icons } from '@/theme';
import { PromisePrompt } from './PromisePrompt';
import { staysQuery } from './queries';

type Props = { swap: Partnership };

/** Whether I stay opted in to my partner's test after this swap. */
export const MyPromise = ({ swap: { id, status, partner, partnerApp } }: Props) => {
  const { data: stays } = useQuery(staysQuery);
  const [isTakingBack, setTakingBack] = useState(false);
  if (!stays || status === 'ended' || partnerApp.name === DELETED_APP_NAME) return null;

  const state = stays.find(({ app }) => app.id === partnerApp.id)?.state;
  if (state === 'released') {
    return (
      <Note icon={icons.circleCheck} tone="good">
        {`Your partner has released you, so you may opt out${status === 'active' ? ' after this swap' : ''}.`}
      </Note>
    );
  }
  if (state !== 'promised') {
    const askedBy = state === 'asked' ? isolated(partner.displayName) : undefined;
    return (
      <PromisePrompt
        partnershipId={id}
        appName={partnerApp.name}
        isInSwap={status === 'active'}
        askedBy={askedBy}
      />
    );
  }

  const takeBack = async () => {
    await api.takeBackPromise({ params: { id } });
    await refreshTopics('partnerships');
    setTakingBack(false);
  };
  return (
    <Column gap="md" align="flex-start">
      <Note icon={icons.handshake}>
        You promised to stay opted in until your partner releases you.
      </Note>
      <Button
        label="Take back my promise"
        size="pill"
        variant="text"
        onPress={() => setTakingBack(true)}
      />
      <ConfirmSheet
        visible={isTakingBack}
        title="Take back your promise?"
        message={`You stop counting toward their 12 ${status === 'active' ? 'when this swap completes' : 'now'}, and a replacement needs 14 days. If you must opt out, it is fairest to say so here.`}
        cancelLabel="Keep it"
        confirmLabel="Take it back"
        danger
        onConfirm={takeBack}
        onClose={() => setTakingBack(false)}
      />
    </Column>
  );
};
