import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { OwnApp } from '@turnabout/shared';
import { useCallback, useMemo, useState } from 'react';
import { onceEach } from '@/discover/onceEach';
import { usePagedListState } from '@/offline';
import { readinessQuery } from '@/readiness/queries';
import { peopleWho, roomToAsk, type Tie } from '@/requests/ties';
import { suggestionsQuery } from './queries';

/** The people to ask for one app, and which of them are ticked. */
export const useSuggestions = (app: OwnApp, ties: Tie[], toFindCount: number) => {
  const query = useInfiniteQuery(suggestionsQuery(app.id));
  const list = usePagedListState(query);
  const { data: readiness } = useQuery(readinessQuery(app.id));
  const [tickedPeople, setTickedPeople] = useState<string[]>([]);

  const items = useMemo(() => {
    const excludedIds = peopleWho(ties, app.id, 'partners', 'requested', 'incoming');
    // Neither someone who already counts nor someone who left this test is a replacement.
    for (const { id, standing } of readiness?.partners ?? []) {
      if (standing === 'counting' || standing === 'left') excludedIds.add(id);
    }
    return list.items && onceEach(list.items).filter(({ ownerId }) => !excludedIds.has(ownerId));
  }, [list.items, ties, app.id, readiness]);
  const people = items ?? [];

  const requestedCount = peopleWho(ties, app.id, 'requested').size;
  const missing = readiness?.releasedAt ? 0 : toFindCount - requestedCount;
  const room = roomToAsk(ties);
  const needed = people.slice(0, Math.max(0, Math.min(missing, room)));

  return {
    list: { ...list, items },
    updatedAt: query.dataUpdatedAt,
    room,
    ticked: people.filter(({ ownerId }) => tickedPeople.includes(ownerId)),
    neededCount: needed.length,
    runsShort: people.length > 0 && people.length < missing && !query.hasNextPage,
    tickNeeded: () => setTickedPeople(needed.map(({ ownerId }) => ownerId)),
    clear: () => setTickedPeople([]),
    toggle: useCallback(
      (ownerId: string) =>
        setTickedPeople((ids) =>
          ids.includes(ownerId) ? ids.filter((id) => id !== ownerId) : [...ids, ownerId],
        ),
      [],
    ),
  };
};
