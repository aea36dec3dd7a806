import { formatCalendarDate, formatDueDate, formatTimestamp } from './dates';

const NOW = '2027-01-10T09:41:00';

it.each([
  ['2027-01-09T23:59:00', 'Due yesterday'],
  ['2027-01-10T16:00:00', 'Due at 16:00'],
  ['2027-01-11T00:00:00', 'Due tomorrow'],
  ['2027-01-13T08:00:00', 'Due 13 Jan'],
  ['2026-12-30T08:00:00', 'Due 30 Dec 2026'],
])('formats the due date %s as "%s"', (dueAt, expected) => {
  expect(formatDueDate(dueAt, NOW)).toBe(expected);
});

it.each([
  ['2027-01-10T06:40:00', 'today, 06:40'],
  ['2027-01-07T10:12:00', '7 Jan, 10:12'],
])('formats the timestamp %s as "%s"', (time, expected) => {
  expect(formatTimestamp(time, NOW)).toBe(expected);
});

it('formats a calendar date', () => {
  expect(formatCalendarDate('2027-03-01')).toBe('1 Mar 2027');
});
