import {
  completesAt,
  dayNumberAt,
  TEST_DAYS,
  type Day,
  type DayState,
  type Instant,
  type Partnership,
} from '@turnabout/shared';

const turnTo = (today: number, days: Day[], ifEnded: DayState): Day[] =>
  days.map((day) => {
    const isEmpty = day.state === 'today' || day.state === 'upcoming';
    if (!isEmpty || day.dayNumber > today) return day;
    return { ...day, state: day.dayNumber === today ? 'today' : ifEnded };
  });

/** Carries a partnership that was fetched on an earlier day forward to this one. */
export const atTime = (swap: Partnership, now: Instant): Partnership => {
  const { status, startDate, dayNumber } = swap;
  if (status !== 'active' || startDate === null || dayNumber === null) return swap;
  const today = dayNumberAt(startDate, now);
  if (today <= dayNumber) return swap;

  return {
    ...swap,
    ...(today > TEST_DAYS && {
      status: 'completed',
      closedAt: completesAt(startDate).toISOString(),
    }),
    dayNumber: Math.min(today, TEST_DAYS),
    myDays: turnTo(today, swap.myDays, 'missed'),
    // The partner may have sent evidence since, so only the server may call their day missed.
    partnerDays: turnTo(today, swap.partnerDays, 'upcoming'),
  };
};
