import type {Card} from '../../src/api/types';
import {describeListing} from '../../src/screens/inventory/listingLabels';
import {buildListedCard} from '../publish/factories';

const NOW = new Date('2026-01-10T12:00:00Z');

const auctionEndingAt = (listingEndsAt: string): Partial<Card> => ({
  format: 'auction',
  listingEndsAt,
});

it.each<[string, Partial<Card>]>([
  ['Auction · 2 days left', auctionEndingAt('2026-01-12T11:00:00Z')],
  ['Auction · 5 hours left', auctionEndingAt('2026-01-10T17:40:00Z')],
  ['Auction · 1 minute left', auctionEndingAt('2026-01-10T12:01:30Z')],
  ['Auction · ending now', auctionEndingAt('2026-01-10T11:00:00Z')],
  ['Promoted 4%', {promote: true}],
  ['Needs attention', {promote: true, listingNotice: 'Not promoted.'}],
  ['50% above recent sales', {priceCents: 1500, suggestedLivePriceCents: 1000}],
  ['40% below recent sales', {priceCents: 600, suggestedLivePriceCents: 1000}],
  ['Listed 5 days ago', {listedAt: '2026-01-05T12:00:00Z'}],
])('labels a live listing "%s"', (label, overrides) => {
  expect(describeListing(buildListedCard(overrides), NOW)?.label).toBe(label);
});
