import { type Evidence, evidenceStateAt } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { noteEvidence } from './queries';
import { api } from '@/api';
import { Button } from '@/components/atoms';
import { ConfirmSheet, Note } from '@/components/molecules';
import { icons } from '@/theme';

type ConfirmedProps = {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  act: () => Promise<Evidence>;
};

const ConfirmedAction = ({ label, act, ...question }: ConfirmedProps) => {
  const [isAsking, setAsking] = useState(false);
  const confirm = async () => {
    noteEvidence(await act());
    setAsking(false);
  };
  return (
    <>
      <Button label={label} variant="tonal" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
        {...question}
      />
    </>
  );
};

type Day = {
  latest: Evidence;
  isMine: boolean;
  isOpen: boolean;
  isReviewQueued: boolean;
  now: Date;
};

/** What can still be done about a day, or null when it is settled. */
export const dayActions = ({ latest, isMine, isOpen, isReviewQueued, now }: Day) => {
  const { id, partnershipId, dayNumber, secondLookAskedAt } = latest;
  const state = evidenceStateAt(latest, now);

  if (isReviewQueued) return <Note icon={icons.clock}>Your review is waiting to be sent.</Note>;
  if (state === 'submitted' && !isMine && latest.screenshots.length > 0) {
    const review = () => router.push(`/review?partnershipId=${partnershipId}&first=${id}`);
    return <Button label="Review this evidence" icon={icons.checkCheck} onPress={review} />;
  }
  if (state !== 'rejected') return null;
  if (!isMine) {
    return (
      <ConfirmedAction
        label="Approve after all"
        title={`Approve day ${dayNumber}?`}
        message="The day will count in your partner’s favour. An approval is final."
        confirmLabel="Approve"
        act={() => api.reviewEvidence({ params: { id }, body: { decision: 'approve' } })}
      />
    );
  }
  if (secondLookAskedAt && !isOpen) return null;

  const resubmit = () => router.push(`/submit?ids=${partnershipId}`);
  return (
    <>
      {isOpen ? <Button label="Send new evidence" icon={icons.camera} onPress={resubmit} /> : null}
      {secondLookAskedAt ? null : (
        <ConfirmedAction
          label="Ask for another look"
          title="Ask for another look?"
          message="Your partner is told, and can turn the rejection into an approval. You can ask once."
          confirmLabel="Ask"
          act={() => api.askForSecondLook({ params: { id } })}
        />
      )}
    </>
  );
};
