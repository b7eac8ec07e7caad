import type { SignedInWork } from '@/auth/followSession';

/** Listed here so that they run from sign-in, whichever screens have been opened. */
export const signedInWork: SignedInWork = {
  outboxKinds: [],
  services: [],
};
