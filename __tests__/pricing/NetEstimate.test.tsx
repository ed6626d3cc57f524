import {fireEvent, screen} from '@testing-library/react-native';
import React from 'react';

import type {NetBreakdown} from '../../src/api/generated';
import {NetAdvice, NetEstimate} from '../../src/screens/pricing/NetEstimate';
import {buildCard, renderWithProviders, StubServer} from '../support';

const ESTIMATE: NetBreakdown = {
  priceCents: 1850,
  shippingChargeCents: 125,
  feeCents: 302,
  promoFeeCents: 79,
  postageCents: 82,
  netCents: 1512,
};

async function renderEstimate({
  priceCents = 1850,
  estimate = ESTIMATE,
  envelopeAlternative = null as NetBreakdown | null,
} = {}) {
  const terms = buildCard({priceCents});
  const onUseEnvelopePrice = jest.fn();
  const server = new StubServer().on('GET /net-estimate', {
    estimate,
    envelopeAlternative,
  });
  await renderWithProviders(
    <>
      <NetEstimate terms={terms} />
      <NetAdvice terms={terms} onUseEnvelopePrice={onUseEnvelopePrice} />
    </>,
    {server},
  );
  return {server, onUseEnvelopePrice};
}

it('shows the fees behind the estimate on a tap', async () => {
  await renderEstimate();

  fireEvent.press(await screen.findByLabelText('You keep about $15.12'));

  expect(screen.getByText('−$3.02')).toBeOnTheScreen();
});

it('warns when the card would lose money', async () => {
  await renderEstimate({estimate: {...ESTIMATE, netCents: -267}});

  expect(await screen.findByText(/you’d lose about \$2.67/)).toBeOnTheScreen();
});

it('offers $19.99 by envelope when that keeps more', async () => {
  const envelopeAlternative = {...ESTIMATE, priceCents: 1999, netCents: 1700};
  const {onUseEnvelopePrice} = await renderEstimate({envelopeAlternative});

  fireEvent.press(await screen.findByText('Use $19.99'));

  expect(onUseEnvelopePrice).toHaveBeenCalledWith(1999);
});

it('requests no estimate for a price below $0.99', async () => {
  const {server} = await renderEstimate({priceCents: 50});

  expect(server.getRequests('GET /net-estimate')).toEqual([]);
});
