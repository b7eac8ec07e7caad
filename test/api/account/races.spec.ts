import { ImageStore } from '@turnabout/api';
import { expect, it, vi } from 'vitest';
import { joinChat } from '../../support/chat';
import { allRows, columnsHolding, imageFiles } from '../../support/everything-stored';
import { postEvidence, reject, sendEvidence } from '../../support/evidence';
import { iconForm } from '../../support/icons';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';
import { appFields } from '../apps/fields';
import { beginUpload } from '../evidence/uploads';

const MARK = 'zqmarker';

const server = await serverForFile();
await toNextDay(server);

async function expectNoTraceOf({ id }) {
  const { images, partnerships, notifications } = await allRows(server);
  const isTheirs = (row) => Object.values(row).includes(id);
  const storedIds = (await imageFiles(server)).map((name) => name.split('.')[0]);

  expect(await columnsHolding(server, MARK)).toEqual([]);
  expect(images.filter(isTheirs)).toEqual([]);
  expect(new Set(storedIds)).toEqual(new Set(images.map((image) => image.id)));
  expect(partnerships.filter((swap) => isTheirs(swap) && !swap.closed_at)).toEqual([]);
  expect(notifications.filter((notice) => notice.user_id === id)).toEqual([]);
}

it('refuses an upload that was still arriving', async () => {
  const { id, requester: leaver } = await activeSwap(server);
  const upload = await beginUpload(server, leaver, id, { note: MARK });
  await leaver.delete('/me');
  expect(await upload.finish()).toMatchObject({ status: 401 });
  await expectNoTraceOf(leaver);
});

it('keeps no file of an upload that was being written', async () => {
  const { id, requester: leaver } = await activeSwap(server);
  const store = server.app.get(ImageStore);
  const write = store.write.bind(store);
  vi.spyOn(store, 'write').mockImplementationOnce(async (key, bytes) => {
    await leaver.delete('/me');
    await write(key, bytes);
  });
  expect(await postEvidence(leaver, id, { note: MARK })).toMatchObject({ status: 401 });
  await expectNoTraceOf(leaver);
});

it.each([0, 1, 3, 6])('leaves no trace of a burst of actions, %i of them ahead', async (ahead) => {
  const completed = await activeSwap(server);
  const { requester: leaver, requesterApp: app } = completed;
  await toNextDay(server, 14);
  const mine = { requester: leaver, requesterApp: app };
  const [tested, left] = [await activeSwap(server, mine), await activeSwap(server, mine)];
  const asked = await pendingRequest(server, mine);
  const proof = await sendEvidence(tested.recipient, tested.id);
  const newcomer = await server.developer();
  const [wanted, offered] = [await listApp(newcomer), await listApp(newcomer)];
  const chats = [await joinChat(leaver, completed.id), await joinChat(leaver, tested.id)];
  const partnerChat = await joinChat(completed.recipient, completed.id);
  const icon = await iconForm();

  let answered = 0;
  let deletion = ahead === 0 ? leaver.delete('/me') : undefined;
  for (let count = 0; count < 30; count += 1) {
    for (const chat of chats) chat.write(MARK);
    partnerChat.write('Hello?');
  }
  const calls = [
    leaver.post('/partnerships', { requesterAppId: app.id, recipientAppId: wanted.id, note: MARK }),
    newcomer.post('/partnerships', { requesterAppId: offered.id, recipientAppId: app.id }),
    asked.recipient.post(`/partnerships/${asked.id}/accept`),
    postEvidence(leaver, tested.id, { note: MARK }),
    reject(leaver, proof, MARK),
    leaver.post(`/partnerships/${left.id}/leave`, { reason: MARK }),
    leaver.post('/apps', appFields({ name: MARK })),
    leaver.patch(`/apps/${app.id}`, { description: MARK }),
    leaver.put(`/apps/${app.id}/icon`, icon),
    leaver.patch('/me', { displayName: MARK, bio: MARK }),
  ].map(async (call) => {
    const { status } = await call;
    answered += 1;
    if (answered === ahead) deletion = leaver.delete('/me');
    return status;
  });

  expect(Math.max(...(await Promise.all(calls)))).toBeLessThan(500);
  expect((await deletion).status).toBe(204);
  await Promise.all([...chats.map(({ socket }) => socket.closed), partnerChat.socket.roundTrip()]);
  await expectNoTraceOf(leaver);
});
