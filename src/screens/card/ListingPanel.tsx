import React from 'react';
import {Controller, useFormContext} from 'react-hook-form';
import {
  MoneyField,
  Panel,
  SegmentedControl,
  SelectField,
  SwitchRow,
  TextField,
} from '../../components';
import {FORMAT_LABELS, toOptions} from '../../utils/cardLabels';
import {formatMoneyInput} from '../../utils/money';
import {pluralize} from '../../utils/text';
import {NetAdvice} from '../pricing/NetEstimate';
import type {CardFormValues, Draft} from './cardForm';
import {PriceFields} from './PriceFields';
import {TitleField} from './TitleField';

const AUCTION_DAY_OPTIONS = ([1, 3, 5, 7, 10] as const).map(dayCount => ({
  value: dayCount,
  label: pluralize(dayCount, 'day'),
}));

const DIRTY = {shouldDirty: true};

type ListingPanelProps = {values: CardFormValues; draft: Draft};

/** The terms of the listing. */
export function ListingPanel({values, draft}: ListingPanelProps) {
  const {control, setValue} = useFormContext<CardFormValues>();
  const isAuction = draft.format === 'auction';
  const switchToEnvelope = (priceCents: number) => {
    setValue('price', formatMoneyInput(priceCents), DIRTY);
    setValue('shippingMethod', 'envelope', DIRTY);
  };
  return (
    <Panel>
      <TitleField draft={draft} />
      <SegmentedControl
        label="Format"
        options={toOptions(FORMAT_LABELS)}
        value={draft.format}
        onChange={format => setValue('format', format, DIRTY)}
      />
      <PriceFields draft={draft} />
      <NetAdvice terms={draft} onUseEnvelopePrice={switchToEnvelope} />
      {isAuction && (
        <SelectField
          label="Auction length"
          options={AUCTION_DAY_OPTIONS}
          value={values.auctionDays}
          onChange={dayCount => setValue('auctionDays', dayCount, DIRTY)}
        />
      )}
      <SwitchRow
        icon="bullhorn-outline"
        label={isAuction ? 'Promote' : `Promote at ${draft.promoteRate}%`}
        description={isAuction ? 'eBay doesn’t promote auctions.' : undefined}
        disabled={isAuction}
        value={draft.promote}
        onChange={promote => setValue('promote', promote, DIRTY)}
      />
      {draft.promote && (
        <Controller
          control={control}
          name="promoteRate"
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label="Promote rate"
              suffix="%"
              helperText="Charged only if the card sells through the ad."
              inputMode="decimal"
              maxLength={4}
              selectTextOnFocus
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {!isAuction && (
        <SwitchRow
          icon="handshake-outline"
          label="Accept Best Offers"
          value={draft.bestOffer}
          onChange={bestOffer => setValue('bestOffer', bestOffer, DIRTY)}
        />
      )}
      {draft.bestOffer && (
        <Controller
          control={control}
          name="autoDecline"
          render={({field, fieldState}) => (
            <MoneyField
              ref={field.ref}
              label="Lowest offer"
              labelNote="optional"
              helperText="Anything lower is declined for you."
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
    </Panel>
  );
}
