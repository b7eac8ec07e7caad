import { MovableClock } from '@turnabout/dev';
import { DAY_MS, HOUR_MS, SPARE_TESTERS, TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { vi } from 'vitest';
import { WEB_BUILD } from '../../../scripts/lib/build.mjs';
import { joinChat } from '../../support/chat';
import { reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, untilNextDay } from '../../support/swaps';
import { pngFile } from '../support';

/** Keeps a fixture's app from displacing the sample apps at the top of Discover. */
const unlistApp = (owner, app) => owner.patch(`/apps/${app.id}`, { status: 'unlisted' });

/** An owner with spare partners, whose outside testers have been opted in for the whole test. */
async function createFinishedTest(server) {
  const owner = await server.developer({ displayName: 'Marta Lindqvist' });
  const app = await listApp(owner, { name: 'Stitch Count' });
  const optedInAt = new Date(server.clock.now() - (TEST_DAYS + 1) * DAY_MS);
  for (let count = 1; count <= TESTERS_NEEDED; count += 1) {
    await owner.post(`/apps/${app.id}/outside-testers`, { label: `Knitter ${count}`, optedInAt });
  }
  for (let count = 1; count <= TESTERS_NEEDED + SPARE_TESTERS; count += 1) {
    const swap = await activeSwap(server, { recipient: owner, recipientApp: app });
    await unlistApp(swap.requester, swap.requesterApp);
  }
  return { owner, app };
}

/** A swap whose recipient has rejected today's evidence, and has asked the requester to stay. */
async function createRejectedSwap(server) {
  const requester = await server.developer({ displayName: 'Omar Haddad' });
  const recipient = await server.developer({ displayName: 'Greta Novak' });
  const swap = await activeSwap(server, {
    requester,
    recipient,
    requesterApp: await listApp(requester, { name: 'Bus Board' }),
    recipientApp: await listApp(recipient, { name: 'Kiln Timer' }),
  });
  const screenshot = await pngFile();
  await requester.post(`/partnerships/${swap.id}/opt-in`, {});
  await reject(recipient, await sendEvidence(requester, swap.id, { images: [screenshot.buffer] }));
  await recipient.post(`/apps/${swap.recipientApp.id}/ask-to-stay`, { testerId: requester.id });
  await unlistApp(requester, swap.requesterApp);
  await unlistApp(recipient, swap.recipientApp);
  return { ...swap, screenshot };
}

/** An owner whose only app has a running Boost. */
async function createBoostedOwner(server) {
  const owner = await server.developer({ displayName: 'Tomas Berg' });
  const { id: appId } = await listApp(owner, { name: 'Star Chart' });
  const { receipt } = (await owner.post('/dev/receipts', { appId, outcome: 'paid' })).body;
  await owner.post('/boosts', { appId, receipt });
  return owner;
}

/** The sample world late in a day, with its sample account as `busy`. */
export async function createSampleWorld() {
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

  return {
    server,
    people: { busy },
    app: (name: string) => `/apps/${apps.find((app) => app.name === name).id}`,
    swap: (appName: string) => swaps.find(({ partnerApp }) => partnerApp.name === appName),
    proof: proofs.find(({ screenshots }) => screenshots.some(({ sameAs }) => sameAs)),
    stranger,
  };
}

/** The sample world, plus fixtures for the states that it does not contain. */
export async function createScreenFixtures() {
  const sampleWorld = await createSampleWorld();
  const { server } = sampleWorld;

  const starter = await server.developer({ displayName: 'Ines Duarte' });
  const firstSwap = await activeSwap(server, { requester: starter });
  await (await joinChat(firstSwap.recipient, firstSwap.id)).say('Notes: https://example.com/notes');
  await firstSwap.recipient.patch('/me', { playEmail: 'partner@gmail.com' });
  await firstSwap.recipient.post(`/partnerships/${firstSwap.id}/play-email`);
  await starter.put(`/me/blocks/${(await server.developer({ displayName: 'Rex Rude' })).id}`);

  const finishedTest = await createFinishedTest(server);
  const rejectedSwap = await createRejectedSwap(server);
  const recruiter = await server.developer({ displayName: 'Lena Fischer' });

  return {
    ...sampleWorld,
    people: {
      ...sampleWorld.people,
      starter,
      recruiter,
      boostedOwner: await createBoostedOwner(server),
      finishedOwner: finishedTest.owner,
      rejectedTester: rejectedSwap.requester,
      rejectingOwner: rejectedSwap.recipient,
      newcomer: await server.developer({ displayName: 'Kai Nakamura' }),
      unnamed: await server.developer({ displayName: null }),
    },
    firstSwap,
    rejectedSwap,
    finishedApp: finishedTest.app,
    recruitingApp: await listApp(recruiter, { name: 'Trail Mix' }),
    bareApp: await listApp(starter, { name: 'Pocket Loom' }),
  };
}
