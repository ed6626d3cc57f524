import type {Card} from '../../src/api/types';
import {buildBatch, buildUser} from './factories';

export const API_BASE_URL = 'https://api.example.com';

export interface StubRequest {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  /** The parsed JSON body, if there is one. */
  body: unknown;
}

/** A JSON value or a Response, or a function that returns or resolves to one. */
type Reply = ((request: StubRequest) => unknown) | object | null;

export function createErrorResponse(
  status: number,
  code: string,
  message: string,
  fields: Record<string, string> = {},
): Response {
  return Response.json({code, message, fields}, {status});
}

function matchRoute(route: string, {method, path}: StubRequest) {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () =>
      reject(new Error('Request aborted')),
    ),
  );
}

/** The HTTP layer of a test. A route without a reply answers 404. */
export class StubServer {
  /** Served by `GET /cards` and `POST /cards/lookup`. */
  cards: Card[] = [];
  /** While false, every request fails as a network error. */
  isReachable = true;
  private requests: StubRequest[] = [];
  private replies: {route: string; reply: Reply}[] = [];

  constructor(cards: Card[] = []) {
    this.cards = cards;
    this.on('GET /me', buildUser());
    this.on('GET /batches', {batches: [], nextCursor: null});
    this.on('GET /batches/:id', ({params}) => buildBatch({id: params.id}));
    this.on('GET /cards', ({query}) => ({
      cards: this.cards.filter(
        card =>
          card.batchId === (query.get('batchId') ?? card.batchId) &&
          card.tab === (query.get('tab') ?? card.tab),
      ),
      nextCursor: null,
    }));
    this.on('POST /cards/lookup', ({body}) => ({
      cards: this.cards.filter(card =>
        (body as {ids: string[]}).ids.includes(card.id),
      ),
    }));
  }

  /** Sets the reply to a route such as "PATCH /cards/:id". The latest one wins. */
  on(route: string, reply: Reply): this {
    this.replies.unshift({route, reply});
    return this;
  }

  getRequests(route: string): StubRequest[] {
    return this.requests.filter(request => matchRoute(route, request));
  }

  /** Changes a served card and increments its version. */
  updateCard(cardId: string, changes: Partial<Card>): Card | undefined {
    this.cards = this.cards.map(card =>
      card.id === cardId
        ? {...card, ...changes, version: card.version + 1}
        : card,
    );
    return this.cards.find(card => card.id === cardId);
  }

  fetch: typeof fetch = async (input, init) => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const httpRequest = new Request(input as RequestInfo, init);
    const {pathname, searchParams} = new URL(httpRequest.url);
    const isJson = httpRequest.headers.get('Content-Type')?.includes('json');
    const request: StubRequest = {
      method: httpRequest.method,
      path: pathname,
      params: {},
      query: searchParams,
      headers: httpRequest.headers,
      body: isJson ? await httpRequest.json() : undefined,
    };
    this.requests.push(request);
    const stub = this.replies.find(({route}) => matchRoute(route, request));
    if (!stub) {
      const message = `No stub for ${request.method} ${request.path}`;
      return createErrorResponse(404, 'not_found', message);
    }
    request.params = {...matchRoute(stub.route, request)?.groups};
    const result = await Promise.race([
      typeof stub.reply === 'function' ? stub.reply(request) : stub.reply,
      rejectOnAbort(httpRequest.signal),
    ]);
    if (result instanceof Response) {
      return result.clone();
    }
    return result ? Response.json(result) : new Response(null, {status: 204});
  };
}
