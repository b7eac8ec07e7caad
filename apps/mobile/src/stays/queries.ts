import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { refreshTopics } from '@/offline';

export const staysQuery = queryOptions({
  queryKey: ['partnerships', 'stays'],
  queryFn: async ({ signal }) => (await api.listStays({ signal })).items,
});

type OnSwap = { params: { id: string } };

/** Resolves once the list above shows the promise, so that nothing asks for it a second time. */
export const promiseToStay = async (request: OnSwap, neverOptedOut?: boolean) => {
  const swap = await api.promiseToStay({ ...request, body: { neverOptedOut } });
  await refreshTopics('partnerships');
  return swap;
};

/** The promise goes first: if it fails, the step that asks for both is still there to tap again. */
export const optInAndPromise = async (request: OnSwap) => {
  await promiseToStay(request);
  return api.optIn(request);
};
