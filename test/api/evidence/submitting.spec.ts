import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { approve, newPicture, postEvidence, reject, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap, pendingRequest, toNextDay, untilNextDay } from '../../support/swaps';
import { beginUpload, leftovers } from './uploads';

const server = await serverForFile();
let id, tester, owner, recipientApp;

beforeEach(async () => {
  await toNextDay(server);
  ({ id, requester: tester, recipient: owner, recipientApp } = await activeSwap(server));
});

const myDay = async (dayNumber) =>
  (await tester.get(`/partnerships/${id}`)).body.myDays[dayNumber - 1].state;
const history = async () => (await owner.get(`/partnerships/${id}/evidence`)).body.items;

describe('acceptance checks', () => {
  it('Submit evidence', async () => {
    const images = [await newPicture().png().toBuffer(), await newPicture().jpeg().toBuffer()];
    const evidence = await sendEvidence(tester, id, { images, note: ' Works offline.\r\nNice. ' });

    expect(evidence).toMatchObject({
      partnershipId: id,
      testerId: tester.id,
      appId: recipientApp.id,
      dayNumber: 1,
      state: 'submitted',
      note: 'Works offline.\nNice.',
    });
    expect(evidence.imageUrls).toHaveLength(2);
    expect(await myDay(1)).toBe('submitted');
    expect((await owner.get('/notifications')).body.items[0]).toMatchObject({
      type: 'evidence_submitted',
      partnershipId: id,
      evidenceId: evidence.id,
    });
  });

  it('Reject and resubmit', async () => {
    await reject(owner, await sendEvidence(tester, id), 'That is the store page.');
    expect(await myDay(1)).toBe('rejected');

    await sendEvidence(tester, id);

    expect(await myDay(1)).toBe('submitted');
    expect(await history()).toMatchObject([
      { attempt: 2, state: 'submitted', rejectReason: null },
      { attempt: 1, state: 'rejected', rejectReason: 'That is the store page.' },
    ]);
  });
});

it('tells both members’ open apps that the evidence has changed', async () => {
  const sockets = [await tester.connect(), await owner.connect()];
  for (const socket of sockets) await socket.roundTrip();
  await sendEvidence(tester, id);
  for (const socket of sockets) {
    expect(await socket.next('changed')).toMatchObject({ topics: ['evidence'] });
  }
});

