import { useState } from 'react';
import { AddressStep } from '@/auth/AddressStep';
import { CodeStep } from '@/auth/CodeStep';
import { usePendingCode } from '@/auth/pendingCode';
import type { Channel } from '@/auth/useAddressForm';

type Props = { channel: Channel; onBack: () => void };

/** Both steps of signing in without leaving the route, so that no Profile setup comes between. */
export const SignInHere = ({ channel, onBack }: Props) => {
  const pending = usePendingCode();
  const [hasCode, setHasCode] = useState(pending?.address[channel] !== undefined);
  return pending && hasCode ? (
    <CodeStep {...pending} onFixAddress={() => setHasCode(false)} />
  ) : (
    <AddressStep channel={channel} onSent={() => setHasCode(true)} onBack={onBack} />
  );
};
