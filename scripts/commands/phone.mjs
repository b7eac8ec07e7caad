import { networkInterfaces } from 'node:os';
import { launchMetro, metroPort } from '../lib/expo.mjs';
import { install } from '../lib/install.mjs';
import { Failure } from '../lib/output.mjs';
import { freeAddress } from '../lib/server.mjs';
import { serveAndWatch } from '../lib/watch.mjs';

export const runsUntilStopped = true;

const VIRTUAL_ADAPTER =
  /^(docker|br-|bridge|veth|virbr|vmnet|vbox|virtualbox|vmware|u?tun|tailscale)/i;

function addressOnNetwork() {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_ADAPTER.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new Failure("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
}

/** Watch mode for a phone on the same network. */
export async function main() {
  const lanAddress = process.env.LAN_ADDRESS || addressOnNetwork();
  const address = await freeAddress('0.0.0.0');
  await install();
  const port = await metroPort();
  console.log(`On the phone, open exp://${lanAddress}:${port} in Expo Go, or scan the code below.`);
  console.log(
    "If the phone cannot reach that, set LAN_ADDRESS to this computer's Wi-Fi address.\n",
  );
  return Promise.race([
    serveAndWatch(address),
    launchMetro(['--lan', '--go', '--port', port], {
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${address.PORT}`,
    }).exitCode,
  ]);
}
