import { daysOf } from '@turnabout/shared';
import { atTime } from '@/partnerships/atTime';

const startDate = '2027-01-03';
const days = daysOf({ startDate, endedAt: null }, [], '2027-01-03T10:00:00Z');
const fetched = { status: 'active', startDate, dayNumber: 1, myDays: days, partnerDays: days };
const firstStates = (cells) => cells.slice(0, 3).map(({ state }) => state);

it('leaves a swap alone on the day it was fetched, and when the phone’s clock is behind', () => {
  expect(atTime(fetched, '2027-01-03T23:59:59.999Z')).toBe(fetched);
  expect(atTime(fetched, '2027-01-02T23:59:59Z')).toBe(fetched);
});

it('turns the day at midnight UTC, without calling the partner’s unseen day missed', () => {
  const { dayNumber, myDays, partnerDays } = atTime(fetched, '2027-01-04T00:00:00Z');

  expect(dayNumber).toBe(2);
  expect(firstStates(myDays)).toEqual(['missed', 'today', 'upcoming']);
  expect(firstStates(partnerDays)).toEqual(['upcoming', 'today', 'upcoming']);
});

it('completes a swap once day 14 has passed', () => {
  expect(atTime(fetched, '2027-01-16T23:59:59Z').status).toBe('active');
  expect(atTime(fetched, '2027-01-17T00:00:00Z')).toMatchObject({
    status: 'completed',
    dayNumber: 14,
  });
});
