import { describe, expect, it } from 'vitest';
import { numbered, openChat, textsOf } from '../../support/chat';
import { serverForFile } from '../../support/server';
import { activeSwap } from '../../support/swaps';

const server = await serverForFile();

describe('the inbox', () => {
  it('lists conversations by their latest message, with the partner and both apps', async () => {
    const first = await openChat(server);
    const me = first.recipient;
    const second = await openChat(server, { recipient: me });
    const silent = await activeSwap(server, { recipient: me });
    await second.ada.sayAll(numbered(2));
    await first.ada.say('The latest');

    expect((await me.get('/inbox')).body).toMatchObject({
      totalUnread: 3,
      nextCursor: null,
      items: [
        {
          partnershipId: first.id,
          partner: { id: first.ada.id, displayName: first.ada.displayName },
          myApp: { name: first.recipientApp.name },
          partnerApp: { name: first.requesterApp.name },
          lastMessage: { text: 'The latest', seq: 1 },
          unreadCount: 1,
          readOnly: null,
        },
        { partnershipId: second.id, lastMessage: { text: 'Message 2' }, unreadCount: 2 },
        { partnershipId: silent.id, lastMessage: null, unreadCount: 0 },
      ],
    });
  });

  it('pages through a long past, with the whole total on each page', async () => {
    const oldest = await openChat(server);
    await oldest.ada.say('Long ago');
    const ids = [oldest.id];
    while (ids.length < 52) {
      await oldest.ada.post(`/partnerships/${ids[0]}/leave`);
      ids.unshift((await activeSwap(server, oldest)).id);
    }

    const first = (await oldest.ben.get('/inbox')).body;
    const second = (await oldest.ben.get(`/inbox?cursor=${first.nextCursor}`)).body;

    expect([...first.items, ...second.items].map((item) => item.partnershipId)).toEqual(ids);
    expect([first.totalUnread, second.totalUnread, second.nextCursor]).toEqual([1, 1, null]);
  });
});

describe('reading', () => {
  it('Unread and copy: three messages count as 3, and as 0 once they are read', async () => {
    const { id, ada, ben } = await openChat(server);
    await ben.sayAll(['One', 'Two', 'Three']);

    await ada.socket.next('unread', ({ totalUnread }) => totalUnread === 3);
    expect((await ada.get('/inbox')).body).toMatchObject({
      totalUnread: 3,
      items: [{ partnershipId: id, unreadCount: 3 }],
    });
    expect(textsOf(await ada.history())).toEqual(['Three', 'Two', 'One']);

    await ada.read();

    expect((await ada.get('/inbox')).body).toMatchObject({
      totalUnread: 0,
      items: [{ unreadCount: 0 }],
    });
  });

  it('counts only the partner’s messages, and answering reads nothing', async () => {
    const { ada, ben } = await openChat(server);
    await ben.say('One');
    await ada.say('Mine');
    await ben.say('Two');
    expect(await ada.conversation()).toMatchObject({ unreadCount: 2, readSeq: 0 });

    await ada.read(2);

    expect(await ada.conversation()).toMatchObject({ unreadCount: 1, readSeq: 2 });
  });

  it('sends totals to each of the reader’s devices, and Seen to the partner', async () => {
    const { id, ada, ben } = await openChat(server);
    const other = await openChat(server, { requester: ada });
    await ben.sayAll(numbered(3));
    await other.ben.say('Elsewhere');
    const tablet = await ada.connect();

    await ada.read(2);

    const totals = {
      type: 'unread',
      partnershipId: id,
      readSeq: 2,
      unreadCount: 1,
      totalUnread: 2,
    };
    for (const socket of [ada.socket, tablet]) {
      expect(await socket.next('unread', ({ readSeq }) => readSeq > 0)).toEqual(totals);
    }
    expect(await ben.socket.next('seen')).toEqual({ type: 'seen', partnershipId: id, upToSeq: 2 });
    expect(await ben.conversation()).toMatchObject({ seenSeq: 2 });
  });

  it('never moves the marker back, nor past the newest message', async () => {
    const { ada, ben } = await openChat(server);
    await ben.sayAll(numbered(2));

    await ada.read(Number.MAX_SAFE_INTEGER);
    await ada.read(1);
    await ben.say('Later');

    expect(await ada.conversation()).toMatchObject({ readSeq: 2, unreadCount: 1 });
  });

  it('keeps the count right while reads on two devices race with sends', async () => {
    const { id, ada, ben } = await openChat(server);
    const devices = [ada.socket, await ada.connect()];

    for (const [index, text] of numbered(120).entries()) {
      ben.write(text);
      for (const device of devices)
        device.send({ type: 'read', partnershipId: id, upToSeq: index });
    }
    await Promise.all([ben.socket, ...devices].map((socket) => socket.roundTrip()));

    const { readSeq, unreadCount } = await ada.conversation();
    expect(readSeq + unreadCount).toBe(120);
    const lastTotals = () => ada.socket.frames.findLast(({ type }) => type === 'unread');
    await expect.poll(lastTotals).toMatchObject({ readSeq, totalUnread: unreadCount });
    expect(ada.socket.frames.filter(({ type }) => type === 'error')).toEqual([]);
  });
});
