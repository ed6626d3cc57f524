import React, {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import {BottomSheet, Button, MoneyField} from '../../components';
import {pluralize} from '../../utils/text';
import {parsePrice, PRICE_ERROR} from './priceInput';

type OnePriceSheetProps = {
  cardCount: number;
  onApply: (priceCents: number) => Promise<void>;
  onDismiss: () => void;
};

export function OnePriceSheet({
  cardCount,
  onApply,
  onDismiss,
}: OnePriceSheetProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitPrice() {
    const priceCents = parsePrice(text);
    if (priceCents === null) {
      setError(PRICE_ERROR);
    } else {
      onApply(priceCents).catch(cause => setError(getErrorMessage(cause)));
    }
  }

  return (
    <BottomSheet
      isVisible
      title="One price for the rest"
      onDismiss={onDismiss}
      footer={
        <Button
          label={`Price ${pluralize(cardCount, 'card')}`}
          onPress={submitPrice}
        />
      }>
      <MoneyField
        autoFocus
        label="Price for each card"
        helperText="Cards that already have a price keep it."
        value={text}
        error={error}
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitPrice}
      />
    </BottomSheet>
  );
}
