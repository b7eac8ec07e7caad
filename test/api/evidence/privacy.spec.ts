import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { approve, postEvidence, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap } from '../../support/swaps';

const server = await serverForFile();
const { id, requester: tester, recipient: owner } = await activeSwap(server);
const evidence = await sendEvidence(tester, id);
const [screenshot] = evidence.screenshots;
const { id: otherId, recipient: stranger } = await activeSwap(server, { requester: tester });

it('shows a screenshot to both members, and lets no shared cache keep it', async () => {
  for (const member of [tester, owner]) {
    const { status, headers } = await member.get(screenshot.url);
    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringMatching(/^private/),
      vary: 'Authorization',
      'x-content-type-options': 'nosniff',
    });
  }
});

it('shows nothing through a leaked link, or through the public icon route', async () => {
  expect(await server.anyone.get(screenshot.url)).toMatchObject({ status: 401 });
  expect(await server.anyone.get(`/icons/${screenshot.id}`)).toMatchObject({ status: 404 });
});

it('answers 404 to the tester’s other partner, on every route', async () => {
  const own = await sendEvidence(stranger, otherId);
  const replies = [
    await stranger.get(screenshot.url),
    await stranger.get(screenshot.thumbnailUrl),
    await stranger.get(`/evidence/${own.id}/screenshots/${screenshot.id}`),
    await stranger.get(`/partnerships/${id}/evidence`),
    await postEvidence(stranger, id),
    await postEvidence(stranger, id, { images: [] }),
    await approve(stranger, evidence),
    await stranger.post(`/evidence/${evidence.id}/second-look`),
  ];
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  expect((await stranger.get('/me/reviews')).body.items).toEqual([]);
});

it('answers alike for evidence that is missing and evidence that is someone else’s', async () => {
  const missing = await approve(stranger, { id: randomUUID() });
  expect((await approve(stranger, evidence)).body).toEqual(missing.body);
});
