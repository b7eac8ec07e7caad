// The module that APP_BILLING_ADAPTER names in development.
import { boostClaimSchema } from '@turnabout/shared';
import { bearer, session } from '@/api/client';
import { exchange } from '@/api/http';
import type { Billing } from '@/boost/Billing';
import { askBuyer, TEST_PRICE } from './checkout';
import { TestPaymentSheet } from './TestPaymentSheet';

const fetchReceipt = async (appId: string) => {
  const reply = await session.authorize((token) =>
    exchange({
      method: 'POST',
      url: '/dev/receipts',
      data: { appId, outcome: 'paid' },
      headers: { Authorization: bearer(token) },
    }),
  );
  return boostClaimSchema.pick({ receipt: true }).parse(reply);
};

export const billing: Billing = {
  price: () => Promise.resolve(TEST_PRICE),
  purchase: async (appId) => {
    const choice = await askBuyer();
    return choice === 'paid' ? fetchReceipt(appId) : choice;
  },
  Checkout: TestPaymentSheet,
};
