import { z } from 'zod';
import { idSchema, instantSchema } from '../http/common';
import { endpoint } from '../http/endpoint';

const RECEIPT_NEEDED = 'Send the store’s receipt.';
const LONGEST_RECEIPT = 16_384;

export const boostClaimSchema = z.object({
  appId: idSchema,
  receipt: z
    .string(RECEIPT_NEEDED)
    .min(1, RECEIPT_NEEDED)
    .max(LONGEST_RECEIPT, 'This is too long to be a receipt.'),
});
export type BoostClaim = z.output<typeof boostClaimSchema>;

export const boostEndpoints = {
  claimBoost: endpoint({
    method: 'POST',
    path: '/boosts',
    summary: 'Turn a paid receipt into a Boost. Sent again, it returns the same expiry',
    body: boostClaimSchema,
    reply: z.object({ boostUntil: instantSchema }),
  }),
};
