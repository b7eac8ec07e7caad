import { join } from 'node:path';
import { z } from 'zod';
import { fileJournal, memoryJournal, type Journal } from '../journal';

const deliverySchema = z.object({
  channel: z.enum(['mail', 'sms']),
  to: z.string(),
  subject: z.string().optional(),
  text: z.string(),
  code: z.string().optional(),
  sentAt: z.string(),
});

export type Delivery = z.infer<typeof deliverySchema>;

/** A plus sign typed into a query string arrives as a space. */
function comparable(address: string): string {
  return address.includes('@')
    ? address.trim().toLowerCase().replaceAll(' ', '+')
    : address.replace(/\D/g, '');
}

/** Everything that the fake mail and SMS adapters were asked to send. */
export class Outbox {
  private readonly collected = new Map<string, string[]>();

  constructor(
    private readonly deliveries: Journal<Delivery> = memoryJournal(),
    private readonly onDelivery?: (delivery: Delivery) => void,
  ) {}

  /** The outbox that every instance on this data folder shares. */
  static keptIn(dataDir: string, onDelivery?: (delivery: Delivery) => void): Outbox {
    return new Outbox(fileJournal(join(dataDir, 'outbox.jsonl'), deliverySchema), onDelivery);
  }

  add(message: Omit<Delivery, 'sentAt'>): void {
    const codes = this.collected.get(message.to);
    if (codes && message.code) {
      codes.push(message.code);
      return;
    }
    const delivery = { ...message, sentAt: new Date().toISOString() };
    this.deliveries.append(delivery);
    this.onDelivery?.(delivery);
  }

  /** Takes the code that `ask` has sent, so that it is neither printed nor listed. */
  async collectCode(to: string, ask: () => Promise<unknown>): Promise<string> {
    const codes: string[] = [];
    this.collected.set(to, codes);
    await ask().finally(() => this.collected.delete(to));
    const [code] = codes;
    if (!code) throw new Error(`No sign-in code came for ${to}.`);
    return code;
  }

  /** Newest first, for one address or for all. */
  list(to?: string): Delivery[] {
    const wanted = to ? comparable(to) : undefined;
    return this.deliveries
      .entries()
      .filter((delivery) => wanted === undefined || comparable(delivery.to) === wanted)
      .reverse();
  }

  /** The same, sign-in codes only. */
  codes(to?: string): (Delivery & { code: string })[] {
    return this.list(to).flatMap(({ code, ...delivery }) => (code ? [{ ...delivery, code }] : []));
  }
}
