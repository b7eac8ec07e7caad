import { queryOptions, useQuery } from '@tanstack/react-query';
import type { endpoints, OwnApp, RequestOf } from '@turnabout/shared';
import { api } from '@/api';
import { queryClient, refreshTopics } from '@/offline';
import type { LocalFile } from '@/platform/localFile';

export const myAppsQuery = queryOptions({
  queryKey: ['myApps', 'list'],
  queryFn: async ({ signal }) => (await api.listMyApps({ signal })).items,
});

const listedFirst = (apps: OwnApp[]) => [
  ...apps.filter(({ status }) => status === 'listed'),
  ...apps.filter(({ status }) => status !== 'listed'),
];

export const useMyApps = () => useQuery({ ...myAppsQuery, select: listedFirst });

export const useMyApp = (id: string) => {
  const query = useMyApps();
  return { query, app: query.data?.find((app) => app.id === id) };
};

const showAtOnce = async (change: (apps: OwnApp[]) => OwnApp[]) => {
  // A read that began before the change would otherwise land on top of it.
  await queryClient.cancelQueries(myAppsQuery);
  queryClient.setQueryData(myAppsQuery.queryKey, (apps) => apps && change(apps));
  void refreshTopics('myApps', 'listings', 'partnerships');
};

const remember = async (app: OwnApp) => {
  await showAtOnce((apps) =>
    apps.some(({ id }) => id === app.id)
      ? apps.map((known) => (known.id === app.id ? app : known))
      : [...apps, app],
  );
  return app;
};

export const rememberBoost = (id: string, boostUntil: string) =>
  showAtOnce((apps) => apps.map((app) => (app.id === id ? { ...app, boostUntil } : app)));

export const createApp = (body: RequestOf<typeof endpoints.createApp>['body']) =>
  api.createApp({ body }).then(remember);

export const updateApp = (id: string, body: RequestOf<typeof endpoints.updateApp>['body']) =>
  api.updateApp({ params: { id }, body }).then(remember);

export const setAppIcon = (id: string, file: LocalFile) =>
  api.setAppIcon({ params: { id }, files: [file] }).then(remember);

export const removeAppIcon = (id: string) => api.removeAppIcon({ params: { id } }).then(remember);

export const deleteApp = async (id: string) => {
  await api.deleteApp({ params: { id } });
  await showAtOnce((apps) => apps.filter((app) => app.id !== id));
};
