import { describe, expect, it } from 'vitest';
import { daysOf, isDue, missedInARow } from './day-states';
import { completesAt, dayNumberAt } from './days';
import { reliabilityOf, tallyDays } from './reliability';

const running = { startDate: '2027-01-03', endedAt: null };
const attempt = (dayNumber, state) => ({
  dayNumber,
  state,
  submittedAt: `2027-01-0${dayNumber + 2}T12:00:00Z`,
});
const firstStates = (days, count) => days.slice(0, count).map((day) => day.state);

describe('counting days', () => {
  it('turns the day at midnight UTC', () => {
    expect(dayNumberAt('2027-01-03', '2027-01-03T23:59:59.999Z')).toBe(1);
    expect(dayNumberAt('2027-01-03', '2027-01-04T00:00:00Z')).toBe(2);
  });

  it('completes when day 14 has passed', () => {
    expect(completesAt('2027-01-03').toISOString()).toBe('2027-01-17T00:00:00.000Z');
  });
});

describe('day states', () => {
  it('shows each day by its latest attempt', () => {
    const attempts = [attempt(1, 'rejected'), attempt(3, 'rejected'), attempt(3, 'submitted')];
    const days = daysOf(running, attempts, '2027-01-06T08:00:00Z');
    expect(firstStates(days, 5)).toEqual(['rejected', 'missed', 'submitted', 'today', 'upcoming']);
    expect(tallyDays(days)).toEqual({ dueDays: 2, approvedDays: 0 });
  });

  it('approves evidence only once it has waited over 48 hours', () => {
    const stateAt = (now) => daysOf(running, [attempt(1, 'submitted')], now)[0].state;
    expect(stateAt('2027-01-05T12:00:00.000Z')).toBe('submitted');
    expect(stateAt('2027-01-05T12:00:00.001Z')).toBe('approved');
  });

  it('closes the empty days from an early end on, and counts none of them', () => {
    const ended = { ...running, endedAt: '2027-01-05T09:00:00Z' };
    const days = daysOf(ended, [attempt(1, 'approved')], '2027-03-01T00:00:00Z');
    expect(firstStates(days, 4)).toEqual(['approved', 'missed', 'closed', 'closed']);
    expect(tallyDays(days)).toEqual({ dueDays: 2, approvedDays: 1 });
  });

  it('counts no more than 14 days however late it is asked', () => {
    expect(tallyDays(daysOf(running, [], '2028-01-01T00:00:00Z')).dueDays).toBe(14);
  });
});

const daysIn = (states) =>
  states.split(' ').map((state, index) => ({ dayNumber: index + 1, state }));

it.each([
  ['approved today', true],
  ['approved rejected', true],
  ['rejected submitted', false],
  ['missed approved', false],
])('whether day 2 is due after "%s" is %s', (states, due) => {
  expect(isDue(daysIn(states), 2)).toBe(due);
});

it.each([
  ['approved today upcoming', 0],
  ['missed approved missed today upcoming', 1],
  ['approved missed missed today', 2],
  ['missed missed submitted upcoming', 0],
])('"%s" ends in %i missed days running', (states, count) => {
  expect(missedInARow(daysIn(states))).toBe(count);
});

describe('reliability', () => {
  it.each([
    [0, 0, 'New'],
    [0, 1, '0% · 0 of 1 days'],
    [29, 100, '29%'],
    [199, 200, '99%'],
  ])('words %i of %i days as %s', (approvedDays, dueDays, label) => {
    expect(reliabilityOf({ approvedDays, dueDays }).label).toBe(label);
  });
});
