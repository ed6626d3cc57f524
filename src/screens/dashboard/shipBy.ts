import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {Tone} from '../../theme';
import {formatDate} from '../../utils/dates';

/** The deadline in words, with a tone for its urgency. */
export function describeShipBy(
  shipBy: string | null,
  now = new Date(),
): {label: string; tone: Tone} {
  if (shipBy === null) {
    return {label: 'Ready to ship', tone: 'neutral'};
  }
  const deadline = parseISO(shipBy);
  if (deadline < now) {
    return {label: `Was due ${formatDate(deadline, now)}`, tone: 'error'};
  }
  switch (differenceInCalendarDays(deadline, now)) {
    case 0:
      return {label: 'Ship today', tone: 'warning'};
    case 1:
      return {label: 'Ship by tomorrow', tone: 'warning'};
    default:
      return {
        label: `Ship by ${format(deadline, 'EEE, MMM d')}`,
        tone: 'neutral',
      };
  }
}
