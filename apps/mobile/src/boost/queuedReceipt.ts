import { type BoostClaim, boostClaimSchema } from '@turnabout/shared';
import { api } from '@/api';
import type { ReceiptState } from '@/components/organisms/listing';
import { rememberBoost } from '@/listing/queries';
import { type OutboxKind, useOutboxEntries } from '@/offline';

/** A paid receipt is money, so it stays on the device until the server has answered. */
export const queuedReceipt: OutboxKind<BoostClaim> = {
  name: 'receipt',
  payload: boostClaimSchema,
  lane: ({ appId }) => `boost:${appId}`,
  outlivesSignOut: true,
  send: async (body) => {
    const { boostUntil } = await api.claimBoost({ body });
    await rememberBoost(body.appId, boostUntil);
  },
};

export const useUncreditedReceipt = (appId: string) =>
  useOutboxEntries(queuedReceipt, (claim) => claim.appId === appId).at(0);

export const useReceiptState = (appId: string): ReceiptState | undefined => {
  const entry = useUncreditedReceipt(appId);
  return entry && (entry.refusal ? 'refused' : 'waiting');
};
