// Every root command enters here. The syntax is kept plain so that an old Node reaches the version check.
import { readFileSync } from 'fs';

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const oldestNode = manifest.engines.node.replace('>=', '');

if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  console.error(`Turnabout needs Node ${oldestNode} or newer, and this is ${process.version}.`);
  process.exit(1);
}

const [name, ...args] = process.argv.slice(2);
import('./lib/command.mjs').then(({ runCommand }) => runCommand(String(name), args));
