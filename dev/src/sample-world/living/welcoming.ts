import type { Listing } from '@turnabout/shared';
import type { Handle } from '../cast/people';
import { Chance } from '../chance';
import type { Actor } from '../client/actor';
import { itemsOf, unlessOvertaken } from '../client/transport';
import type { Ledger } from '../ledger';

/** Those with a good record, since theirs is the first request that a newcomer sees. */
export const HOSTS: Handle[] = ['imani', 'dewi', 'amara', 'bao', 'zofia', 'kwame', 'sana'];

const NOTE =
  'Welcome! I am a sample developer. Accept, and I will test your app every day and answer your messages.';

/** An app can be stored a moment after a newer one, so each look overlaps the last. */
const OVERLAP_MS = 10_000;

/** Watches Discover, and has one request sent to each developer who is new to it. */
export class Welcoming {
  constructor(
    private readonly ledger: Ledger,
    private readonly known: Set<string>,
    private seenUpTo: number,
  ) {}

  async greetNewcomers(hosts: Actor[]): Promise<void> {
    const [lookout] = hosts;
    if (!lookout) return;
    let newest = this.seenUpTo;
    for await (const app of itemsOf((cursor) => lookout.api.discoverApps({ query: { cursor } }))) {
      const listedAt = Date.parse(app.createdAt);
      if (!app.boosted && listedAt < this.seenUpTo - OVERLAP_MS) break;
      newest = Math.max(newest, listedAt);
      if (this.known.has(app.ownerId)) continue;
      if (!(await this.ledger.read(`welcomed:${app.ownerId}`))) await this.greet(app, hosts);
      this.known.add(app.ownerId);
    }
    this.seenUpTo = newest;
  }

  private async greet({ id, ownerId }: Listing, hosts: Actor[]): Promise<void> {
    const first = new Chance(ownerId).between(0, hosts.length - 1);
    for (const { api } of [...hosts.slice(first), ...hosts.slice(0, first)]) {
      const [offered] = (await api.listMyApps()).items;
      if (!offered) continue;
      const body = {
        requesterAppId: offered.id,
        recipientAppId: id,
        note: NOTE,
        clientId: ownerId,
      };
      if (await api.sendRequest({ body }).catch(unlessOvertaken)) break;
    }
    await this.ledger.write(`welcomed:${ownerId}`, id);
  }
}
