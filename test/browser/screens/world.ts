import { MovableClock } from '@turnabout/dev';
import { HOUR_MS } from '@turnabout/shared';
import { vi } from 'vitest';
import { WEB_BUILD } from '../../../scripts/lib/build.mjs';
import { joinChat } from '../../support/chat';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, untilNextDay } from '../../support/swaps';

/** The sample world late in a day, with a few more people whose screens it would not show. */
export async function worldOfScreens() {
  const clock = new MovableClock();
  await clock.advance(untilNextDay({ clock }) + 16 * HOUR_MS);
  const server = await serverForFile({
    settings: { SAMPLE_WORLD: 'on', WEB_DIR: WEB_BUILD },
    adapters: { clock },
  });
  await vi.waitUntil(async () => (await server.anyone.get('/health')).status === 200, {
    timeout: 600_000,
    interval: 250,
  });

  const { account } = (await server.anyone.get('/dev/sample-world')).body;
  const busy = await server.developer({ email: account.email, displayName: null });
  const itemsAt = async (path: string) => (await busy.get(path)).body.items;
  const [apps, swaps, proofs] = await Promise.all(
    ['/me/apps', '/partnerships', '/me/reviews'].map(itemsAt),
  );
  const [stranger] = await itemsAt('/apps?q=warung');

  const starter = await server.developer({ displayName: 'Ines Duarte' });
  const firstSwap = await activeSwap(server, { requester: starter });
  await (await joinChat(firstSwap.recipient, firstSwap.id)).say('Notes: https://example.com/notes');
  await firstSwap.recipient.patch('/me', { playEmail: 'partner@gmail.com' });
  await firstSwap.recipient.post(`/partnerships/${firstSwap.id}/play-email`);
  await starter.put(`/me/blocks/${(await server.developer({ displayName: 'Rex Rude' })).id}`);

  return {
    server,
    people: {
      busy,
      starter,
      newcomer: await server.developer({ displayName: 'Kai Nakamura' }),
      unnamed: await server.developer({ displayName: null }),
    },
    app: (name: string) => `/apps/${apps.find((app) => app.name === name).id}`,
    swap: (appName: string) => swaps.find(({ partnerApp }) => partnerApp.name === appName),
    proof: proofs.find(({ screenshots }) => screenshots.some(({ sameAs }) => sameAs)),
    stranger,
    firstSwap,
    bareApp: await listApp(starter, { name: 'Pocket Loom' }),
  };
}
