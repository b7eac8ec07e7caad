import { schema } from '@turnabout/api';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../../support/server';
import { listApp } from '../../support/swaps';

const server = await serverForFile();

const picture = await sharp({
  create: { width: 600, height: 400, channels: 4, background: '#0b7a4f80' },
})
  .png()
  .toBuffer();

function formOf(...files: (Buffer | string)[]) {
  const form = new FormData();
  for (const file of files) form.append('icon', new Blob([file], { type: 'image/png' }), 'i.png');
  return form;
}

async function appWithIcon() {
  const ada = await server.developer();
  const { id } = await listApp(ada);
  const path = `/apps/${id}/icon`;
  const { iconUrl } = (await ada.put(path, formOf(picture))).body;
  const storedCount = () => server.db.$count(schema.images, eq(schema.images.ownerId, ada.id));
  return { ada, id, path, iconUrl, storedCount };
}

test('an icon is served to anyone as a square that keeps its transparency', async () => {
  const { iconUrl } = await appWithIcon();
  const { body } = await server.anyone.get(iconUrl);
  expect(await sharp(body).metadata()).toMatchObject({ width: 256, height: 256, hasAlpha: true });
});

test('replacing an icon, even several times at once, leaves one image at a new address', async () => {
  const { ada, path, iconUrl, storedCount } = await appWithIcon();
  await Promise.all([1, 2, 3].map(() => ada.put(path, formOf(picture))));
  const [app] = (await ada.get('/me/apps')).body.items;

  expect(await storedCount()).toBe(1);
  expect((await server.anyone.get(iconUrl)).status).toBe(404);
  expect((await server.anyone.get(app.iconUrl)).status).toBe(200);
});

test.each(['/icon', ''])('DELETE /apps/:id%s erases the image', async (suffix) => {
  const { ada, id, iconUrl, storedCount } = await appWithIcon();
  expect((await ada.delete(`/apps/${id}${suffix}`)).body.iconUrl).toBeNull();
  expect((await server.anyone.get(iconUrl)).status).toBe(404);
  expect(await storedCount()).toBe(0);
});

test('a bad upload or a stranger leaves the icon as it was', async () => {
  const { ada, path, iconUrl, storedCount } = await appWithIcon();
  const cutShort = picture.subarray(0, 200);
  for (const body of [formOf(), formOf('text'), formOf(cutShort), formOf(picture, picture), {}]) {
    expect((await ada.put(path, body)).status).toBe(400);
  }
  const ben = await server.developer();
  expect((await ben.put(path, formOf(picture))).status).toBe(404);
  expect((await ben.delete(path)).status).toBe(404);

  expect((await server.anyone.get(iconUrl)).status).toBe(200);
  expect(await storedCount()).toBe(1);
});
