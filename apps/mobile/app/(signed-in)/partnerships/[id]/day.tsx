import { useLocalSearchParams } from 'expo-router';
import { DayRecord } from '@/evidence/DayRecord';
import { evidenceQuery } from '@/evidence/queries';
import { Unanswered } from '@/evidence/Unanswered';
import { isRefetchingOnMount, useDetailQuery } from '@/offline';
import { usePartnership } from '@/partnerships';

/** A notification knows only `evidenceId`, which stands for both `side` and `day`. */
type Params = { id: string; side?: string; day?: string; evidenceId?: string };

export default function DayScreen() {
  const { id, side, day, evidenceId } = useLocalSearchParams<Params>();
  const partnership = usePartnership(id);
  const evidence = useDetailQuery(evidenceQuery(id));

  if (!partnership.swap) return <Unanswered title="Evidence" query={partnership} />;
  if (!evidence.data) return <Unanswered title="Evidence" query={evidence} />;

  const named = evidence.data.find((attempt) => attempt.id === evidenceId);
  const { partner, dayNumber: currentDay } = partnership.swap;
  const isMine = named ? named.testerId !== partner.id : side !== 'partner';
  const dayNumber = Number(day) || (named?.dayNumber ?? currentDay ?? 1);

  const isCached = evidenceId
    ? named !== undefined
    : evidence.data.some(
        (attempt) =>
          attempt.dayNumber === dayNumber && (attempt.testerId !== partner.id) === isMine,
      );
  if (!isCached && (isRefetchingOnMount(evidence) || evidence.error)) {
    return <Unanswered title="Evidence" query={evidence} />;
  }

  return (
    <DayRecord
      partnership={partnership.swap}
      evidence={evidence.data}
      updatedAt={evidence.dataUpdatedAt}
      isMine={isMine}
      day={dayNumber}
    />
  );
}
