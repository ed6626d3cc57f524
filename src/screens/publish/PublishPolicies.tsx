import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {PolicyInUse} from '../../api/generated';
import type {PublishPreview} from '../../api/listingQueries';
import {IconRow, RowGroup, Text} from '../../components';
import {spacing} from '../../theme';
import {SHIPPING_LABELS} from '../../utils/cardLabels';
import {joinParts, pluralize} from '../../utils/text';
import {describeShippingTerms} from '../settings/policyLabels';

const SHIPPING_ICONS = {
  envelope: 'email-outline',
  ground: 'truck-outline',
} as const;

const PENDING_POLICY_TEXT = 'Set up for you when you connect';

function describeShippingPolicy(policy: PolicyInUse | null): string {
  return policy
    ? joinParts([
        policy.isSellerChoice && policy.name,
        describeShippingTerms(policy),
      ])
    : PENDING_POLICY_TEXT;
}

function describePaymentAndReturns(policies: PolicyInUse[]): string {
  const payment = policies.find(policy => policy.slot === 'payment');
  const returns = policies.find(policy => policy.slot === 'return');
  if (!payment || !returns) {
    return PENDING_POLICY_TEXT;
  }
  return joinParts([
    payment.isSellerChoice ? payment.name : 'Paid through eBay',
    returns.isSellerChoice ? returns.name : '30-day returns',
  ]);
}

export function PublishPolicies({preview}: {preview: PublishPreview}) {
  return (
    <View style={styles.policies}>
      <RowGroup>
        {preview.shipping.map(({method, cardCount, policy}) => (
          <IconRow
            key={method}
            icon={SHIPPING_ICONS[method]}
            title={joinParts([
              SHIPPING_LABELS[method],
              pluralize(cardCount, 'card'),
            ])}
            subtitle={describeShippingPolicy(policy)}
          />
        ))}
        <IconRow
          icon="credit-card-outline"
          title="Payment and returns"
          subtitle={describePaymentAndReturns(preview.connection.policies)}
        />
        {preview.promotedCount > 0 && (
          <IconRow
            icon="bullhorn-outline"
            title={`Promoted · ${pluralize(preview.promotedCount, 'card')}`}
            subtitle="You pay the ad fee only when a card sells"
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        Change or end these listings here in Flipstack. eBay’s own app can’t
        edit them.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  policies: {gap: spacing.sm},
  note: {marginHorizontal: spacing.xs},
});
