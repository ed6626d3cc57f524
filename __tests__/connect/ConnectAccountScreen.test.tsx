import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import React from 'react';

import {createMemoryServices} from '../../dev/standIns/memory';
import type {
  ConnectionState,
  MarketplaceConnection,
} from '../../src/api/generated';
import {SignedInEffects} from '../../src/navigation/SignedInEffects';
import {ConnectAccountScreen} from '../../src/screens/connect/ConnectAccountScreen';
import {
  buildUser,
  createErrorResponse,
  pressButton,
  renderScreen,
  StubServer,
} from '../support';
import {buildConnection} from './factories';

const CONSENT_URL = 'https://auth.example.com/consent';
const RETURN_LINK = 'flipstack://marketplace-return?state=s1&code=v%5E1%23a%3D';
const EXCHANGE_ROUTE = 'POST /marketplace/connection';
const SETUP_ROUTE = 'POST /marketplace/setup';
const OPENER = {name: 'PublishConfirm', params: {cardIds: ['card-1']}} as const;

function createServer(connection: MarketplaceConnection) {
  return new StubServer()
    .on('GET /marketplace/connection', connection)
    .on('POST /marketplace/authorizations', {authorizationUrl: CONSENT_URL});
}

/** Makes `route` move the stored connection to `state`, and answer with it. */
function stubTransition(
  server: StubServer,
  route: string,
  state: ConnectionState,
) {
  server.on(route, () => {
    server.on('GET /marketplace/connection', buildConnection(state));
    return buildConnection(state);
  });
}

function launchApp(
  server: StubServer,
  deviceServices = createMemoryServices(),
) {
  return renderScreen('Settings', () => null, {
    server,
    deviceServices,
    otherScreens: {
      Home: () => <SignedInEffects />,
      ConnectAccount: ConnectAccountScreen,
    },
  });
}

async function openScreen(server: StubServer) {
  const app = await launchApp(server);
  await act(async () =>
    app.navigation.navigate(OPENER.name, {cardIds: ['card-1']}),
  );
  await act(async () => app.navigation.navigate('ConnectAccount'));
  return {
    ...app,
    emitLink: (url: string) =>
      act(async () => app.deviceServices.links.emitUrl(url)),
    expectReturnToOpener: () =>
      waitFor(() =>
        expect(app.navigation.getCurrentRoute()).toMatchObject(OPENER),
      ),
  };
}

async function startConsent() {
  const server = createServer(buildConnection('disconnected'));
  stubTransition(server, EXCHANGE_ROUTE, 'ready');
  const app = await openScreen(server);
  await pressButton('Continue to eBay');
  await screen.findByText('Finish in your browser');
  return app;
}

describe('consent', () => {
  it('opens the consent page in the system browser', async () => {
    const {deviceServices} = await startConsent();

    expect(deviceServices.links.openedUrls).toEqual([CONSENT_URL]);
  });

  it('redeems the code once and returns to the opening screen', async () => {
    const {server, emitLink, expectReturnToOpener} = await startConsent();

    await emitLink(RETURN_LINK);

    await expectReturnToOpener();
    expect(server.getRequests(EXCHANGE_ROUTE).map(({body}) => body)).toEqual([
      {state: 's1', code: 'v^1#a='},
    ]);
  });

  it('returns to the opening screen after a cold start', async () => {
    const {server, deviceServices} = await startConsent();
    screen.unmount();
    deviceServices.links.initialUrl = RETURN_LINK;

    const {navigation} = await launchApp(server, deviceServices);

    await screen.findByText('Connected to eBay as harbor_cards.');
    expect(navigation.getCurrentRoute()).toMatchObject(OPENER);
  });

  it('ignores a launch link when no consent is pending', async () => {
    const server = createServer(buildConnection('ready'));
    const deviceServices = createMemoryServices();
    deviceServices.links.initialUrl = RETURN_LINK;

    const {navigation} = await launchApp(server, deviceServices);

    expect(navigation.getCurrentRoute()?.name).toBe('Settings');
    expect(server.getRequests(EXCHANGE_ROUTE)).toEqual([]);
  });

  it('explains a declined consent without redeeming anything', async () => {
    const {server, emitLink} = await startConsent();

    await emitLink(
      'flipstack://marketplace-return?state=s1&error=access_denied',
    );

    expect(await screen.findByText('You didn’t allow access')).toBeVisible();
    expect(server.getRequests(EXCHANGE_ROUTE)).toEqual([]);
  });

  it('shows why the exchange failed, and offers to connect again', async () => {
    const {server, emitLink} = await startConsent();
    const message = 'That eBay sign-in has expired. Connect again.';
    server.on(
      EXCHANGE_ROUTE,
      createErrorResponse(400, 'invalid_state', message),
    );

    await emitLink(RETURN_LINK);

    expect(await screen.findByText(message)).toBeVisible();
    expect(
      screen.getByRole('button', {name: 'Continue to eBay'}),
    ).toBeEnabled();
  });

  it('disables connecting while offline', async () => {
    const app = await openScreen(createServer(buildConnection('disconnected')));
    const button = await screen.findByRole('button', {
      name: 'Continue to eBay',
    });

    await app.setOnline(false);

    expect(button).toBeDisabled();
  });
});

