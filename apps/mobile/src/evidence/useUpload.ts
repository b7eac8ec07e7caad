import { useEffect, useRef, useState } from 'react';
import { changeDraft, evidenceDraft } from './drafts';
import { noteEvidence } from './queries';
import { api, ApiError, isRefusal, messageOf } from '@/api';
import { readDraft, refreshTopics } from '@/offline';

type UploadState =
  | { step: 'editing' }
  | { step: 'sending'; fraction: number }
  | { step: 'asking'; about: 'day' | 'reuse' }
  | { step: 'failed'; message: string; canRetry: boolean };

type Options = {
  partnershipId: string;
  today: number;
  showsObstacle: boolean;
};

const stateAfter = (error: unknown): UploadState => {
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'cancelled') return { step: 'editing' };
  if (code === 'day_changed') return { step: 'asking', about: 'day' };
  if (code === 'reused_screenshot') return { step: 'asking', about: 'reuse' };
  return { step: 'failed', message: messageOf(error), canRetry: !isRefusal(error) };
};

/** Sends a partnership's draft, now or not at all. The draft outlives every failure. */
export const useUpload = ({ partnershipId, today, showsObstacle }: Options) => {
  const [state, setState] = useState<UploadState>({ step: 'editing' });
  const underWay = useRef<AbortController>(undefined);
  useEffect(() => () => underWay.current?.abort(), []);

  const markReused = ({ fields }: ApiError) =>
    changeDraft(partnershipId, today, ({ shots }) => ({
      shots: shots.map((shot, index) => ({ ...shot, reuse: fields[`images.${index}`] })),
    }));

  const send = async ({ warnOfReuse } = { warnOfReuse: true }) => {
    const draft = readDraft(evidenceDraft, partnershipId);
    if (!draft || underWay.current) return;
    if (draft.dayNumber !== today) {
      setState({ step: 'asking', about: 'day' });
      return;
    }

    const { shots, ...texts } = draft;
    underWay.current = new AbortController();
    setState({ step: 'sending', fraction: 0 });
    try {
      const evidence = await api.submitEvidence({
        params: { id: partnershipId },
        body: { ...texts, showsObstacle: String(showsObstacle), warnOfReuse: String(warnOfReuse) },
        files: shots,
        signal: underWay.current.signal,
        onUploadProgress: (fraction) =>
          setState((now) => (now.step === 'sending' ? { ...now, fraction } : now)),
      });
      noteEvidence(evidence);
      setState({ step: 'editing' });
    } catch (error) {
      if (isRefusal(error)) {
        void markReused(error);
        void refreshTopics('partnerships', 'evidence');
      }
      setState(stateAfter(error));
    } finally {
      underWay.current = undefined;
    }
  };

  return {
    state,
    send: () => void send(),
    sendDespiteReuse: () => void send({ warnOfReuse: false }),
    sendForToday: async () => {
      await changeDraft(partnershipId, today, () => ({ dayNumber: today }));
      void send();
    },
    cancel: () => underWay.current?.abort(),
    backToEditing: () => setState((now) => (now.step === 'editing' ? now : { step: 'editing' })),
  };
};

export type Upload = ReturnType<typeof useUpload>;
