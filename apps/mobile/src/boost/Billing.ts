import type { ComponentType } from 'react';

export type PurchaseOutcome = { receipt: string } | 'cancelled' | 'declined';

/** The device's side of a store's billing. Each call rejects if the store cannot be reached. */
export interface Billing {
  /** What one Boost costs, as the store words it for this buyer. */
  price(): Promise<string>;

  /** The receipt must name the signed-in user and this app, or the server refuses it. */
  purchase(appId: string): Promise<PurchaseOutcome>;

  /** Mounted on the Boost screen, for an adapter that draws its own payment sheet. */
  Checkout?: ComponentType;
}
