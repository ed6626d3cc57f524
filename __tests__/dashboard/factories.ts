import type {
  Dashboard,
  OrderToShip,
  SaleDetail,
  SaleOrder,
  SalesTotals,
} from '../../src/api/generated';

const ORDER: SaleOrder = {
  cardCount: 1,
  otherItemCount: 0,
  isAwaitingShipment: false,
  shipBy: null,
  shippingMethod: 'envelope',
  labelUrl: 'https://www.example.com/ship/12-345',
  externalPostageCents: null,
};

/** A $30.00 sale on 10 March 2026, with costs that leave $24.18. */
export function buildSale(overrides: Partial<SaleDetail> = {}): SaleDetail {
  return {
    id: 'sale-1',
    cardId: 'card-1',
    orderId: '12-345',
    title: '2022 Apex Court Jalen Okafor #114 Near Mint',
    player: 'Jalen Okafor',
    thumbnailUrl: null,
    soldAt: '2026-03-10T15:00:00Z',
    soldOn: '2026-03-10',
    status: 'paid',
    pendingCosts: [],
    itemCents: 3000,
    buyerShippingCents: 0,
    refundCents: 0,
    disputeCents: 0,
    adjustmentCents: 0,
    saleCents: 3000,
    feeCents: 397,
    labelCents: 125,
    externalPostageCents: 0,
    shippingCostCents: 125,
    promoFeeCents: 60,
    netCents: 2418,
    order: ORDER,
    ...overrides,
  };
}

export function buildOrderToShip(): OrderToShip {
  const {id, cardId, orderId, title, player, soldAt} = buildSale();
  return {
    ...ORDER,
    isAwaitingShipment: true,
    orderId,
    soldAt,
    cards: [
      {
        saleId: id,
        cardId,
        title,
        player,
        thumbnailUrl: null,
        storageLabel: 'Box 3',
        scanIndex: 11,
      },
    ],
  };
}

export function sumSales(sales: SaleDetail[]): SalesTotals {
  const sum = (getCents: (sale: SaleDetail) => number) =>
    sales.reduce((total, sale) => total + getCents(sale), 0);
  return {
    revenueCents: sum(sale => sale.saleCents),
    feeCents: sum(sale => sale.feeCents + sale.promoFeeCents),
    shippingCents: sum(sale => sale.shippingCostCents),
    netCents: sum(sale => sale.netCents),
    saleCount: sales.length,
    pendingCount: sales.filter(sale => sale.pendingCosts.length > 0).length,
  };
}

/** March 2026, as the current month. */
export function buildDashboard(
  sales: SaleDetail[],
  overrides: Partial<Dashboard> = {},
): Dashboard {
  const totals = sumSales(sales);
  return {
    period: 'month',
    startDate: '2026-03-01',
    endDate: '2026-03-31',
    previousDate: '2026-02-01',
    nextDate: null,
    totals,
    previousTotals: sumSales([]),
    netChangeCents: totals.netCents,
    netChangePercent: null,
    buckets: Array.from({length: 31}, (_, index) => {
      const date = `2026-03-${String(index + 1).padStart(2, '0')}`;
      const {revenueCents, netCents, saleCount} = sumSales(
        sales.filter(sale => sale.soldOn === date),
      );
      return {
        date,
        hour: 0,
        isFuture: false,
        revenueCents,
        netCents,
        saleCount,
      };
    }),
    recentSales: sales,
    hasSales: sales.length > 0,
    toShipCount: 0,
    syncedAt: null,
    ...overrides,
  };
}
