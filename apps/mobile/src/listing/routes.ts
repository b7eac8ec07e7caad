import { router } from 'expo-router';

export const MY_APPS_ROUTE = '/my-apps';

type AppPage = 'testers' | 'roster' | 'feedback' | 'record' | 'edit' | 'boost';

export const openAppPage = (id: string, page: AppPage) => router.navigate(`/apps/${id}/${page}`);

/** Add app. Saving leads back to `returnTo`, or else to My Apps. */
export const addAppRoute = (returnTo?: string): string =>
  returnTo ? `/apps/new?returnTo=${encodeURIComponent(returnTo)}` : '/apps/new';

/** Anyone can write a link, so `returnTo` is followed only within the app. */
export const routeWithinApp = (returnTo: unknown): string | undefined =>
  typeof returnTo === 'string' && /^\/(?:\w|\?|$)/.test(returnTo) ? returnTo : undefined;
