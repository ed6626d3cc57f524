import {REQUEST_TIMEOUT_MS} from '../../src/api/baseQuery';
import {api} from '../../src/api/tags';
import {
  deleteAccount,
  signOut,
  startSession,
} from '../../src/store/sessionActions';
import {buildUser, USER_ID} from '../support/factories';
import {createErrorResponse} from '../support/stubServer';
import {
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
  type RunningApp,
} from './runningApp';

installFakeTimers();

const UNAUTHORIZED_RESPONSE = createErrorResponse(
  401,
  'unauthorized',
  'Sign in',
);

function resolveAfter(delayMs: number, value: unknown) {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

function updateProfile(app: RunningApp) {
  return app.store.dispatch(api.endpoints.updateMe.initiate({userUpdate: {}}));
}

async function launchWithExpiredSessionAndCapture() {
  const app = await launchApp({isOnline: false});
  await app.scanCard();
  app.server.on('GET /me', UNAUTHORIZED_RESPONSE);
  app.server.isReachable = true;
  await app.store.dispatch(
    api.endpoints.getMe.initiate(undefined, {forceRefetch: true}),
  );
  app.server.on('GET /me', buildUser());
  app.setOnline(true);
  await advanceTime();
  return app;
}

describe('requests', () => {
  it('sends the session token as a bearer header', async () => {
    const fetchFn = jest.fn(async (_input: unknown) =>
      Response.json(buildUser()),
    );

    await launchApp({fetchFn});

    const request = fetchFn.mock.calls[0][0] as Request;
    expect(request.headers.get('Authorization')).toBe('Bearer token');
  });

  it('reports an unreachable server as offline', async () => {
    const app = await launchApp({isOnline: false});

    const {error} = await updateProfile(app);

    expect(error).toMatchObject({code: 'offline', message: "You're offline"});
  });

  it('waits for a server that answers after 45 seconds', async () => {
    const app = await launchApp();
    app.server.on('PATCH /me', () => resolveAfter(45_000, buildUser()));

    const request = updateProfile(app);
    await advanceTime(50_000);

    expect((await request).error).toBeUndefined();
  });

  // The stub rejects without the signal's reason, as React Native's fetch does.
  it('reports an unanswered request as a timeout, not as offline', async () => {
    const app = await launchApp();
    app.server.on('PATCH /me', () => new Promise(() => undefined));

    const request = updateProfile(app);
    await advanceTime(2 * REQUEST_TIMEOUT_MS);

    expect((await request).error).toMatchObject({code: 'timeout'});
  });

  it('passes on the server’s message and field errors', async () => {
    const app = await launchApp();
    const fields = {postalCode: 'Enter a ZIP code.'};
    app.server.on('PATCH /me', createErrorResponse(422, 'bad', 'No', fields));

    const {error} = await updateProfile(app);

    expect(error).toEqual({status: 422, code: 'bad', message: 'No', fields});
  });

  it('hides the body of a proxy’s error page', async () => {
    const app = await launchApp();
    app.server.on('PATCH /me', new Response('<h1>502</h1>', {status: 502}));

    const {error} = await updateProfile(app);

    expect(error?.message).toBe('Something went wrong. Try again.');
  });
});

describe('401 reauth', () => {
  async function launchAndReceiveReauth() {
    const app = await launchApp();
    app.server.on('PATCH /me', createErrorResponse(401, 'reauth', 'Reconnect'));
    await updateProfile(app);
    await advanceTime();
    return app;
  }

  it('keeps the session and raises the reconnect prompt', async () => {
    const app = await launchAndReceiveReauth();

    expect(app.store.getState().session).toMatchObject({
      token: 'token',
      isReconnectPromptVisible: true,
    });
  });

  it('reads the profile again', async () => {
    const app = await launchAndReceiveReauth();

    expect(app.server.getRequests('GET /me').length).toBeGreaterThan(1);
  });
});

describe('an expired session', () => {
  it('returns to sign-in', async () => {
    const app = await launchWithExpiredSessionAndCapture();

    expect(app.store.getState().session).toMatchObject({
      token: null,
      hasExpired: true,
    });
  });

  it('sends the kept outbox when the same user signs in', async () => {
    const app = await launchWithExpiredSessionAndCapture();

    await app.store.dispatch(startSession({token: 'new', userId: USER_ID}));
    await advanceTime();

    expect(app.server.getPhotoPairs()).toEqual([['front', 'back']]);
  });

  it('neither shows nor sends the outbox to another user', async () => {
    const app = await launchWithExpiredSessionAndCapture();

    await app.store.dispatch(startSession({token: 'new', userId: 'user-2'}));
    await advanceTime();

    expect(app.getOutboxItems()).toEqual([]);
    expect(app.server.cards).toEqual([]);
  });

  it('keeps the photos while another user relaunches the app', async () => {
    const app = await launchWithExpiredSessionAndCapture();
    await app.store.dispatch(startSession({token: 'new', userId: 'user-2'}));
    await advanceTime();

    await relaunchApp(app);

    expect(app.device.photoFiles.files.size).toBe(2);
  });
});

describe('ending a session', () => {
  async function launchWithCacheAndCapture() {
    const app = await launchApp();
    await app.scanCard();
    await advanceTime(2_000);
    app.setOnline(false);
    await app.scanCard();
    const getUserKeys = () =>
      [...app.device.storage.values.keys()].filter(key =>
        key.includes(USER_ID),
      );
    return {...app, getUserKeys};
  }

  it('revokes the token on sign-out', async () => {
    const app = await launchApp();

    await app.store.dispatch(signOut());
    await advanceTime();

    expect(app.server.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it('keeps only the outbox on sign-out', async () => {
    const app = await launchWithCacheAndCapture();

    await app.store.dispatch(signOut());
    await advanceTime(2_000);

    expect(app.getUserKeys()).toEqual([expect.stringContaining('/outbox/')]);
  });

  it('keeps nothing of a deleted account', async () => {
    const app = await launchWithCacheAndCapture();
    app.server.isReachable = true;
    app.server.on('DELETE /me', null);

    await app.store.dispatch(deleteAccount());
    await advanceTime(2_000);

    expect(app.getUserKeys()).toEqual([]);
    expect(app.device.photoFiles.files.size).toBe(0);
  });

  it('keeps nothing of a deleted account when a 401 arrives before the response', async () => {
    const app = await launchWithCacheAndCapture();
    app.server.isReachable = true;
    app.server.on('DELETE /me', () => resolveAfter(1_000, null));
    app.server.on('PATCH /me', UNAUTHORIZED_RESPONSE);

    app.store.dispatch(deleteAccount()).catch(() => undefined);
    updateProfile(app);
    await advanceTime(2_000);

    expect(app.getUserKeys()).toEqual([]);
  });

  it('keeps only the outbox when the session expires', async () => {
    const app = await launchWithCacheAndCapture();
    app.server.isReachable = true;
    app.server.on('PATCH /me', UNAUTHORIZED_RESPONSE);

    await updateProfile(app);
    await advanceTime(2_000);

    expect(app.getUserKeys()).toEqual([expect.stringContaining('/outbox/')]);
  });
});
