import { runningBoostEnd } from '@turnabout/shared';
import { appColumns } from '../apps/app.columns';
import { users } from '../db/schema';

/** An app and its owner's record, side by side. */
export const cardColumns = {
  ...appColumns,
  displayName: users.displayName,
  completedCount: users.completedCount,
  dueDays: users.dueDays,
  approvedDays: users.approvedDays,
};

type Card = { ownerId: string; createdAt: Date | string; boostUntil: Date | string | null };

/**
 * The reply's schema keeps, at each level, only the fields that belong there. The row is added to
 * in place, because copying it took an eighth of the time of a whole page.
 */
export function toListing<Row extends Card>(row: Row, now: Date) {
  const boostUntil = row.boostUntil === null ? null : new Date(row.boostUntil);
  return Object.assign(row, {
    createdAt: new Date(row.createdAt),
    boostUntil,
    boosted: runningBoostEnd({ boostUntil }, now) !== null,
    owner: { ...row, id: row.ownerId },
  });
}
