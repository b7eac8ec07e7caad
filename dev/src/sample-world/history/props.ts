import { type AppKey, APPS } from '../cast/apps';
import type { Actor, Troupe } from '../client/actor';

/** For what an earlier scene should have made. */
export function earlier<Thing>(thing: Thing | undefined, name: string): Thing {
  if (thing === undefined) throw new Error(`A scene needs ${name}, which does not exist yet.`);
  return thing;
}

/** What scenes share: the players, and the ids that the server gave their apps. */
export class Props {
  private readonly appIds = new Map<AppKey, string>();

  constructor(readonly actor: Troupe) {}

  ownerOf(key: AppKey): Actor {
    return this.actor(APPS[key].owner);
  }

  noteListing(key: AppKey, id: string): void {
    this.appIds.set(key, id);
  }

  idOf(key: AppKey): string {
    return earlier(this.appIds.get(key), APPS[key].name);
  }

  request(offered: AppKey, wanted: AppKey, note?: string) {
    return this.ownerOf(offered).api.sendRequest({
      body: { requesterAppId: this.idOf(offered), recipientAppId: this.idOf(wanted), note },
    });
  }
}
