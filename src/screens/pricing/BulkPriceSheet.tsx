import React, {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import type {BulkPrice, PriceBasis} from '../../api/generated';
import type {Card} from '../../api/types';
import {
  BottomSheet,
  Button,
  MoneyField,
  Notice,
  SectionLabel,
  SegmentedControl,
  Text,
  useAnnouncement,
  useSnackbar,
} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useCards} from '../../hooks/useCards';
import {useCurrentUser} from '../../hooks/useSession';
import {FORMAT_LABELS, toOptions} from '../../utils/cardLabels';
import {MIN_PRICE_CENTS} from '../../utils/draftRules';
import {formatMoney} from '../../utils/money';
import {joinParts, pluralize} from '../../utils/text';
import {MAX_PROMOTE_RATE, MIN_PROMOTE_RATE} from '../card/cardForm';
import {isBulkEditable} from '../review/batchRules';
import {buildBulkEdits, buildUndoEdit} from './bulkEdits';
import {parsePrice, PRICE_ERROR} from './priceInput';
import {Stepper} from './Stepper';
import {useBulkPrices} from './useBulkPrices';

const BASIS_OPTIONS = toOptions({
  keep: 'Keep',
  median: 'From median',
  current_price: 'From current',
});
const FORMAT_OPTIONS = toOptions({keep: 'Keep', ...FORMAT_LABELS});
const PROMOTION_OPTIONS = toOptions({keep: 'Keep', on: 'Promote', off: 'Off'});

type BulkPriceSheetProps = {
  isVisible: boolean;
  cardIds: string[];
  onDismiss: () => void;
};

/** Changes the price, format and promotion of several drafts, with Undo. */
export function BulkPriceSheet({isVisible, ...formProps}: BulkPriceSheetProps) {
  return isVisible ? <BulkPriceForm {...formProps} /> : null;
}

