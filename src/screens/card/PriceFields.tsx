import React from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {Card} from '../../api/types';
import {
  Chip,
  ChipGroup,
  MoneyField,
  SelectField,
  type SheetOption,
} from '../../components';
import {useCurrentUser} from '../../hooks/useSession';
import {spacing, useLayoutSize} from '../../theme';
import {SHIPPING_LABELS} from '../../utils/cardLabels';
import {formatMoney, formatMoneyInput} from '../../utils/money';
import {joinParts} from '../../utils/text';
import type {CardFormValues, Draft} from './cardForm';

/** The price or starting bid, and the shipping method that follows from it. */
export function PriceFields({draft}: {draft: Draft}) {
  const user = useCurrentUser();
  const {isCompact} = useLayoutSize();
  const {field: price, fieldState} = useController<CardFormValues, 'price'>({
    name: 'price',
  });
  const {field: shipping} = useController<CardFormValues, 'shippingMethod'>({
    name: 'shippingMethod',
  });
  const {suggestedPriceCents, envelopeRefusal} = draft;
  const isSuggested = price.value === null && suggestedPriceCents !== null;

  const shippingOptions: SheetOption<Card['shippingMethod']>[] = [
    {
      value: 'envelope',
      label: joinParts([
        SHIPPING_LABELS.envelope,
        user && formatMoney(user.envelopeChargeCents),
      ]),
      description: envelopeRefusal ?? 'eBay Standard Envelope, with tracking.',
      disabled: envelopeRefusal !== null,
    },
    {
      value: 'ground',
      label: joinParts([
        SHIPPING_LABELS.ground,
        user && formatMoney(user.groundChargeCents),
      ]),
      description: 'A tracked package, for any card.',
    },
  ];

  const suggestionChip = suggestedPriceCents !== null &&
    suggestedPriceCents !== draft.priceCents && (
      <ChipGroup>
        <Chip
          variant="tinted"
          icon="restore"
          label={`Use suggested ${formatMoney(suggestedPriceCents)}`}
          onPress={() => price.onChange(null)}
        />
      </ChipGroup>
    );

  return (
    <View>
      <View style={isCompact ? styles.stack : styles.row}>
        <View style={!isCompact && styles.price}>
          <MoneyField
            ref={price.ref}
            label={draft.format === 'auction' ? 'Starting bid' : 'Price'}
            labelNote={isSuggested ? 'suggested' : undefined}
            value={price.value ?? formatMoneyInput(suggestedPriceCents)}
            onChangeText={price.onChange}
            onBlur={price.onBlur}
            error={fieldState.error?.message}
          />
          {isCompact && suggestionChip}
        </View>
        <SelectField
          label="Shipping"
          labelNote={draft.shippingOverride ? 'your choice' : undefined}
          helperText={(draft.isOverrideRefused && envelopeRefusal) || undefined}
          options={shippingOptions}
          value={draft.shippingMethod}
          onChange={method =>
            shipping.onChange(
              method === draft.ruleShippingMethod ? null : method,
            )
          }
          style={!isCompact && styles.shipping}
        />
      </View>
      {!isCompact && suggestionChip}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  stack: {gap: spacing.md},
  price: {flex: 9},
  shipping: {flex: 10},
});
