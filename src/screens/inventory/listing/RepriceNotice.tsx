import React, {useState} from 'react';
import {View} from 'react-native';

import type {Card} from '../../../api/types';
import {Button, Icon, Text} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {SHIPPING_LABELS} from '../../../utils/cardLabels';
import {formatMoney} from '../../../utils/money';
import {joinParts, pluralize} from '../../../utils/text';
import {describePriceGap} from '../listingLabels';
import {useListingActions} from '../useListingActions';
import {useRevisedShippingMethod} from './useRevisedShippingMethod';

type RepriceNoticeProps = {card: Card; canRevise: boolean};

/** Flags a live price that is far from recent sales, with one-tap repricing. */
export function RepriceNotice({card, canRevise}: RepriceNoticeProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const {repriceListing} = useListingActions();
  const [isSending, setIsSending] = useState(false);
  const priceCents = card.suggestedLivePriceCents;
  const shippingMethod = useRevisedShippingMethod(card, priceCents);
  const gap = describePriceGap(card);
  if (!gap || priceCents === null) {
    return null;
  }
  const price = formatMoney(priceCents);

  const applyPrice = async () => {
    setIsSending(true);
    await repriceListing(card.id, priceCents);
    setIsSending(false);
  };

  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon name={gap.icon} size={22} color="warning" />
        <View style={styles.labels}>
          <Text variant="heading">{gap.label}</Text>
          <Text variant="caption">
            {joinParts(
              [
                `The median of ${pluralize(
                  card.compCount,
                  'sale',
                )} is ${price}.`,
                shippingMethod !== card.shippingMethod &&
                  `Shipping would change to ${SHIPPING_LABELS[shippingMethod]}.`,
              ],
              ' ',
            )}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={`Reprice to ${price}`}
        disabled={!isOnline || (!canRevise && !isSending)}
        isLoading={isSending}
        onPress={applyPrice}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  notice: {
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.warningContainer,
  },
  row: {flexDirection: 'row', gap: 10},
  labels: {flex: 1, gap: 2},
  button: {backgroundColor: colors.surface},
}));
