import { expect } from 'vitest';
import { joinChat } from '../../support/chat';
import { reject, sendEvidence } from '../../support/evidence';
import { iconForm } from '../../support/icons';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';

async function done(call) {
  const reply = await call;
  expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
  return reply.body;
}

async function listMarkedApp(owner, mark: string, name: string) {
  const app = await listApp(owner, {
    name: `${mark} ${name}`,
    packageName: `com.${mark}.${name}`,
    testLink: `https://example.com/${mark}`,
    description: mark,
    groupLink: `https://groups.google.com/g/${mark}`,
    instructions: mark,
    needs: { languages: mark, countries: mark },
  });
  await done(owner.put(`/apps/${app.id}/icon`, await iconForm()));
  await done(
    owner.post(`/apps/${app.id}/outside-testers`, { label: mark, optedInAt: app.createdAt }),
  );
  return app;
}

/** Both send, reject and talk, and the partner quotes what the marked one wrote. */
async function liveADay(mark: string, { id, requester: marked, requesterApp, recipient: partner }) {
  await done(marked.post(`/partnerships/${id}/play-email`));
  await done(marked.post(`/partnerships/${id}/opt-in`));
  await done(marked.post(`/partnerships/${id}/stay`));
  await done(marked.post(`/apps/${requesterApp.id}/ask-to-stay`, { testerId: partner.id }));
  const proof = await sendEvidence(marked, id, { note: mark });
  await done(reject(marked, await sendEvidence(partner, id, { note: 'Works well' }), mark));

  const [mine, theirs] = [await joinChat(marked, id), await joinChat(partner, id)];
  const message = await mine.say(mark, { tag: 'bug' });
  const idea = await theirs.say('Thanks', {
    tag: 'idea',
    replyTo: { kind: 'message', id: message.id },
  });
  await done(marked.put(`/apps/${requesterApp.id}/feedback/${idea.id}/fix`, { version: mark }));
  await done(partner.put(`/apps/${proof.appId}/feedback/${message.id}/fix`, { version: '2' }));
  await done(partner.put(`/apps/${proof.appId}/testers/${marked.id}`, { isCounted: true }));
  await theirs.say('Which screen?', { replyTo: { kind: 'evidence', id: proof.id } });
}

/** Someone who has put `mark` into every text that the product stores, in swaps of every status. */
export async function busyDeveloper(server, mark: string) {
  const marked = await server.developer({
    email: `${mark}@example.com`,
    displayName: mark,
    bio: mark,
  });
  await done(marked.patch('/me', { playEmail: `${mark}@gmail.com`, pushToken: mark }));
  const app = await listMarkedApp(marked, mark, 'kept');
  await done(marked.delete(`/apps/${(await listMarkedApp(marked, mark, 'dropped')).id}`));

  const asking = { requester: marked, requesterApp: app, note: mark };
  const livedSwap = async () => {
    const swap = await activeSwap(server, asking);
    await liveADay(mark, swap);
    return swap;
  };

  await toNextDay(server);
  const completed = await livedSwap();
  await toNextDay(server, 14);
  const [ended, active] = [await livedSwap(), await livedSwap()];
  await done(marked.post(`/partnerships/${ended.id}/leave`, { reason: mark }));
  const declined = await pendingRequest(server, asking);
  await done(declined.recipient.post(`/partnerships/${declined.id}/decline`));
  const pending = await pendingRequest(server, asking);

  const { receipt } = await done(marked.post('/dev/receipts', { appId: app.id, outcome: 'paid' }));
  await done(marked.post('/boosts', { appId: app.id, receipt }));
  await done(marked.post('/reports', { partnershipId: ended.id, reason: mark }));
  await done(active.recipient.post('/reports', { partnershipId: active.id, reason: 'Rude' }));
  await done(marked.put(`/me/blocks/${ended.recipient.id}`));
  await done(declined.recipient.put(`/me/blocks/${marked.id}`));

  return { marked, swaps: [completed, ended, active, declined, pending] };
}
