import {FlashList} from '@shopify/flash-list';
import React, {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PreviewItem, PublishPreview} from '../../api/listingQueries';
import type {Card} from '../../api/types';
import {OptionSheet, SectionLabel, Text} from '../../components';
import {spacing} from '../../theme';
import {
  getCardName,
  SHIPPING_LABELS,
  SPORT_LABELS,
  toOptions,
} from '../../utils/cardLabels';
import {formatMoney} from '../../utils/money';
import {formatCount, joinParts, pluralize} from '../../utils/text';
import {ListingRow, RowActions} from './ListingRow';
import {PublishPolicies} from './PublishPolicies';
import {useBlockerFixes} from './useBlockerFixes';

type Row = {key: string} & (
  | {type: 'label'; text: string}
  | {type: 'policies'; preview: PublishPreview}
  | {type: 'blocked' | 'publishable'; item: PreviewItem}
);

function buildRows(preview: PublishPreview): Row[] {
  const createRows = (type: 'blocked' | 'publishable', items: PreviewItem[]) =>
    items.map(item => ({type, key: item.card.id, item}));
  const blockedItems = preview.items.filter(item => item.blockers.length > 0);
  const publishableItems = preview.items.filter(
    item => item.blockers.length === 0,
  );
  const rows: Row[] = [];
  if (blockedItems.length > 0) {
    const text = `Can’t be published · ${formatCount(blockedItems.length)}`;
    rows.push(
      {type: 'label', key: 'blockedLabel', text},
      ...createRows('blocked', blockedItems),
    );
  }
  if (publishableItems.length > 0) {
    rows.push(
      {type: 'label', key: 'policiesLabel', text: 'Policies'},
      {type: 'policies', key: 'policies', preview},
      {type: 'label', key: 'publishableLabel', text: 'What goes live'},
      ...createRows('publishable', publishableItems),
    );
  }
  return rows;
}

function describeTerms({card, shippingChargeCents}: PreviewItem): string {
  const isAuction = card.format === 'auction';
  return joinParts([
    isAuction ? `${card.auctionDays}-day auction` : 'Fixed price',
    `${SHIPPING_LABELS[card.shippingMethod]} ${formatMoney(
      shippingChargeCents ?? 0,
    )}`,
    !isAuction && card.bestOffer && 'Best Offer',
    !isAuction && card.promote && `Promoted ${card.promoteRate}%`,
  ]);
}

function getRowProps(card: Card) {
  return {
    thumbnailUrl: card.frontThumbnailUrl,
    title: card.title || getCardName(card),
    priceCents: card.priceCents,
  };
}

type PreviewListProps = {
  header: ReactElement;
  preview: PublishPreview | undefined;
};

/** The blocked cards with their fixes, the policies, and every listing's terms. */
export function PreviewList({header, preview}: PreviewListProps) {
  const fixes = useBlockerFixes(preview?.items ?? []);
  const sportlessCount = fixes.sportlessCards.length;

  function renderBlockedItem({card, blockers}: PreviewItem) {
    const rowProps = getRowProps(card);
    return (
      <ListingRow {...rowProps}>
        {blockers.map(({code, message}) => (
          <React.Fragment key={code}>
            <Text variant="caption" color="warning">
              {message}
            </Text>
            <RowActions
              title={rowProps.title}
              actions={fixes.listFixes(card, code)}
            />
          </React.Fragment>
        ))}
      </ListingRow>
    );
  }

  function renderRow(row: Row) {
    switch (row.type) {
      case 'label':
        return (
          <View style={styles.label}>
            <SectionLabel>{row.text}</SectionLabel>
          </View>
        );
      case 'policies':
        return <PublishPolicies preview={row.preview} />;
      case 'blocked':
        return renderBlockedItem(row.item);
      case 'publishable':
        return (
          <ListingRow {...getRowProps(row.item.card)}>
            <Text variant="footnote" color="textSecondary">
              {describeTerms(row.item)}
            </Text>
          </ListingRow>
        );
    }
  }

  return (
    <>
      <FlashList
        data={preview ? buildRows(preview) : []}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        // A notice that appears in the header must not be scrolled past.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        renderItem={({item}) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
      />
      <OptionSheet
        isVisible={sportlessCount > 0}
        title={
          sportlessCount > 1
            ? `Sport for ${pluralize(sportlessCount, 'card')}`
            : 'Sport'
        }
        options={toOptions(SPORT_LABELS)}
        value={null}
        onChange={fixes.chooseSport}
        onDismiss={fixes.dismissSportSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {gap: spacing.md, marginBottom: spacing.sm},
  row: {paddingBottom: spacing.sm},
  label: {paddingVertical: spacing.xs},
});
