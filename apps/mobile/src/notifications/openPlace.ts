import { router } from 'expo-router';
import { closeOverlays } from '@/components/molecules/Overlay';

const TAB_ROUTE = /^\/(requests|tests)\b/;

/** Goes where a notification leads, from wherever the user happens to be. */
export const openPlace = (route: string): void => {
  closeOverlays();
  // The tabs are already at the bottom of the stack, and must not be put on it twice.
  if (TAB_ROUTE.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
};
