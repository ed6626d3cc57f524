import type {Card, CardChanges} from '../../src/api/types';
import {isCardEditable} from '../../src/store/cardView';
import type {CardPlacement} from '../../src/store/outbox/types';
import {buildBatch, buildCard} from './factories';
import {createErrorResponse, StubServer, type StubRequest} from './stubServer';

/** The content of a photo that the server refuses. */
export const INVALID_PHOTO = 'picker://not-an-image';

const UNIDENTIFIED_FIELDS = {
  status: 'scanning',
  player: '',
  title: '',
  priceCents: null,
  frontImageKey: null,
  backImageKey: null,
} as const;

/**
 * The card routes that the outbox writes to, with the real server's rules. An
 * image key is the uploaded content, and identification is immediate.
 */
export class FakeCardServer extends StubServer {
  private deletedIds = new Set<string>();
  private usedIdempotencyKeys = new Set<string>();
  private uploadsByPath = new Map<string, string>();

  constructor(cards: Card[] = []) {
    super(cards);
    const routeRequest = this.fetch;
    this.fetch = async (input, init) => {
      const request = new Request(input as RequestInfo, init);
      if (request.url.includes('/images/')) {
        const [, content] = /\r\n\r\n(.*)\r\n/.exec(
          await request.clone().text(),
        )!;
        this.uploadsByPath.set(new URL(request.url).pathname, content);
      }
      return routeRequest(request);
    };
    this.on('POST /auth/sign-out', null);
    this.on('PUT /batches/:id', ({params}) => buildBatch({id: params.id}));
    this.on('PUT /cards/:id', request => this.createCard(request));
    this.on('GET /cards/:id', ({params}) => this.findCard(params.id));
    this.onDraft('PUT /cards/:id/images/:side', this.saveImage);
    this.onDraft('PATCH /cards/:id', this.editCard);
    this.onDraft('POST /cards/:id/identify', card => card);
    this.onDraft('DELETE /cards/:id', ({id}) => this.deleteCard(id));
  }

  findCard(cardId: string): Card | undefined {
    return this.cards.find(card => card.id === cardId);
  }

  deleteCard(cardId: string): null {
    this.cards = this.cards.filter(card => card.id !== cardId);
    this.deletedIds.add(cardId);
    return null;
  }

  /** Each card's [front, back] content, in scan order. */
  getPhotoPairs(): (string | null)[][] {
    return [...this.cards]
      .sort((first, second) => first.scanIndex - second.scanIndex)
      .map(card => [card.frontImageKey, card.backImageKey]);
  }

  private onDraft(
    route: string,
    handler: (card: Card, request: StubRequest) => unknown,
  ) {
    this.on(route, request => {
      const card = this.findCard(request.params.id);
      if (!card) {
        return createErrorResponse(404, 'not_found', 'No such card.');
      }
      const idempotencyKey = request.headers.get('Idempotency-Key')!;
      if (this.usedIdempotencyKeys.has(idempotencyKey)) {
        return card;
      }
      const result = isCardEditable(card)
        ? handler.call(this, card, request)
        : createErrorResponse(409, 'card_locked', 'This card was published.');
      if (!(result instanceof Response)) {
        this.usedIdempotencyKeys.add(idempotencyKey);
      }
      return result;
    });
  }

  private createCard({params: {id}, body}: StubRequest) {
    if (this.deletedIds.has(id)) {
      return createErrorResponse(410, 'card_deleted', 'This card was deleted.');
    }
    if (!this.findCard(id)) {
      const placement = body as CardPlacement;
      this.cards.push(buildCard({id, ...placement, ...UNIDENTIFIED_FIELDS}));
    }
    return this.findCard(id);
  }

  private saveImage(card: Card, {params, path}: StubRequest) {
    const content = this.uploadsByPath.get(path);
    if (content === INVALID_PHOTO) {
      return createErrorResponse(422, 'invalid_image', 'That isn’t a photo.');
    }
    const savedCard = {...card, [`${params.side}ImageKey`]: content};
    const isComplete = savedCard.frontImageKey && savedCard.backImageKey;
    return this.updateCard(
      card.id,
      isComplete && card.status === 'scanning'
        ? {...savedCard, status: 'identified', priceCents: 1850}
        : savedCard,
    );
  }

  private editCard(card: Card, {body}: StubRequest) {
    const {markReady, frontImageKey, ...changes} = body as CardChanges;
    return this.updateCard(card.id, {
      ...(changes as Partial<Card>),
      ...(markReady && {status: 'ready', tab: 'ready'}),
      ...(frontImageKey === card.backImageKey && {
        frontImageKey,
        backImageKey: card.frontImageKey,
      }),
    });
  }
}
