import type {ListingFormat} from '../../api/generated';
import type {SheetOption} from '../../components';
import type {Appearance} from '../../theme';
import {FORMAT_LABELS} from '../../utils/cardLabels';
import {formatMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';

export const FORMAT_OPTIONS: SheetOption<ListingFormat>[] = [
  {
    value: 'fixed',
    label: FORMAT_LABELS.fixed,
    description: 'Priced at the median of recent sales. Can be promoted.',
  },
  {
    value: 'auction',
    label: FORMAT_LABELS.auction,
    description: 'Bidding starts at about 70% of the median.',
  },
];

export const APPEARANCE_OPTIONS: SheetOption<Appearance>[] = [
  {value: 'system', label: 'Match phone'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function formatHandlingTime(dayCount: number): string {
  return pluralize(dayCount, 'business day');
}

export function formatCharge(cents: number): string {
  return cents === 0 ? 'Free' : formatMoney(cents);
}

export const HANDLING_OPTIONS: SheetOption<number>[] = [1, 2, 3, 4, 5].map(
  dayCount => ({value: dayCount, label: formatHandlingTime(dayCount)}),
);

const US_TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
};

/** "Eastern", or the city of a zone outside the table: "Sao Paulo". */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return US_TIME_ZONE_LABELS[timeZone] ?? city.replace(/_/g, ' ');
}

/** The US zones, the phone's and the account's. Hermes cannot list all zones. */
export function listTimeZoneOptions(
  accountTimeZone: string,
): SheetOption<string>[] {
  const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const timeZones = new Set([
    ...Object.keys(US_TIME_ZONE_LABELS),
    phoneTimeZone,
    accountTimeZone,
  ]);
  return [...timeZones].map(timeZone => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: timeZone === phoneTimeZone ? 'This phone' : undefined,
  }));
}
