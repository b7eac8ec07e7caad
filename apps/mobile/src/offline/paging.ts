import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@turnabout/shared';

type Cursor = string | undefined;

/** Spread into the options of an infinite query over one of the server's lists. */
export const byCursor: {
  initialPageParam: Cursor;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
} = { initialPageParam: undefined, getNextPageParam: ({ nextCursor }) => nextCursor };

export const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** The whole of a list that a cap keeps short, such as active partnerships. */
export const fetchAllPages = async <Item>(
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> => {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor === null ? items : [...items, ...(await fetchAllPages(fetchPage, nextCursor))];
};
