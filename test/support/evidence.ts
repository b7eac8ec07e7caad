import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';

/** A small picture whose pixels no other has, in whatever format the caller goes on to choose. */
export const newPicture = () =>
  sharp(randomBytes(16 * 32 * 3), { raw: { width: 16, height: 32, channels: 3 } });

/** Each of `images` is a file's bytes. Every part claims to be a PNG, whatever it holds. */
export async function evidenceForm({ images, ...fields }: Record<string, unknown> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  for (const bytes of images ?? [await newPicture().png().toBuffer()]) {
    form.append('images', new Blob([bytes], { type: 'image/png' }), 'screenshot.png');
  }
  return form;
}

/** Uploads one new picture, unless `images` says otherwise, and gives the reply as it is. */
export const postEvidence = async (tester, partnershipId: string, fields = {}) =>
  tester.post(`/partnerships/${partnershipId}/evidence`, await evidenceForm(fields));

/** A `postEvidence` that must succeed. It gives the Evidence. */
export async function sendEvidence(tester, partnershipId: string, fields = {}) {
  const reply = await postEvidence(tester, partnershipId, fields);
  expect(reply).toMatchObject({ status: 201 });
  return reply.body;
}

export const approve = (reviewer, { id }) =>
  reviewer.post(`/evidence/${id}/review`, { decision: 'approve' });

export const reject = (reviewer, { id }, reason = 'This is not my app.') =>
  reviewer.post(`/evidence/${id}/review`, { decision: 'reject', reason });
