import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { evidenceQuery } from '@/evidence/queries';
import { editMessageDraft } from './messageDraft';

/** Quotes a day's evidence in the composer, once, for the Reply button beside its note. */
export const useEvidenceReply = (partnershipId: string, evidenceId?: string): void => {
  const proof = useQuery(evidenceQuery(partnershipId)).data?.find(({ id }) => id === evidenceId);

  useEffect(() => {
    if (!proof) return;
    const { id, testerId, note, dayNumber } = proof;
    editMessageDraft(partnershipId, {
      quote: { kind: 'evidence', id, authorId: testerId, text: note ?? '', dayNumber },
    });
    router.setParams({ replyToEvidence: undefined });
  }, [partnershipId, proof]);
};
