import { MINUTE_MS } from '@turnabout/shared';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createPostgresDatabase,
  onPostgres,
  openInMemoryDatabase,
} from '../../support/databases.mjs';
import { startServer } from '../../support/server';
import { activeSwap } from '../../support/swaps';
import { temporaryFolder } from '../../support/temporary-folder';
import { type Device, startDevice } from './device';

const SEED = Number(process.env.FAULT_SEED ?? 14);
const MESSAGES = 1000;

/** How many of each befall 1,000 messages, on average. */
const MISHAPS = {
  none: 700,
  read: 100,
  saveCache: 60,
  cutSocket: 40,
  loseEcho: 35,
  loseArrival: 20,
  restartApp: 25,
  expireTokens: 15,
  restartServer: 5,
};

const script = fc.sample(
  fc.record({
    sender: fc.nat(1),
    victim: fc.nat(1),
    mishap: fc.oneof(
      ...Object.entries(MISHAPS).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    /** How many messages may still be unsent when the mishap comes. */
    backlog: fc.nat(8),
  }),
  { seed: SEED, numRuns: MESSAGES, unbiased: true },
);

/** A server whose database and clock outlast it. */
async function restartableServer() {
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  const embedded = postgres ? undefined : await openInMemoryDatabase();
  const settings = {
    DATABASE_URL: postgres?.url,
    DATA_DIR: await temporaryFolder(),
    LOG_LEVEL: 'silent',
  };
  const database = embedded && { ...embedded, close: async () => undefined };
  let server = await startServer({ settings, adapters: { database } });
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([postgres?.drop(), embedded?.close()]);
  });
  return {
    current: () => server,
    async restart() {
      await server.stop();
      server = await startServer({ settings, adapters: { database, clock: server.clock } });
    },
  };
}

const untilUnsent = (device: Device, most: number) =>
  vi.waitUntil(
    () => {
      device.wake();
      return device.unsent.length <= most;
    },
    { timeout: 60_000, interval: 2 },
  );

it(
  `delivers 1,000 messages once each and in order through faults (seed ${SEED})`,
  { timeout: 600_000 },
  async () => {
    const server = await restartableServer();
    const { id, requester, recipient } = await activeSwap(server.current());
    const members = [requester, recipient];
    const devices = await Promise.all(
      members.map((member) => startDevice(server.current, member, id)),
    );
    const sent: string[][] = [[], []];

    const readWhatIsShown = (device: Device) =>
      device.app.chat.reads.mark(id, device.view.messages.at(-1)?.seq ?? 0);
    const mishaps: Record<string, (device: Device, userId: string) => unknown> = {
      none: () => undefined,
      read: readWhatIsShown,
      saveCache: (device) => device.saveCache(),
      cutSocket: (device) => device.cutSocket(),
      loseEcho(device, userId) {
        device.losesFrame = ({ senderId }) => {
          if (senderId === userId) device.cutSocket();
          return senderId === userId;
        };
      },
      loseArrival(device, userId) {
        // Only a later message can show the gap, so the last ones are spared.
        device.losesFrame = ({ type, senderId, seq }) =>
          type === 'message' && senderId !== userId && seq < MESSAGES;
      },
      restartApp: (device) => device.restart(),
      expireTokens: () => server.current().clock.advance(16 * MINUTE_MS),
      restartServer: server.restart,
    };
    expect(new Set(script.map(({ mishap }) => mishap))).toEqual(new Set(Object.keys(mishaps)));

    for (const [index, { sender, victim, mishap, backlog }] of script.entries()) {
      const text = `Message ${index + 1}`;
      sent[sender].push(text);
      await devices[sender].send(text);
      await untilUnsent(devices[sender], backlog);
      await mishaps[mishap](devices[victim], members[victim].id);
    }
    await Promise.all(devices.map((device) => untilUnsent(device, 0)));

    for (const [side, device] of devices.entries()) {
      await expect.poll(() => device.view.messages.at(-1)?.seq).toBe(MESSAGES);
      await expect
        .poll(() => device.app.thread.loadOlder().then(() => device.view.hasOlder))
        .toBe(false);
      const from = (member) =>
        device.view.messages.filter(({ senderId }) => senderId === member.id);
      expect(members.map((member) => from(member).map(({ text }) => text))).toEqual(sent);

      const { accessToken } = await server.current().signIn(members[side].email);
      await vi.waitFor(async () => {
        const { body: inbox } = await server.current().withToken(accessToken).get('/inbox');
        const unread = from(members[1 - side]).filter(
          ({ seq }) => seq > inbox.items[0].readSeq,
        ).length;
        expect(inbox).toMatchObject({
          totalUnread: unread,
          items: [{ unreadCount: unread, lastMessage: { seq: MESSAGES } }],
        });
        expect(device.inbox).toEqual(inbox);
      }, 60_000);
    }

    devices.forEach(readWhatIsShown);
    for (const device of devices) {
      await expect
        .poll(() => device.inbox)
        .toMatchObject({ totalUnread: 0, items: [{ unreadCount: 0, seenSeq: MESSAGES }] });
    }
  },
);
