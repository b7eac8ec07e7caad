import { Database, Jobs } from '@turnabout/api';
import { afterAll, onTestFinished } from 'vitest';
import { createDeveloper, signIn } from './developers';
import { httpClient } from './http-client';
import { startInMemoryServer } from './in-memory-server.mjs';
import { connectSocket } from './socket-client';

interface Options {
  settings?: Record<string, string | undefined>;
  adapters?: object;
  modules?: unknown[];
}

export async function startServer(options?: Options) {
  const server = await startInMemoryServer(options);
  const runJobs = () => server.app.get(Jobs).runDue();
  return {
    ...server,
    db: server.app.get(Database).db,
    /** Calls with no token. */
    anyone: httpClient(server.url),
    /** Calls with exactly this token, which nothing renews. */
    withToken: (token: string) => httpClient(server.url, () => token),
    connect: (token: string, socketOptions?: object) =>
      connectSocket(server.url, token, socketOptions),
    signIn: (email: string) => signIn(server, email),
    developer: (profile?: Parameters<typeof createDeveloper>[1]) =>
      createDeveloper(server, profile),
    runJobs,
    /** Moves the clock and runs what fell due. After `clock.advance` alone, the jobs are late. */
    async advance(ms: number) {
      await server.clock.advance(ms);
      await runJobs();
    },
  };
}

/** A server for a whole file. Await it at the top level. */
export async function serverForFile(options?: Options) {
  const server = await startServer(options);
  afterAll(server.stop);
  return server;
}

/** A server for the test that is running. */
export async function serverForTest(options?: Options) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}
