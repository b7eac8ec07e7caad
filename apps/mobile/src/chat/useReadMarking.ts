import type { Conversation } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { onForeground } from '@/platform/foreground';
import { chat } from './deviceChat';
import type { ThreadRow } from './threadRows';

/** The list reports a moment late, by when a row may have gone. */
type Shown = { item?: ThreadRow };

const seqOf = ({ item }: Shown) => (item?.type === 'message' ? (item.stored?.seq ?? 0) : 0);

/** Marks as read what the list has shown, but only while someone can be looking at it. */
export const useReadMarking = (
  { partnershipId, readSeq, unreadCount }: Conversation,
  isSettled: boolean,
) => {
  const [shownSeq, setShownSeq] = useState(0);
  const hasNews = isSettled && unreadCount > 0 && shownSeq > readSeq;

  useFocusEffect(
    useCallback(() => {
      const mark = () => {
        if (hasNews) chat.reads.mark(partnershipId, shownSeq);
      };
      if (AppState.currentState !== 'background') mark();
      return onForeground(mark);
    }, [hasNews, partnershipId, shownSeq]),
  );

  return useCallback(({ viewableItems }: { viewableItems: Shown[] }) => {
    setShownSeq((before) => Math.max(before, ...viewableItems.map(seqOf)));
  }, []);
};
