import moment from 'moment';

/** An RFC 3339 timestamp, a `YYYY-MM-DD` calendar date, or milliseconds since the epoch. */
type DateInput = string | number | Date;

/** An IANA name, such as "Europe/Warsaw". */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "2027-01-29": the calendar day of `time` in the device's time zone. */
export function formatIsoDay(time: DateInput = Date.now()): string {
  return moment(time).format(moment.HTML5_FMT.DATE);
}

/** "09:12" */
export function formatClockTime(time: DateInput): string {
  return moment(time).format('HH:mm');
}

/** "29 Jan 2027". A `YYYY-MM-DD` value names the same day in every time zone. */
export function formatCalendarDate(date: DateInput): string {
  return moment(date).format('D MMM YYYY');
}

/** "8 Jan", with the year when it is not the current one. */
export function formatDayAndMonth(date: DateInput, now: DateInput = Date.now()): string {
  return moment(date).isSame(now, 'year') ? moment(date).format('D MMM') : formatCalendarDate(date);
}

/** "today", "yesterday", "tomorrow" or "8 Jan". */
export function formatRelativeDay(date: DateInput, now: DateInput = Date.now()): string {
  const dayAndMonth = `[${formatDayAndMonth(date, now)}]`;
  return moment(date).calendar(now, {
    lastDay: '[yesterday]',
    sameDay: '[today]',
    nextDay: '[tomorrow]',
    lastWeek: dayAndMonth,
    nextWeek: dayAndMonth,
    sameElse: dayAndMonth,
  });
}

/** "today, 06:40" or "7 Jan, 10:12". */
export function formatTimestamp(time: DateInput, now: DateInput = Date.now()): string {
  return `${formatRelativeDay(time, now)}, ${formatClockTime(time)}`;
}

/** "20 minutes ago" or "in 2 hours". */
export function formatTimeFromNow(time: DateInput, now: DateInput = Date.now()): string {
  return moment(time).from(now);
}

/** "3 hours" */
export function formatElapsedTime(start: DateInput, now: DateInput = Date.now()): string {
  return moment(start).from(now, true);
}

/** "Due at 16:00" on the due day, otherwise "Due yesterday", "Due tomorrow" or "Due 8 Jan". */
export function formatDueDate(dueAt: DateInput, now: DateInput = Date.now()): string {
  return moment(dueAt).isSame(now, 'day')
    ? `Due at ${formatClockTime(dueAt)}`
    : `Due ${formatRelativeDay(dueAt, now)}`;
}
