import { describe, expect, it } from 'vitest';
import { numbered, openChat, textsOf } from '../../support/chat';
import { sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';

const server = await serverForFile();

describe('history', () => {
  it('pages from the newest, with no repeat or gap while more arrive', async () => {
    const { ada, ben } = await openChat(server);
    await ada.sayAll(numbered(100));

    const first = await ben.history();
    await ada.say('Meanwhile');
    const second = await ben.history(`cursor=${first.nextCursor}`);

    expect([...textsOf(first), ...textsOf(second)]).toEqual(numbered(100).toReversed());
    expect(second.nextCursor).toBeNull();
  });

  it('starts at any message', async () => {
    const { ada } = await openChat(server);
    await ada.sayAll(numbered(5));

    expect(textsOf(await ada.history('upToSeq=2'))).toEqual(['Message 2', 'Message 1']);
    expect(await ada.history('upToSeq=0')).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    ['cursor', 'nonsense'],
    ['cursor', Buffer.from('99999999999').toString('base64url')],
    ['upToSeq', '-1'],
    ['upToSeq', 'last'],
    ['upToSeq', '99999999999'],
  ])('names a bad %s (%s)', async (field, value) => {
    const { ada } = await openChat(server);

    expect(await ada.history(`${field}=${value}`)).toMatchObject({
      code: 'bad_input',
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('replying', () => {
  it('quotes a message, live and in history', async () => {
    const { ada, ben } = await openChat(server);
    const { id } = await ada.say('It crashes');

    const reply = await ben.say('Where?', { replyTo: { kind: 'message', id } });

    const quote = { kind: 'message', id, authorId: ada.id, text: 'It crashes', seq: 1 };
    expect(reply.quote).toEqual(quote);
    expect((await ada.history()).items[0].quote).toEqual(quote);
  });

  it('quotes the note on a day’s evidence, in its own partnership only', async () => {
    const here = await openChat(server);
    const there = await openChat(server, { recipient: here.recipient });
    const { id } = await sendEvidence(here.ada, here.id, { note: 'The reminder came late' });
    const replyTo = { kind: 'evidence', id };

    const { quote } = await here.ben.say('How late?', { replyTo });

    expect(quote).toEqual({
      ...replyTo,
      authorId: here.ada.id,
      text: 'The reminder came late',
      dayNumber: 1,
    });
    expect(await there.ben.failToSay('Look', { replyTo })).toMatchObject({ code: 'bad_input' });
  });

  it('cannot carry a message out of another conversation', async () => {
    const here = await openChat(server);
    const there = await openChat(server, { requester: here.requester });
    const { id } = await there.ben.say('Only for Ada');

    const refusal = await here.ada.failToSay('Look', { replyTo: { kind: 'message', id } });

    expect(refusal).toMatchObject({ code: 'bad_input', retryable: false });
    expect((await here.ben.history()).items).toEqual([]);
  });
});

describe('tagging afterwards', () => {
  it('raises the revision once, and tells both members', async () => {
    const { id, ada, ben } = await openChat(server);
    const message = await ada.say('It crashes');

    await ben.put(`/messages/${message.id}/tag`, { tag: 'bug' });
    const again = await ben.put(`/messages/${message.id}/tag`, { tag: 'bug' });

    expect(again).toMatchObject({ status: 200, body: { id: message.id, tag: 'bug' } });
    const frame = { type: 'tagged', partnershipId: id, seq: 1, tag: 'bug', revision: 1 };
    expect(await ada.socket.next('tagged')).toEqual(frame);
    expect(await ben.socket.next('tagged')).toEqual(frame);
    expect(await ada.conversation()).toMatchObject({ revision: 1, unreadCount: 0 });
  });

  it('takes a tag off', async () => {
    const { ada } = await openChat(server);
    const { id } = await ada.say('Not a bug after all', { tag: 'bug' });

    await ada.put(`/messages/${id}/tag`, { tag: null });

    expect((await ada.history()).items).toMatchObject([{ tag: null }]);
  });

  it('is left to the app’s owner once the chat is read-only', async () => {
    const { id, ada, ben } = await openChat(server);
    const path = `/messages/${(await ada.say('It crashes')).id}/tag`;
    await ada.post(`/partnerships/${id}/leave`);

    expect(await ada.put(path, { tag: 'idea' })).toMatchObject({ body: { code: 'read_only' } });
    expect(await ben.put(path, { tag: 'bug' })).toMatchObject({ body: { tag: 'bug' } });
  });
});

describe('searching messages', async () => {
  const { id, ada, ben } = await openChat(server);
  const TEXTS = [
    'The CAFÉ screen crashes',
    'Søren tried it on Ærø',
    'ウィジェットが表示されません',
    'التَّطبيق رائع',
    'Battery at 100% in dark_mode',
    'It says "C:\\temp" {twice}, and NULL',
  ];
  await ada.sayAll(TEXTS);
  const search = async (q: string, more = '') =>
    (await ben.get(`/messages?q=${encodeURIComponent(q)}${more}`)).body;

  it.each([
    ['cafe', 0],
    ['RASH  café', 0],
    ['soren aero', 1],
    ['表示', 2],
    ['うぃじぇっと', 2],
    ['التطبيق', 3],
    ['%', 4],
    ['_', 4],
    ['\\', 5],
    ['"c:', 5],
    ['{twice},', 5],
    ['null', 5],
  ])('finds %s', async (q, index) => {
    expect(textsOf(await search(q))).toEqual([TEXTS[index]]);
  });

  it('says where a match is, and with whom', async () => {
    expect((await search('søren')).items).toMatchObject([
      { partnershipId: id, seq: 2, partner: { id: ada.id, displayName: ada.displayName } },
    ]);
  });

  it('needs every word, and at least one', async () => {
    expect(textsOf(await search('cafe battery'))).toEqual([]);
    expect(textsOf(await search('\u0301'))).toEqual([]);
    expect(await search(' ')).toMatchObject({ fields: { q: 'Enter a word.' } });
  });

  it('pages across conversations', async () => {
    const other = await openChat(server, { recipient: ben });
    await ada.sayAll(numbered(20, 'Widget here'));
    await other.ada.sayAll(numbered(20, 'Widget there'));

    const first = await search('widget');
    const second = await search('widget', `&cursor=${first.nextCursor}`);

    expect(new Set([...textsOf(first), ...textsOf(second)]).size).toBe(40);
    expect(first.items[0].partnershipId).toBe(other.id);
  });

  it('returns the newest match first when a more recently active conversation fills a page', async () => {
    const other = await openChat(server, { recipient: ben });
    await ada.sayAll(numbered(35, 'Export'));
    await server.advance(1000);
    await other.ada.say('Export again');
    await server.advance(1000);
    await ada.say('Unrelated');

    expect(textsOf(await search('export'))[0]).toBe('Export again');
  });

  it('returns the newest matches of a conversation that has more than a page of them', async () => {
    const other = await openChat(server, { recipient: ben });
    await other.ada.sayAll(numbered(35, 'Backup'));
    await server.advance(1000);
    await other.ada.say('Backup again');

    expect(textsOf(await search('backup'))[0]).toBe('Backup again');
  });
});
