import { errorReplySchema } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();
const ada = await server.developer();
const JSON_TYPE = 'application/json';

function expectRefusal({ status, body }, expected: number) {
  expect(status).toBe(expected);
  expect(errorReplySchema.strict().parse(body).message).toMatch(/^[A-Z].*\.$/);
}

it.each([
  ['cut-off JSON', '{"bio":', JSON_TYPE],
  ['a JSON list', '[]', JSON_TYPE],
  ['a JSON string', '"Ada"', JSON_TYPE],
  ['a value of the wrong type', '{"notifyPrefs":true}', JSON_TYPE],
  ['a __proto__ key', '{"__proto__":{"bio":"x"}}', JSON_TYPE],
  ['an escaped NUL', '{"bio":"a\\u0000"}', JSON_TYPE],
  ['a raw NUL', '{"bio":"a\0"}', JSON_TYPE],
  ['half an emoji', '{"bio":"a\\ud83d"}', JSON_TYPE],
  ['very deep nesting', `{"bio":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, JSON_TYPE],
  ['plain text', '{"bio":"x"}', 'text/plain'],
  ['a web form', 'bio=x', 'application/x-www-form-urlencoded'],
  ['a multipart form', '--x--', 'multipart/form-data; boundary=x'],
  ['a garbled content type', '{}', ';;'],
])('answers %s with a 400', async (_, body, type) => {
  expectRefusal(await ada.patch('/me', body, { 'content-type': type }), 400);
});

it('answers a body over the limit with a 413', async () => {
  expectRefusal(await ada.patch('/me', { bio: 'a'.repeat(300_000) }), 413);
});

it.each(['/nothing', '/me/%E0%A4%A', '/me%00', `/apps/${'a'.repeat(500)}`])(
  'answers a path that names nothing with a 404 (%#)',
  async (path) => {
    expectRefusal(await ada.get(path), 404);
  },
);

it('reads JSON that has a charset and a byte-order mark', async () => {
  const headers = { 'content-type': 'Application/JSON; charset=UTF-8' };
  expect((await ada.patch('/me', '\uFEFF{"bio":"日本語"}', headers)).body.bio).toBe('日本語');
});

it.each([
  ['no body', undefined, {}],
  ['an empty JSON body', '', { 'content-type': JSON_TYPE }],
  ['an empty form', '', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['null', 'null', { 'content-type': JSON_TYPE }],
])('takes %s where every field is optional', async (_, body, headers) => {
  const leaver = await server.developer();
  expect((await leaver.post('/auth/signout', body, headers)).status).toBe(204);
});
