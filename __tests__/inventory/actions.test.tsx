import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {MarkdownPreview} from '../../src/api/generated';
import {buildListedCard} from '../publish/factories';
import {confirmDialog, pressEnabled} from '../publish/support';
import {buildCard, createErrorResponse} from '../support';
import {findRow, renderInventory} from './renderInventory';

const ACCEPTED = {acceptedCount: 2, skippedCount: 0};

/** The screen reader's alternative to the swipe. */
async function runRowAction(player: string) {
  const row = await findRow(player);
  await act(async () => {
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: {actionName: 'remove'},
    });
  });
}

async function selectAll() {
  await pressEnabled('Select cards');
  await pressEnabled('Select all');
}

describe('one row', () => {
  it('deletes a draft at once', async () => {
    await renderInventory([buildCard()]);

    await runRowAction('Mateo Vargas');

    expect(await screen.findByText('1 card deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Mateo Vargas')).toBeNull();
  });

  it('restores a deleted draft on Undo without telling the server', async () => {
    const {server} = await renderInventory([buildCard()]);
    await runRowAction('Mateo Vargas');

    await pressEnabled('Undo');

    expect(await findRow('Mateo Vargas')).toBeVisible();
    expect(server.getRequests('DELETE /cards/:id')).toEqual([]);
  });

  it('moves a listing to Ended after a confirmation', async () => {
    const {server} = await renderInventory([buildListedCard()]);
    server.on('POST /cards/:id/listing/end', ({params}) =>
      server.updateCard(params.id, {status: 'ended', tab: 'ended'}),
    );

    await runRowAction('Mateo Vargas');
    await confirmDialog('End this listing?', 'End listing');

    expect(await screen.findByRole('tab', {name: 'Ended 1'})).toBeVisible();
  });

  it('keeps the listing and gives the reason when ending fails', async () => {
    const {server} = await renderInventory([buildListedCard()]);
    server.on(
      'POST /cards/:id/listing/end',
      createErrorResponse(422, 'refused', 'eBay refused to end it.'),
    );

    await runRowAction('Mateo Vargas');
    await confirmDialog('End this listing?', 'End listing');

    expect(await screen.findByText(/eBay refused/)).toBeOnTheScreen();
    expect(await findRow('Mateo Vargas')).toBeVisible();
  });
});

describe('a selection', () => {
  it('publishes the ready cards and not one that is publishing', async () => {
    const card = buildCard({status: 'ready'});
    const {navigation} = await renderInventory([
      card,
      buildCard({status: 'publishing'}),
    ]);
    await selectAll();

    await pressEnabled('Publish');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PublishConfirm',
      params: {cardIds: [card.id]},
    });
  });

  it('includes the pages that have not loaded in Select all', async () => {
    await renderInventory(Array.from({length: 230}, () => buildCard()));

    await selectAll();

    expect(await screen.findByText('230 selected')).toBeVisible();
  });

  it('ends the selected listings in one request', async () => {
    const cards = [buildListedCard(), buildListedCard()];
    const {server} = await renderInventory(cards);
    server.on('POST /listings/end', ACCEPTED);
    await selectAll();

    await pressEnabled('End selected listings');
    await confirmDialog('End 2 listings?', 'End 2 listings');

    expect(server.getRequests('POST /listings/end')).toMatchObject([
      {body: {cardIds: cards.map(card => card.id)}},
    ]);
  });

  it('matches recent sales only for flagged listings', async () => {
    const flaggedCard = buildListedCard({suggestedLivePriceCents: 1000});
    const {server} = await renderInventory([flaggedCard, buildListedCard()]);
    server.on('POST /listings/revise', ACCEPTED);
    await selectAll();

    await pressEnabled('Change price');
    await pressEnabled('Match sales', 'radio');
    await pressEnabled('Update 1 listing');

    expect(server.getRequests('POST /listings/revise')[0].body).toEqual({
      changes: [{cardId: flaggedCard.id, version: 1, priceCents: 1000}],
    });
  });

  it('relists ended cards through Publish Confirm', async () => {
    const {navigation} = await renderInventory([buildCard({status: 'ended'})]);
    await selectAll();

    await pressEnabled('Relist');

    expect(navigation.getCurrentRoute()?.name).toBe('PublishConfirm');
  });

  it('disables changes to live listings offline, with the reason', async () => {
    const {setOnline} = await renderInventory([buildListedCard()]);
    await selectAll();

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Change price'})).toBeDisabled();
    expect(screen.getByText(/^Go online to change/)).toBeVisible();
  });
});

it('leads from an empty Listed tab to the cards that can be relisted', async () => {
  await renderInventory([buildCard(), buildCard({status: 'ended'})], {
    tab: 'listed',
  });

  await pressEnabled('Go to Ended');

  expect(await screen.findByText('1 ended listing')).toBeVisible();
});

it('reviews every draft with one tap', async () => {
  const cards = [buildCard(), buildCard({player: 'Derek Sato'})];
  const {navigation} = await renderInventory(cards);

  await pressEnabled('Review all');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: {cardId: cards[0].id, reviewCardIds: cards.map(card => card.id)},
  });
});

it('relists every ended card with one tap', async () => {
  const card = buildCard({status: 'ended'});
  const {navigation} = await renderInventory([card]);

  await pressEnabled('Relist all');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PublishConfirm',
    params: {cardIds: [card.id]},
  });
});

it('marks down the listings older than 30 days as previewed', async () => {
  const card = buildListedCard();
  const preview: MarkdownPreview = {
    count: 1,
    skippedCount: 0,
    currentValueCents: 1850,
    newValueCents: 1665,
    shippingChangeCount: 0,
    changes: [{cardId: card.id, version: 1, priceCents: 1665}],
  };
  const {server} = await renderInventory([card]);
  server.on('POST /listings/markdown/preview', preview);
  server.on('POST /listings/revise', ACCEPTED);

  await pressEnabled('Mark down');
  await pressEnabled('Update 1 listing');

  await waitFor(() => expect(screen.queryByText('10% off')).toBeNull());
  expect(server.getRequests('POST /listings/markdown/preview')[0].body).toEqual(
    {percent: 10, olderThanDays: 30},
  );
  expect(server.getRequests('POST /listings/revise')[0].body).toEqual({
    changes: preview.changes,
  });
});
