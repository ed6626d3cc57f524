import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {SaleDetail} from '../../src/api/generated';
import {listBreakdownLines} from '../../src/screens/dashboard/saleBreakdown';
import {SaleDetailScreen} from '../../src/screens/dashboard/SaleDetailScreen';
import {SalesScreen} from '../../src/screens/dashboard/SalesScreen';
import {describeShipBy} from '../../src/screens/dashboard/shipBy';
import {ToShipScreen} from '../../src/screens/dashboard/ToShipScreen';
import {installFakeTimers, renderScreen, StubServer} from '../support';
import {buildOrderToShip, buildSale} from './factories';

installFakeTimers();

describe('sale detail', () => {
  const POSTAGE_ROUTE = 'PUT /sales/:id/postage';

  async function renderSale(sale: SaleDetail) {
    const server = new StubServer()
      .on('GET /sales/:id', sale)
      .on(POSTAGE_ROUTE, sale);
    await renderScreen('SaleDetail', SaleDetailScreen, {
      server,
      params: {saleId: sale.id},
    });
    await screen.findByText('How it adds up');
    return server;
  }

  function openPostageSheet() {
    fireEvent.press(screen.getByRole('button', {name: /^Postage bought/}));
  }

  it('shows how $30.00 becomes a net of $24.18', async () => {
    await renderSale(buildSale());

    const amounts = screen.getAllByText(/^−?\$[\d.]+$/);

    expect(amounts.map(amount => amount.props.children)).toEqual([
      '$30.00',
      '−$3.97',
      '−$0.60',
      '−$1.25',
      '$24.18',
    ]);
  });

  it('has lines that add up to the net with every kind of amount', () => {
    const sale = buildSale({
      buyerShippingCents: 499,
      refundCents: 500,
      disputeCents: 200,
      adjustmentCents: -30,
      externalPostageCents: 73,
      netCents: 2114,
    });

    const lines = listBreakdownLines(sale);

    expect(lines.reduce((sum, {cents}) => sum + cents, 0)).toBe(sale.netCents);
  });

  it('shows an unreported cost as pending, not as zero', async () => {
    await renderSale(buildSale({labelCents: 0, pendingCosts: ['shipping']}));

    expect(screen.getByText('Pending')).toBeVisible();
    expect(screen.getByText('Net so far')).toBeVisible();
  });

  it('saves postage bought elsewhere', async () => {
    const server = await renderSale(buildSale());

    openPostageSheet();
    fireEvent.changeText(screen.getByLabelText('Postage'), '0,73');
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    await waitFor(() =>
      expect(screen.queryByLabelText('Postage')).not.toBeOnTheScreen(),
    );
    expect(server.getRequests(POSTAGE_ROUTE)[0].body).toEqual({
      postageCents: 73,
    });
  });

  it('removes postage bought elsewhere', async () => {
    const order = {...buildSale().order, externalPostageCents: 73};
    const server = await renderSale(buildSale({order}));

    openPostageSheet();
    fireEvent.press(screen.getByRole('button', {name: 'Remove postage'}));

    await waitFor(() =>
      expect(screen.queryByLabelText('Postage')).not.toBeOnTheScreen(),
    );
    expect(server.getRequests(POSTAGE_ROUTE)[0].body).toEqual({
      postageCents: null,
    });
  });
});

describe('orders to ship', () => {
  const order = buildOrderToShip();

  function renderOrders() {
    const server = new StubServer().on('GET /sales/to-ship', {
      orders: [order],
      orderCount: 1,
    });
    return renderScreen('ToShip', ToShipScreen, {server});
  }

  it('shows the storage label and the one-based scan index', async () => {
    await renderOrders();

    expect(
      await screen.findByText('Box 3 · Card 12 in the stack'),
    ).toBeVisible();
  });

  it('opens the order’s label page', async () => {
    const {deviceServices} = await renderOrders();

    fireEvent.press(await screen.findByRole('button', {name: /^Buy label/}));

    expect(deviceServices.links.openedUrls).toEqual([order.labelUrl]);
  });

  it.each([
    ['2026-03-09T23:59:00', 'Was due Mar 9'],
    ['2026-03-10T23:59:00', 'Ship today'],
    ['2026-03-11T23:59:00', 'Ship by tomorrow'],
    ['2026-03-13T23:59:00', 'Ship by Fri, Mar 13'],
  ])('describes the deadline %s as "%s"', (shipBy, label) => {
    expect(describeShipBy(shipBy, new Date(2026, 2, 10, 12)).label).toBe(label);
  });
});

it('loads the next page of sales at the end of the list', async () => {
  const secondSale = buildSale({id: 'sale-2', player: 'Cole Brandt'});
  const server = new StubServer().on('GET /sales', ({query}) =>
    query.get('cursor') === 'page-2'
      ? {sales: [secondSale], nextCursor: null}
      : {sales: [buildSale()], nextCursor: 'page-2'},
  );
  await renderScreen('Sales', SalesScreen, {server});

  fireEvent(await screen.findByText('Jalen Okafor'), 'endReached');

  expect(await screen.findByText('Cole Brandt')).toBeOnTheScreen();
});
