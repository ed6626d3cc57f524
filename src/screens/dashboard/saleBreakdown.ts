import type {SaleDetail} from '../../api/generated';

export interface BreakdownLine {
  label: string;
  /** Signed: the lines of a sale add up to its net. */
  cents: number;
  isPending?: boolean;
}

/** The item's price, then each amount that is not zero or is still pending. */
export function listBreakdownLines(sale: SaleDetail): BreakdownLine[] {
  const {pendingCosts} = sale;
  const lines: BreakdownLine[] = [
    {label: 'Shipping paid by buyer', cents: sale.buyerShippingCents},
    {label: 'Refunded', cents: -sale.refundCents},
    {label: 'Dispute', cents: -sale.disputeCents},
    {label: 'eBay adjustment', cents: sale.adjustmentCents},
    {
      label: 'eBay fees',
      cents: -sale.feeCents,
      isPending: pendingCosts.includes('fees'),
    },
    {
      label: 'Promotion fee',
      cents: -sale.promoFeeCents,
      isPending: pendingCosts.includes('promotion'),
    },
    {
      label: 'Shipping label',
      cents: -sale.labelCents,
      isPending: pendingCosts.includes('shipping'),
    },
    {label: 'Postage bought elsewhere', cents: -sale.externalPostageCents},
  ];
  return [
    {label: 'Sold for', cents: sale.itemCents},
    ...lines.filter(line => line.cents !== 0 || line.isPending),
  ];
}
