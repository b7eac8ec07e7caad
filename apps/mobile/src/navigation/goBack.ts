import { router } from 'expo-router';

/** After a reload, or a link from outside, there may be nothing to go back to. */
export const goBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace('/');
};
