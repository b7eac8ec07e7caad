const { existsSync, readdirSync } = require('node:fs');
const { join, parse, resolve } = require('node:path');

const NAMES = readdirSync(join(__dirname, 'src/adapters')).map((file) => parse(file).name);

/**
 * The file that stands in for each `@/adapters/<name>` whose `APP_<NAME>_ADAPTER` is set.
 * A relative path starts at the workspace's root.
 */
exports.chosenAdapters = (settings) =>
  new Map(
    NAMES.flatMap((name) => {
      const setting = `APP_${name.toUpperCase()}_ADAPTER`;
      if (!settings[setting]) return [];
      const file = resolve(__dirname, '../..', settings[setting]);
      if (!existsSync(file)) throw new Error(`${setting} names ${file}, which does not exist.`);
      return [[`@/adapters/${name}`, file]];
    }),
  );
