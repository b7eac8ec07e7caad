import type { Partnership } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { newestFirst, type Tie } from './ties';
import { usePastRequests } from './usePastRequests';

/**
 * The cards of one tab, and the recent requests below them. A request that is answered in view
 * keeps its place, or the next one's Accept would slide under the finger.
 */
export const useRequestRows = (direction: Partnership['direction'], ties: Tie[]) => {
  const open = ties.filter(
    (tie) => tie.direction === direction && (tie.standing !== 'partners' || tie.waiting),
  );
  const openIds = open.map(({ id }) => id);
  const past = usePastRequests(direction, ties).filter(({ id }) => !openIds.includes(id));

  const [seenIds, setSeenIds] = useState(openIds);
  const unseenIds = openIds.filter((id) => !seenIds.includes(id));
  if (unseenIds.length > 0) setSeenIds([...seenIds, ...unseenIds]);
  useFocusEffect(useCallback(() => setSeenIds([]), []));

  return {
    cards: [...open, ...past.filter(({ id }) => seenIds.includes(id))].sort(newestFirst),
    recent: past.filter(({ id }) => !seenIds.includes(id)),
  };
};
