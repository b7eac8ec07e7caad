import { create } from 'zustand';

type Auth =
  | { status: 'starting' }
  | { status: 'signedIn'; userId: string }
  /** `cause` is absent when nobody was signed in to begin with. */
  | { status: 'signedOut'; cause?: 'chosen' | 'ended' };

/** Turns to `signedIn` only once that user's cache, drafts and outbox have been read. */
export const useAuth = create<Auth>(() => ({ status: 'starting' }));
