import { useState } from 'react';
import { useOnReconnect } from '@/api';

/** Retries a failed image load on reconnection. Use `retryCount` as the image's `key`. */
export const useImageRetry = () => {
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const retryLoad = () => {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  };
  useOnReconnect(() => {
    if (hasFailed) retryLoad();
  });

  return { hasFailed, retryCount, retryLoad, recordFailure: () => setHasFailed(true) };
};
