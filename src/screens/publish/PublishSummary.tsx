import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {PublishPreview} from '../../api/listingQueries';
import type {Card} from '../../api/types';
import {
  AmountRow,
  AmountRowSkeleton,
  Panel,
  Skeleton,
  Text,
} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney, formatSignedMoney} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {CardFan} from './CardFan';

type PublishSummaryProps = {
  /** Shown until the first preview arrives. */
  cachedCards: Card[];
  preview: PublishPreview | undefined;
  isLoading: boolean;
};

export function PublishSummary({
  cachedCards,
  preview,
  isLoading,
}: PublishSummaryProps) {
  const {isCompact} = useLayoutSize();
  const cards =
    preview?.items
      .filter(item => item.blockers.length === 0)
      .map(item => item.card) ?? cachedCards;
  const valueCents =
    preview?.askingValueCents ??
    cards.reduce((sum, card) => sum + (card.priceCents ?? 0), 0);
  const username = preview?.connection.username;

  if (cards.length === 0) {
    return isLoading ? <SummarySkeleton /> : null;
  }
  return (
    <Panel>
      <CardFan uris={cards.map(card => card.frontThumbnailUrl)} />
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          align="center">
          {pluralize(cards.length, 'card')} · {formatMoney(valueCents)}
        </Text>
        <Text color="textSecondary" align="center">
          {username
            ? `on your eBay account ${username}`
            : 'on your own eBay account'}
        </Text>
      </View>
      {preview && <NetBreakdown preview={preview} />}
      {isLoading && <AmountRowSkeleton />}
    </Panel>
  );
}

function NetBreakdown({preview}: {preview: PublishPreview}) {
  return (
    <View style={styles.amounts}>
      <AmountRow
        label="Shipping paid by buyers"
        value={formatSignedMoney(preview.shippingChargeCents)}
      />
      <AmountRow
        label={
          preview.promotedCount > 0
            ? 'Estimated fees and ads'
            : 'Estimated fees'
        }
        value={formatSignedMoney(-preview.estimatedFeeCents)}
      />
      <AmountRow
        label="Estimated postage"
        value={formatSignedMoney(-preview.estimatedPostageCents)}
      />
      <AmountRow
        isTotal
        label="You keep about"
        value={formatMoney(preview.estimatedNetCents)}
        color={preview.estimatedNetCents < 0 ? 'error' : 'success'}
      />
      {preview.auctionCount > 0 && (
        <Text variant="footnote" color="textSecondary">
          Auctions count at their starting bid.
        </Text>
      )}
    </View>
  );
}

function SummarySkeleton() {
  return (
    <Panel>
      <View style={styles.skeletonHeading}>
        <Skeleton width={180} height={96} />
        <Skeleton width="60%" height={28} />
        <Skeleton width="70%" />
      </View>
      <AmountRowSkeleton />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  amounts: {gap: spacing.sm},
  skeletonHeading: {alignItems: 'center', gap: spacing.md},
});
