import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@turnabout/shared';
import { expect, onTestFinished } from 'vitest';
import { postEvidence, reject } from '../../support/evidence';
import { activeSwap } from '../../support/swaps';

const SWAPS = 3;
const PAUSE_MS = { messages: 10, uploads: 60, boosts: 60 };
const MOST_EACH = 2000;

/** What one person keeps doing. Each resolves to true once the server has acknowledged it. */
function habitsOf({ person, partner, swapId, app }, surprises) {
  let socket;
  const isDone = ({ status, body }) => {
    if (status >= 300 && status !== 503) surprises.push({ status, body });
    return status !== 503;
  };
  return {
    async messages(clientId) {
      if (socket?.raw.readyState !== 1) socket = await person.connect();
      const { raw, frames } = socket;
      socket.send({ type: 'send', partnershipId: swapId, clientId, text: clientId });
      for (; raw.readyState === 1; await sleep(2)) {
        const answer = frames.splice(0).find((frame) => frame.clientId === clientId);
        if (answer?.type === 'error' && answer.code !== 'unavailable') surprises.push(answer);
        if (answer) return answer.type === 'message';
      }
      return false;
    },
    async uploads(clientId) {
      const reply = await postEvidence(person, swapId, { clientId });
      // A rejection opens the day for the next one.
      return isDone(reply) && isDone(await reject(partner, reply.body));
    },
    async boosts(paymentRef) {
      const receipt = JSON.stringify({ paymentRef, userId: person.id, appId: app.id });
      return isDone(await person.post('/boosts', { appId: app.id, receipt }));
    },
  };
}

async function expectStoredOnce({ database }, { person, swapId, app, done }) {
  const idsFrom = async (statement) =>
    (await database.rows(statement, person.id)).map(({ id }) => id);
  expect({
    messages: await idsFrom(
      'select client_id as id from messages where sender_id = $1 order by seq',
    ),
    uploads: await idsFrom(
      'select client_id as id from evidence where tester_id = $1 order by submitted_at',
    ),
    boosts: await idsFrom(
      'select payment_ref as id from boost_purchases where user_id = $1 order by boost_until',
    ),
  }).toEqual(done);

  const { boostUntil } = (await person.get(`/apps/${app.id}`)).body;
  expect(Math.round((Date.parse(boostUntil) - Date.now()) / DAY_MS)).toBe(7 * done.boosts.length);
  for (const { imageUrls } of (await person.get(`/partnerships/${swapId}/evidence`)).body.items) {
    expect((await person.get(imageUrls[0])).status).toBe(200);
  }
}

/** Six people who chat, upload and buy Boosts without a break, and retry as the app does. */
export async function startTraffic(site) {
  const surprises = [];
  const members = [];
  for (let made = 0; made < SWAPS; made += 1) {
    const { id: swapId, requester, recipient, requesterApp, recipientApp } = await activeSwap(site);
    members.push(
      { swapId, person: requester, partner: recipient, app: requesterApp },
      { swapId, person: recipient, partner: requester, app: recipientApp },
    );
  }

  let state = 'running';
  onTestFinished(() => void (state = 'abandoned'));
  const loops = members.flatMap((member) => {
    member.done = { messages: [], uploads: [], boosts: [] };
    return Object.entries(habitsOf(member, surprises)).map(async ([kind, act]) => {
      while (state === 'running' && member.done[kind].length < MOST_EACH) {
        const id = randomUUID();
        while (state !== 'abandoned' && !(await act(id).catch(() => false))) await sleep(100);
        member.done[kind].push(id);
        await sleep(PAUSE_MS[kind]);
      }
    });
  });

  const counts = () =>
    members.flatMap(({ done }) => Object.values(done).map(({ length }) => length));
  async function untilFlowing() {
    const before = counts();
    await expect
      .poll(() => counts().every((count, at) => count >= Math.min(before[at] + 2, MOST_EACH)))
      .toBe(true);
  }
  await untilFlowing();

  return {
    untilFlowing,
    /** Everyone has got going again by themselves, and all that was acknowledged is there once. */
    async expectNothingLost() {
      await untilFlowing();
      state = 'finishing';
      await Promise.all(loops);
      expect(surprises).toEqual([]);
      for (const [at, member] of members.entries()) {
        await expectStoredOnce(site, member);
        const { totalUnread } = (await members[at ^ 1].person.get('/inbox')).body;
        expect(totalUnread).toBe(member.done.messages.length);
      }
    },
  };
}
