import {randomUUID} from 'node:crypto';

import type {Dashboard} from '../../src/api/generated';
import {expect, test} from '../support';
import {expectText, pressButton} from '../support/page';

/** A year of five-figure amounts that ends in a loss. */
function toExtremeDashboard(dashboard: Dashboard): Dashboard {
  const netCents = [420_000, 0, -310_000, 180_000, -1_524_567];
  const [sale] = dashboard.recentSales;
  return {
    ...dashboard,
    totals: {
      revenueCents: 4_812_345,
      feeCents: 5_012_345,
      shippingCents: 1_034_567,
      netCents: -1_234_567,
      saleCount: 1250,
      pendingCount: 0,
    },
    netChangeCents: -1_500_000,
    netChangePercent: -565,
    buckets: dashboard.buckets.map((bucket, index) => ({
      ...bucket,
      isFuture: false,
      netCents: netCents[index / 2] ?? 0,
      saleCount: netCents[index / 2] ? 250 : 0,
    })),
    recentSales: [
      {
        ...sale,
        player: 'Maximiliano Featherstonehaugh-Villanueva Jr.',
        itemCents: 1_234_567,
        netCents: -1_234_567,
        status: 'disputed',
      },
    ],
  };
}

const SALES_ROUTES = /GET \/(dashboard|sales)/;

for (const name of ['dashboard', 'sales', 'to-ship', 'export']) {
  test(`${name} without sales`, async ({app, page}) => {
    await app.signIn('empty');
    const release = await app.holdRequests(SALES_ROUTES);
    await page.goto(`/${name}`);
    await expect(page.getByLabel('Loading').last()).toBeVisible();
    await app.capture(`${name}-loading`);

    const stopFailing = await app.failRequests(SALES_ROUTES);
    await page.reload();
    await expectText(page, /^Couldn’t load/);
    await app.capture(`${name}-error`);

    await stopFailing();
    await release();
    await page.reload();
    await expectText(page, /^(No sales|Nothing to ship)/);
    await app.capture(`${name}-empty`);
  });
}

test('sale loading and error', async ({app, page}) => {
  await app.signIn('empty');
  await app.failRequests('GET /sales/');
  const release = await app.holdRequests('GET /sales/');
  await page.goto(`/sales/${randomUUID()}`);
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await app.capture('sale-loading');

  await release();
  await expectText(page, 'Couldn’t load this sale');
  await app.capture('sale-error');
});

test('dashboard with sales', async ({api, app, page}) => {
  await app.signIn('demo');
  await page.goto('/dashboard');
  await expectText(page, 'Recent sales');
  await app.capture('dashboard-month');

  for (const period of ['Day', 'Week', 'Year']) {
    await page.getByRole('radio', {name: period}).click();
    await pressButton(page, `Previous ${period.toLowerCase()}`);
    await expect(page.getByRole('button', {name: /^Next/})).toBeEnabled();
    await app.capture(`dashboard-${period.toLowerCase()}`);
  }
  await page.getByRole('slider').tap();
  await app.capture('dashboard-touch');

  await app.setOffline(true);
  await app.capture('dashboard-offline');
  await app.setOffline(false);
  await app.setFontScale(2);
  await app.capture('dashboard-large-text');

  const year = await api.get<Dashboard>('/dashboard?period=year');
  await app.stubRequests('GET /dashboard', toExtremeDashboard(year));
  await page.goto('/dashboard');
  await page.getByRole('radio', {name: 'Year'}).click();
  await expectText(page, /^Maximiliano/);
  await app.capture('dashboard-extremes');
});

test('dashboard sales, orders and export', async ({app, page}) => {
  await app.signIn('demo');
  await page.goto('/sales');
  await expectText(page, 'All time');
  await app.capture('sales-default');

  await pressButton(page, /Refunded$/);
  await expectText(page, 'How it adds up');
  await app.capture('sale-refunded');

  await page.goto('/to-ship');
  await expectText(page, /in the stack/);
  await app.capture('to-ship-default');
  await app.setFontScale(2);
  await app.capture('to-ship-large-text');
  await app.setFontScale(1);

  await pressButton(page, /in the stack/);
  await expectText(page, 'Net so far');
  await app.capture('sale-pending');
  await app.setFontScale(2);
  await app.capture('sale-large-text');
  await app.setFontScale(1);
  await pressButton(page, /^Postage bought elsewhere/);
  await app.capture('sale-postage');

  await page.goto('/export');
  await expectText(page, 'Net profit');
  await app.capture('export-default');
  await page.getByRole('radio', {name: 'This year'}).click();
  await expectText(page, /costs pending/);
  await app.capture('export-pending');
  await app.setOffline(true);
  await app.capture('export-offline');
  await app.setOffline(false);
  await app.setFontScale(2);
  await app.capture('export-large-text');
});
