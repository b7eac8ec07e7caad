import { useState, type ReactNode } from 'react';
import { AccountPending } from '@/auth/AccountPending';
import { useEntry } from '@/auth/useEntry';

type Props = { children: ReactNode };

/**
 * Delays the root navigator until a stored sign-in's account has loaded. If it mounted before the
 * nested navigators, the router would replace the initial URL with that of the first signed-in route.
 */
export const InitialAccountGate = ({ children }: Props) => {
  const entry = useEntry();
  const [hasOpened, setHasOpened] = useState(false);

  if (!hasOpened) {
    if (entry.stage === 'checking') {
      return <AccountPending error={entry.error} onRetry={entry.retry} />;
    }
    setHasOpened(true);
  }
  return children;
};
