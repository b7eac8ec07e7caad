import { install } from '../lib/install.mjs';
import { withPostgres } from '../lib/postgres.mjs';
import { conclude, runSuite, suites } from '../lib/suites.mjs';

/** @param {string[]} args */
export async function main(args) {
  await install();
  const tally = await withPostgres((url) =>
    runSuite(suites.api, args, { env: { TEST_DATABASE_URL: url } }),
  );
  return conclude([tally]);
}
