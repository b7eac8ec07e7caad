import { schema } from '@turnabout/api';
import { and, eq, gt } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { numbered, openChat } from '../../support/chat';
import { serverForFile } from '../../support/server';
import { type Device, startDevice } from './device';

const server = await serverForFile();

const shownTexts = (device: Device) => device.view.messages.map(({ text }) => text);

/** Ben's phone, once it shows what Ada has said. */
async function benReading(texts: string[]) {
  const chat = await openChat(server);
  await chat.ada.sayAll(texts);
  const phone = await startDevice(() => server, chat.ben, chat.id);
  await expect.poll(() => shownTexts(phone).at(-1)).toBe(texts.at(-1));
  await expect.poll(() => phone.app.socket.send({ type: 'ping' })).toBe(true);
  await expect.poll(() => phone.app.cache.isFetching()).toBe(0);
  return { ...chat, phone };
}

async function whileOffline(phone: Device, work: () => Promise<unknown>) {
  phone.isOnline = false;
  phone.cutSocket();
  await work();
  phone.isOnline = true;
  phone.wake();
}

describe('the app’s chat client', () => {
  it('Offline chat: a message waits through a restart, and is delivered once', async () => {
    const { ada, phone } = await benReading(['Hello']);

    await whileOffline(phone, async () => {
      await phone.send('From the tunnel');
      await phone.restart();
      expect(phone.unsent).toMatchObject([{ payload: { text: 'From the tunnel' }, refusal: null }]);
      expect((await ada.history()).items).toHaveLength(1);
      // The echo is lost on a socket that stays open, so the message is sent twice.
      phone.losesFrame = ({ type }) => type === 'message';
    });

    await expect.poll(() => phone.unsent).toEqual([]);
    expect(shownTexts(phone)).toEqual(['Hello', 'From the tunnel']);
    expect(await ada.conversation()).toMatchObject({ unreadCount: 1, lastMessage: { seq: 2 } });
  });

  it('counts what is read offline at once, and tells the server later', async () => {
    const { id, ada, phone } = await benReading(numbered(3));

    await whileOffline(phone, async () => {
      phone.app.chat.reads.mark(id, 3);
      expect(phone.inbox).toMatchObject({ totalUnread: 0, items: [{ unreadCount: 0 }] });
      phone.saveCache();
      await phone.restart();
    });

    expect(await ada.socket.next('seen')).toMatchObject({ upToSeq: 3 });
  });

  it('opens around an old message, and pages on to the newest without a gap', async () => {
    const { ada, phone } = await benReading(numbered(200));
    const { thread } = phone.app;

    await thread.show(60);
    await ada.say('Message 201');
    await expect.poll(() => phone.inbox.items[0].lastMessage.seq).toBe(201);
    expect(phone.view).toMatchObject({ hasOlder: true, hasNewer: true, isLatest: false });
    expect(shownTexts(phone)).toEqual(numbered(85).slice(35));

    while (phone.view.hasNewer) await thread.loadNewer();
    await thread.loadOlder();

    expect(shownTexts(phone)).toEqual(numbered(201));
  });

  it('fetches a page that failed as soon as it is back online', async () => {
    const { phone } = await benReading(numbered(60));

    await whileOffline(phone, async () => {
      await phone.app.thread.loadOlder();
      expect(phone.view.failure).toContain('can’t be reached');
    });

    await expect.poll(() => phone.view).toMatchObject({ hasOlder: false, failure: undefined });
  });

  it('learns of a tag that was set while it was away, far up the thread too', async () => {
    const { ada, phone } = await benReading(numbered(120));
    await phone.app.thread.show(1);

    await whileOffline(phone, () =>
      ada.put(`/messages/${phone.view.messages[0].id}/tag`, { tag: 'idea' }),
    );

    await expect.poll(() => phone.view.messages[0]).toMatchObject({ seq: 1, tag: 'idea' });
  });

  it('replaces its saved copy of a deleted partner’s words', async () => {
    const { id, ada, phone } = await benReading(['My secret plan']);

    await whileOffline(phone, async () => {
      phone.saveCache();
      await ada.delete('/me');
      await phone.restart();
      expect(shownTexts(phone)).toEqual(['My secret plan']);
    });

    await expect.poll(() => shownTexts(phone)).toEqual(['deleted user']);
    await expect
      .poll(() => JSON.stringify(phone.app.cache.getQueriesData({})))
      .not.toContain('secret');
    expect(phone.app.chat.inbox.find(id)).toMatchObject({ readOnly: 'partner_deleted' });
  });

  it('follows a server that was restored from an older backup', async () => {
    const { id, ada, phone } = await benReading(numbered(3));
    const { messages, conversations } = schema;
    await server.db
      .delete(messages)
      .where(and(eq(messages.partnershipId, id), gt(messages.seq, 1)));
    await server.db
      .update(conversations)
      .set({ lastSeq: 1 })
      .where(eq(conversations.partnershipId, id));

    await ada.say('After the restore');

    await expect.poll(() => shownTexts(phone)).toEqual(['Message 1', 'After the restore']);
  });
});
