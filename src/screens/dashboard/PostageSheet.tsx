import React, {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import type {SaleDetail} from '../../api/generated';
import {api} from '../../api/tags';
import {BottomSheet, Button, MoneyField, Text} from '../../components';
import {formatMoney, formatMoneyInput, parseMoney} from '../../utils/money';

const MAX_POSTAGE_CENTS = 100_000;

type PostageSheetProps = {sale: SaleDetail; onDismiss: () => void};

/** Mount it to open it. */
export function PostageSheet({sale, onDismiss}: PostageSheetProps) {
  const {externalPostageCents, cardCount, otherItemCount} = sale.order;
  const [setPostage, {isLoading}] = api.useSetSalePostageMutation();
  const [text, setText] = useState(formatMoneyInput(externalPostageCents));
  const [error, setError] = useState<string>();
  const itemCount = cardCount + otherItemCount;

  function savePostage(postageCents: number | null) {
    setError(undefined);
    setPostage({saleId: sale.id, postageUpdate: {postageCents}})
      .unwrap()
      .then(onDismiss, failure => setError(getErrorMessage(failure)));
  }

  function submitText() {
    const cents = parseMoney(text);
    if (cents === null || cents > MAX_POSTAGE_CENTS) {
      setError(`Enter an amount up to ${formatMoney(MAX_POSTAGE_CENTS)}.`);
    } else {
      savePostage(cents);
    }
  }

  return (
    <BottomSheet
      isVisible
      title="Postage bought elsewhere"
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Save" isLoading={isLoading} onPress={submitText} />
          {externalPostageCents !== null && (
            <Button
              label="Remove postage"
              variant="destructiveText"
              disabled={isLoading}
              onPress={() => savePostage(null)}
            />
          )}
        </>
      }>
      <Text color="textSecondary">
        For stamps, or a label from another service. Labels bought on eBay are
        added for you.
      </Text>
      <MoneyField
        label="Postage"
        autoFocus
        value={text}
        error={error}
        helperText={
          itemCount > 1
            ? `For the whole order of ${itemCount} items.`
            : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </BottomSheet>
  );
}
