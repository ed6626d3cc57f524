import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {parseISO} from 'date-fns/parseISO';

import type {Card} from '../../api/types';
import {formatDaysAgo} from '../../utils/dates';
import {formatCount, joinParts, pluralize} from '../../utils/text';
import type {StatusAppearance} from '../publish/progressLabels';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "2 days left", "5 hours left", "12 minutes left" or "ending now". */
export function formatTimeLeft(endsAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(parseISO(endsAt), now);
  if (minuteCount >= MINUTES_PER_DAY) {
    const dayCount = Math.round(minuteCount / MINUTES_PER_DAY);
    return `${pluralize(dayCount, 'day')} left`;
  }
  if (minuteCount >= MINUTES_PER_HOUR) {
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    return `${pluralize(hourCount, 'hour')} left`;
  }
  return minuteCount > 0
    ? `${pluralize(minuteCount, 'minute')} left`
    : 'ending now';
}

/** Undefined unless the server has flagged the live price as far from the comps. */
export function describePriceGap({
  priceCents,
  suggestedLivePriceCents: medianCents,
}: Card): StatusAppearance | undefined {
  if (priceCents === null || medianCents === null) {
    return undefined;
  }
  const percent = Math.round(Math.abs(priceCents / medianCents - 1) * 100);
  const isAbove = priceCents > medianCents;
  return {
    label: `${formatCount(percent)}% ${
      isAbove ? 'above' : 'below'
    } recent sales`,
    tone: 'warning',
    icon: isAbove ? 'trending-down' : 'trending-up',
  };
}

function describeLiveListing(card: Card, now: Date): StatusAppearance {
  // A notice can be a failed promotion, so it takes precedence over "Promoted".
  if (card.listingNotice) {
    return {label: 'Needs attention', tone: 'warning', icon: 'alert'};
  }
  if (card.format === 'auction') {
    const timeLeft =
      card.listingEndsAt && formatTimeLeft(card.listingEndsAt, now);
    return {
      label: joinParts(['Auction', timeLeft]),
      tone: 'primary',
      icon: 'gavel',
    };
  }
  const priceGap = describePriceGap(card);
  if (priceGap) {
    return priceGap;
  }
  if (card.promote) {
    return {
      label: `Promoted ${card.promoteRate}%`,
      tone: 'primary',
      icon: 'bullhorn-outline',
    };
  }
  return {
    label: `Listed ${formatDaysAgo(
      card.listedAt ?? card.statusChangedAt,
      now,
    )}`,
    tone: 'neutral',
    icon: 'clock-outline',
  };
}

/** The most useful fact about a listed, sold or ended card; undefined for others. */
export function describeListing(
  card: Card,
  now: Date,
): StatusAppearance | undefined {
  const age = formatDaysAgo(card.statusChangedAt, now);
  switch (card.status) {
    case 'listed':
      return describeLiveListing(card, now);
    case 'sold':
      return {label: `Sold ${age}`, tone: 'success', icon: 'cash'};
    case 'ended':
      return {
        label: `Ended ${age}`,
        tone: 'neutral',
        icon: 'stop-circle-outline',
      };
    default:
      return undefined;
  }
}
