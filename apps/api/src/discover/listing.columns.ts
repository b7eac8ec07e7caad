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

/** The reply's schema keeps, at each level, only the fields that belong there. */
export function toListing<Row extends Card>({ createdAt, boostUntil, ...row }: Row, now: Date) {
  const boostEnd = boostUntil === null ? null : new Date(boostUntil);
  return {
    ...row,
    createdAt: new Date(createdAt),
    boostUntil: boostEnd,
    boosted: boostEnd !== null && boostEnd > now,
    owner: { ...row, id: row.ownerId },
  };
}
