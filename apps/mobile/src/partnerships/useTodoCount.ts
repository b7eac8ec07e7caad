import { useQuery } from '@tanstack/react-query';
import { countDays, type Partnership } from '@turnabout/shared';
import { openPartnershipsQuery } from './queries';

const countTodo = (active: Partnership[]) =>
  active.reduce(
    (sum, { myDays, partnerDays }) =>
      sum + countDays(myDays, 'today') + countDays(partnerDays, 'submitted'),
    0,
  );

/** Apps still to test today, and proofs to review. */
export const useTodoCount = (): number =>
  useQuery({ ...openPartnershipsQuery('active'), select: countTodo }).data ?? 0;
