import type {Page, Route} from '@playwright/test';
import path from 'node:path';
import {SETTINGS_KEY_PREFIX} from '../../src/store/storageKeys';
import type {ApiClient} from './api';
import {API_URL, PREVIEW_URL, REPOSITORY_DIRECTORY} from './environment';

const SCREENSHOT_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'build/screenshots',
);
const SESSION_STORAGE_KEY = `${SETTINGS_KEY_PREFIX}session`;
const LAYOUT_DELAY_MS = 250;

const REGULAR_PHONE = {width: 390, height: 844, topInset: 47, bottomInset: 34};
const SMALL_PHONE = {width: 320, height: 568, topInset: 20, bottomInset: 0};

type Account = {email: string; token: string; userId: string};

/** Matches an API request by "METHOD /path", as a prefix or a pattern. */
type RequestPattern = string | RegExp;

type RemoveInterceptor = () => Promise<void>;

/** Drives the preview: session, network conditions and screenshots. */
export class AppDriver {
  constructor(private readonly page: Page, private readonly api: ApiClient) {}

  /** Creates an account and stores its session; call `page.goto` afterwards. */
  async signIn(
    profile: 'empty' | 'drafts' | 'demo' | 'volume' = 'empty',
  ): Promise<Account> {
    const account = await this.api.send<Account>('POST', '/dev/accounts', {
      data: {profile},
      timeout: 90_000,
    });
    this.api.token = account.token;
    // The format of redux-persist: an object of JSON-encoded values.
    const session = JSON.stringify({
      token: JSON.stringify(account.token),
      userId: JSON.stringify(account.userId),
    });
    await this.page.context().addInitScript(
      ({origin, key, value, marker}) => {
        // The marker keeps a reload from undoing a sign-out.
        if (location.origin === origin && !localStorage.getItem(marker)) {
          localStorage.setItem(marker, 'true');
          localStorage.setItem(key, value);
        }
      },
      {
        origin: PREVIEW_URL,
        key: SESSION_STORAGE_KEY,
        value: session,
        marker: `e2e/${account.userId}`,
      },
    );
    return account;
  }

  hasStoredSession(): Promise<boolean> {
    return this.page.evaluate(key => {
      const {token = 'null'} = JSON.parse(localStorage.getItem(key) ?? '{}');
      return token !== 'null';
    }, SESSION_STORAGE_KEY);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves matching requests pending until the returned function is called. */
  async holdRequests(pattern: RequestPattern): Promise<RemoveInterceptor> {
    const heldRoutes: Route[] = [];
    let isHolding = true;
    await this.intercept(pattern, route =>
      isHolding ? heldRoutes.push(route) : route.fallback(),
    );
    return async () => {
      isHolding = false;
      await Promise.allSettled(heldRoutes.map(route => route.fallback()));
    };
  }

  /** Answers matching requests with an error in the API's shape. */
  failRequests(
    pattern: RequestPattern,
    {
      status = 503,
      code = 'unavailable',
      message = 'Flipstack is having trouble. Try again in a moment.',
      fields = {},
    } = {},
  ): Promise<RemoveInterceptor> {
    return this.stubRequests(pattern, {code, message, fields}, status);
  }

  stubRequests(
    pattern: RequestPattern,
    json: unknown,
    status = 200,
  ): Promise<RemoveInterceptor> {
    return this.intercept(pattern, route =>
      route.fulfill({
        status,
        json,
        headers: {'Access-Control-Allow-Origin': PREVIEW_URL},
      }),
    );
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.simulateDevice({fontScale});
  }

  /**
   * Writes `<name>-<theme>-<width>.png` for both themes and both phones.
   * `prepare` runs after each resize, for example to scroll.
   */
  async capture(name: string, prepare?: () => Promise<unknown>): Promise<void> {
    for (const {width, height, ...insets} of [SMALL_PHONE, REGULAR_PHONE]) {
      await this.page.setViewportSize({width, height});
      await this.simulateDevice(insets);
      await this.page.waitForTimeout(LAYOUT_DELAY_MS);
      await prepare?.();
      for (const colorScheme of ['dark', 'light'] as const) {
        await this.page.emulateMedia({colorScheme});
        await this.page.waitForTimeout(LAYOUT_DELAY_MS / 2);
        await this.page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${name}-${colorScheme}-${width}.png`,
          animations: 'disabled',
        });
      }
    }
  }

  private async simulateDevice(changes: object): Promise<void> {
    await this.page.waitForFunction('window.simulateDevice !== undefined');
    await this.page.evaluate(`simulateDevice(${JSON.stringify(changes)})`);
  }

  private async intercept(
    pattern: RequestPattern,
    handleRoute: (route: Route) => unknown,
  ): Promise<RemoveInterceptor> {
    const handler = (route: Route) => {
      const request = route.request();
      const line = `${request.method()} ${request.url().slice(API_URL.length)}`;
      const isMatch =
        typeof pattern === 'string'
          ? line.startsWith(pattern)
          : pattern.test(line);
      return isMatch ? handleRoute(route) : route.fallback();
    };
    await this.page.route(`${API_URL}/**`, handler);
    return () => this.page.unroute(`${API_URL}/**`, handler);
  }
}
