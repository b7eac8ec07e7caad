// Stands where an operator's billing adapter would. A receipt is the payment itself, as JSON.
export const createReceiptChecker = () => ({
  check: async (receipt) => ({
    status: 'paid',
    amountMinor: 299,
    currency: 'EUR',
    ...JSON.parse(receipt),
  }),
  consume: async () => undefined,
});
