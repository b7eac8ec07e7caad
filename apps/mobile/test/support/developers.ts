import { bindEndpoints } from '@turnabout/shared';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { toMultipart } from '@/api/multipart';
import type { LocalFile } from '@/platform/localFile';
import { encodeForm, FORM_TYPE } from './network';

/** Reaches the server from outside the phone, so it works while the phone is offline. */
export const callServer = async (method: string, path: string, { token, body } = {}) => {
  const isForm = body instanceof FormData;
  const call = request(process.env.EXPO_PUBLIC_SERVER_URL + path, { method, agent: false });
  if (token) call.setHeader('Authorization', `Bearer ${token}`);
  if (body) call.setHeader('Content-Type', isForm ? FORM_TYPE : 'application/json');
  call.end(isForm ? encodeForm(body) : JSON.stringify(body));

  const [response] = await once(call, 'response');
  const reply = await text(response);
  if (response.statusCode >= 400) {
    throw new Error(`${method} ${path} answered ${response.statusCode}: ${reply}`);
  }
  return reply ? JSON.parse(reply) : undefined;
};

const apiWith = (token?: string) =>
  bindEndpoints<{ files: LocalFile[] }>(async (endpoint, path, { query = {}, body, files }) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return callServer(endpoint.method, `${path}?${new URLSearchParams(given)}`, {
      token,
      body: endpoint.files ? await toMultipart(body ?? {}, endpoint.files.field, files) : body,
    });
  });

export const newEmail = () => `${randomUUID()}@example.com`;

/** Newest first. */
export const codesSentTo = async (address: string): Promise<string[]> => {
  const { items } = await callServer('GET', `/dev/outbox?to=${encodeURIComponent(address)}`);
  return items.map(({ code }) => code);
};

/** Signs a new developer up by mailed code. A null name leaves them before Profile setup. */
export const createDeveloper = async (displayName: string | null = 'Noor Rahman') => {
  const email = newEmail();
  await apiWith().requestCode({ body: { email } });
  const [code] = await codesSentTo(email);
  const tokens = await apiWith().signIn({ body: { email, code } });
  const api = apiWith(tokens.accessToken);
  const { id } = await (displayName ? api.updateMe({ body: { displayName } }) : api.getMe());
  return { id, email, displayName, tokens, api };
};

export type TestDeveloper = Awaited<ReturnType<typeof createDeveloper>>;

export const listApp = (owner: TestDeveloper, fields = {}) => {
  const packageName = `com.example.app${randomUUID().slice(0, 8)}`;
  const testLink = `https://play.google.com/apps/testing/${packageName}`;
  return owner.api.createApp({
    body: { name: 'Fernlog', packageName, testLink, category: 'tools', ...fields },
  });
};

/** Lists an app for each: `from` offers Tide Clock for `to`'s Fernlog. */
export const sendRequest = async (from: TestDeveloper, to: TestDeveloper) => {
  const [offered, wanted] = await Promise.all([listApp(from, { name: 'Tide Clock' }), listApp(to)]);
  return from.api.sendRequest({ body: { requesterAppId: offered.id, recipientAppId: wanted.id } });
};

/** An active swap on day 1, as `me` sees it: my Fernlog for the partner's Tide Clock. */
export const startSwap = async (me: TestDeveloper, partner: TestDeveloper) => {
  const { id } = await sendRequest(partner, me);
  return me.api.acceptRequest({ params: { id } });
};