describe('once a day', () => {
  it('refuses a second upload, waiting or approved, and names the first', async () => {
    const first = await sendEvidence(tester, id);
    const before = await leftovers(server);
    const refusal = { status: 409, body: { code: 'already_submitted', existingId: first.id } };

    expect(await postEvidence(tester, id, { clientId: randomUUID() })).toMatchObject(refusal);
    await approve(owner, first);
    expect(await postEvidence(tester, id)).toMatchObject(refusal);
    expect(await leftovers(server)).toEqual(before);
  });

  it('takes one of several uploads that race', async () => {
    const before = await leftovers(server);
    const replies = await Promise.all([1, 2, 3, 4].map(() => postEvidence(tester, id)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect(await leftovers(server)).toEqual({ rows: before.rows + 1, files: before.files + 2 });
  });

  it('answers racing repeats of one clientId with one record', async () => {
    const fields = { clientId: randomUUID() };
    const sent = await Promise.all([1, 2, 3].map(() => sendEvidence(tester, id, fields)));
    expect(new Set(sent.map((evidence) => evidence.id)).size).toBe(1);
    expect(await history()).toHaveLength(1);
  });

  it('knows a repeat before any rule: on a later day, after an end, and with no image', async () => {
    const clientId = randomUUID();
    const first = await sendEvidence(tester, id, { clientId });
    await toNextDay(server);
    expect(await sendEvidence(tester, id, { clientId })).toEqual(first);
    await owner.post(`/partnerships/${id}/leave`);
    expect(await sendEvidence(tester, id, { clientId, images: [] })).toEqual(first);
  });

  it('does not take the partner’s clientId for a repeat', async () => {
    const fields = { clientId: randomUUID() };
    await sendEvidence(tester, id, fields);
    expect(await sendEvidence(owner, id, fields)).toMatchObject({ testerId: owner.id });
  });
});

describe('the day', () => {
  it('follows the clock while the settling job is late', async () => {
    await server.clock.advance(untilNextDay(server, 2));
    expect(await sendEvidence(tester, id)).toMatchObject({ dayNumber: 3 });
    await server.clock.advance(untilNextDay(server, 12));
    expect((await postEvidence(tester, id)).body.message).toMatch(/already completed/);
  });

  it('refuses an upload that was meant for another day', async () => {
    await toNextDay(server);
    const reply = await postEvidence(tester, id, { dayNumber: 1 });
    expect(reply).toMatchObject({ status: 409, body: { code: 'day_changed' } });
    expect(await sendEvidence(tester, id, { dayNumber: 2 })).toMatchObject({ dayNumber: 2 });
  });

  it.each([1, 14])('is day %i for an upload that began before it ended', async (dayNumber) => {
    if (dayNumber > 1) await toNextDay(server, dayNumber - 1);
    const upload = await beginUpload(server, tester, id);
    await toNextDay(server);
    expect(await myDay(dayNumber)).toBe('missed');

    expect(await upload.finish()).toMatchObject({ status: 201, body: { dayNumber } });
    expect(await myDay(dayNumber)).toBe('submitted');
    expect((await tester.get('/me')).body.dueDays).toBe(dayNumber - 1);
  });
});

it('takes no evidence before an accept or after an end', async () => {
  const request = await pendingRequest(server);
  await owner.post(`/partnerships/${id}/leave`);
  const refusal = { status: 409, body: { code: 'not_active' } };
  expect(await postEvidence(request.requester, request.id)).toMatchObject(refusal);
  expect(await postEvidence(tester, id)).toMatchObject(refusal);
});

describe('a reused screenshot', () => {
  it('is accepted in any file with the same pixels, and points at its first use', async () => {
    const picture = newPicture();
    const first = await sendEvidence(tester, id, { images: [await picture.png().toBuffer()] });
    const webp = await picture.webp({ lossless: true }).toBuffer();
    await toNextDay(server);
    await sendEvidence(tester, id, { images: [webp] });
    await toNextDay(server);
    const images = [await newPicture().png().toBuffer(), webp];

    expect((await sendEvidence(tester, id, { images })).screenshots).toMatchObject([
      { sameAs: null },
      { sameAs: { dayNumber: 1, url: first.imageUrls[0] } },
    ]);
  });

  it('is refused, by position, for a sender who asks to be warned', async () => {
    const used = await newPicture().png().toBuffer();
    await sendEvidence(tester, id, { images: [used], warnOfReuse: true });
    await toNextDay(server);
    const before = await leftovers(server);
    const images = [await newPicture().png().toBuffer(), used];

    const { status, body } = await postEvidence(tester, id, { images, warnOfReuse: true });

    expect([status, body.code]).toEqual([409, 'reused_screenshot']);
    expect(body.fields).toEqual({ 'images.1': 'Same image as day 1' });
    expect(await leftovers(server)).toEqual(before);
  });

  it('is not one that the partner sent, or that went to another partnership', async () => {
    const fields = { images: [await newPicture().png().toBuffer()] };
    const other = await activeSwap(server, { requester: tester });
    await sendEvidence(owner, id, fields);
    await sendEvidence(tester, other.id, fields);
    expect((await sendEvidence(tester, id, fields)).screenshots).toMatchObject([{ sameAs: null }]);
  });

  it('is not a second shot of one screen, which differs only by its clock', async () => {
    const screen = await newPicture().resize(1080, 2340).png().toBuffer();
    const input = { create: { width: 3, height: 12, channels: 3, background: 'white' } };
    const later = await sharp(screen)
      .composite([{ input, left: 80, top: 30 }])
      .toBuffer();
    await sendEvidence(tester, id, { images: [screen] });
    await toNextDay(server);
    const { screenshots } = await sendEvidence(tester, id, { images: [later] });
    expect(screenshots).toMatchObject([{ sameAs: null }]);
  });
});
