import { session } from '@/api/client';
import { TOKENS_KEY } from '@/api/Session';
import { clearPictureCaches } from '@/components/atoms';
import { eraseCache } from '@/offline/cacheStore';
import { outbox } from '@/offline/deviceOutbox';
import { closeDrafts, DRAFT_PREFIX, openDrafts } from '@/offline/drafts';
import { OUTBOX_PREFIX, type OutboxKind } from '@/offline/outboxEntry';
import { openSavedQueries } from '@/offline/savedQueries';
import { onWriteInOtherTab } from '@/platform/browserTabs';
import { takeTurns } from '@/platform/takeTurns';
import { stayInSync } from '@/socket/stayInSync';
import { restoreServerClock } from '@/time/serverClock';
import { forgetPendingCode, restorePendingCode } from './pendingCode';
import { useAuth } from './useAuth';

/** What the features add to a sign-in. */
export type SignedInWork = {
  outboxKinds: readonly OutboxKind[];
  /** Each starts before the socket does, and returns what stops it at sign-out. */
  services: readonly ((userId: string) => () => void)[];
};

const inTurn = takeTurns();

const openAccount = async (userId: string, { outboxKinds, services }: SignedInWork) => {
  const [closeQueries] = await Promise.all([openSavedQueries(userId), openDrafts(userId)]);
  // Storage that cannot be listed must not keep the app on its splash screen.
  await outbox.open(userId, outboxKinds).catch(() => undefined);
  const stops = [
    ...services.map((start) => start(userId)),
    onWriteInOtherTab(OUTBOX_PREFIX, () => void outbox.reload()),
    onWriteInOtherTab(DRAFT_PREFIX, () => void openDrafts(userId)),
    stayInSync(),
  ];

  return async () => {
    stops.forEach((stop) => stop());
    outbox.close();
    closeDrafts();
    await closeQueries();
  };
};

/** Opens a user's things on this device when they sign in, and puts them away when they leave. */
export const followSession = (work: SignedInWork): (() => Promise<void>) => {
  let closeAccount: (() => Promise<void>) | undefined;
  let stopWatching: (() => void)[] = [];

  const switchTo = async (userId: string | undefined) => {
    if (useAuth.getState().status === 'signedIn') {
      useAuth.setState({ status: 'signedOut', cause: 'ended' }, true);
    }
    await closeAccount?.();
    closeAccount = undefined;

    if (userId === undefined) {
      await Promise.allSettled([eraseCache(), clearPictureCaches()]);
      useAuth.setState({ status: 'signedOut' });
    } else {
      closeAccount = await openAccount(userId, work);
      useAuth.setState({ status: 'signedIn', userId }, true);
      await forgetPendingCode();
    }
  };

  void inTurn(async () => {
    await Promise.all([restoreServerClock().then(restorePendingCode), session.restore()]);
    stopWatching = [
      onWriteInOtherTab(TOKENS_KEY, () => void session.restore()),
      session.signIn.subscribe((signIn, before) => {
        if (signIn?.userId !== before?.userId) void inTurn(() => switchTo(signIn?.userId));
      }),
    ];
    await switchTo(session.userId);
  });

  return () =>
    inTurn(async () => {
      stopWatching.forEach((stop) => stop());
      await closeAccount?.();
      useAuth.setState({ status: 'starting' }, true);
    });
};
