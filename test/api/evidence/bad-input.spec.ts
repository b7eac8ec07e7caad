import { ImageStore } from '@turnabout/api';
import { HOUR_MS, MAX_IMAGE_BYTES } from '@turnabout/shared';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { newPicture, postEvidence, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap } from '../../support/swaps';
import { beginUpload, leftovers } from './uploads';

const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' } });
let id, tester, before;

beforeEach(async () => {
  ({ id, requester: tester } = await activeSwap(server));
  before = await leftovers(server);
});

const good = await newPicture().png().toBuffer();
const fileOf = (format) => newPicture().resize(400).toFormat(format).toBuffer();
const cutOff = (share) => (bytes) => bytes.subarray(0, bytes.length * share);
const paddedTo = (size) => Buffer.concat([good], size);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

describe('a bad file is named with its cause, and leaves nothing', () => {
  it.each([
    ['a PDF', () => Buffer.from('%PDF-1.7\n1 0 obj'), 400, /is a PDF/],
    ['a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 400, /is a HEIC image/],
    ['an AVIF', () => newPicture().avif().toBuffer(), 400, /is an AVIF image/],
    ['a GIF', () => newPicture().gif().toBuffer(), 400, /is a GIF/],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 400, /not a JPEG, PNG or WebP/],
    ['an empty file', () => Buffer.alloc(0), 400, /is empty/],
    ['a header alone', () => good.subarray(0, 12), 400, /cut off/],
    ['half a PNG', () => fileOf('png').then(cutOff(0.5)), 400, /cut off/],
    ['half a JPEG', () => fileOf('jpeg').then(cutOff(0.5)), 400, /cut off/],
    ['most of a JPEG', () => fileOf('jpeg').then(cutOff(0.97)), 400, /cut off/],
    ['half a WebP', () => fileOf('webp').then(cutOff(0.5)), 400, /cut off/],
    ['a byte too many', () => paddedTo(MAX_IMAGE_BYTES + 1), 413, /10 MB/],
    ['too many pixels', () => blank(10_000, 5001), 413, /10000 × 5001.*50 megapixels/],
  ])('%s', async (_kind, make, status, cause) => {
    const reply = await postEvidence(tester, id, { images: [good, await make()] });
    expect(reply.status).toBe(status);
    expect(reply.body.message).toMatch(cause);
    expect(reply.body.fields.images).toMatch(/^The second file /);
    expect(await leftovers(server)).toEqual(before);
  });
});

it.each([
  ['no image', { images: [] }, { images: 'Add at least one image.' }],
  [
    'four images',
    { images: [good, good, good, good] },
    { images: expect.stringMatching(/most 3/) },
  ],
  ['a long note', { note: '😀'.repeat(501) }, { note: expect.stringMatching(/limit is 500/) }],
  ['a huge note', { note: `a${' '.repeat(50_000)}b` }, { note: expect.stringMatching(/too long/) }],
  ['a null in the note', { note: 'a\0b' }, { note: expect.stringMatching(/null character/) }],
  ['a bad clientId', { clientId: '7' }, { clientId: 'This is not a valid id.' }],
  ['a bad day', { dayNumber: 'soon' }, { dayNumber: 'This must be a day’s number.' }],
])('refuses %s by field', async (_what, form, fields) => {
  expect(await postEvidence(tester, id, form)).toMatchObject({ status: 400, body: { fields } });
  expect(await leftovers(server)).toEqual(before);
});

it('takes a file and a note that are exactly at their limits', async () => {
  const note = '😀'.repeat(500);
  const images = [paddedTo(MAX_IMAGE_BYTES), await blank(10_000, 5000)];
  expect(await sendEvidence(tester, id, { images, note })).toMatchObject({ note });
});

it('refuses a body that is not the expected form', async () => {
  const path = `/partnerships/${id}/evidence`;
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([good]), 'screenshot.png');
  const replies = [
    await tester.post(path),
    await tester.post(path, { note: 'JSON' }),
    await tester.post(path, misnamed),
    await tester.post(path, 'junk', { 'content-type': 'multipart/form-data' }),
    await tester.post(path, 'junk', { 'content-type': 'multipart/form-data; boundary=x' }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
});

it('refuses an oversized file without waiting for its end', async () => {
  const upload = await beginUpload(server, tester, id, { images: [paddedTo(3 * MAX_IMAGE_BYTES)] });
  expect(await upload.reply).toMatchObject({ status: 413 });
  await upload.finish();
});

it('keeps nothing of an upload that stops short or hangs up, and takes the next', async () => {
  expect(await (await beginUpload(server, tester, id)).stopShort()).toMatchObject({ status: 400 });
  await (await beginUpload(server, tester, id)).hangUp();
  expect(await leftovers(server)).toEqual(before);
  expect(await sendEvidence(tester, id)).toMatchObject({ attempt: 1 });
});

it('sweeps up later what a failing disk made it leave behind', async () => {
  const store = server.app.get(ImageStore);
  onTestFinished(() => vi.restoreAllMocks());
  vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('The disk is full'));
  vi.spyOn(store, 'remove').mockRejectedValue(new Error('The disk is gone'));

  expect(await postEvidence(tester, id)).toMatchObject({ status: 503 });
  expect(await leftovers(server)).toEqual({ rows: before.rows + 1, files: before.files + 1 });

  vi.restoreAllMocks();
  const kept = await sendEvidence(tester, id);
  await server.advance(HOUR_MS);
  expect(await leftovers(server)).toEqual({ rows: before.rows + 1, files: before.files + 2 });
  expect(await tester.get(kept.imageUrls[0])).toMatchObject({ status: 200 });
});
