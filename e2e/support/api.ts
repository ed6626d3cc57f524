import type {APIRequestContext} from '@playwright/test';
import {API_URL} from './environment';

/** Calls the dev server directly, to arrange a state or to check one. */
export class ApiClient {
  token?: string;

  constructor(private readonly request: APIRequestContext) {}

  get<Result>(path: string) {
    return this.send<Result>('GET', path);
  }

  post<Result>(path: string, data?: object) {
    return this.send<Result>('POST', path, {data});
  }

  put<Result>(path: string, data?: object) {
    return this.send<Result>('PUT', path, {data});
  }

  patch<Result>(path: string, data: object) {
    return this.send<Result>('PATCH', path, {data});
  }

  async send<Result>(
    method: string,
    path: string,
    options?: Parameters<APIRequestContext['fetch']>[1],
  ): Promise<Result> {
    const response = await this.request.fetch(`${API_URL}${path}`, {
      ...options,
      method,
      headers: this.token ? {Authorization: `Bearer ${this.token}`} : {},
    });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${body}`,
      );
    }
    return JSON.parse(body || 'null');
  }

  async getSignInCode(email: string): Promise<string> {
    const [message] = await this.get<{body: string}[]>(
      `/dev/inbox/messages?to=${encodeURIComponent(email)}`,
    );
    const code = message?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`The inbox has no sign-in code for ${email}`);
    }
    return code;
  }
}
