import {skipToken} from '@reduxjs/toolkit/query';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useDebounce} from 'use-debounce';

import type {NetBreakdown} from '../../api/generated';
import {api} from '../../api/tags';
import type {Card} from '../../api/types';
import {
  AmountRow,
  BottomSheet,
  Divider,
  Icon,
  Notice,
  Text,
  Touchable,
} from '../../components';
import {sizes, spacing} from '../../theme';
import {formatMoney, formatSignedMoney} from '../../utils/money';
import {isValidPrice} from './priceInput';

const TYPING_DELAY_MS = 250;

/** A card, or the same fields from an unsaved form. */
export type SaleTerms = Pick<
  Card,
  | 'priceCents'
  | 'format'
  | 'shippingMethod'
  | 'promote'
  | 'promoteRate'
  | 'gradingCompany'
>;

function useNetEstimate(terms: SaleTerms) {
  const {priceCents, format, shippingMethod} = terms;
  const request = isValidPrice(priceCents)
    ? {
        priceCents,
        format,
        shippingMethod,
        promoteRate: terms.promote ? terms.promoteRate : undefined,
        isGraded: terms.gradingCompany !== null,
      }
    : null;
  const [settledRequest] = useDebounce(request, TYPING_DELAY_MS, {
    equalityFn: shallowEqual,
  });
  const query = api.useGetNetEstimateQuery(settledRequest ?? skipToken);
  // `data` keeps the previous terms' figure in place while the next one loads.
  const result = query.isError ? query.currentData : query.data;
  return request ? result : undefined;
}

/** "You keep about $15.12", for an action bar. A tap shows the breakdown. */
export function NetEstimate({terms}: {terms: SaleTerms}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const estimate = useNetEstimate(terms)?.estimate;
  const isLoss = estimate !== undefined && estimate.netCents < 0;
  const label = isLoss ? 'You lose about' : 'You keep about';
  const amount = estimate ? formatMoney(Math.abs(estimate.netCents)) : '—';
  const amountColor = isLoss ? 'error' : 'success';

  return (
    <>
      <Touchable
        aria-label={estimate ? `${label} ${amount}` : 'No estimate yet'}
        accessibilityHint="Shows fees and postage"
        disabled={!estimate}
        onPress={() => setIsSheetVisible(true)}
        style={styles.summary}>
        <View style={styles.label}>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
          {estimate && (
            <Icon name="information-outline" size={13} color="textSecondary" />
          )}
        </View>
        <Text variant="title" color={estimate ? amountColor : 'textSecondary'}>
          {amount}
        </Text>
      </Touchable>
      {estimate && (
        <BottomSheet
          isVisible={isSheetVisible}
          title="What you keep"
          onDismiss={() => setIsSheetVisible(false)}>
          <Breakdown estimate={estimate} format={terms.format} />
        </BottomSheet>
      )}
    </>
  );
}

type BreakdownProps = {estimate: NetBreakdown; format: Card['format']};

function Breakdown({estimate, format}: BreakdownProps) {
  const adjustments = [
    {label: 'Shipping paid by buyer', cents: estimate.shippingChargeCents},
    {label: 'eBay fees', cents: -estimate.feeCents},
    {label: 'Promotion', cents: -estimate.promoFeeCents},
    {label: 'Postage', cents: -estimate.postageCents},
  ].filter(({cents}) => cents !== 0);
  return (
    <>
      <AmountRow
        label={format === 'auction' ? 'Starting bid' : 'Price'}
        value={formatMoney(estimate.priceCents)}
      />
      {adjustments.map(({label, cents}) => (
        <AmountRow key={label} label={label} value={formatSignedMoney(cents)} />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label="You keep about"
        value={formatMoney(estimate.netCents)}
        color={estimate.netCents < 0 ? 'error' : 'success'}
      />
      <Text variant="caption" color="textSecondary">
        An estimate. eBay also takes its fees on the buyer’s sales tax, and
        postage depends on weight and distance.
      </Text>
    </>
  );
}

type NetAdviceProps = {
  terms: SaleTerms;
  /** Sets the price, and the shipping method to envelope. */
  onUseEnvelopePrice: (priceCents: number) => void;
};

/** A warning for a loss, or the hint that $19.99 by envelope keeps more. */
export function NetAdvice({terms, onUseEnvelopePrice}: NetAdviceProps) {
  const {estimate, envelopeAlternative} = useNetEstimate(terms) ?? {};
  if (estimate && envelopeAlternative) {
    const price = formatMoney(envelopeAlternative.priceCents);
    const gain = formatMoney(envelopeAlternative.netCents - estimate.netCents);
    return (
      <Notice
        icon="lightbulb-on-outline"
        message={`At ${price} this card can go by envelope, and you keep about ${gain} more.`}
        action={{
          label: `Use ${price}`,
          onPress: () => onUseEnvelopePrice(envelopeAlternative.priceCents),
        }}
      />
    );
  }
  if (estimate && estimate.netCents < 0) {
    const loss = formatMoney(-estimate.netCents);
    return (
      <Notice
        tone="warning"
        message={`After fees and postage you’d lose about ${loss}. Raise the price or your shipping charge.`}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
