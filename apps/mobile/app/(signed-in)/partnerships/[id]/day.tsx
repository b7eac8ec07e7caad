import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { DayRecord } from '@/evidence/DayRecord';
import { evidenceQuery } from '@/evidence/queries';
import { Unanswered } from '@/evidence/Unanswered';
import { usePartnership } from '@/partnerships';

/** A notification knows only `evidenceId`, which stands for both `side` and `day`. */
type Params = { id: string; side?: string; day?: string; evidenceId?: string };

export default function DayScreen() {
  const { id, side, day, evidenceId } = useLocalSearchParams<Params>();
  const partnership = usePartnership(id);
  const evidence = useQuery(evidenceQuery(id));

  if (!partnership.swap) return <Unanswered title="Evidence" query={partnership} />;
  if (!evidence.data) return <Unanswered title="Evidence" query={evidence} />;

  const named = evidence.data.find((attempt) => attempt.id === evidenceId);
  return (
    <DayRecord
      partnership={partnership.swap}
      evidence={evidence.data}
      updatedAt={evidence.dataUpdatedAt}
      isMine={named ? named.testerId !== partnership.swap.partner.id : side !== 'partner'}
      day={Number(day) || (named?.dayNumber ?? partnership.swap.dayNumber ?? 1)}
    />
  );
}
