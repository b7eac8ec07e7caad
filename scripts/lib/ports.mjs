import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * Binds a port and lets it go again. Port 0 asks the system for a free one.
 * @param {number} port
 * @param {string} host
 */
export async function tryPort(port, host) {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address();
  await once(probe.close(), 'close');
  return address && typeof address === 'object' ? address.port : port;
}
