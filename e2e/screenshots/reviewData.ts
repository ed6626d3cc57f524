import type {Page} from '@playwright/test';
import type {Batch, Card} from '../../src/api/generated';
import type {ApiClient} from '../support/api';
import {expect} from '../support';

/** Prices, a long name and a long parallel that test the layout's limits. */
export const EXTREME_CARD_CHANGES = {
  player: 'Maximiliano Featherstonehaugh-Okonkwo Jr.',
  parallel: 'Sapphire Speckle',
  priceCents: 1_234_567,
};

/** The demo account's batch of drafts, once its cards have been priced. */
export async function getDemoDrafts(api: ApiClient) {
  const {batches} = await api.get<{batches: Batch[]}>('/batches');
  const batchId = batches.find(batch => batch.storageLabel === 'Box 3')?.id;
  const listCards = async () =>
    (
      await api.get<{cards: Card[]}>(
        `/cards?batchId=${batchId}&sort=scan_order`,
      )
    ).cards;
  await expect
    .poll(async () => (await listCards()).map(card => card.compsStatus))
    .not.toContain('pending');
  return {batchId, cards: await listCards()};
}

/** Returns a `prepare` step that scrolls `text` to the top of its list. */
export function scrollToText(page: Page, text: string) {
  return () =>
    page
      .getByText(text, {exact: true})
      .last()
      .evaluate(element => {
        element.style.scrollMarginTop = '32px';
        element.scrollIntoView();
      });
}
