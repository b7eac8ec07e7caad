// The in-memory server as a process of its own, from the built packages:
//   node test/support/serve.mjs [SETTING=value…]
// Its first line of output is its address. It stops on a signal, or when its input is closed.
import { once } from 'node:events';
import { parseEnv } from 'node:util';
import { startInMemoryServer } from './in-memory-server.mjs';

const stopAsked = Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  once(process.stdin.resume(), 'end'),
]);
const server = await startInMemoryServer({
  settings: parseEnv(process.argv.slice(2).join('\n')),
  adapters: { logStream: process.stderr },
});
console.log(server.url);
await stopAsked;
await server.stop();
process.exit(0);
