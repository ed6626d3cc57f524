import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SignInCodeScreen} from '../../src/screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../../src/screens/signIn/SignInScreen';
import {createErrorResponse, renderScreen, StubServer} from '../support';

const EMAIL = 'seller@example.com';

function renderEmailScreen(server = new StubServer()) {
  return renderScreen('SignIn', SignInScreen, {server, isSignedIn: false});
}

function renderCodeScreen(server: StubServer) {
  return renderScreen('SignInCode', SignInCodeScreen, {
    params: {email: EMAIL},
    server,
    isSignedIn: false,
  });
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
}

it('asks for the code after mailing it', async () => {
  const server = new StubServer().on('POST /auth/code', null);
  const {navigation} = await renderEmailScreen(server);

  submitEmail(` ${EMAIL} `);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({email: EMAIL}),
  );
});

it('rejects a malformed address without a request', async () => {
  const {server} = await renderEmailScreen();

  submitEmail('seller');

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

it('announces an error to the screen reader', async () => {
  await renderEmailScreen();

  submitEmail('seller');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter an email address like you@example.com.',
    ),
  );
});

it('sends the code on a second try after a failed request', async () => {
  const server = new StubServer().on('POST /auth/code', null);
  const {navigation} = await renderEmailScreen(server);
  server.isReachable = false;
  submitEmail(EMAIL);
  await screen.findByText("You're offline");
  server.isReachable = true;

  submitEmail(EMAIL);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('SignInCode'),
  );
});

it('says "You\'re offline" when the server is unreachable', async () => {
  const {server} = await renderEmailScreen();
  server.isReachable = false;

  submitEmail(EMAIL);

  expect(await screen.findByText("You're offline")).toBeVisible();
});

it('submits a pasted code without its spaces', async () => {
  const session = {token: 'token', userId: 'user-1'};
  const server = new StubServer().on('POST /auth/verify', session);
  await renderCodeScreen(server);

  enterCode('482 913');

  await waitFor(() =>
    expect(server.getRequests('POST /auth/verify')).toMatchObject([
      {body: {email: EMAIL, code: '482913'}},
    ]),
  );
});

it('clears a wrong code and shows the reason', async () => {
  const error = createErrorResponse(400, 'invalid_code', 'That code is wrong.');
  await renderCodeScreen(new StubServer().on('POST /auth/verify', error));

  enterCode('111111');

  expect(await screen.findByText('That code is wrong.')).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('says "Try again later" after too many failures', async () => {
  const error = createErrorResponse(429, 'rate_limited', 'Try again later');
  await renderCodeScreen(new StubServer().on('POST /auth/verify', error));

  enterCode('111111');

  expect(await screen.findByText('Try again later')).toBeVisible();
});
