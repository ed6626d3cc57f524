import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

/** A Date, an ISO timestamp, or an ISO date, which is read as a local day. */
type DateInput = Date | string;

const RELATIVE_DAY_LIMIT = 60;

function toDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** "Jan 8" in the current year, otherwise "Dec 30, 2025". */
export function formatDate(value: DateInput, now = new Date()): string {
  const date = toDate(value);
  return isSameYear(date, now) ? format(date, 'MMM d') : formatFullDate(date);
}

/** "Jan 8, 2026". */
export function formatFullDate(value: DateInput): string {
  return format(toDate(value), 'MMM d, yyyy');
}

/** "Jan 8, 3:05 PM". */
export function formatDateTime(value: DateInput, now = new Date()): string {
  return `${formatDate(value, now)}, ${format(toDate(value), 'h:mm a')}`;
}

/** "today", "yesterday", "5 days ago", or the date when older. */
export function formatDaysAgo(value: DateInput, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, toDate(value));
  if (dayCount <= 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount <= RELATIVE_DAY_LIMIT
    ? `${dayCount} days ago`
    : formatDate(value, now);
}

/** The local day as the API spells it: "2026-01-08". */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
