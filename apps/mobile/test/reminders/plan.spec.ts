import { DAY_MS, daysOf, HOUR_MS } from '@turnabout/shared';
import dayjs from 'dayjs';
import { planReminders } from '@/reminders/planReminders';
import { lastCallAt } from '@/reminders/times';
import { livingIn } from '../support/timeZone';

const NOW = Date.parse('2027-01-07T00:30Z');
const CHOICES = { isDaily: true, time: { hour: 20, minute: 0 }, dayStartOn: null };

const swap = ({ startDate = '2027-01-07', attempts = [], now = NOW } = {}) => ({
  startDate,
  partnerApp: { name: 'Tide Clock' },
  myDays: daysOf({ startDate, endedAt: null }, attempts, now),
});
const withDayOne = (state: string) =>
  swap({ attempts: [{ dayNumber: 1, state, submittedAt: NOW }] });

const plan = (swaps, choices = {}, now = NOW) =>
  planReminders(swaps, { ...CHOICES, ...choices }, now);
const on = (date: string, reminders) => reminders.filter(({ id }) => id.endsWith(date));
const localTimes = (reminders) => reminders.map(({ at }) => dayjs(at).format('D HH:mm'));

describe.each([
  // The daily reminder and last call for 7 January UTC, its end, and the next day's start.
  ['America/Los_Angeles', '6 20:00', '7 13:00', '4:00\u00a0pm', '7 16:00'],
  ['UTC', '7 20:00', '7 21:00', '12:00\u00a0am', '8 07:00'],
  ['Europe/Berlin', '7 20:00', '7 21:00', '1:00\u00a0am', '8 07:00'],
  ['Asia/Kolkata', '7 20:00', '7 21:00', '5:30\u00a0am', '8 07:00'],
  ['Asia/Tokyo', '7 20:00', '7 21:00', '9:00\u00a0am', '8 09:00'],
  ['Pacific/Auckland', '7 20:00', '8 10:00', '1:00\u00a0pm', '8 13:00'],
])('in %s', (zone, daily, lastCall, deadline, nextDay) => {
  livingIn(zone);

  it('reminds at the chosen time and once more, naming the deadline', () => {
    const today = on('2027-01-07', plan([swap()]));
    expect(localTimes(today)).toEqual([daily, lastCall]);
    expect(today[1].body).toBe(`Send your evidence for Tide Clock by ${deadline}.`);
  });

  it('reminds of the next day when it starts, or in the morning', () => {
    const reminders = plan([swap()], { isDaily: false, dayStartOn: '2027-01-08' });
    expect(localTimes(reminders)).toEqual([nextDay]);
  });

  it('makes the last call by day and at least three hours ahead, all year', () => {
    for (let day = 1; day <= 365; day++) {
      const dayEnd = Date.parse('2027-01-01') + day * DAY_MS;
      const at = lastCallAt(dayEnd);
      expect(dayEnd - at).toBeGreaterThanOrEqual(3 * HOUR_MS);
      expect(dayEnd - at).toBeLessThanOrEqual(13 * HOUR_MS);
      expect(dayjs(at).hour()).toBeGreaterThanOrEqual(7);
      expect(dayjs(at).hour()).toBeLessThan(22);
    }
  });
});

describe('a plan', () => {
  livingIn('America/Los_Angeles');

  it('covers every day that is left, and none after the swap', () => {
    expect(plan([swap()])).toHaveLength(28);
    expect(plan([swap({ startDate: '2026-12-26' })]).at(-1).id).toBe('last-call:2027-01-08');
  });

  it.each([
    ['submitted', 0],
    ['approved', 0],
    ['rejected', 2],
  ])('has, for a day whose evidence is %s, %i reminders', (state, count) => {
    expect(on('2027-01-07', plan([withDayOne(state)]))).toHaveLength(count);
  });

  it('counts only the apps that are still due', () => {
    const [first] = plan([swap(), swap(), withDayOne('submitted')]);
    expect(first.body).toBe('Send your evidence for 2 apps by 4:00\u00a0pm.');
  });

  it('is empty with no swap, or with the reminder off', () => {
    expect([plan([]), plan([swap()], { isDaily: false })]).toEqual([[], []]);
  });

  it('does not remind twice within minutes', () => {
    const reminders = plan([swap()], { time: { hour: 13, minute: 10 } });
    expect(localTimes(on('2027-01-07', reminders))).toEqual(['7 13:10']);
  });

  it('keeps to the wall clock when summer time starts', () => {
    const now = Date.parse('2027-03-08T01:00Z');
    const daily = plan([swap({ startDate: '2027-03-08', now })], {}, now).filter(({ id }) =>
      id.startsWith('daily'),
    );
    expect(daily.map(({ at }) => dayjs(at).format('HH:mm'))).toEqual(Array(14).fill('20:00'));
  });
});
