import { useState } from 'react';
import { hideToast } from '@/components/molecules';
import { outbox } from '@/offline';
import type { Billing } from './Billing';
import { queuedReceipt, useUncreditedReceipt } from './queuedReceipt';

export type Setback = 'declined' | 'cancelled' | 'unreachable';

export const usePurchase = (billing: Billing, appId: string) => {
  const [outcome, setOutcome] = useState<Setback | 'paid'>();
  const uncredited = useUncreditedReceipt(appId);

  const pay = async () => {
    const result = await billing.purchase(appId);
    if (typeof result === 'string') return result;
    const claim = { appId, receipt: result.receipt };
    // A device too full to keep the receipt can still send it.
    await outbox.add(queuedReceipt, claim).catch(() => queuedReceipt.send(claim));
    return 'paid';
  };

  return {
    uncredited,
    isCredited: outcome === 'paid' && !uncredited,
    setback: outcome === 'paid' ? undefined : outcome,
    buy: async () => {
      hideToast();
      setOutcome(undefined);
      await pay().then(setOutcome, () => setOutcome('unreachable'));
    },
    dropReceipt: async () => {
      setOutcome(undefined);
      if (uncredited) await outbox.discard(uncredited.id);
    },
  };
};

export type Purchase = ReturnType<typeof usePurchase>;
