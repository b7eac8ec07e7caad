import { DAY_MS, MINUTE_MS, todayEndsAt } from '@turnabout/shared';
import type { Stage } from '../client/stage';

export const HISTORY_DAYS = 30;

export interface Scene {
  daysAgo: number;
  /** After midnight UTC. Scenes at the same minute are played side by side. */
  minute: number;
  play: () => Promise<unknown>;
}

export const at = (hour: number, minute = 0) => hour * 60 + minute;

/** Lets every part finish before it fails, so that nothing is still writing afterwards. */
export async function together(parts: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(parts);
  await Promise.all(parts);
}

/** Sets the clock back, and brings it forward scene by scene until it tells the true time again. */
export async function playScenes(
  { clock, signal }: Stage,
  scenes: Scene[],
  afterDay: (daysPlayed: number) => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const midnight = todayEndsAt(now).getTime() - DAY_MS;
  // Today's scenes are squeezed into as much of today as has passed.
  const todaysPace = (now.getTime() - midnight) / DAY_MS;

  clock.rewindTo(midnight - HISTORY_DAYS * DAY_MS);
  try {
    for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
      const day = scenes.filter((scene) => scene.daysAgo === daysAgo);
      for (const minute of new Set(day.map((scene) => scene.minute).sort((a, b) => a - b))) {
        signal.throwIfAborted();
        const sinceMidnight = minute * MINUTE_MS * (daysAgo === 0 ? todaysPace : 1);
        clock.catchUpTo(midnight - daysAgo * DAY_MS + sinceMidnight);
        await together(day.filter((scene) => scene.minute === minute).map(({ play }) => play()));
      }
      await afterDay(HISTORY_DAYS - daysAgo);
    }
  } finally {
    clock.catchUpTo(Infinity);
  }
}
