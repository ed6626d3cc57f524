import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardToShip, OrderToShip} from '../../api/generated';
import {
  Button,
  CardThumbnail,
  Icon,
  Panel,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {spacing, useLayoutSize} from '../../theme';
import {SHIPPING_LABELS} from '../../utils/cardLabels';
import {joinParts, pluralize} from '../../utils/text';
import {describeShipBy} from './shipBy';

export function OrderPanel({order}: {order: OrderToShip}) {
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const {shippingMethod, otherItemCount, orderId} = order;
  return (
    <Panel style={styles.panel}>
      <View style={styles.chips}>
        <StatusChip {...describeShipBy(order.shipBy)} icon="clock-outline" />
        <StatusChip
          label={
            shippingMethod ? SHIPPING_LABELS[shippingMethod] : 'Other service'
          }
          icon={
            shippingMethod === 'envelope' ? 'email-outline' : 'truck-outline'
          }
          tone="primary"
        />
      </View>
      {order.cards.map(card => (
        <CardToShipRow key={card.saleId} card={card} />
      ))}
      <Text variant="footnote" color="textSecondary">
        {joinParts([
          `Order ${orderId}`,
          otherItemCount > 0 &&
            `also has ${pluralize(
              otherItemCount,
              'item',
            )} you listed elsewhere`,
        ])}
      </Text>
      <Button
        label="Buy label on eBay"
        accessibilityLabel={`Buy label on eBay for order ${orderId}`}
        icon="open-in-new"
        variant="secondary"
        size="small"
        disabled={!isOnline}
        onPress={() => openUrl(order.labelUrl)}
      />
    </Panel>
  );
}

function CardToShipRow({card}: {card: CardToShip}) {
  const navigation = useNavigation();
  const {isLargeText} = useLayoutSize();
  const position = joinParts([
    card.storageLabel,
    card.scanIndex !== null && `Card ${card.scanIndex + 1} in the stack`,
  ]);
  return (
    <Touchable
      aria-label={joinParts([card.title, position], ', ')}
      onPress={() => navigation.navigate('SaleDetail', {saleId: card.saleId})}
      style={[styles.card, !isLargeText && styles.row]}>
      <CardThumbnail uri={card.thumbnailUrl} />
      <View style={!isLargeText && styles.labels}>
        {card.player ? <Text variant="heading">{card.player}</Text> : null}
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {card.title}
        </Text>
        {position ? (
          <View style={styles.position}>
            <Icon name="archive-outline" size={16} />
            <Text variant="captionStrong" style={styles.labels}>
              {position}
            </Text>
          </View>
        ) : null}
      </View>
      {!isLargeText && <Icon name="chevron-right" size={20} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {marginBottom: spacing.md},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  labels: {flex: 1},
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
});
