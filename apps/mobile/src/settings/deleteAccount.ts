import { api } from '@/api';
import { forgetAccount } from '@/auth';
import { durableStore } from '@/offline/durableStore';

export const deleteAccount = async (userId: string): Promise<void> => {
  await api.deleteMe();
  await forgetAccount();
  // The socket may report the end of the sign-in first, which keeps queues and drafts for a return.
  const keys = await durableStore.getAllKeys();
  await Promise.allSettled(
    keys.filter((key) => key.includes(userId)).map((key) => durableStore.removeItem(key)),
  );
};
