import React, {useState} from 'react';

import type {Card} from '../../api/types';
import {MoneyField, SegmentedControl, Text} from '../../components';
import {toOptions} from '../../utils/cardLabels';
import {pluralize} from '../../utils/text';
import {parsePrice, PRICE_ERROR} from '../pricing/priceInput';
import {
  DEFAULT_MARKDOWN_PERCENT,
  PercentStepper,
  useMarkdownPlan,
} from './MarkdownSheet';
import {PlanSheet, type PlanState} from './PlanSheet';
import {buildRepricePlan} from './repricing';

const MODE_LABELS = {
  markdown: 'Mark down',
  comps: 'Match sales',
  one: 'Set price',
};

type Mode = keyof typeof MODE_LABELS;

type RepriceSheetProps = {
  cards: Card[];
  onDismiss: () => void;
  onDone: () => void;
};

/** Changes the price of the selected live listings. Open while mounted. */
export function RepriceSheet({cards, ...sheetProps}: RepriceSheetProps) {
  const [mode, setMode] = useState<Mode>('markdown');
  const [percent, setPercent] = useState(DEFAULT_MARKDOWN_PERCENT);
  const [priceText, setPriceText] = useState('');
  const priceCents = parsePrice(priceText);
  const cardIds = cards.map(card => card.id);

  const statesByMode: Record<Mode, PlanState> = {
    markdown: useMarkdownPlan(mode === 'markdown' ? {percent, cardIds} : null),
    comps: {
      plan: buildRepricePlan(cards, card => card.suggestedLivePriceCents),
      skipReason: 'auctions, prices near the median and cards with few sales',
    },
    one: {
      plan:
        priceCents === null
          ? undefined
          : buildRepricePlan(cards, () => priceCents),
      skipReason: 'auctions and cards already at this price',
    },
  };

  return (
    <PlanSheet
      {...sheetProps}
      title={`Reprice ${pluralize(cards.length, 'listing')}`}
      state={statesByMode[mode]}>
      <SegmentedControl
        label="How to change the price"
        options={toOptions(MODE_LABELS)}
        value={mode}
        onChange={setMode}
      />
      {mode === 'markdown' && (
        <PercentStepper value={percent} onChange={setPercent} />
      )}
      {mode === 'comps' && (
        <Text color="textSecondary">
          A price that’s far from recent sales changes to the median.
        </Text>
      )}
      {mode === 'one' && (
        <MoneyField
          label="New price for each"
          value={priceText}
          onChangeText={setPriceText}
          error={priceText && priceCents === null ? PRICE_ERROR : undefined}
        />
      )}
    </PlanSheet>
  );
}
