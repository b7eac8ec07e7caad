import { useRef, useState } from 'react';

/** Runs an action, and ignores further presses until the promise that it returned has settled. */
export const useSinglePress = (action: () => unknown) => {
  // State alone would let a second tap in before the next render.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  const press = () => {
    if (locked.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    locked.current = true;
    setRunning(true);
    void result.finally(() => {
      locked.current = false;
      setRunning(false);
    });
  };

  return { press, running };
};
