import { appColumns } from '../apps/app.columns';
import { users } from '../db/schema';

/** An app and its owner, side by side and all named, as a subquery needs them. */
export const cardColumns = {
  ...appColumns,
  name: appColumns.name.as('name'),
  iconUrl: appColumns.iconUrl.as('icon_url'),
  displayName: users.displayName,
  completedCount: users.completedCount,
  dueDays: users.dueDays,
  approvedDays: users.approvedDays,
};

type Card = { ownerId: string; boostUntil: Date | null };

/** The reply's schema keeps, at each level, only the fields that belong there. */
export const toListing = <Row extends Card>(row: Row, now: Date) => ({
  ...row,
  boosted: row.boostUntil !== null && row.boostUntil > now,
  owner: { ...row, id: row.ownerId },
});
