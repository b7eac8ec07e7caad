import { DAY_MS, HOUR_MS, NOTIFICATION_TOGGLES, wordingOf } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { joinChat } from '../../support/chat';
import { approve, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';

const server = await serverForFile();

/** Has everything happen to Ada that she can be told of, and gives her list, oldest first. */
async function liveThroughEverything(notifyPrefs = {}) {
  await toNextDay(server);
  const ada = await server.developer({ displayName: 'Ada' });
  const bo = await server.developer({ displayName: 'Bo' });
  await ada.patch('/me', { notifyPrefs });
  const fernlog = await listApp(ada, { name: 'Fernlog' });
  const tides = await listApp(bo, { name: 'Tides' });
  const fromAda = { requester: ada, requesterApp: fernlog, recipient: bo, recipientApp: tides };
  const fromBo = { requester: bo, requesterApp: tides, recipient: ada, recipientApp: fernlog };

  await bo.post(`/partnerships/${(await pendingRequest(server, fromAda)).id}/decline`);
  await pendingRequest(server, fromAda);
  await server.advance(7 * DAY_MS);
  await bo.post(`/partnerships/${(await activeSwap(server, fromBo)).id}/leave`, {});

  const { id } = await activeSwap(server, fromAda);
  await bo.post(`/partnerships/${id}/obstacle`, { cause: 'country' });
  await bo.post(`/partnerships/${id}/nudge`);
  await bo.patch(`/apps/${tides.id}`, { testLink: 'https://example.com/join' });
  await bo.post(`/partnerships/${id}/opt-in`);
  const bosProof = await sendEvidence(bo, id);
  await reject(ada, bosProof);
  await bo.post(`/evidence/${bosProof.id}/second-look`);
  await reject(bo, await sendEvidence(ada, id), 'That is your\nhome screen.');
  await (await joinChat(bo, id)).sayAll(['Hello', 'Build 14 is out']);
  await server.advance(21 * HOUR_MS);
  const proof = await sendEvidence(ada, id, { note: 'The chart is blank.' });
  await approve(bo, proof);
  await bo.put(`/apps/${tides.id}/feedback/${proof.id}/fix`, { version: '1.4' });
  await bo.post(`/apps/${tides.id}/ask-to-stay`);
  await bo.post(`/partnerships/${id}/stay`);
  await toNextDay(server, 14);
  await bo.post(`/apps/${tides.id}/release`);
  for (const label of 'ABCDEFGHIJK') {
    await ada.post(`/apps/${fernlog.id}/outside-testers`, { label, optedInAt: fernlog.createdAt });
  }
  await server.advance(DAY_MS);
  await bo.delete(`/partnerships/${id}/stay`);

  return (await ada.get('/notifications')).body.items.reverse();
}

const typesOf = (items) => [...new Set(items.map(({ type }) => type))].sort();
const ALL_TYPES = Object.keys(NOTIFICATION_TOGGLES).sort();

it('tells of each thing once, naming the person, the app and the day', async () => {
  const items = await liveThroughEverything();
  expect(typesOf(items)).toEqual(ALL_TYPES);
  expect(items.map(wordingOf).map(({ title, body }) => `${title} | ${body}`)).toEqual([
    'Bo declined your request | You can offer Fernlog to someone else.',
    'Your request to Bo expired | Ask again, or offer Fernlog to someone else.',
    'Bo wants to swap tests | They test Fernlog, and you test Tides.',
    'Bo left your partnership | They no longer test Fernlog.',
    'Bo accepted your request | Your 14 days of testing Tides have started.',
    'Bo can’t install Fernlog | See what is in the way, and how to fix it.',
    'Bo nudged you | They’re waiting for your evidence for Tides.',
    'Bo changed how to get Tides | Open the test link to check that you’re still in.',
    'Bo sent day 1 evidence | Review their screenshots of Fernlog.',
    'Bo asked for another look | You rejected their day 1 evidence for Fernlog.',
    'Bo rejected your day 1 evidence | Tides: “That is your home screen.”',
    'Bo sent 2 messages | Build 14 is out',
    'Evidence is still due | Send it before the testing day ends, or the day counts as missed.',
    'Bo approved your day 1 evidence | That day of testing Tides counts.',
    'Bo acted on your feedback | Fixed in Tides 1.4: The chart is blank.',
    'Bo asks you to stay opted in | Tides needs you beyond your swap. You would owe no more screenshots.',
    'Your test with Bo is complete | No more screenshots are due. Stay opted in to Tides until they release you.',
    'Bo has released you, with thanks | You needn’t stay opted in to Tides beyond your swap.',
    'Fernlog may be ready to apply | By our estimate, 12 testers have done 14 days. The Play Console decides.',
    'Fernlog is down to 11 testers | Google Play asks for 12 at the same time. See who to ask.',
  ]);
});

it.each(['requests', 'evidence', 'chat'])(
  'tells of all but %s when that is off',
  async (toggle) => {
    expect(typesOf(await liveThroughEverything({ [toggle]: false }))).toEqual(
      ALL_TYPES.filter((type) => NOTIFICATION_TOGGLES[type] !== toggle),
    );
  },
);
