import { create } from 'zustand';

const SLOW_AFTER_MS = 4_000;

/** What our own requests have shown of the way to the server. */
export const useConnectionFacts = create(() => ({ isReachable: true, slowReads: 0 }));

export const useConnection = (): 'online' | 'slow' | 'offline' =>
  useConnectionFacts(({ isReachable, slowReads }) => {
    if (!isReachable) return 'offline';
    return slowReads > 0 ? 'slow' : 'online';
  });

export const noteReachable = (isReachable: boolean): void => {
  useConnectionFacts.setState({ isReachable });
};

export const onReachabilityChange = (listener: (isReachable: boolean) => void): (() => void) =>
  useConnectionFacts.subscribe((facts, before) => {
    if (facts.isReachable !== before.isReachable) listener(facts.isReachable);
  });

export const watchForSlowness = <Reply>(read: Promise<Reply>): Promise<Reply> => {
  const count = (step: number) =>
    useConnectionFacts.setState(({ slowReads }) => ({ slowReads: slowReads + step }));
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    count(1);
  }, SLOW_AFTER_MS);
  return read.finally(() => {
    clearTimeout(timer);
    if (isSlow) count(-1);
  });
};
