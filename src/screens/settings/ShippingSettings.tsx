import React from 'react';

import type {PolicyInUse, ShippingMethod} from '../../api/generated';
import type {User} from '../../api/types';
import {RowGroup, SectionLabel} from '../../components';
import {formatMoney, formatMoneyInput} from '../../utils/money';
import {POSTAL_CODE_FIELD_PROPS} from '../connect/postalCode';
import {OptionSettingRow} from './OptionSettingRow';
import {formatCharge, HANDLING_OPTIONS} from './settingOptions';
import {
  parseCharge,
  parsePostalCodeSetting,
  parseThreshold,
} from './settingRules';
import {ShippingChargeRow} from './ShippingChargeRow';
import {TextSettingRow} from './TextSettingRow';
import {useSaveSetting} from './useSaveSetting';

type ShippingSettingsProps = {user: User; policies: PolicyInUse[]};

export function ShippingSettings({user, policies}: ShippingSettingsProps) {
  const saveSetting = useSaveSetting();
  const findOwnPolicy = (method: ShippingMethod) =>
    policies.find(policy => policy.slot === method && policy.isSellerChoice);
  const hasOwnPolicy = findOwnPolicy('envelope') ?? findOwnPolicy('ground');
  const thresholdCents = user.envelopeThresholdCents;
  return (
    <>
      <SectionLabel>Shipping</SectionLabel>
      <RowGroup>
        <TextSettingRow
          title="Envelope under"
          icon="swap-vertical"
          value={thresholdCents > 0 ? formatMoney(thresholdCents) : 'Never'}
          editor={{
            description:
              'Ungraded cards priced below this ship in a tracked envelope, and the rest by ground. Enter 0 to ship everything by ground.',
            initialText: formatMoneyInput(thresholdCents),
            isMoney: true,
            fieldProps: {label: 'Card price'},
            parse: parseThreshold,
          }}
        />
        {(['envelope', 'ground'] as const).map(method => (
          <ShippingChargeRow
            key={method}
            method={method}
            user={user}
            ownPolicy={findOwnPolicy(method)}
          />
        ))}
        <TextSettingRow
          title="Each additional card"
          icon="cards-outline"
          value={formatCharge(user.additionalCardChargeCents)}
          editor={{
            description:
              'Sent to eBay with new listings as the charge for each additional item. eBay may apply it only within one listing, so a buyer of several different cards can still pay full shipping on each.',
            initialText: formatMoneyInput(user.additionalCardChargeCents),
            isMoney: true,
            fieldProps: {label: 'Buyer pays'},
            parse: text => parseCharge('additionalCardChargeCents', text),
          }}
        />
        <OptionSettingRow
          title="Handling time"
          icon="clock-outline"
          subtitle={hasOwnPolicy && 'Your own policies keep theirs'}
          options={HANDLING_OPTIONS}
          value={user.handlingDays}
          onChange={handlingDays => saveSetting({handlingDays})}
        />
        <TextSettingRow
          title="Ship from"
          icon="map-marker-outline"
          value={user.postalCode ?? 'Add ZIP code'}
          editor={{
            description: 'eBay needs it to list a card and estimate delivery.',
            initialText: user.postalCode ?? '',
            fieldProps: POSTAL_CODE_FIELD_PROPS,
            parse: parsePostalCodeSetting,
          }}
        />
      </RowGroup>
    </>
  );
}
