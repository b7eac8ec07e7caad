import {
  awaitsAdding,
  countDays,
  isDue,
  missedInARow,
  openObstacle,
  type Partnership,
} from '@turnabout/shared';

/** What can call for attention, the most pressing first. */
const CONCERNS: ((swap: Partnership) => boolean)[] = [
  ({ myDays, dayNumber }) => isDue(myDays, dayNumber),
  ({ myDays, dayNumber }) => isDue(myDays, dayNumber) && countDays(myDays, 'today') === 0,
  (swap) => awaitsAdding(swap) || openObstacle(swap.partnerProgress) !== null,
  ({ partnerDays }) => countDays(partnerDays, 'submitted') > 0,
  ({ partnerDays }) => missedInARow(partnerDays) > 0,
];

export const byUrgency = (one: Partnership, other: Partnership): number => {
  const decisive = CONCERNS.find((applies) => applies(one) !== applies(other));
  if (decisive) return decisive(one) ? -1 : 1;
  return one.createdAt.localeCompare(other.createdAt);
};