function BulkPriceForm({
  cardIds,
  onDismiss,
}: Omit<BulkPriceSheetProps, 'isVisible'>) {
  const cards = useCards(cardIds).cards.filter(isBulkEditable);
  const defaultPromoteRate = useCurrentUser()?.defaultPromoteRate;
  const {editCards} = useCardActions();
  const showSnackbar = useSnackbar();
  const [basis, setBasis] = useState<PriceBasis | 'keep'>('keep');
  const [adjustmentPercent, setAdjustmentPercent] = useState(0);
  const [floorText, setFloorText] = useState('');
  const [formatChoice, setFormatChoice] = useState<Card['format'] | 'keep'>(
    'keep',
  );
  const [promotion, setPromotion] = useState<'keep' | 'on' | 'off'>('keep');
  const [promoteRate, setPromoteRate] = useState(defaultPromoteRate ?? 4);
  const [saveError, setSaveError] = useState<unknown>();

  const format = formatChoice === 'keep' ? undefined : formatChoice;
  const floorCents = floorText ? parsePrice(floorText) : MIN_PRICE_CENTS;
  const calculation = useBulkPrices(
    basis === 'keep' || floorCents === null
      ? null
      : {
          basis,
          adjustmentPercent,
          floorCents,
          cards: cards.map(card => ({
            id: card.id,
            format: format ?? card.format,
            priceCents: card.priceCents,
          })),
        },
  );
  const prices = basis === 'keep' ? [] : calculation.prices;
  const promote = promotion === 'keep' ? undefined : promotion === 'on';
  const edits = prices
    ? buildBulkEdits(cards, {prices, format, promote, promoteRate})
    : [];
  const hasAuction = cards.some(card => (format ?? card.format) === 'auction');
  const outcome =
    basis === 'keep'
      ? undefined
      : prices && describePrices(cards, prices, basis);
  useAnnouncement(outcome);

  async function applyEdits() {
    const editedIds = new Set(edits.map(edit => edit.cardId));
    const undoEdits = cards
      .filter(card => editedIds.has(card.id))
      .map(buildUndoEdit);
    await editCards(edits);
    onDismiss();
    showSnackbar({
      message: `${pluralize(edits.length, 'card')} updated`,
      action: {
        label: 'Undo',
        onPress: () =>
          editCards(undoEdits).catch(error =>
            showSnackbar({message: getErrorMessage(error)}),
          ),
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      title={`Edit ${pluralize(cards.length, 'card')}`}
      onDismiss={onDismiss}
      footer={
        <>
          {saveError !== undefined && (
            <Notice tone="error" message={getErrorMessage(saveError)} />
          )}
          <Button
            label={
              edits.length > 0
                ? `Apply to ${pluralize(edits.length, 'card')}`
                : 'Apply'
            }
            disabled={edits.length === 0}
            onPress={() => applyEdits().catch(setSaveError)}
          />
        </>
      }>
      <SectionLabel>Price</SectionLabel>
      <SegmentedControl
        label="Price"
        options={BASIS_OPTIONS}
        value={basis}
        onChange={setBasis}
      />
      {basis !== 'keep' && (
        <>
          <Stepper
            label="price"
            value={adjustmentPercent}
            valueText={describeAdjustment(basis, adjustmentPercent)}
            min={-90}
            max={200}
            step={5}
            onChange={setAdjustmentPercent}
          />
          <MoneyField
            label="Never below"
            placeholder="0.99"
            value={floorText}
            onChangeText={setFloorText}
            error={floorCents === null ? PRICE_ERROR : undefined}
          />
          {calculation.error ? (
            <Notice
              tone="error"
              message={getErrorMessage(calculation.error)}
              action={{label: 'Retry', onPress: calculation.retry}}
            />
          ) : (
            floorCents !== null && (
              <Text variant="caption" color="textSecondary">
                {outcome ?? 'Adding up…'}
              </Text>
            )
          )}
        </>
      )}

      <SectionLabel>Format</SectionLabel>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={formatChoice}
        onChange={setFormatChoice}
      />

      <SectionLabel>Promotion</SectionLabel>
      <SegmentedControl
        label="Promotion"
        options={PROMOTION_OPTIONS}
        value={promotion}
        onChange={setPromotion}
      />
      {promote && (
        <Stepper
          label="promotion rate"
          value={promoteRate}
          valueText={`Promote at ${promoteRate}%`}
          min={MIN_PROMOTE_RATE}
          max={MAX_PROMOTE_RATE}
          step={1}
          onChange={setPromoteRate}
        />
      )}
      {promote && hasAuction && (
        <Text variant="caption" color="textSecondary">
          eBay doesn’t promote auctions, so they’re skipped.
        </Text>
      )}
    </BottomSheet>
  );
}

function describeAdjustment(basis: PriceBasis, percent: number): string {
  const basisName = basis === 'median' ? 'median' : 'current price';
  return percent === 0
    ? `At ${basisName}`
    : `${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'} ${basisName}`;
}

function describePrices(
  cards: Card[],
  prices: BulkPrice[],
  basis: PriceBasis,
): string {
  const pricedIds = new Set(prices.map(price => price.cardId));
  const formatTotal = (items: {priceCents: number | null}[]) =>
    formatMoney(items.reduce((sum, item) => sum + (item.priceCents ?? 0), 0));
  const oldTotal = formatTotal(cards.filter(card => pricedIds.has(card.id)));
  const skippedCount = cards.length - prices.length;
  const missingBasis = basis === 'median' ? 'comps' : 'a price';
  const pendingCount = cards.filter(
    card => card.compsStatus === 'pending' && !pricedIds.has(card.id),
  ).length;
  return joinParts(
    [
      prices.length > 0 &&
        `Asking value goes from ${oldTotal} to ${formatTotal(prices)}.`,
      skippedCount > 0 &&
        `Skips ${pluralize(skippedCount, 'card')} without ${missingBasis}.`,
      pendingCount > 0 &&
        `Comps are still loading for ${pluralize(pendingCount, 'card')}.`,
    ],
    ' ',
  );
}
