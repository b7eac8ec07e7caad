import { StyleSheet } from 'react-native';
import { ProofReview } from './ProofReview';
import { titleOf, useReviewSitting } from './useReviewSitting';
import { useConnection } from '@/api';
import { Column, Skeleton, SkeletonGroup } from '@/components/atoms';
import { EmptyState, ErrorState } from '@/components/molecules';
import { UndoBar } from '@/components/organisms/review';
import { BottomBar, Page, PageHeader, ScrollBody } from '@/components/templates';
import { goBack } from '@/navigation';
import { isRefetchingOnMount } from '@/offline';
import { ShotPreloader } from '@/pictures';
import { icons } from '@/theme';

const PROOFS_AHEAD = 2;

const tallyOf = (verdicts: readonly { approved: boolean }[]) => {
  const approved = verdicts.filter((verdict) => verdict.approved).length;
  const rejected = verdicts.length - approved;
  const parts = [approved > 0 && `approved ${approved}`, rejected > 0 && `rejected ${rejected}`];
  return `You ${parts.filter(Boolean).join(' and ')}.`;
};

const Finished = ({ verdicts }: { verdicts: readonly { approved: boolean }[] }) => {
  const delay = useConnection() === 'offline' ? ' Your reviews go out once you’re online.' : '';
  return verdicts.length === 0 ? (
    <EmptyState
      icon={icons.checkCheck}
      title="Nothing to review"
      message="New evidence shows up here by itself."
      action={{ label: 'Done', onPress: goBack }}
    />
  ) : (
    <EmptyState
      icon={icons.checkCheck}
      tone="good"
      title="All reviewed"
      message={tallyOf(verdicts) + delay}
      action={{ label: 'Done', onPress: goBack }}
    />
  );
};

type Props = { partnershipId?: string; firstId?: string };

export const ReviewSitting = ({ partnershipId, firstId }: Props) => {
  const sitting = useReviewSitting(partnershipId, firstId);
  const { query, waiting, verdicts, undoable } = sitting;
  const [proof, ...later] = waiting ?? [];
  const isLoaded = waiting !== undefined && (verdicts.length > 0 || !isRefetchingOnMount(query));

  const undoBar = undoable ? (
    <UndoBar
      approved={undoable.approved}
      title={titleOf(undoable.proof)}
      onUndo={() => sitting.undo(undoable)}
    />
  ) : null;

  const unanswered = query.error ? (
    <ErrorState message={query.error.message} onRetry={query.refetch} />
  ) : (
    <SkeletonGroup>
      <Column style={styles.skeleton}>
        <Skeleton height={440} corner="md" />
      </Column>
    </SkeletonGroup>
  );

  return (
    <Page>
      {proof ? (
        <ProofReview
          key={proof.id}
          proof={proof}
          position={verdicts.length + 1}
          total={verdicts.length + 1 + later.length}
          onDecide={(review) => sitting.decide(proof, review)}
        >
          {undoBar}
        </ProofReview>
      ) : (
        <>
          <PageHeader title="Review evidence" onClose={goBack} />
          <Column fill>
            <ScrollBody>{isLoaded ? <Finished verdicts={verdicts} /> : unanswered}</ScrollBody>
            {undoBar}
          </Column>
          <BottomBar />
        </>
      )}
      <ShotPreloader pictures={later.slice(0, PROOFS_AHEAD).flatMap((next) => next.screenshots)} />
    </Page>
  );
};

const styles = StyleSheet.create({
  skeleton: { alignSelf: 'center', width: 220 },
});
