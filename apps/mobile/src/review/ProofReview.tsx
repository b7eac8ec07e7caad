import { type ProofToReview, type Review, reviewClosesAt } from '@turnabout/shared';
import { type ReactNode, useState } from 'react';
import { CompareSheet } from './CompareSheet';
import { RejectSheet } from './RejectSheet';
import { replyToNote } from './replyToNote';
import { Badge, Column } from '@/components/atoms';
import { ProofDetails, ProofTitle, VerdictButtons } from '@/components/organisms/review';
import { BottomBar, PageHeader } from '@/components/templates';
import { goBack } from '@/navigation';
import { ShotViewer } from '@/pictures';
import { useSafety } from '@/safety';
import { useLargeText } from '@/theme';
import { timeAgo, timeLeft, useNow } from '@/time';

type Props = {
  proof: ProofToReview;
  position: number;
  total: number;
  onDecide: (review: Review) => Promise<void>;
  /** Floats over the screenshots. */
  children: ReactNode;
};

export const ProofReview = ({ proof, position, total, onDecide, children }: Props) => {
  const now = useNow();
  const [isSeen, setSeen] = useState(false);
  const [sheet, setSheet] = useState<'reject' | 'compare'>();
  const closeSheet = () => setSheet(undefined);
  const isTextLarge = useLargeText();
  const { id: evidenceId, partnershipId, submittedAt, tester } = proof;
  const safety = useSafety({ person: tester, about: { partnershipId, evidenceId } });
  const left = timeLeft(reviewClosesAt(submittedAt), now);
  const timing = `Sent ${timeAgo(submittedAt, now)} · approves itself in ${left}`;

  return (
    <>
      <PageHeader
        title={<ProofTitle name={tester.displayName} dayNumber={proof.dayNumber} />}
        subtitle={isTextLarge ? undefined : timing}
        aside={<Badge label={`${position} of ${total}`} />}
        onClose={goBack}
      />
      <Column fill>
        <ShotViewer pictures={proof.screenshots} onShown={() => setSeen(true)} />
        {children}
      </Column>
      <BottomBar>
        <ProofDetails
          proof={proof}
          timing={isTextLarge ? timing : undefined}
          onReport={safety.report}
          onCompare={() => setSheet('compare')}
          onReply={() => replyToNote(proof)}
        />
        <VerdictButtons
          isSeen={isSeen}
          isLast={position === total}
          onReject={() => setSheet('reject')}
          onApprove={() => onDecide({ decision: 'approve' })}
        />
      </BottomBar>
      <RejectSheet
        visible={sheet === 'reject'}
        proof={proof}
        onReject={(reason) => onDecide({ decision: 'reject', reason })}
        onClose={closeSheet}
      />
      <CompareSheet visible={sheet === 'compare'} evidence={proof} onClose={closeSheet} />
      {safety.sheets}
    </>
  );
};
