import React from 'react';
import {useController, useForm} from 'react-hook-form';
import {Keyboard, View} from 'react-native';

import {getErrorMessage} from '../../../api/errors';
import type {Card} from '../../../api/types';
import {
  ActionRow,
  Button,
  Chip,
  ChipGroup,
  MoneyField,
  Notice,
  Panel,
  Screen,
  Text,
  useSnackbar,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {SHIPPING_LABELS} from '../../../utils/cardLabels';
import {formatMoney, formatMoneyInput} from '../../../utils/money';
import {findTitleError} from '../../card/cardValidation';
import {TitleInput} from '../../card/TitleInput';
import {useUnsavedEditsGuard} from '../../card/useUnsavedEditsGuard';
import {CardHeading} from '../../pricing/CardHeading';
import {CompsPanel} from '../../pricing/CompsPanel';
import {NetEstimate} from '../../pricing/NetEstimate';
import {parsePrice, PRICE_ERROR} from '../../pricing/priceInput';
import {useListingActions} from '../useListingActions';
import {useRevisedShippingMethod} from './useRevisedShippingMethod';

export const EDIT_LISTING_TITLE = 'Change listing';

function useListingForm(card: Card) {
  const form = useForm({
    mode: 'onTouched',
    // A field that the seller has not edited follows a change made elsewhere.
    values: {title: card.title, price: formatMoneyInput(card.priceCents)},
    resetOptions: {keepDirtyValues: true},
  });
  const title = useController({
    control: form.control,
    name: 'title',
    rules: {validate: findTitleError},
  });
  const price = useController({
    control: form.control,
    name: 'price',
    rules: {validate: text => parsePrice(text) !== null || PRICE_ERROR},
  });
  return {form, title, price};
}

/** Changes a live listing's title and price. Shipping follows the price. */
export function ListingEditor({card}: {card: Card}) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const {reviseListing} = useListingActions();
  const {form, title, price} = useListingForm(card);
  const titleText = title.field.value;
  const priceCents = parsePrice(price.field.value);
  const shippingMethod = useRevisedShippingMethod(card, priceCents);
  const hasNewTitle = titleText.trim() !== card.title;
  const hasNewPrice = priceCents !== card.priceCents;
  const {goBackUnguarded} = useUnsavedEditsGuard(hasNewTitle || hasNewPrice);
  const {errors, isSubmitting, dirtyFields} = form.formState;
  const medianCents =
    card.format === 'fixed' ? card.suggestedFixedPriceCents : null;

  const saveListing = form.handleSubmit(async () => {
    Keyboard.dismiss();
    try {
      const message = await reviseListing(card.id, {
        title: hasNewTitle ? titleText.trim() : undefined,
        priceCents: hasNewPrice ? priceCents : undefined,
      });
      showSnackbar({message});
      goBackUnguarded();
    } catch (error) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  });

  return (
    <Screen
      title={EDIT_LISTING_TITLE}
      footer={
        <>
          {errors.root?.message && (
            <Notice tone="error" message={errors.root.message} />
          )}
          {!isOnline && (
            <Text variant="footnote" color="textSecondary" align="center">
              Go online to update this listing.
            </Text>
          )}
          <ActionRow
            secondary={
              <NetEstimate terms={{...card, priceCents, shippingMethod}} />
            }
            primary={
              <Button
                label="Update on eBay"
                disabled={!isOnline || !(hasNewTitle || hasNewPrice)}
                isLoading={isSubmitting}
                onPress={() => saveListing()}
              />
            }
          />
        </>
      }>
      <CardHeading card={card} />
      <Panel>
        <TitleInput
          ref={title.field.ref}
          card={{...card, title: titleText}}
          labelNote={dirtyFields.title ? 'edited' : undefined}
          onChange={title.field.onChange}
          onBlur={title.field.onBlur}
          error={errors.title?.message}
        />
        <View>
          <MoneyField
            ref={price.field.ref}
            label={card.format === 'auction' ? 'Starting bid' : 'Price'}
            value={price.field.value}
            onChangeText={price.field.onChange}
            onBlur={price.field.onBlur}
            error={errors.price?.message}
            helperText={
              shippingMethod === card.shippingMethod
                ? `Shipping stays ${SHIPPING_LABELS[shippingMethod]}.`
                : `Shipping changes to ${SHIPPING_LABELS[shippingMethod]} at this price.`
            }
          />
          {medianCents !== null && medianCents !== priceCents && (
            <ChipGroup>
              <Chip
                variant="tinted"
                icon="chart-line"
                label={`Use the median, ${formatMoney(medianCents)}`}
                onPress={() =>
                  price.field.onChange(formatMoneyInput(medianCents))
                }
              />
            </ChipGroup>
          )}
        </View>
        {card.format === 'auction' && (
          <Text variant="caption" color="textSecondary">
            eBay may refuse changes once an auction has a bid, and in its last
            12 hours.
          </Text>
        )}
      </Panel>
      <CompsPanel cardId={card.id} />
    </Screen>
  );
}
