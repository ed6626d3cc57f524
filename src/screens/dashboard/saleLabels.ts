import type {SaleStatus} from '../../api/generated';
import type {IconName} from '../../components';
import type {ColorName, Tone} from '../../theme';
import {pluralize} from '../../utils/text';

export const SALE_STATUSES: Record<
  SaleStatus,
  {label: string; icon: IconName; tone: Tone}
> = {
  paid: {label: 'Paid', icon: 'check', tone: 'success'},
  partially_refunded: {
    label: 'Partly refunded',
    icon: 'cash-refund',
    tone: 'warning',
  },
  refunded: {label: 'Refunded', icon: 'cash-refund', tone: 'error'},
  disputed: {label: 'Disputed', icon: 'alert-outline', tone: 'error'},
  cancelled: {label: 'Cancelled', icon: 'cancel', tone: 'neutral'},
};

export const PENDING_CHIP = {
  label: 'Costs pending',
  icon: 'clock-outline',
  tone: 'warning',
} as const;

export function getNetColor(netCents: number): ColorName {
  if (netCents === 0) {
    return 'text';
  }
  return netCents > 0 ? 'success' : 'error';
}

export function describePendingCount(pendingCount: number): string {
  const sales = pluralize(pendingCount, 'sale has', 'sales have');
  return `${sales} costs pending`;
}
