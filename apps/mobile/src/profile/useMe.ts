import type { User } from '@turnabout/shared';
import { createContext, use } from 'react';

/** A user who has been through Profile setup. */
export type Me = User & { displayName: string };

export const hasProfile = (user: User): user is Me => user.displayName !== null;

export const MeContext = createContext<Me | null>(null);

/** The signed-in user. It is there from the first render of every signed-in screen. */
export const useMe = (): Me => {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in route above it.');
  return me;
};
