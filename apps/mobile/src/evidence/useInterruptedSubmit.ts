import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { pickerVisit } from './drafts';

/** Goes back to the form that was open when Android closed the app behind the picker. */
export const useInterruptedSubmit = (isInside: boolean): void => {
  const pathname = usePathname();
  const resume = useEffectEvent(() => {
    const visit = pickerVisit.read();
    if (visit && pathname !== '/submit') router.push(visit.href);
  });
  useEffect(() => {
    if (isInside) resume();
  }, [isInside]);
};
