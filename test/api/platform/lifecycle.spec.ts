import { HealthService, Jobs, Mailer } from '@turnabout/api';
import { describe, expect, it, vi } from 'vitest';
import { serverForFile, serverForTest, startServer } from '../../support/server';

const server = await serverForFile();

function gate() {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

it('is not healthy until its start-up work is done', async () => {
  const seeding = gate();
  server.app.get(HealthService).holdUntil(seeding.opened);
  expect((await server.anyone.get('/health')).status).toBe(503);
  seeding.open();
  expect((await server.anyone.get('/health')).status).toBe(200);
});

it('finishes the calls under way when it stops, and tells sockets to come back', async () => {
  const stopping = await startServer();
  const socket = await (await stopping.developer()).connect();
  const mail = gate();
  const send = vi.spyOn(stopping.app.get(Mailer), 'send').mockReturnValue(mail.opened);
  const call = stopping.anyone.post('/auth/code', { email: 'ada@example.com' });
  await expect.poll(() => send).toHaveBeenCalled();

  const stopped = stopping.stop();
  expect(await socket.closed).toBe(1012);
  await expect.poll(() => stopping.app.getHttpServer().listening).toBe(false);
  mail.open();
  expect((await call).status).toBe(202);
  await stopped;
});

describe('a job', () => {
  it('runs afresh when asked, after a run that was already under way', async () => {
    const steps = [];
    const slow = gate();
    server.app.get(Jobs).register('slow', async () => {
      steps.push('start');
      await slow.opened;
      steps.push('end');
    });
    const runs = [server.runJobs(), server.runJobs()];
    await expect.poll(() => steps).toEqual(['start']);
    slow.open();
    await Promise.all(runs);
    expect(steps).toEqual(['start', 'end', 'start', 'end']);
  });

  it('keeps running by itself after it fails, and while another is stuck', async () => {
    const { app } = await serverForTest({
      settings: { JOB_INTERVAL_MS: '20', LOG_LEVEL: 'silent' },
    });
    const blockage = gate();
    const stuck = vi.fn(() => blockage.opened);
    const failing = vi.fn(() => Promise.reject(new Error('job failed')));
    app.get(Jobs).register('stuck', stuck);
    app.get(Jobs).register('failing', failing);

    await expect.poll(() => failing.mock.calls.length).toBeGreaterThan(2);
    expect(stuck).toHaveBeenCalledOnce();
    blockage.open();
  });
});
