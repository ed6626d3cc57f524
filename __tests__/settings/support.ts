import type {UserUpdate} from '../../src/api/generated';
import {buildConnection} from '../connect/factories';
import {buildUser, StubServer} from '../support';

const POSTAGE_CENTS: Record<string, number> = {envelope: 82, ground: 750};

export function buildInventorySummary(listedCount: number) {
  const emptyTab = {count: 0, valueCents: 0};
  return {
    draft: emptyTab,
    ready: emptyTab,
    listed: {count: listedCount, valueCents: 0},
    sold: emptyTab,
    ended: emptyTab,
  };
}

/** A connected seller with three live listings, whose settings can be saved. */
export function createSellerServer(): StubServer {
  let user = buildUser({marketplaceConnected: true});
  return new StubServer()
    .on('GET /me', () => user)
    .on('PATCH /me', ({body}) => (user = {...user, ...(body as UserUpdate)}))
    .on('GET /marketplace/connection', buildConnection('ready'))
    .on('GET /cards/summary', buildInventorySummary(3))
    .on('GET /net-estimate', ({query}) => ({
      estimate: {
        postageCents: POSTAGE_CENTS[String(query.get('shippingMethod'))],
      },
    }));
}
