import { queryOptions } from '@tanstack/react-query';
import type { Readiness, TesterGroup } from '@turnabout/shared';
import { api, messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { queryClient, refreshTopics } from '@/offline';

export const readinessQuery = (id: string) =>
  queryOptions({
    queryKey: ['partnerships', 'readiness', id],
    queryFn: ({ signal }) => api.getReadiness({ params: { id }, signal }),
  });

export const pastPartnersQuery = (id: string) =>
  queryOptions({
    queryKey: ['listings', 'past partners', id],
    queryFn: async ({ signal }) => (await api.listPastPartners({ params: { id }, signal })).items,
  });

/** Shows the server's answer to one of the owner's moves. */
export const showReadiness = (appId: string, readiness: Readiness): void => {
  queryClient.setQueryData(readinessQuery(appId).queryKey, readiness);
  void refreshTopics('myApps', 'partnerships');
};

/** The same for a one-tap move, which has no sheet to say that it failed. */
export const reportMove = (
  appId: string,
  move: Promise<Readiness>,
  doneMessage: string,
): Promise<void> =>
  move.then(
    (readiness) => {
      showReadiness(appId, readiness);
      showToast({ message: doneMessage, tone: 'good' });
    },
    (error: unknown) => showToast({ message: messageOf(error), tone: 'danger' }),
  );

export const askToStay = (
  id: string,
  body: { testerId: string } | { group: TesterGroup },
): Promise<void> => reportMove(id, api.askToStay({ params: { id }, body }), 'Asked to stay.');
