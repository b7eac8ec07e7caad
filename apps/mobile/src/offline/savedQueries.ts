import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { DAY_MS } from '@turnabout/shared';
import Constants from 'expo-constants';
import { z } from 'zod';
import { byteLength, CACHE_PREFIX, createCacheStore } from './cacheStore';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 30 * DAY_MS;
const SAVED_PAGES = 3;
const ENTRY_BYTES = 400_000;

/** A burst of changes to one list is written once. */
const SAVE_DELAY_MS = 200;

const pagedData = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** A paged list keeps as many of its first pages as fit. What cannot fit is saved as nothing. */
const serialize = (query: PersistedQuery): string => {
  const paged = pagedData.safeParse(query.state.data).data;
  for (let count = paged ? SAVED_PAGES : 1; count > 0; count -= 1) {
    const data = paged
      ? { pages: paged.pages.slice(0, count), pageParams: paged.pageParams.slice(0, count) }
      : query.state.data;
    const text = JSON.stringify({ ...query, state: { ...query.state, data } });
    if (byteLength(text) <= ENTRY_BYTES) return text;
  }
  return 'null';
};

/**
 * Fills the query cache with what this user last saw, and saves each query under its own key from
 * then on. The function it resolves to finishes the saving and empties the cache in memory.
 */
export const openSavedQueries = async (userId: string): Promise<() => Promise<void>> => {
  const prefix = `${CACHE_PREFIX}${userId}`;
  const persister = createQueryPersister({
    storage: createCacheStore(prefix),
    prefix,
    buster: Constants.expoConfig?.version,
    maxAge: MAX_AGE_MS,
    serialize,
  });
  // A late answer to the last user may have landed since they left.
  queryClient.clear();
  await persister.restoreQueries(queryClient).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const cache = queryClient.getQueryCache();
  const unsaved = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writes: Promise<unknown> = Promise.resolve();

  const save = () => {
    const queries = cache.findAll({ predicate: ({ queryHash }) => unsaved.has(queryHash) });
    unsaved.clear();
    // A copy that cannot be saved is fetched again next time.
    writes = Promise.allSettled([writes, ...queries.map(persister.persistQuery)]);
  };

  const unsubscribe = cache.subscribe((event) => {
    const { meta, queryHash } = event.query;
    if (meta?.persist === false) return;
    if (event.type === 'removed') {
      const queryKey = z.array(z.unknown()).parse(event.query.queryKey);
      writes = Promise.allSettled([writes, persister.removeQueries({ queryKey, exact: true })]);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      if (unsaved.size === 0) timer = setTimeout(save, SAVE_DELAY_MS);
      unsaved.add(queryHash);
    }
  });

  return async () => {
    unsubscribe();
    clearTimeout(timer);
    save();
    queryClient.clear();
    await writes;
  };
};
