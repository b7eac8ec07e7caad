import { backoffMs } from '@/platform/backoff';
import { api } from './client';
import { useConnectionFacts } from './connection';

/** Asks the server something small, and goes on asking for as long as it cannot be reached. */
export const createProbe = () => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let asking: AbortController | undefined;

  const stop = () => {
    clearTimeout(timer);
    asking?.abort();
  };

  const ask = async (failures: number) => {
    asking = new AbortController();
    const { signal } = asking;
    await api.serviceInfo({ signal }).catch(() => undefined);
    if (signal.aborted || useConnectionFacts.getState().isReachable) return;
    timer = setTimeout(() => void ask(failures + 1), backoffMs(failures + 1));
  };

  const start = (afterMs = 0) => {
    stop();
    timer = setTimeout(() => void ask(0), afterMs);
  };

  return { start, stop };
};
