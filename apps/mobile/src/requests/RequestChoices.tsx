import { Button } from '@/components/atoms';
import { ButtonRow, Note, showToast } from '@/components/molecules';
import { ShortDayNote, WaitingMove } from '@/components/organisms/requests';
import { outbox } from '@/offline';
import { useMe } from '@/profile';
import { icons } from '@/theme';
import { getLimitWarning } from './partnershipLimit';
import { answerRequest, cancelRequest } from './queuedMove';
import type { Tie } from './ties';

type Props = { request: Tie };

/** What can be done about a request that is still open. */
export const RequestChoices = ({ request }: Props) => {
  const { waiting, direction, partner, partnerApp } = request;
  const limitWarning = getLimitWarning(useMe().activeCount, partner.activeCount);

  if (waiting) {
    const undo = async () => {
      if (waiting.move === 'send') return cancelRequest(request);
      const isUndone = await outbox.discard(waiting.entryId);
      if (!isUndone) showToast({ message: 'That is already on its way.' });
    };
    return <WaitingMove move={waiting.move} onUndo={undo} />;
  }

  const limitNote = limitWarning ? (
    <Note icon={icons.hourglass} tone="warning">
      {limitWarning}
    </Note>
  ) : null;
  if (direction === 'outgoing') {
    return (
      <>
        {limitNote}
        <Button
          label="Cancel request"
          aria-label={`Cancel request to ${partnerApp.name}`}
          variant="outline"
          onPress={() => cancelRequest(request)}
        />
      </>
    );
  }
  return (
    <>
      {limitNote ?? <ShortDayNote />}
      <ButtonRow>
        <Button
          label="Decline"
          aria-label={`Decline ${partnerApp.name}`}
          variant="outline"
          onPress={() => answerRequest(request, 'decline')}
        />
        <Button
          label="Accept"
          aria-label={`Accept ${partnerApp.name}`}
          disabled={limitWarning !== undefined}
          onPress={() => answerRequest(request, 'accept')}
        />
      </ButtonRow>
    </>
  );
};
