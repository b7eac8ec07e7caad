import { loadAdapters } from './adapters';
import { type Environment, withoutBlanks } from './environment';
import { readSettings } from './settings';
import { allOrEveryProblem } from './startup.error';

/** What `createApp` needs. One error names every bad setting, the adapters' own included. */
export async function configure(environment: Environment) {
  const settingsPromise = Promise.resolve(environment).then(readSettings);
  const [settings, adapters] = await allOrEveryProblem([
    settingsPromise,
    loadAdapters(withoutBlanks(environment)),
  ]);
  return { settings, adapters };
}
