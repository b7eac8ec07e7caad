import { randomUUID } from 'node:crypto';
import { Controller, Get, Header, Module, Query } from '@nestjs/common';
import { Database, Input, Route } from '@turnabout/api';
import { endpoint, idParams, instantSchema } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { logLines } from '../../support/log-lines';
import { serverForFile } from '../../support/server';

const readThing = endpoint({
  method: 'GET',
  path: '/things/:id',
  summary: 'Read a thing',
  params: idParams,
  reply: idParams.extend({ at: instantSchema }),
});

@Controller()
class ThingsController {
  constructor(private readonly database: Database) {}

  @Route(readThing)
  @Header('x-thing', 'yes')
  read(@Input() { params }) {
    return { id: params.id, at: new Date(0), secret: 'not in the schema' };
  }

  @Get('undeclared')
  undeclared() {
    return {};
  }

  @Get('divide')
  async divide(@Query('text') text: string) {
    await this.database.db.execute(sql`select length(${text}::text) / 0`);
  }
}

@Module({ controllers: [ThingsController] })
class ThingsModule {}

const log = logLines();
const server = await serverForFile({ modules: [ThingsModule], adapters: { logStream: log } });
const ada = await server.developer();

it('closes a route that says nothing about access', async () => {
  const unnamed = await server.developer({ displayName: null });
  expect((await server.anyone.get('/undeclared')).status).toBe(401);
  expect((await unnamed.get('/undeclared')).status).toBe(403);
  expect((await ada.get('/undeclared')).status).toBe(200);
});

it('sends only what the reply’s schema names', async () => {
  const id = randomUUID();
  const { body } = await ada.get(`/things/${id.toUpperCase()}`);
  expect(body).toEqual({ id, at: '1970-01-01T00:00:00.000Z' });
});

it('keeps a decorator that is written below @Route', async () => {
  expect((await ada.get(`/things/${randomUUID()}`)).headers.get('x-thing')).toBe('yes');
});

it.each(['1', 'undefined', '%00', "'"])('answers the id %s with a 404', async (id) => {
  expect((await ada.get(`/things/${id}`)).status).toBe(404);
});

it('answers text that reached the database with a NUL in it with a 400', async () => {
  expect((await ada.get('/divide?text=a%00')).status).toBe(400);
});

it('hides an unplanned failure from the caller, and logs it without their text', async () => {
  const { status, headers, body } = await ada.get('/divide?text=private-words');
  expect([status, body.code]).toEqual([500, 'server_error']);
  expect(JSON.stringify(body)).not.toMatch(/select|zero/);

  const line = log.lines.find((line) => line.includes(headers.get('x-request-id')));
  expect(line).toContain('division by zero');
  expect(line).not.toContain('private-words');
});
