/**
 * Runs `work` on one batch at a time. Items keep their order, and those that come while a batch
 * runs share the next, so a busy server reads once for many events and a quiet one never waits.
 */
export function inBatches<Item>(work: (items: Item[]) => Promise<void>) {
  let last: Promise<unknown> = Promise.resolve();
  let next: { items: Item[]; done: Promise<void> } | undefined;

  return (item: Item): Promise<void> => {
    if (!next) {
      const items: Item[] = [];
      const done = last.then(() => {
        next = undefined;
        return work(items);
      });
      last = done.catch(() => undefined);
      next = { items, done };
    }
    next.items.push(item);
    return next.done;
  };
}
