/**
 * Runs `work` on one batch at a time. Items keep their order, and those that come while a batch
 * runs share the next, so a busy server runs once for many items and a quiet one never waits.
 */
export function inBatches<Item, Result>(work: (items: Item[]) => Promise<Result>) {
  let last: Promise<unknown> = Promise.resolve();
  let next: { items: Item[]; done: Promise<Result> } | undefined;

  return (item: Item): Promise<Result> => {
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
