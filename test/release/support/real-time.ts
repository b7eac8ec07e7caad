import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, todayEndsAt } from '@turnabout/shared';

/** A release keeps the true time, so a test that needs one whole day waits for the next. */
export async function clearOfMidnight() {
  const left = todayEndsAt(Date.now()).getTime() - Date.now();
  if (left < 5 * MINUTE_MS) await sleep(left + 1000);
}
