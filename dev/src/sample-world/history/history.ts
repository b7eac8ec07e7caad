import type { FakeStore } from '../../billing/fake.store';
import type { AppKey } from '../cast/apps';
import type { Troupe } from '../client/actor';
import type { Ledger } from '../ledger';
import { arrivalScenes } from './arrivals';
import { guestScenes } from './guest-scenes';
import { GUEST_SWAPS } from './guest-swaps';
import { OTHER_SWAPS } from './other-swaps';
import { Props } from './props';
import { at, type Scene } from './scene';
import { swapScenes } from './swap-scenes';

function boostScenes(props: Props, store: FakeStore): Scene[] {
  async function boost(key: AppKey): Promise<void> {
    const { api } = props.ownerOf(key);
    const appId = props.idOf(key);
    const buyer = await api.getMe();
    await api.claimBoost({ body: { appId, receipt: store.issue(buyer.id, appId, 'paid') } });
  }
  return [
    { daysAgo: 3, minute: at(18, 10), play: () => boost('crumb') },
    { daysAgo: 1, minute: at(18, 10), play: () => boost('tideclock') },
  ];
}

/** Everything that has happened in the world. With no fake store, nobody has bought a Boost. */
export function historyOf(troupe: Troupe, ledger: Ledger, store?: FakeStore): Scene[] {
  const props = new Props(troupe);
  return [
    ...arrivalScenes(props, ledger),
    ...[...GUEST_SWAPS, ...OTHER_SWAPS].flatMap((script) => swapScenes(props, script)),
    ...guestScenes(props),
    ...(store ? boostScenes(props, store) : []),
  ];
}
