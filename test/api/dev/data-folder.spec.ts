import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { MovableClock, Outbox } from '@turnabout/dev';
import { DAY_MS } from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { temporaryFolder } from '../../support/temporary-folder';

const mail = (code: string) => ({ channel: 'mail', to: 'zoë@example.com', text: code, code });

describe('instances on one data folder', () => {
  it("add up each other's moves of the clock", async () => {
    const folder = temporaryFolder();
    const clocks = [MovableClock.keptIn(folder), MovableClock.keptIn(folder)];
    const daysAhead = () => clocks.map((clock) => Math.round((clock.now() - started) / DAY_MS));
    const started = Date.now();
    expect(daysAhead()).toEqual([0, 0]);

    await Promise.all([clocks[0].advance(DAY_MS), clocks[1].advance(2 * DAY_MS)]);
    expect(daysAhead()).toEqual([3, 3]);
  });

  it("see each other's codes, even after a write that was cut short", () => {
    const folder = temporaryFolder();
    const [one, other] = [Outbox.keptIn(folder), Outbox.keptIn(folder)];
    one.add(mail('1'));
    appendFileSync(join(folder, 'outbox.jsonl'), '{"channel":"ma');
    expect(other.codes()).toMatchObject([{ code: '1' }]);

    other.add(mail('2'));
    expect(one.codes()).toMatchObject([{ code: '2' }, { code: '1' }]);
    expect(other.codes()).toEqual(one.codes());
  });
});
