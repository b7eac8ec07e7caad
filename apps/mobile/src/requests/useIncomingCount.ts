import { useQuery } from '@tanstack/react-query';
import type { Partnership } from '@turnabout/shared';
import { openPartnershipsQuery } from '@/partnerships/queries';

const countIncoming = (pending: Partnership[]) =>
  pending.filter(({ direction }) => direction === 'incoming').length;

export const useIncomingCount = (): number =>
  useQuery({ ...openPartnershipsQuery('pending'), select: countIncoming }).data ?? 0;
