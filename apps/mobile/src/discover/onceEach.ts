/** An app whose place changes while the pages are read may come on two of them. */
export const onceEach = <Item extends { id: string }>(items: Item[]): Item[] => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];
