import { useStore } from 'zustand';
import { api, session } from '@/api/client';
import { outbox } from '@/offline/deviceOutbox';
import { eraseDrafts, useDraftCount } from '@/offline/drafts';
import { useAuth } from './useAuth';

const GOODBYE_TIMEOUT_MS = 4_000;

/** Takes the user off this device without telling the server, as after deleting the account. */
export const forgetAccount = async (): Promise<void> => {
  await Promise.allSettled([outbox.eraseForSignOut(), eraseDrafts()]);
  useAuth.setState({ status: 'signedOut', cause: 'chosen' }, true);
  await session.end();
};

/** Works offline too: nobody should be stuck signed in on a borrowed phone. */
export const signOut = async (): Promise<void> => {
  const signal = AbortSignal.timeout(GOODBYE_TIMEOUT_MS);
  await api.signOut({ body: {}, signal }).catch(() => undefined);
  await forgetAccount();
};

/** Rejects, and changes nothing, unless the server confirms it. */
export const signOutEverywhere = async (): Promise<void> => {
  await api.signOut({ body: { everywhere: true } });
  await forgetAccount();
};

/** How many queued actions and drafts a sign-out would throw away. */
export const useUnsentCount = (): number =>
  useStore(outbox.entries, () => outbox.lostAtSignOut().length) + useDraftCount();
