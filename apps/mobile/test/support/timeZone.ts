import { runInThisContext } from 'node:vm';

/** Moves the phone to a time zone for the tests of one `describe`. */
export const livingIn = (zone: string) => {
  // Tests get a copy of `process.env`, and only a change to the real one moves the clock.
  const env = runInThisContext('process.env');
  const before = env.TZ;
  beforeEach(() => {
    env.TZ = zone;
  });
  afterEach(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
};
