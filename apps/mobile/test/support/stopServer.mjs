import { once } from 'node:events';

export default async function stopServer() {
  const server = globalThis.inMemoryServer;
  if (server.kill()) await once(server, 'exit');
}
