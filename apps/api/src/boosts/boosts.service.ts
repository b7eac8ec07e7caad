import { Inject, Injectable } from '@nestjs/common';
import { type BoostClaim, boostEndAfterPurchase } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { OwnApps } from '../apps/own-apps';
import { type Payment, ReceiptChecker } from '../billing/receipt-checker';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { boostPurchases } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Log } from '../logging/log';

@Injectable()
export class BoostsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly ownApps: OwnApps,
    @Inject(ReceiptChecker) private readonly store: ReceiptChecker | null,
  ) {}

  /** A 503 leaves the receipt with the device, which sends it again. */
  async claim(userId: string, { appId, receipt }: BoostClaim): Promise<Date> {
    if (!this.store) throw ApiError.conflict('not_on_sale', 'Boosts are not on sale.');
    const found = await this.hearFromStore(this.store.check(receipt));
    const payment = requirePaid(found, userId, appId);

    const boostUntil =
      (await creditedUntil(this.database.db, payment)) ?? (await this.credit(payment));
    await this.hearFromStore(this.store.consume(receipt));
    return boostUntil;
  }

  private credit(payment: Payment): Promise<Date> {
    const { userId, appId, paymentRef, status, amountMinor, currency } = payment;
    return this.database.transaction(async (tx) => {
      const app = await this.ownApps.lock(tx, userId, appId);
      // A parallel call with this receipt may have held the lock first.
      const earlier = await creditedUntil(tx, payment);
      if (earlier) return earlier;

      const createdAt = this.clock.now();
      const boostUntil = boostEndAfterPurchase(app, createdAt);
      await tx.insert(boostPurchases).values({
        userId,
        appId,
        paymentRef,
        status,
        amountMinor,
        currency,
        boostUntil,
        createdAt,
      });
      await this.ownApps.write(tx, app, { boostUntil, boostedAt: createdAt });
      return boostUntil;
    });
  }

  private hearFromStore<Answer>(call: Promise<Answer>): Promise<Answer> {
    return call.catch((error: unknown) => {
      this.log.error('The billing adapter failed', error);
      throw ApiError.unavailable('The store could not be reached. Try again shortly.');
    });
  }
}

function requirePaid(payment: Payment | null, userId: string, appId: string): Payment {
  if (!payment) throw ApiError.badField('receipt', 'The store does not know this receipt.');
  if (payment.userId !== userId || payment.appId !== appId) {
    throw ApiError.conflict('wrong_receipt', 'This receipt is for another app or account.');
  }
  if (payment.status === 'pending') {
    throw ApiError.unavailable('The store has not confirmed this payment yet.');
  }
  if (payment.status !== 'paid') {
    throw ApiError.conflict('payment_declined', 'The payment was declined.');
  }
  return payment;
}

async function creditedUntil(db: Db, { paymentRef }: Payment) {
  const [purchase] = await db
    .select({ boostUntil: boostPurchases.boostUntil })
    .from(boostPurchases)
    .where(eq(boostPurchases.paymentRef, paymentRef));
  return purchase?.boostUntil;
}
