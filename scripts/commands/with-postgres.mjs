import { Failure } from '../lib/output.mjs';
import { withPostgres } from '../lib/postgres.mjs';
import { launch } from '../lib/processes.mjs';

/** @param {string[]} command */
export async function main([program, ...args]) {
  if (!program) throw new Failure('Name a command: npm run with-postgres -- <command>');
  return withPostgres((url) => launch(program, args, { env: { TEST_DATABASE_URL: url } }).exitCode);
}
