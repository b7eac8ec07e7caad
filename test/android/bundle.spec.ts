import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { APP, exportApp, releaseAdapters } from '../../scripts/lib/expo.mjs';
import { inRoot, readJson } from '../../scripts/lib/paths.mjs';
import { DEVELOPMENT_TRACES } from '../support/development-traces';

const COLD_BUILD_TIMEOUT_MS = 20 * 60_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const NOT_IN_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy|\bArray\.fromAsync|\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]|\bcrypto\.(randomUUID|getRandomValues|subtle)/;

describe('the Android release bundle', () => {
  let bundle, sourceMap;

  beforeAll(async () => {
    const folder = inRoot(APP, '.expo/android-export');
    await exportApp('android', folder, {
      flags: ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
      env: { ...releaseAdapters(), EXPO_PUBLIC_SERVER_URL: 'https://turnabout.example' },
    });
    const { fileMetadata } = readJson(join(folder, 'metadata.json'));
    bundle = readFileSync(join(folder, fileMetadata.android.bundle));
    sourceMap = readJson(join(folder, `${fileMetadata.android.bundle}.map`));
    console.log(`The Android bundle is ${(bundle.length / 1e6).toFixed(2)} MB.`);
  }, COLD_BUILD_TIMEOUT_MS);

  it.runIf(hasHermesCompiler)('compiles to Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it('is under 8 MB', () => {
    expect(bundle.length).toBeLessThan(8e6);
  });

  it('names a built-in that Hermes lacks only in libraries that check for it first', () => {
    const users = sourceMap.sources
      .filter((_, index) => NOT_IN_HERMES.test(sourceMap.sourcesContent[index]))
      .map((file) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? file);
    expect([...new Set(users)].sort()).toEqual(['axios', 'react-hook-form']);
  });

  it('holds no fake billing, sample data or development route', () => {
    expect(bundle.includes('Request partnership')).toBe(true);
    expect(DEVELOPMENT_TRACES.filter((trace) => bundle.includes(trace))).toEqual([]);
  });
});
