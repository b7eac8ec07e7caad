import { Mailer } from '@turnabout/api';
import { MovableClock } from '@turnabout/dev';
import { HOUR_MS } from '@turnabout/shared';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { logLines } from '../../support/log-lines';
import { serverForTest } from '../../support/server';
import { pendingRequest } from '../../support/swaps';
import { digestsTo, TEN_MINUTES } from './mail';

it('tries a failed mail again in an hour, and holds up nobody else’s', async () => {
  const log = logLines();
  const server = await serverForTest({ adapters: { logStream: log } });
  const { recipient: unlucky } = await pendingRequest(server);
  const { recipient: lucky } = await pendingRequest(server);
  const counts = () => [unlucky, lucky].map((developer) => digestsTo(server, developer).length);

  const mailer = server.app.get(Mailer);
  const deliver = mailer.send.bind(mailer);
  const send = vi
    .spyOn(mailer, 'send')
    .mockImplementation((mail) =>
      mail.to === unlucky.email ? Promise.reject(new Error('Mailbox full')) : deliver(mail),
    );
  await server.advance(TEN_MINUTES);
  await server.runJobs();
  expect(counts()).toEqual([0, 1]);
  expect(log.lines.filter((line) => line.includes('Mailbox full'))).toHaveLength(1);

  send.mockRestore();
  await server.advance(HOUR_MS);
  expect(counts()).toEqual([1, 1]);
});

it.runIf(onPostgres)('sends each digest once from several instances', async () => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const clock = new MovableClock();
  const options = { settings: { DATABASE_URL: url }, adapters: { clock } };
  const servers = [await serverForTest(options), await serverForTest(options)];
  const requests = await Promise.all(Array.from({ length: 12 }, () => pendingRequest(servers[0])));

  await clock.advance(TEN_MINUTES);
  await Promise.all(servers.map((server) => server.runJobs()));
  const counts = requests.map(
    ({ recipient }) => servers.flatMap((server) => digestsTo(server, recipient)).length,
  );
  expect(counts).toEqual(Array(12).fill(1));
});
