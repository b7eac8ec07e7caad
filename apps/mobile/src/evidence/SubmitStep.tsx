import { useQuery } from '@tanstack/react-query';
import {
  dayNumberAt,
  isUnableToInstall,
  type Partnership,
  TEST_DAYS,
  todayEndsAt,
} from '@turnabout/shared';
import { useEffect } from 'react';
import { evidenceDraft, pickerVisit } from './drafts';
import { EvidenceForm } from './EvidenceForm';
import { evidenceQuery } from './queries';
import { useArrival } from './useArrival';
import type { SubmitRun } from './useSubmitRun';
import { useUpload } from './useUpload';
import { Badge } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { clearDraft } from '@/offline';
import { icons } from '@/theme';
import { clockTime, useNow } from '@/time';

type Props = {
  partnership: Partnership;
  /** The `dataUpdatedAt` of `partnership`. */
  updatedAt: number;
  run: SubmitRun;
};

/** The form while today's evidence is due, and otherwise the reason why it is not. */
export const SubmitStep = ({ partnership, updatedAt, run }: Props) => {
  const { id, status, startDate, partner, partnerApp, myDays } = partnership;
  const now = useNow();
  const today = startDate ? dayNumberAt(startDate, now) : 0;
  const isRunning = status === 'active' && today <= TEST_DAYS;

  const evidence = useQuery(evidenceQuery(id));
  const mine = (evidence.data ?? []).filter(({ testerId }) => testerId !== partner.id);
  const latest = mine.find(({ dayNumber }) => dayNumber === today);
  const dayState = myDays[today - 1]?.state;
  // `evidence` refetches only while mounted, so its cache can predate a rejection in `myDays`.
  const hasNewerRejection = dayState === 'rejected' && updatedAt > evidence.dataUpdatedAt;
  const state = latest && !hasNewerRejection ? latest.state : dayState;
  const isDue = isRunning && state !== 'submitted' && state !== 'approved';

  const showsObstacle = isUnableToInstall(partnership);
  const upload = useUpload({ partnershipId: id, today, showsObstacle });
  // An upload that began on the last day still counts, so midnight must not cut it off.
  const isSending = upload.state.step === 'sending';

  const hasArrived = useArrival(id, partnerApp.name, mine, () => {
    // What arrived may be yesterday's, or already rejected, and then today is still to do.
    if (!isDue) run.advance();
  });
  useEffect(() => {
    if (!isDue) void pickerVisit.end();
    if (!isRunning && !isSending) void clearDraft(evidenceDraft, id);
  }, [id, isDue, isRunning, isSending]);

  if (hasArrived) return <StackPage onClose={goBack}>{null}</StackPage>;
  if (isDue || isSending) {
    return (
      <EvidenceForm
        partnership={partnership}
        today={Math.min(today, TEST_DAYS)}
        rejected={state === 'rejected' ? latest : undefined}
        showsObstacle={showsObstacle}
        run={run}
        upload={upload}
      />
    );
  }

  const action = { label: run.isLast ? 'Done' : 'Next app', onPress: run.advance };
  return (
    <StackPage
      title={partnerApp.name}
      aside={run.place ? <Badge label={run.place} /> : null}
      onClose={goBack}
    >
      {isRunning ? (
        <EmptyState
          icon={icons.circleCheck}
          tone="good"
          title={`Day ${today} is sent`}
          message={
            today < TEST_DAYS
              ? `Day ${today + 1} starts at ${clockTime(todayEndsAt(now))}.`
              : 'That was the last day of this test.'
          }
          action={action}
        />
      ) : (
        <EmptyState
          icon={icons.calendar}
          title={startDate ? 'This test is over' : 'This test hasn’t started'}
          message="Evidence can be sent only while a partnership is active."
          action={action}
        />
      )}
    </StackPage>
  );
};
