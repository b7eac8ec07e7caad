import { Redirect } from 'expo-router';
import { SubmitStep } from '@/evidence/SubmitStep';
import { Unanswered } from '@/evidence/Unanswered';
import { useSubmitRun } from '@/evidence/useSubmitRun';
import { usePartnership } from '@/partnerships';

export default function SubmitEvidenceScreen() {
  const run = useSubmitRun();
  const { partnershipId: id = '' } = run;
  const query = usePartnership(id);

  if (id === '') return <Redirect href="/tests" />;
  if (!query.swap) return <Unanswered title="Submit evidence" query={query} />;
  return <SubmitStep key={id} partnership={query.swap} updatedAt={query.updatedAt} run={run} />;
}
