import { router, useLocalSearchParams } from 'expo-router';
import { goBack } from '@/navigation';

/** A run through several partnerships. Its place is in the address, so a restart keeps it. */
export const useSubmitRun = () => {
  const params = useLocalSearchParams<{ ids?: string | string[]; at?: string }>();
  const ids = [...new Set(String(params.ids ?? '').split(','))].filter(Boolean);
  const index = Math.max(ids.indexOf(params.at ?? ''), 0);
  const [partnershipId, next] = ids.slice(index);

  return {
    partnershipId,
    isLast: next === undefined,
    place: ids.length > 1 ? `App ${index + 1} of ${ids.length}` : undefined,
    href: `/submit?ids=${ids.join()}&at=${partnershipId ?? ''}`,
    advance: () => (next === undefined ? goBack() : router.setParams({ at: next })),
  };
};

export type SubmitRun = ReturnType<typeof useSubmitRun>;
