import { isAtPartnershipLimit, MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';

export const describeLimit = (subject: 'You' | 'They'): string =>
  `${subject} have ${MAX_ACTIVE_PARTNERSHIPS} active partnerships, the most allowed.`;

const WHEN_IT_CAN_START = 'This one can start when one of those is over.';

/** Returns why a swap cannot start now, if either user is at the limit. */
export const getLimitWarning = (
  myActiveCount: number,
  partnerActiveCount = 0,
): string | undefined => {
  if (isAtPartnershipLimit(myActiveCount)) return `${describeLimit('You')} ${WHEN_IT_CAN_START}`;
  if (isAtPartnershipLimit(partnerActiveCount))
    return `${describeLimit('They')} ${WHEN_IT_CAN_START}`;
  return undefined;
};
