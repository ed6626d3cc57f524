import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SaleDetail, SaleOrder} from '../../api/generated';
import {api} from '../../api/tags';
import {
  AmountRow,
  AmountRowSkeleton,
  Button,
  CardThumbnail,
  Divider,
  IconRow,
  LoadError,
  Notice,
  Panel,
  RowGroup,
  Screen,
  SectionLabel,
  Skeleton,
  StatusChip,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {RootScreenProps} from '../../navigation/types';
import {CARD_ASPECT_RATIO, spacing, useLayoutSize} from '../../theme';
import {SHIPPING_LABELS} from '../../utils/cardLabels';
import {formatFullDate} from '../../utils/dates';
import {formatMoney, formatSignedMoney} from '../../utils/money';
import {joinParts, pluralize} from '../../utils/text';
import {PostageSheet} from './PostageSheet';
import {listBreakdownLines} from './saleBreakdown';
import {getNetColor, SALE_STATUSES} from './saleLabels';
import {describeShipBy} from './shipBy';

const PHOTO_WIDTH = 76;

function describeOrderItems({cardCount, otherItemCount}: SaleOrder): string {
  return joinParts(
    [
      pluralize(cardCount, 'card'),
      otherItemCount > 0 && pluralize(otherItemCount, 'other item'),
    ],
    ' and ',
  );
}

export function SaleDetailScreen({route}: RootScreenProps<'SaleDetail'>) {
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const [isEditingPostage, setIsEditingPostage] = useState(false);
  const {saleId} = route.params;
  const {currentData: sale, error, refetch} = api.useGetSaleQuery({saleId});

  if (!sale) {
    return (
      <Screen title="Sale">
        {error ? (
          <LoadError
            title="Couldn’t load this sale"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <SaleSkeleton />
        )}
      </Screen>
    );
  }

  const {order} = sale;
  return (
    <Screen
      title="Sale"
      footer={
        order.isAwaitingShipment && (
          <Button
            label={isOnline ? 'Buy label on eBay' : 'Go online to buy a label'}
            icon="open-in-new"
            disabled={!isOnline}
            onPress={() => openUrl(order.labelUrl)}
          />
        )
      }>
      <SaleHeading sale={sale} />
      <SectionLabel>How it adds up</SectionLabel>
      <Breakdown sale={sale} />
      {sale.pendingCosts.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={joinParts(
            [
              'Pending costs are added when eBay reports them.',
              sale.pendingCosts.includes('shipping') &&
                'If you bought postage somewhere else, add it below.',
            ],
            ' ',
          )}
        />
      )}
      <SectionLabel>Order</SectionLabel>
      <RowGroup>
        <IconRow
          icon="receipt-text-outline"
          title={`Order ${sale.orderId}`}
          subtitle={joinParts([
            describeOrderItems(order),
            order.shippingMethod && SHIPPING_LABELS[order.shippingMethod],
            order.isAwaitingShipment && describeShipBy(order.shipBy).label,
          ])}
        />
        <IconRow
          icon="email-fast-outline"
          title="Postage bought elsewhere"
          value={
            order.externalPostageCents === null
              ? 'Add'
              : formatMoney(order.externalPostageCents)
          }
          disabled={!isOnline}
          onPress={() => setIsEditingPostage(true)}
        />
      </RowGroup>
      {isEditingPostage && (
        <PostageSheet
          sale={sale}
          onDismiss={() => setIsEditingPostage(false)}
        />
      )}
    </Screen>
  );
}

function SaleSkeleton() {
  return (
    <>
      <View style={styles.heading}>
        <Skeleton
          width={PHOTO_WIDTH}
          height={PHOTO_WIDTH / CARD_ASPECT_RATIO}
        />
        <View style={styles.skeletonLabels}>
          <Skeleton width="60%" height={22} />
          <Skeleton width="90%" />
          <Skeleton width="45%" />
        </View>
      </View>
      <Skeleton width={112} height={16} />
      <Panel>
        <AmountRowSkeleton />
      </Panel>
    </>
  );
}

function SaleHeading({sale}: {sale: SaleDetail}) {
  const {isLargeText} = useLayoutSize();
  return (
    <View style={isLargeText ? styles.stackedHeading : styles.heading}>
      <CardThumbnail uri={sale.thumbnailUrl} width={PHOTO_WIDTH} />
      <View style={[styles.labels, !isLargeText && styles.flexible]}>
        {sale.player ? <Text variant="title">{sale.player}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {sale.title}
        </Text>
        <View style={styles.status}>
          <StatusChip {...SALE_STATUSES[sale.status]} />
          <Text variant="caption" color="textSecondary">
            Sold {formatFullDate(sale.soldOn)}
          </Text>
        </View>
      </View>
    </View>
  );
}

function Breakdown({sale}: {sale: SaleDetail}) {
  const itemCount = sale.order.cardCount + sale.order.otherItemCount;
  return (
    <Panel>
      {listBreakdownLines(sale).map(({label, cents, isPending}, index) => {
        const amount = (index === 0 ? formatMoney : formatSignedMoney)(cents);
        const pendingAmount = cents === 0 ? 'Pending' : `${amount} so far`;
        return (
          <AmountRow
            key={label}
            label={label}
            value={isPending ? pendingAmount : amount}
            color={isPending ? 'warning' : 'text'}
          />
        );
      })}
      <Divider />
      <AmountRow
        isTotal
        label={sale.pendingCosts.length > 0 ? 'Net so far' : 'Net profit'}
        value={formatMoney(sale.netCents)}
        color={getNetColor(sale.netCents)}
      />
      <Text variant="footnote" color="textSecondary">
        {itemCount > 1 && 'This is the card’s share of a larger order. '}
        Sales tax is left out, because eBay collects and pays it.
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  stackedHeading: {gap: spacing.md},
  labels: {gap: spacing.xs},
  flexible: {flex: 1},
  skeletonLabels: {flex: 1, gap: spacing.md},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
