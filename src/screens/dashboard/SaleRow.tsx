import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {SaleSummary} from '../../api/generated';
import {CardThumbnail, StatusChip, Text, Touchable} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatDate} from '../../utils/dates';
import {formatMoney, formatSignedMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {getNetColor, PENDING_CHIP, SALE_STATUSES} from './saleLabels';

export function SaleRow({sale}: {sale: SaleSummary}) {
  const navigation = useNavigation();
  const {isLargeText} = useLayoutSize();
  const name = sale.player || sale.title;
  const price = formatMoney(sale.itemCents);
  const details = `${formatDate(sale.soldOn)} · sold for ${price}`;
  const pendingChip = sale.pendingCosts.length > 0 ? PENDING_CHIP : undefined;
  const chip =
    sale.status === 'paid' ? pendingChip : SALE_STATUSES[sale.status];
  const net = (
    <Text variant="heading" color={getNetColor(sale.netCents)}>
      {formatSignedMoney(sale.netCents)}
    </Text>
  );
  return (
    <Touchable
      aria-label={joinParts(
        [name, details, `net ${formatMoney(sale.netCents)}`, chip?.label],
        ', ',
      )}
      onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id})}
      style={styles.row}>
      <CardThumbnail uri={sale.thumbnailUrl} width={34} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1}>
          {name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {details}
        </Text>
        {isLargeText && net}
        {chip && <StatusChip {...chip} style={styles.chip} />}
      </View>
      {!isLargeText && net}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: {flex: 1},
  chip: {marginTop: spacing.xs},
});
