/** What the store knows about one purchase. */
export interface Payment {
  /** The store's own id for it. One id is credited once. */
  paymentRef: string;
  /** Who bought it and for which app, as the device told the store at the time. */
  userId: string;
  appId: string;
  status: 'paid' | 'pending' | 'failed';
  amountMinor: number;
  currency: string;
}

/** The server's side of a store's billing. Each call rejects if the store cannot be reached. */
export abstract class ReceiptChecker {
  /** Set by an adapter that takes no money, so that production can refuse it. */
  abstract readonly isFake?: boolean;

  /** Null for a receipt that the store did not issue. */
  abstract check(receipt: string): Promise<Payment | null>;

  /** Tells the store that the Boost was given, or it would refund it. Must be safe to repeat. */
  abstract consume(receipt: string): Promise<void>;
}