describe('setup', () => {
  it.each([
    ['not_configured', 'Go back'],
    ['needs_reconnect', 'Reconnect'],
    ['registration_incomplete', 'Finish on eBay'],
    ['opt_in_pending', 'Check again'],
    ['setting_up', 'Check again'],
    ['setup_failed', 'Try again'],
    ['ready', 'Done'],
  ] as const)('explains %s and offers "%s"', async (state, name) => {
    const connection = buildConnection(state);

    await openScreen(createServer(connection));

    expect(await screen.findByText(connection.message)).toBeVisible();
    expect(screen.getByRole('button', {name})).toBeEnabled();
  });

  it('shows the reason for a failed setup', async () => {
    const detail = 'The return policy was refused.';

    await openScreen(createServer(buildConnection('setup_failed', {detail})));

    expect(await screen.findByText(detail)).toBeVisible();
  });

  it('saves the ZIP code and then retries the setup', async () => {
    const server = createServer(buildConnection('needs_postal_code'));
    server.on('PATCH /me', buildUser());
    stubTransition(server, SETUP_ROUTE, 'ready');
    const {expectReturnToOpener} = await openScreen(server);

    fireEvent.changeText(await screen.findByLabelText('ZIP code'), '94107');
    await pressButton('Save ZIP code');

    await expectReturnToOpener();
    expect(server.getRequests('PATCH /me')[0].body).toEqual({
      postalCode: '94107',
    });
  });

  it('rejects an incomplete ZIP code', async () => {
    const {server} = await openScreen(
      createServer(buildConnection('needs_postal_code')),
    );

    fireEvent.changeText(await screen.findByLabelText('ZIP code'), '941');
    await pressButton('Save ZIP code');

    expect(screen.getByText('Enter a 5-digit ZIP code.')).toBeVisible();
    expect(server.getRequests('PATCH /me')).toEqual([]);
  });

  it('sets the threshold to 0 when the seller chooses ground', async () => {
    const server = createServer(buildConnection('envelope_refused'));
    server.on('PATCH /me', () => {
      server.on('GET /marketplace/connection', buildConnection('ready'));
      return buildUser({envelopeThresholdCents: 0});
    });
    const {expectReturnToOpener} = await openScreen(server);

    await pressButton('Ship by ground');

    await expectReturnToOpener();
    expect(server.getRequests('PATCH /me')[0].body).toEqual({
      envelopeThresholdCents: 0,
    });
  });

  it('stays open when only the offline copy was not ready', async () => {
    const server = createServer(buildConnection('setting_up'));
    const {deviceServices} = await openScreen(server);
    await screen.findByText('Almost there');
    screen.unmount();
    let respond = () => {};
    server.on(
      'GET /marketplace/connection',
      () =>
        new Promise(
          resolve => (respond = () => resolve(buildConnection('ready'))),
        ),
    );
    const {navigation} = await launchApp(server, deviceServices);
    await act(async () => navigation.navigate('ConnectAccount'));
    await screen.findByText('Almost there');

    respond();

    expect(await screen.findByText('eBay is connected')).toBeVisible();
    expect(navigation.getCurrentRoute()?.name).toBe('ConnectAccount');
  });

  it('returns by itself when the worker finishes the setup', async () => {
    const server = createServer(buildConnection('opt_in_pending'));
    const {deviceServices, expectReturnToOpener} = await openScreen(server);
    await screen.findByText('Waiting for eBay');

    server.on('GET /marketplace/connection', buildConnection('ready'));
    deviceServices.liveUpdates.emitChange({topic: 'me', ids: []});

    await expectReturnToOpener();
  });
});

it('prompts to reconnect after a 401 reauth', async () => {
  const server = createServer(buildConnection('needs_reconnect')).on(
    'POST /sales/sync',
    createErrorResponse(401, 'reauth', 'Reconnect.'),
  );
  const {navigation} = await launchApp(server);

  await pressButton('Reconnect');

  await screen.findByText(buildConnection('needs_reconnect').message);
  expect(navigation.getCurrentRoute()?.name).toBe('ConnectAccount');
});
