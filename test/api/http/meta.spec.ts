import { endpoints } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const { anyone } = await serverForFile();

it('names the operator', async () => {
  const { body } = await anyone.get('/meta');
  expect(body.operator).toEqual({ name: 'Test operator', contact: 'operator@example.com' });
});

it('describes every endpoint in OpenAPI', async () => {
  const { body } = await anyone.get('/openapi.json');
  const operations = Object.values(body.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
});

it('describes access, parameters, bodies, files and replies', async () => {
  const { paths } = (await anyone.get('/openapi.json')).body;
  const fieldsOf = ({ content }, type = 'application/json') => content[type].schema.properties;
  const upload = paths['/partnerships/{id}/evidence'].post;

  expect(paths['/auth/code'].post.security).toEqual([]);
  expect(upload.security).toEqual([{ accessToken: [] }]);
  expect(upload.parameters).toMatchObject([{ in: 'path', name: 'id', required: true }]);
  expect(paths['/inbox'].get.parameters).toMatchObject([{ in: 'query', name: 'cursor' }]);
  expect(fieldsOf(upload.requestBody, 'multipart/form-data').images.maxItems).toBe(3);
  expect(fieldsOf(paths['/me'].patch.requestBody).displayName.maxLength).toBe(40);
  expect(fieldsOf(paths['/me'].get.responses[200]).createdAt.format).toBe('date-time');
});
