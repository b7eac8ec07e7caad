import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '@/theme';
import type { Thread, ThreadView } from './client/Thread';
import type { ThreadRow } from './threadRows';
import { showMessage } from './useThreadView';

const HIGHLIGHT_MS = 2_500;

export const indexOfSeq = (rows: readonly ThreadRow[], seq: number) =>
  rows.findIndex((row) => row.type === 'message' && row.stored?.seq === seq);

/** Moves about a thread: by scrolling when the place is in the list, or else by loading it. */
export const useThreadScroll = (thread: Thread, { landing }: ThreadView, askedSeq?: number) => {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const animated = !useReducedMotion();
  const [highlight, setHighlight] = useState({ seq: askedSeq, askedSeq });
  if (highlight.askedSeq !== askedSeq) setHighlight({ seq: askedSeq, askedSeq });

  useEffect(() => {
    if (!landing || highlight.seq === undefined) return undefined;
    const timer = setTimeout(() => setHighlight({ ...highlight, seq: undefined }), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlight, landing]);

  const goToMessage = useCallback(
    (seq: number) => {
      const index = indexOfSeq(list.current?.props.data ?? [], seq);
      if (index < 0) void showMessage(thread, seq);
      else void list.current?.scrollToIndex({ index, animated, viewPosition: 0.3 });
      setHighlight((before) => ({ ...before, seq }));
    },
    [thread, animated],
  );

  const goToNewest = () => {
    if (thread.view.getState().isLatest) list.current?.scrollToEnd({ animated });
    else void thread.show();
  };

  return { list, highlightedSeq: highlight.seq, goToMessage, goToNewest };
};
