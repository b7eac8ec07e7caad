import { joinChat } from '../../support/chat';
import { reject, sendEvidence } from '../../support/evidence';
import { activeSwap, listApp, pendingRequest } from '../../support/swaps';

export const SECRET = 'zqsecret';

let worldsMade = 0;

/** An `owner` with one of every record. Whatever text a stranger must not see holds `SECRET`. */
export async function privateWorld(server) {
  worldsMade += 1;
  const owner = await server.developer({ email: `${SECRET}${worldsMade}@example.com` });
  const [partner, blocked] = [await server.developer(), await server.developer()];
  await owner.patch('/me', { playEmail: `${SECRET}@gmail.com`, pushToken: SECRET });
  await owner.put(`/me/blocks/${blocked.id}`);

  const app = await listApp(owner, { instructions: SECRET });
  const asking = { requester: owner, requesterApp: app, recipient: partner, note: SECRET };
  const recipientApp = await listApp(partner, { groupLink: 'https://groups.google.com/g/testers' });
  const swap = await activeSwap(server, { ...asking, recipientApp });
  const rejected = await sendEvidence(owner, swap.id, { note: SECRET });
  await reject(partner, rejected, SECRET);
  const chat = await joinChat(partner, swap.id);
  const message = await chat.say(SECRET, { tag: 'bug' });
  await chat.socket.close();

  const outsiders = `/apps/${app.id}/outside-testers`;
  const { body } = await owner.post(outsiders, { label: SECRET, optedInAt: server.clock.now() });

  return {
    owner,
    partner,
    outsider: body.outsiders[0],
    blocked,
    app,
    spareApp: await listApp(owner),
    swap,
    quietSwap: await activeSwap(server, asking),
    outgoing: await pendingRequest(server, asking),
    incoming: await pendingRequest(server, {
      requester: partner,
      recipient: owner,
      recipientApp: app,
    }),
    rejected,
    toReview: await sendEvidence(partner, swap.id, { note: SECRET }),
    message,
    notification: (await owner.get('/notifications')).body.items[0],
  };
}
