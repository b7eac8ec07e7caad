import { queryOptions } from '@tanstack/react-query';
import type { endpoints, RequestOf, User } from '@turnabout/shared';
import { api } from '@/api';
import { queryClient } from '@/offline';

export const meQuery = queryOptions({
  queryKey: ['me', 'account'],
  queryFn: ({ signal }) => api.getMe({ signal }),
});

export const updateMe = async (
  changes: RequestOf<typeof endpoints.updateMe>['body'],
): Promise<User> => {
  const me = await api.updateMe({ body: changes });
  // A read that began before the change would otherwise land on top of it.
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, (known) => (known?.id === me.id ? me : known));
  return me;
};
