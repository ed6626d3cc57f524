import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {ListingDetail} from '../../../api/generated';
import type {Card} from '../../../api/types';
import {AmountRow, Divider, Panel, StatusChip, Text} from '../../../components';
import {spacing} from '../../../theme';
import {SHIPPING_LABELS} from '../../../utils/cardLabels';
import {formatDate, formatDateTime} from '../../../utils/dates';
import {formatMoney} from '../../../utils/money';
import {joinParts} from '../../../utils/text';
import {formatTimeLeft} from '../listingLabels';
import {useCurrentTime} from '../useCurrentTime';

type ListingTermsProps = {card: Card; listing: ListingDetail | undefined};

function getPriceLabel(card: Card): string {
  return card.format === 'auction' ? 'Starting bid' : 'Fixed price';
}

function describeOffers(card: Card): string {
  return card.autoDeclineCents
    ? `From ${formatMoney(card.autoDeclineCents)}`
    : 'Any amount';
}

function describePromotion({card, listing}: ListingTermsProps): string {
  if (!card.promote) {
    return 'Off';
  }
  const isMissing =
    card.status === 'listed' &&
    listing?.isPromoted === false &&
    listing.pendingAction !== 'promote';
  return isMissing ? 'Not promoted' : `${card.promoteRate}% ad rate`;
}

/** The listing's rows as label and value. A row without a value is left out. */
function listFacts({card, listing}: ListingTermsProps) {
  const isFixedPrice = card.format === 'fixed';
  const isLive = card.status === 'listed';
  return Object.entries({
    [getPriceLabel(card)]:
      card.soldPriceCents !== null &&
      card.soldPriceCents !== card.priceCents &&
      formatMoney(card.priceCents ?? 0),
    Shipping: joinParts([
      SHIPPING_LABELS[card.shippingMethod],
      listing && formatMoney(listing.shippingChargeCents),
    ]),
    Offers: isFixedPrice && card.bestOffer && describeOffers(card),
    Promotion: isFixedPrice && describePromotion({card, listing}),
    Listed: card.listedAt && formatDate(card.listedAt),
    Ends: isLive && card.listingEndsAt && formatDateTime(card.listingEndsAt),
    Ended:
      card.status === 'ended' &&
      formatDate(listing?.endedAt ?? card.statusChangedAt),
    'eBay item': card.listingId,
  }).flatMap(([label, value]) => (value ? [{label, value}] : []));
}

export function ListingTerms({card, listing}: ListingTermsProps) {
  const now = useCurrentTime();
  const endsAt = card.status === 'listed' ? card.listingEndsAt : null;
  return (
    <Panel>
      <View style={styles.heading}>
        <View accessible>
          <Text variant="footnote" color="textSecondary">
            {card.soldPriceCents === null ? getPriceLabel(card) : 'Sale price'}
          </Text>
          <Text variant="display">
            {formatMoney(card.soldPriceCents ?? card.priceCents ?? 0)}
          </Text>
        </View>
        {endsAt && (
          <StatusChip
            tone="primary"
            icon="gavel"
            label={`Auction · ${formatTimeLeft(endsAt, now)}`}
            style={styles.chip}
          />
        )}
      </View>
      <Text selectable>{card.title}</Text>
      <Divider />
      <View style={styles.facts}>
        {listFacts({card, listing}).map(fact => (
          <AmountRow key={fact.label} {...fact} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  chip: {alignSelf: 'flex-end', marginBottom: 6},
  facts: {gap: spacing.sm},
});
