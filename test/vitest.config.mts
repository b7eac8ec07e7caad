import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Nest needs decorator metadata, which swc writes as it does in a build.
  plugins: [
    swc.vite({
      tsconfigFile: false,
      swcrc: false,
      jsc: {
        target: 'es2022',
        parser: { syntax: 'typescript', decorators: true },
        transform: { legacyDecorator: true, decoratorMetadata: true },
        keepClassNames: true,
      },
    }),
  ],
  oxc: false,
  ssr: { resolve: { conditions: ['@turnabout/source', 'node'] } },
  test: {
    maxWorkers: 2,
    // Importing the server costs more than most files' tests. Each file has its own server and database.
    isolate: false,
    // These only end a hang. They are long, because a busy machine is not a failure.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 25 } },
    projects: [
      { extends: true, test: { name: 'screens', include: ['browser/screens/*.shots.ts'] } },
      ...['api', 'browser', 'android', 'release'].map((name) => ({
        extends: true,
        test: { name, include: [`${name}/**/*.spec.ts`] },
      })),
    ],
  },
});
