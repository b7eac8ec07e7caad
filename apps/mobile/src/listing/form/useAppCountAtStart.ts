import { useEffect, useState } from 'react';
import { queryClient } from '@/offline';
import { myAppsQuery } from '../queries';
import { handOverSavedDraft } from './saveListing';

/**
 * How many apps there were when Add app opened, or nothing until the form may start. It does not
 * follow the list, or saving the fifth app would swap its own form for "no room".
 */
export const useAppCountAtStart = (): number | undefined => {
  const [count, setCount] = useState<number>();
  useEffect(() => {
    void queryClient
      .query({ ...myAppsQuery, staleTime: 'static' })
      .catch(() => [])
      .then((apps) => {
        handOverSavedDraft(apps);
        setCount(apps.length);
      });
  }, []);
  return count;
};
