import { createHmac, randomUUID } from 'node:crypto';
import { type Payment, ReceiptChecker } from '@turnabout/api';

const PRICE = { amountMinor: 299, currency: 'USD' };

/** Takes no money. Its receipts are signed, so it needs no records to know its own. */
export class FakeStore extends ReceiptChecker {
  override readonly isFake = true;

  constructor(private readonly secret: string) {
    super();
  }

  issue(userId: string, appId: string, outcome: 'paid' | 'declined'): string {
    return this.signed([`test-${randomUUID()}`, userId, appId, outcome]);
  }

  check(receipt: string): Promise<Payment | null> {
    const [paymentRef = '', userId = '', appId = '', outcome = ''] = receipt.split('.');
    const isOurs = receipt === this.signed([paymentRef, userId, appId, outcome]);
    const status = outcome === 'paid' ? 'paid' : 'failed';
    return Promise.resolve(isOurs ? { paymentRef, userId, appId, status, ...PRICE } : null);
  }

  consume(): Promise<void> {
    return Promise.resolve();
  }

  private signed(parts: string[]): string {
    const text = parts.join('.');
    const signature = createHmac('sha256', `receipts:${this.secret}`).update(text);
    return `${text}.${signature.digest('base64url')}`;
  }
}
