import {cardQueries} from '../../src/api/cardQueries';
import {listingQueries} from '../../src/api/listingQueries';
import {salesQueries} from '../../src/api/salesQueries';
import {
  queueBatchChanges,
  queueCardDeletes,
  queueCardEdits,
} from '../../src/store/outbox/cardActions';
import {queuePhoto} from '../../src/store/outbox/photoActions';
import {deleteAccount, signOut} from '../../src/store/sessionActions';
import {BATCH_ID} from '../support/factories';
import type {StubRequest} from '../support/stubServer';
import {advanceTime, installFakeTimers, launchApp} from './runningApp';

interface Operation {
  parameters?: {name: string}[];
}

const paths: Record<
  string,
  Partial<Record<string, Operation>>
> = require('../../server/openapi.json').paths;

installFakeTimers();

function isDocumented({method, path, query}: StubRequest): boolean {
  const template =
    path in paths
      ? path
      : Object.keys(paths).find(candidate =>
          new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
        );
  const operation = template && paths[template][method.toLowerCase()];
  if (!operation) {
    return false;
  }
  const undocumentedQuery = new URLSearchParams(query.toString());
  operation.parameters?.forEach(({name}) => undocumentedQuery.delete(name));
  return undocumentedQuery.toString() === '';
}

it('sends only documented requests from the code that is not generated', async () => {
  const app = await launchApp();
  const {dispatch} = app.store;
  const cardId = await app.scanCard();
  await dispatch(queuePhoto(cardId, 'back', {uri: 'retake'}));
  await dispatch(queueCardEdits([{cardId, changes: {year: 2020}}]));
  await dispatch(queueBatchChanges(BATCH_ID, {isClosed: true}));
  await advanceTime();
  await dispatch(queueCardDeletes([cardId], 0));
  dispatch(cardQueries.endpoints.loadCards.initiate([cardId]));
  dispatch(cardQueries.endpoints.loadBatchCards.initiate(BATCH_ID));
  dispatch(cardQueries.endpoints.loadInventory.initiate({tab: 'draft'}));
  dispatch(cardQueries.endpoints.loadBatches.initiate());
  dispatch(listingQueries.endpoints.loadPublishPreview.initiate([]));
  dispatch(listingQueries.endpoints.loadMarkdownPreview.initiate({percent: 5}));
  dispatch(salesQueries.endpoints.loadSales.initiate({isPending: true}));
  await advanceTime();
  dispatch(deleteAccount()).catch(() => undefined);
  await dispatch(signOut());
  await advanceTime();

  const requests = app.server.getRequests('.*');

  expect(requests.length).toBeGreaterThan(15);
  expect(requests.filter(request => !isDocumented(request))).toEqual([]);
});
