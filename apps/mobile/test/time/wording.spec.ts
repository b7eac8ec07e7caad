import { calendarDate, dayLabel, endsAt, shortStamp, timeAgo, timeLeft, whenItWas } from '@/time';

// With no zone, these are local times wherever the tests run.
const NOW = '2027-01-07T22:18';

it.each([
  [endsAt, '2027-01-08T05:30', 'ends at 5:30\u00a0am, in 7\u00a0h 12\u00a0min'],
  [timeLeft, '2027-01-07T22:00', 'under a minute'],
  [timeLeft, '2027-01-07T23:17:59', '59\u00a0min'],
  [timeLeft, '2027-01-08T01:18', '3\u00a0h'],
  [timeLeft, '2027-01-09T15:40', '41\u00a0h'],
  [timeLeft, '2027-01-14T22:17', '6\u00a0days'],
  [timeAgo, '2027-01-07T22:19', 'just now'],
  [timeAgo, '2027-01-07T22:13', '5\u00a0min ago'],
  [timeAgo, '2027-01-07T20:00', '2\u00a0h ago'],
  [timeAgo, '2027-01-06T20:00', '1\u00a0day ago'],
  [timeAgo, '2027-01-04T20:00', '3\u00a0days ago'],
  [timeAgo, '2026-11-03T20:00', 'on 3\u00a0November 2026'],
  [dayLabel, '2027-01-07T00:00', 'Today'],
  [dayLabel, '2027-01-06T23:59', 'Yesterday'],
  [dayLabel, '2027-01-08T00:00', 'Tomorrow'],
  [dayLabel, '2027-01-03T12:00', '3\u00a0January'],
  [calendarDate, '2028-01-03', '3\u00a0January 2028'],
  [shortStamp, '2027-01-07T00:02', '12:02\u00a0am'],
  [shortStamp, '2027-01-06T23:00', 'Yesterday'],
  [shortStamp, '2027-01-05T12:00', 'Tue'],
  [shortStamp, '2026-12-31T12:00', '31\u00a0Dec 2026'],
  [whenItWas, '2027-01-07T22:04', 'at 10:04\u00a0pm'],
  [whenItWas, '2027-01-06T22:04', 'yesterday at 10:04\u00a0pm'],
  [whenItWas, '2027-01-03T22:04', 'on 3\u00a0January'],
])('%p words %s as "%s"', (word, moment, expected) => {
  expect(word(moment, NOW)).toBe(expected);
});
