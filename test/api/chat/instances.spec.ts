import { describe, expect, it, onTestFinished } from 'vitest';
import { numbered, openChat } from '../../support/chat';
import { createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { serverForTest } from '../../support/server';

/** Ada is on one instance, and Ben on the other. */
async function chatAcrossInstances() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const one = await serverForTest({ settings: { DATABASE_URL: url } });
  const two = await serverForTest({ settings: { DATABASE_URL: url } });
  return { one, two, ...(await openChat(one, { recipient: await two.developer() })) };
}

describe.runIf(onPostgres)('chat between two instances', () => {
  it('carries typing, messages, Seen and tags', async () => {
    const { id, ada, ben } = await chatAcrossInstances();

    ada.socket.send({ type: 'typing', partnershipId: id });
    const message = await ada.say('It crashes');
    expect(await ben.socket.next('typing')).toMatchObject({ partnershipId: id });
    expect(await ben.socket.next('message')).toEqual(message);

    await ben.read();
    await ben.put(`/messages/${message.id}/tag`, { tag: 'bug' });
    expect(await ada.socket.next('seen')).toMatchObject({ upToSeq: 1 });
    expect(await ada.socket.next('tagged')).toMatchObject({ tag: 'bug' });
  });

  it('gives both members one order when they write at once', async () => {
    const { ada, ben } = await chatAcrossInstances();

    for (const text of numbered(50)) [ada, ben].forEach(({ write }) => write(text));

    const heard = ({ socket }) => socket.frames.filter(({ type }) => type === 'message');
    await expect.poll(() => heard(ada).length + heard(ben).length).toBe(200);
    expect(heard(ada).map(({ seq }) => `Message ${seq}`)).toEqual(numbered(100));
    expect(heard(ben)).toEqual(heard(ada));
  });

  it('ends on the right total when several partners write at once', async () => {
    const { one, two, ada, ben } = await chatAcrossInstances();
    const partners = [ada];
    for (const server of [one, two, two])
      partners.push((await openChat(server, { recipient: ben })).ada);

    await Promise.all(partners.map((partner) => partner.sayAll(numbered(25))));
    ada.socket.send({ type: 'typing', partnershipId: (await ada.conversation()).partnershipId });
    await ben.socket.next('typing');
    await ben.socket.roundTrip();

    const totals = ben.socket.frames
      .filter(({ type }) => type === 'unread')
      .map(({ totalUnread }) => totalUnread);
    expect(totals.at(-1)).toBe(100);
    expect(totals).toEqual(totals.toSorted((a, b) => a - b));
  });
});
