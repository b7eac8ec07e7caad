import sharp from 'sharp';
import { expect } from 'vitest';

/** The types of someone's notifications, oldest first. */
export async function noticesOf(developer) {
  const { body } = await developer.get('/notifications');
  return body.items.map(({ type }) => type).reverse();
}

export async function idsIn(developer, status: string) {
  const { body } = await developer.get(`/partnerships?status=${status}`);
  return body.items.map(({ id }) => id);
}

export const recordOf = async (developer) => (await developer.get('/me')).body;

export const viewOf = async (developer, id: string) =>
  (await developer.get(`/partnerships/${id}`)).body;

export const statesOf = (days) => days.map(({ state }) => state);

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

export function submit(tester, id: string) {
  const form = new FormData();
  form.append('images', new Blob([picture]), 'shot.png');
  return tester.post(`/partnerships/${id}/evidence`, form);
}

export const review = (reviewer, proof, decision: 'approve' | 'reject') =>
  reviewer.post(`/evidence/${proof.id}/review`, { decision, reason: 'Not my app.' });

/** Sends today's evidence, which must be taken, and returns it. */
export async function prove(tester, id: string) {
  const reply = await submit(tester, id);
  expect(reply).toMatchObject({ status: 201 });
  return reply.body;
}
