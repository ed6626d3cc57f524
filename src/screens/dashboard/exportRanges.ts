import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfQuarter} from 'date-fns/endOfQuarter';
import {endOfYear} from 'date-fns/endOfYear';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {startOfYear} from 'date-fns/startOfYear';
import {subMonths} from 'date-fns/subMonths';

import {formatIsoDate} from '../../utils/dates';

/** ISO dates, both inclusive. */
export type DateRange = {startDate: string; endDate: string};

function createRange(start: Date, end: Date): DateRange {
  return {startDate: formatIsoDate(start), endDate: formatIsoDate(end)};
}

export function listRangePresets(
  today = new Date(),
): {label: string; range: DateRange}[] {
  const lastMonth = subMonths(today, 1);
  const lastQuarter = subMonths(today, 3);
  const lastYear = subMonths(today, 12);
  return [
    {
      label: `Last tax year (${lastYear.getFullYear()})`,
      range: createRange(startOfYear(lastYear), endOfYear(lastYear)),
    },
    {
      label: 'This year',
      range: createRange(startOfYear(today), endOfYear(today)),
    },
    {
      label: 'Last quarter',
      range: createRange(
        startOfQuarter(lastQuarter),
        endOfQuarter(lastQuarter),
      ),
    },
    {
      label: 'Last month',
      range: createRange(startOfMonth(lastMonth), endOfMonth(lastMonth)),
    },
    {
      label: 'This month',
      range: createRange(startOfMonth(today), endOfMonth(today)),
    },
  ];
}

/** Sets one bound, and moves the other to `date` if the two would cross. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: string,
): DateRange {
  const changedRange = {...range, [bound]: date};
  return changedRange.startDate <= changedRange.endDate
    ? changedRange
    : {startDate: date, endDate: date};
}
