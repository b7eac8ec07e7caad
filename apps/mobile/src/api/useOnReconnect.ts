import { useEffect, useEffectEvent } from 'react';
import { onReachabilityChange } from './connection';

/** Calls `listener` each time the server becomes reachable again. */
export const useOnReconnect = (listener: () => void): void => {
  const handleChange = useEffectEvent((isReachable: boolean) => {
    if (isReachable) listener();
  });
  useEffect(() => onReachabilityChange((isReachable) => handleChange(isReachable)), []);
};
