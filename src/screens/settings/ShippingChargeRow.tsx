import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {PolicyInUse, ShippingMethod} from '../../api/generated';
import {api} from '../../api/tags';
import type {User} from '../../api/types';
import {IconRow} from '../../components';
import {SHIPPING_LABELS} from '../../utils/cardLabels';
import {formatMoney, formatMoneyInput, parseMoney} from '../../utils/money';
import {formatCharge} from './settingOptions';
import {parseCharge} from './settingRules';
import {TextSettingRow} from './TextSettingRow';

const METHODS = {
  envelope: {field: 'envelopeChargeCents', icon: 'email-outline'},
  ground: {field: 'groundChargeCents', icon: 'truck-outline'},
} as const;

/** Any valid price: an estimate's postage depends on the method alone. */
const ESTIMATE_PRICE_CENTS = 1000;

type ShippingChargeRowProps = {
  method: ShippingMethod;
  user: User;
  /** The seller's own policy for `method`, whose charge replaces the setting. */
  ownPolicy: PolicyInUse | undefined;
};

export function ShippingChargeRow({
  method,
  user,
  ownPolicy,
}: ShippingChargeRowProps) {
  const navigation = useNavigation();
  const {data} = api.useGetNetEstimateQuery({
    priceCents: ESTIMATE_PRICE_CENTS,
    shippingMethod: method,
  });
  const postageCents = data?.estimate.postageCents ?? 0;
  const {field, icon} = METHODS[method];
  const chargeCents = ownPolicy?.shippingChargeCents ?? user[field];
  const isBelowPostage = chargeCents < postageCents;
  const postage = formatMoney(postageCents);
  const postageNote = isBelowPostage
    ? `Below typical postage of ${postage}`
    : undefined;
  const rowProps = {
    title: `${SHIPPING_LABELS[method]} charge`,
    icon,
    tone: isBelowPostage ? 'warning' : 'primary',
    value: formatCharge(chargeCents),
  } as const;

  function getShortfallWarning(text: string): string | undefined {
    const shortfallCents = postageCents - (parseMoney(text) ?? postageCents);
    const shortfall = formatMoney(shortfallCents);
    return shortfallCents > 0
      ? `Typical postage is ${postage}, so about ${shortfall} of each sale comes out of your profit.`
      : undefined;
  }

  if (ownPolicy) {
    return (
      <IconRow
        {...rowProps}
        subtitle={postageNote ?? `Set by your policy “${ownPolicy.name}”`}
        onPress={() => navigation.navigate('Policies')}
      />
    );
  }
  return (
    <TextSettingRow
      {...rowProps}
      subtitle={postageNote}
      editor={{
        description:
          'A change applies to new listings. Live listings keep the charge they were published with.',
        initialText: formatMoneyInput(chargeCents),
        isMoney: true,
        fieldProps: {label: 'Buyer pays'},
        parse: text => parseCharge(field, text),
        getWarning: getShortfallWarning,
      }}
    />
  );
}
