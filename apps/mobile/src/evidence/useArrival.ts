import type { Evidence } from '@turnabout/shared';
import { useEffect, useEffectEvent } from 'react';
import { evidenceDraft } from './drafts';
import { showToast } from '@/components/molecules';
import { clearDraft, useDraft } from '@/offline';

/**
 * Closes the draft once the server is known to have it. That news is usually the upload's own
 * answer, but after a lost answer or a late Cancel it comes with the partnership's evidence.
 */
export const useArrival = (
  partnershipId: string,
  appName: string,
  attempts: readonly Evidence[],
  onArrived: (evidence: Evidence) => void,
): boolean => {
  const draft = useDraft(evidenceDraft, partnershipId);
  const arrived = draft && attempts.find(({ clientId }) => clientId === draft.clientId);

  const finish = useEffectEvent(() => {
    if (!arrived) return;
    void clearDraft(evidenceDraft, partnershipId);
    showToast({ message: `Day ${arrived.dayNumber} evidence sent for ${appName}.`, tone: 'good' });
    onArrived(arrived);
  });
  useEffect(() => finish(), [arrived?.id]);

  return arrived !== undefined;
};
