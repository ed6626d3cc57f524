import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import React from 'react';

import {createMemoryServices} from '../../dev/standIns/memory';
import type {PolicyInUse} from '../../src/api/generated';
import {Button} from '../../src/components';
import {useCardActions} from '../../src/hooks/useCardActions';
import {PoliciesScreen} from '../../src/screens/settings/PoliciesScreen';
import {SettingsScreen} from '../../src/screens/settings/SettingsScreen';
import {buildConnection} from '../connect/factories';
import {createErrorResponse, pressButton, renderScreen} from '../support';
import {createSellerServer} from './support';

const APP_POLICY: PolicyInUse = {
  slot: 'ground',
  policyId: '6001',
  name: 'Flipstack Ground',
  isSellerChoice: false,
  shippingChargeCents: 499,
  handlingDays: 1,
};
const OWN_POLICY: PolicyInUse = {
  ...APP_POLICY,
  policyId: '7001',
  name: 'Priority Mail',
  isSellerChoice: true,
  shippingChargeCents: 950,
};

function renderSettings(server = createSellerServer()) {
  return renderScreen('Settings', SettingsScreen, {server});
}

async function submitGroundCharge(text: string) {
  await pressButton(/^Ground charge/);
  fireEvent.changeText(screen.getByLabelText('Buyer pays'), text);
  await pressButton('Save');
}

describe('shipping', () => {
  it('points out only the charge that is below typical postage', async () => {
    await renderSettings();

    const notes = await screen.findAllByText(/^Below typical postage/);

    expect(notes).toHaveLength(1);
    expect(notes[0]).toHaveTextContent('Below typical postage of $7.50');
  });

  it('shows a charge once it is saved', async () => {
    await renderSettings();

    await submitGroundCharge('8,5');

    expect(await screen.findByText('$8.50')).toBeVisible();
  });

  it('keeps the typed charge when saving fails', async () => {
    const failure = createErrorResponse(503, 'unavailable', 'Try again soon.');
    await renderSettings(createSellerServer().on('PATCH /me', failure));

    await submitGroundCharge('8.50');

    expect(await screen.findByText('Try again soon.')).toBeVisible();
    expect(screen.getByLabelText('Buyer pays')).toHaveDisplayValue('8.50');
  });

  it('shows the charge of the seller’s own policy instead of the setting', async () => {
    const connection = buildConnection('ready', {policies: [OWN_POLICY]});

    await renderSettings(
      createSellerServer().on('GET /marketplace/connection', connection),
    );

    expect(
      await screen.findByRole('button', {name: /^Ground charge, \$9\.50/}),
    ).toBeVisible();
  });

  it('saves the chosen handling time', async () => {
    const {server} = await renderSettings();

    await pressButton(/^Handling time/);
    fireEvent.press(screen.getByRole('radio', {name: '3 business days'}));

    await screen.findByRole('button', {name: 'Handling time, 3 business days'});
    expect(server.getRequests('PATCH /me')[0].body).toEqual({handlingDays: 3});
  });
});

describe('disconnect', () => {
  const DISCONNECT_ROUTE = 'DELETE /marketplace/connection';

  it('says what happens to live listings before disconnecting', async () => {
    const {server} = await renderSettings();
    await screen.findByText(/^Below typical postage/);

    await pressButton('Disconnect eBay');

    expect(
      await screen.findByText(/3 live listings will stay/),
    ).toBeOnTheScreen();
    expect(server.getRequests(DISCONNECT_ROUTE)).toEqual([]);
  });

  it('offers to connect again afterwards', async () => {
    const server = createSellerServer();
    server.on(DISCONNECT_ROUTE, () => {
      server.on('GET /marketplace/connection', buildConnection('disconnected'));
      return buildConnection('disconnected');
    });
    await renderSettings(server);

    await pressButton('Disconnect eBay');
    fireEvent.press(
      within(screen.getByLabelText('Disconnect eBay?')).getByText('Disconnect'),
    );

    expect(
      await screen.findByRole('button', {name: 'Connect eBay'}),
    ).toBeVisible();
  });
});

describe('sign out', () => {
  function SettingsWithCardEdit() {
    const {editCard} = useCardActions();
    return (
      <>
        <Button label="Edit" onPress={() => editCard('card-1', {year: 2020})} />
        <SettingsScreen />
      </>
    );
  }

  it('warns about work that has not uploaded', async () => {
    const deviceServices = createMemoryServices();
    const {setOnline} = await renderScreen('Settings', SettingsWithCardEdit, {
      server: createSellerServer(),
      deviceServices,
    });
    await setOnline(false);
    await pressButton('Edit');
    await waitFor(async () =>
      expect((await deviceServices.storage.getAllKeys()).join()).toContain(
        'outbox',
      ),
    );

    await pressButton(/^Sign out/);

    expect(
      await screen.findByText(/^Changes to 1 card haven’t/),
    ).toBeOnTheScreen();
  });

  it('stays available when the profile does not load', async () => {
    const failure = createErrorResponse(503, 'unavailable', 'Try again soon.');

    await renderSettings(createSellerServer().on('GET /me', failure));

    await screen.findByText('Couldn’t load your settings');
    expect(screen.getByRole('button', {name: 'Sign out'})).toBeEnabled();
  });
});

describe('policies', () => {
  const CHOICE_ROUTE = 'PUT /marketplace/policies/ground';

  async function openPolicySheet(currentPolicy: PolicyInUse) {
    const connection = buildConnection('ready', {policies: [currentPolicy]});
    const usable = {unusableReason: null, note: null};
    const server = createSellerServer()
      .on('GET /marketplace/connection', connection)
      .on(CHOICE_ROUTE, connection)
      .on('GET /marketplace/policies/ground', {
        options: [
          {...OWN_POLICY, ...usable},
          {
            ...OWN_POLICY,
            ...usable,
            policyId: '7002',
            name: 'Calculated',
            unusableReason: 'No flat charge.',
          },
        ],
      });
    await renderScreen('Policies', PoliciesScreen, {server});
    await pressButton('Change policy: Ground shipping');
    await screen.findByText('Calculated');
    return server;
  }

  it.each([
    {current: APP_POLICY, name: /Priority Mail/, policyId: '7001'},
    {current: OWN_POLICY, name: /Flipstack’s policy/, policyId: null},
  ])(
    'sends policyId $policyId for $name',
    async ({current, name, policyId}) => {
      const server = await openPolicySheet(current);

      fireEvent.press(screen.getByRole('radio', {name}));

      await waitFor(() =>
        expect(server.getRequests(CHOICE_ROUTE)[0]?.body).toEqual({policyId}),
      );
    },
  );

  it('disables a policy that cannot be used, with the reason', async () => {
    await openPolicySheet(APP_POLICY);

    expect(screen.getByRole('radio', {name: /No flat charge/})).toBeDisabled();
  });
});
