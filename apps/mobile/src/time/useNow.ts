import { MINUTE_MS } from '@turnabout/shared';
import { useEffect, useState } from 'react';
import { onForeground } from '@/platform/foreground';
import { onClockCorrected, serverNow } from './serverClock';

/** The server's time. It ticks on the boundary of each step, so a day turns exactly at midnight. */
export const useNow = (stepMs = MINUTE_MS): Date => {
  const [now, setNow] = useState(() => new Date(serverNow()));

  useEffect(() => {
    const tick = () => setNow(new Date(serverNow()));
    const nextStep = (Math.floor(now.getTime() / stepMs) + 1) * stepMs;
    const timer = setTimeout(tick, Math.min(nextStep - serverNow(), stepMs));
    const stops = [onForeground(tick), onClockCorrected(tick)];
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [now, stepMs]);

  return now;
};
