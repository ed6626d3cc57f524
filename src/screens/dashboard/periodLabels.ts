import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {setHours} from 'date-fns/setHours';

import type {Dashboard, DashboardBucket, Period} from '../../api/generated';
import {formatDate, formatFullDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {joinParts, pluralize} from '../../utils/text';

export const PERIOD_LABELS: Record<Period, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
};

/** date-fns patterns for a bucket on the axis, and for a selected one. */
const BUCKET_PATTERNS: Record<Period, {axis: string; full: string}> = {
  day: {axis: 'h a', full: 'h a'},
  week: {axis: 'EEE', full: 'EEE, MMM d'},
  month: {axis: 'MMM d', full: 'EEE, MMM d'},
  year: {axis: 'MMM', full: 'MMMM'},
};

const MAX_CHANGE_PERCENT = 999;

// A day without daylight-saving changes, on which every hour exists.
const HOUR_REFERENCE_DATE = new Date(2001, 0, 1);

export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) {
    return formatFullDate(startDate);
  }
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = format(parseISO(startDate), isOneYear ? 'MMM d' : 'MMM d, y');
  return `${start} – ${formatFullDate(endDate)}`;
}

export function formatPeriod({period, startDate, endDate}: Dashboard): string {
  const start = parseISO(startDate);
  switch (period) {
    case 'day':
      return `${format(start, 'EEE')}, ${formatDate(start)}`;
    case 'week':
      return `${format(start, 'MMM d')} – ${formatDate(endDate)}`;
    case 'month':
      return format(start, 'MMMM y');
    case 'year':
      return format(start, 'y');
  }
}

/** A period in progress is compared with the same part of the one before. */
function formatPreviousPeriod({
  period,
  previousDate,
  nextDate,
}: Dashboard): string {
  if (nextDate === null) {
    return `this time ${period === 'day' ? 'yesterday' : `last ${period}`}`;
  }
  const patterns = {day: 'MMM d', month: 'MMM', year: 'y'};
  return period === 'week'
    ? 'week before'
    : format(parseISO(previousDate), patterns[period]);
}

/** "18% vs 2025", or an amount where a percentage is undefined or too large to read. */
export function describeChange(dashboard: Dashboard): string {
  const {netChangeCents, netChangePercent} = dashboard;
  const previous = formatPreviousPeriod(dashboard);
  if (netChangeCents === 0) {
    return `Same as ${previous}`;
  }
  const percent = Math.abs(netChangePercent ?? 0);
  const size =
    percent > 0 && percent <= MAX_CHANGE_PERCENT
      ? `${percent}%`
      : formatMoney(Math.abs(netChangeCents));
  return `${size} vs ${previous}`;
}

export function formatBucket(
  period: Period,
  bucket: DashboardBucket,
  style: 'axis' | 'full',
): string {
  const start =
    period === 'day'
      ? setHours(HOUR_REFERENCE_DATE, bucket.hour)
      : parseISO(bucket.date);
  return format(start, BUCKET_PATTERNS[period][style]);
}

/** "July: $220.10 from 12 sales". */
export function describeBucket(
  period: Period,
  bucket: DashboardBucket,
): string {
  const label = formatBucket(period, bucket, 'full');
  const sales = pluralize(bucket.saleCount, 'sale');
  return bucket.saleCount === 0
    ? `${label}: no sales`
    : `${label}: ${formatMoney(bucket.netCents)} from ${sales}`;
}

/** The chart in words: the number of sales, the best bucket and the worst loss. */
export function summarizeChart({period, buckets, totals}: Dashboard): string {
  const soldBuckets = buckets
    .filter(bucket => bucket.saleCount > 0)
    .sort((first, second) => second.netCents - first.netCents);
  if (soldBuckets.length === 0) {
    return `No sales in this ${period}.`;
  }
  const describe = (bucket: DashboardBucket) =>
    `${formatBucket(period, bucket, 'full')} (${formatMoney(bucket.netCents)})`;
  const best = soldBuckets[0];
  const worst = soldBuckets[soldBuckets.length - 1];
  const extremes = joinParts(
    [
      best.netCents > 0 && `Best: ${describe(best)}.`,
      worst.netCents < 0 && `Worst: ${describe(worst)}.`,
    ],
    '\n',
  );
  return joinParts([`${pluralize(totals.saleCount, 'sale')}.`, extremes], ' ');
}
