import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { Listing } from '@turnabout/shared';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Note, Section } from '@/components/molecules';
import { SortButton } from '@/components/organisms/discover';
import { ListBody } from '@/components/templates';
import { DiscoverFilters } from '@/discover/DiscoverFilters';
import { DiscoverRow } from '@/discover/DiscoverRow';
import { Invitation } from '@/discover/Invitation';
import { NoListings } from '@/discover/NoListings';
import { onceEach } from '@/discover/onceEach';
import { discoverQuery, type Filters } from '@/discover/queries';
import { TabScreen } from '@/navigation';
import { usePagedListState } from '@/offline';
import { tieWith } from '@/requests/ties';
import { useRequestSheet } from '@/requests/useRequestSheet';
import { useTies } from '@/requests/useTies';

export default function DiscoverScreen() {
  const [filters, setFilters] = useState<Filters>({ q: '', sort: 'newest' });
  const [timesCleared, setTimesCleared] = useState(0);
  const listRef = useRef<FlashListRef<Listing>>(null);
  const query = useInfiniteQuery({ ...discoverQuery(filters), subscribed: useIsFocused() });
  const list = usePagedListState(query);
  const items = useMemo(() => list.items && onceEach(list.items), [list.items]);
  const ties = useTies();
  const { ask, sheet } = useRequestSheet();

  const change = useCallback((changes: Partial<Filters>) => {
    setFilters((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  const clear = () => {
    change({ q: '', category: undefined });
    setTimesCleared(timesCleared + 1);
  };
  const isFiltered = filters.q !== '' || filters.category !== undefined;

  return (
    <TabScreen
      title="Discover"
      updatedAt={query.dataUpdatedAt}
      toolbar={<DiscoverFilters key={timesCleared} category={filters.category} onChange={change} />}
    >
      <ListBody
        {...list}
        ref={listRef}
        items={items}
        keyExtractor={({ id }) => id}
        getItemType={({ boosted }) => (boosted ? 'boosted' : 'plain')}
        renderItem={({ item }) => {
          const { standing, waiting } = tieWith(ties, item.id) ?? {};
          return (
            <DiscoverRow
              listing={item}
              standing={standing}
              isWaiting={waiting !== undefined}
              onAsk={ask}
            />
          );
        }}
        header={
          items?.length === 0 ? null : (
            <Section
              title={filters.q ? 'Results' : 'Looking for testers'}
              aside={<SortButton sort={filters.sort} onChange={(sort) => change({ sort })} />}
            >
              {query.data?.pages[0]?.isClose ? (
                <Note>No exact match. These names come close.</Note>
              ) : null}
            </Section>
          )
        }
        empty={<NoListings isFiltered={isFiltered} onClear={clear} />}
        footer={items?.length && !isFiltered && !query.hasNextPage ? <Invitation /> : null}
      />
      {sheet}
    </TabScreen>
  );
}
