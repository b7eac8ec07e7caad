import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { queryClient } from '@/offline';

export const staysQuery = queryOptions({
  queryKey: ['partnerships', 'stays'],
  queryFn: async ({ signal }) => (await api.listStays({ signal })).items,
});

type OnSwap = { params: { id: string } };

const refetchStays = () => queryClient.invalidateQueries({ queryKey: staysQuery.queryKey });

/** Resolves once `staysQuery` includes the promise, so that nothing asks for it a second time. */
export const promiseToStay = async (request: OnSwap, neverOptedOut?: boolean) => {
  const swap = await api.promiseToStay({ ...request, body: { neverOptedOut } });
  await refetchStays();
  return swap;
};

/** The promise goes first: if it fails, the step that asks for both is still there to tap again. */
export const optInAndPromise = async (request: OnSwap) => {
  await api.promiseToStay({ ...request, body: {} });
  const [swap] = await Promise.all([api.optIn(request), refetchStays()]);
  return swap;
};
