import { datesOf } from '@/components/organisms/partnerships/wording';
import { livingIn } from '../support/timeZone';

livingIn('UTC');

const formatDates = (startDate: string, today: string) => {
  const partnership = { startDate, acceptedAt: `${startDate}T10:00:00Z`, closedAt: null };
  return datesOf(partnership, new Date(today)).replaceAll('\u00a0', ' ');
};

it('names the month once for a partnership within one month', () => {
  expect(formatDates('2027-03-02', '2027-03-05')).toBe('2 to 15 March');
});

it('names both months for a partnership across two', () => {
  expect(formatDates('2027-03-25', '2027-03-26')).toBe('25 Mar to 7 Apr');
});

it('adds the earlier year for a partnership that began last year', () => {
  expect(formatDates('2026-12-25', '2027-01-02')).toBe('25 Dec 2026 to 7 Jan');
});

it('adds both years for a partnership that ends next year', () => {
  expect(formatDates('2026-12-25', '2026-12-26')).toBe('25 Dec 2026 to 7 Jan 2027');
});
