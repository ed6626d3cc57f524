import {format, subDays} from 'date-fns';
import type {Card, CardPage} from '../../src/api/generated';
import type {ApiClient} from './api';

/** Returns the account's draft or ready card of `player`. */
export async function findDraftCard(
  api: ApiClient,
  player: string,
): Promise<Card> {
  const {cards} = await api.get<CardPage>(
    `/cards?q=${encodeURIComponent(player)}`,
  );
  const card = cards.find(({status}) =>
    ['identified', 'needs_review', 'ready'].includes(status),
  );
  if (!card) {
    throw new Error(`The account has no draft card of ${player}`);
  }
  return card;
}

const AUCTION = 'Auction → Number of Bids: 7';
const BEST_OFFER = 'Best Offer Sale - Loading Actual Sold Price';

/** A 130point page for the sample card without comps. Its raw median is $3.25. */
export const SOLD_PAGE_TEXT = [
  ['2019 Apex Derek Sato #88 Bayview Herons', '3.25', AUCTION],
  ['Derek Sato 2019 Apex #88 NM', '2.99', AUCTION],
  ['2019 Apex Derek Sato #88 Gold /50', '24.00', AUCTION],
  ['2019 Apex #88 Derek Sato', '9.99', BEST_OFFER],
  ['2019 Apex Baseball Derek Sato #88', '4.10', AUCTION],
]
  .flatMap(([title, price, saleType], index) => [
    `Item Title: ${title}`,
    `Sale Price: ${price} USD`,
    saleType,
    `Sale Date: ${format(subDays(new Date(), 3 + 15 * index), 'MMM d yyyy')}`,
  ])
  .join('\n');
