import { loadAdapters } from './adapters';
import { type Environment, withoutBlanks } from './environment';
import { readSettings } from './settings';
import { allOrEveryProblem } from './startup.error';

/** What `createApp` needs. One error names every bad setting, the adapters' own included. */
export async function configure(environment: Environment) {
  const [settings, adapters] = await allOrEveryProblem([
    Promise.resolve(environment).then(readSettings),
    loadAdapters(withoutBlanks(environment)),
  ]);
  return { settings, adapters };
}
