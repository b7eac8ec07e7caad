import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { SubmitStep } from '@/evidence/SubmitStep';
import { Unanswered } from '@/evidence/Unanswered';
import { useSubmitRun } from '@/evidence/useSubmitRun';
import { partnershipQuery } from '@/partnerships/queries';

export default function SubmitEvidenceScreen() {
  const run = useSubmitRun();
  const { partnershipId: id = '' } = run;
  const query = useQuery({ ...partnershipQuery(id), enabled: id !== '' });

  if (id === '') return <Redirect href="/tests" />;
  if (!query.data) return <Unanswered title="Submit evidence" query={query} />;
  return <SubmitStep key={id} partnership={query.data} run={run} />;
}
