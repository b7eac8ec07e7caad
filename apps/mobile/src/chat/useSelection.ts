import { useCallback, useState } from 'react';
import { useAndroidBack } from '@/components/templates';
import type { MessageRow, ThreadRow } from './threadRows';

/** Which messages are selected. `keys` is undefined unless the user is selecting. */
export const useSelection = (rows: readonly ThreadRow[]) => {
  const [keys, setKeys] = useState<ReadonlySet<string>>();

  const end = useCallback(() => setKeys(undefined), []);
  const toggle = useCallback((key: string) => {
    setKeys((before) => {
      const after = new Set(before);
      if (!after.delete(key)) after.add(key);
      return after.size > 0 ? after : undefined;
    });
  }, []);
  useAndroidBack(keys !== undefined, end);

  return {
    keys,
    /** In the thread's order. */
    messages: keys && rows.filter((row): row is MessageRow => keys.has(row.key)),
    begin: () => setKeys(new Set()),
    toggle,
    end,
  };
};
