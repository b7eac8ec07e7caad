import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@turnabout/shared';

/** Spread into the options of an infinite query over one of the server's lists. */
export const byCursor = {
  // The server takes an empty cursor as none, and unlike `undefined` it survives being saved.
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

export const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** The whole of a list that a cap keeps short, such as active partnerships. */
export const fetchAllPages = async <Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> => {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor === null ? items : [...items, ...(await fetchAllPages(fetchPage, nextCursor))];
};
