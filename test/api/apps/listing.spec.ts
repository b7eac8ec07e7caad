import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../support/server';
import { listApp } from '../../support/swaps';
import { appFields } from './fields';

const server = await serverForFile();
const appsOf = async (developer) => (await developer.get('/me/apps')).body.items;
const atOnce = (count: number, call) => Promise.all(Array.from({ length: count }, call));
const GROUP = 'https://groups.google.com/g/fern-testers';

test('Add first app', async () => {
  const [ada, ben] = await atOnce(2, () => server.developer());
  const fields = appFields();
  const { status, body } = await ada.post('/apps', fields);

  expect(status).toBe(201);
  expect(await appsOf(ada)).toMatchObject([
    { ...fields, id: body.id, ownerId: ada.id, status: 'listed', iconUrl: null, boostUntil: null },
  ]);
  expect((await ben.get('/apps')).body.items[0]).toMatchObject({ id: body.id, name: 'Fernlog' });
});

test('Reject bad package name', async () => {
  const ada = await server.developer();
  const { status, body } = await ada.post('/apps', appFields({ packageName: 'myapp' }));

  expect(status).toBe(400);
  expect(body.fields).toEqual({ packageName: expect.stringContaining('com.example.myapp') });
  expect(await appsOf(ada)).toEqual([]);
});

describe('the fields of an app', async () => {
  const ada = await server.developer();
  const app = await listApp(ada);

  test.each([
    ['name', ['', ' \u200b ', '🌱'.repeat(61), 'a\nb', 'a\0b', '\ud83c', null, 7, ['Fern']]],
    [
      'packageName',
      ['', 'com.', '1com.app', 'com.my-app', 'com.äpp', `a.${'b'.repeat(254)}`, null],
    ],
    [
      'testLink',
      ['', 'http://example.com', 'javascript:alert(1)', 'example.com', 'https://', null],
    ],
    ['testLink', ['https://example.com/a b', `https://example.com/${'a'.repeat(2000)}`]],
    ['description', ['a'.repeat(501), 'a\u001bb', {}]],
    ['category', ['', 'Tools', 'constructor', null]],
    ['admission', ['post', null]],
    ['groupLink', ['http://groups.google.com/g/fern', 7]],
    ['instructions', ['a'.repeat(501)]],
    ['needs', [7, null, { minAndroid: 34 }, { costsMoney: 'yes' }, { languages: 'a\0' }]],
  ])('a bad %s is refused by name, when adding and when editing', async (field, values) => {
    for (const value of values) {
      for (const { status, body } of [
        await ada.post('/apps', appFields({ [field]: value })),
        await ada.patch(`/apps/${app.id}`, { [field]: value }),
      ]) {
        expect([status, Object.keys(body.fields)]).toEqual([400, [expect.stringContaining(field)]]);
      }
    }
    expect(await appsOf(ada)).toEqual([app]);
  });

  test('text is cleaned, counted in code points and otherwise kept', async () => {
    const saved = await listApp(await server.developer(), {
      name: `  ${'🌱'.repeat(59)}e\u0301 `,
      packageName: ' com.Example.Fern_2\u200b\n',
      testLink: ' HTTPS://Bücher.example/beta ',
      description: "<b>100%</b>\r\n'; drop table apps; --",
    });
    expect(saved).toMatchObject({
      name: `${'🌱'.repeat(59)}é`,
      packageName: 'com.Example.Fern_2',
      testLink: 'https://xn--bcher-kva.example/beta',
      description: "<b>100%</b>\n'; drop table apps; --",
    });
  });

  test('what only the server sets cannot be sent in', async () => {
    const ben = await server.developer();
    const forged = { ownerId: ada.id, boostUntil: '2099-01-01T00:00:00Z', id: randomUUID() };
    const added = await listApp(ben, forged);
    expect(added).toMatchObject({ ownerId: ben.id, boostUntil: null });
    expect((await ben.patch(`/apps/${added.id}`, forged)).body).toEqual(added);
  });

  test('a Google Group needs its link, and an email list keeps none', async () => {
    const ben = await server.developer();
    const refusal = { status: 400, body: { fields: { groupLink: 'Enter the group’s link.' } } };
    expect(await ben.post('/apps', appFields({ admission: 'google_group' }))).toMatchObject(
      refusal,
    );

    const { id, admission } = await listApp(ben, { groupLink: GROUP });
    const edit = (changes) => ben.patch(`/apps/${id}`, changes);
    expect(admission).toBe('google_group');
    expect(await edit({ groupLink: '' })).toMatchObject(refusal);
    expect((await edit({ name: 'Fern' })).body.groupLink).toBe(GROUP);
    expect((await edit({ admission: 'email_list' })).body.groupLink).toBeNull();
    expect(await edit({ admission: 'google_group' })).toMatchObject(refusal);
  });

  test('others see what a tester needs, but not what to try', async () => {
    const needs = { minAndroid: 9, languages: '日本語', costsMoney: true };
    const { id } = await listApp(await server.developer(), { needs, instructions: 'Use code 42' });
    const detail = (await ada.get(`/apps/${id}`)).body;

    expect(detail.needs).toEqual(needs);
    expect(JSON.stringify([detail, (await ada.get('/apps')).body])).not.toContain('code 42');
  });
});

describe('parallel calls', () => {
  test('never take an owner past 5 apps, until one is deleted', async () => {
    const ada = await server.developer();
    const replies = await atOnce(12, () => ada.post('/apps', appFields()));
    const apps = await appsOf(ada);

    expect(apps).toHaveLength(5);
    expect(replies.filter(({ body }) => body.code === 'too_many_apps')).toHaveLength(7);
    await ada.delete(`/apps/${apps[0].id}`);
    await listApp(ada, { packageName: apps[0].packageName });
  });

  test('give an owner a package once, and do not lock anyone else out of it', async () => {
    const [ada, ben] = await atOnce(2, () => server.developer());
    const fields = appFields();
    const replies = await atOnce(4, () => ada.post('/apps', fields));
    const [{ id }] = await appsOf(ada);

    expect(replies.filter(({ status }) => status === 409).map(({ body }) => body)).toMatchObject(
      Array(3).fill({
        existingId: id,
        fields: { packageName: expect.stringContaining('Fernlog') },
      }),
    );
    expect((await ben.post('/apps', fields)).status).toBe(201);
  });

  test('cannot rename two apps to one package', async () => {
    const ada = await server.developer();
    const apps = await atOnce(3, () => listApp(ada));
    const replies = await Promise.all(
      apps.map(({ id }) => ada.patch(`/apps/${id}`, { packageName: 'com.example.same' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('with one clientId make one app, even when it is the fifth', async () => {
    const [ada, ben] = await atOnce(2, () => server.developer());
    await atOnce(4, () => listApp(ada));
    const clientId = randomUUID();
    const copies = await atOnce(6, () => listApp(ada, { clientId }));

    expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
    expect((await listApp(ben, { clientId })).ownerId).toBe(ben.id);
  });
});
