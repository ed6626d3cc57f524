import React, {useState} from 'react';

import {getErrorCode, getErrorMessage} from '../../../api/errors';
import {api} from '../../../api/tags';
import type {Card} from '../../../api/types';
import {
  BottomSheet,
  Button,
  Notice,
  Text,
  useSnackbar,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {MAX_PROMOTE_RATE, MIN_PROMOTE_RATE} from '../../card/cardForm';
import {Stepper} from '../../pricing/Stepper';

type PromoteSheetProps = {card: Card; onDismiss: () => void};

/** Chooses the ad rate of a live listing. Open while mounted. */
export function PromoteSheet({card, onDismiss}: PromoteSheetProps) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [promoteListing, request] = api.usePromoteListingMutation();
  const [promoteRate, setPromoteRate] = useState(card.promoteRate);

  async function sendPromotion() {
    const {error} = await promoteListing({
      cardId: card.id,
      listingPromotion: {promoteRate},
    });
    if (!error) {
      showSnackbar({message: `Promoted at ${promoteRate}%.`});
      onDismiss();
    } else if (getErrorCode(error) === 'change_pending') {
      // The server finishes the promotion by itself.
      showSnackbar({message: getErrorMessage(error)});
      onDismiss();
    } else if (getErrorCode(error) === 'reauth') {
      // The reconnect prompt would open behind this sheet.
      onDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible
      title="Promote this listing"
      onDismiss={onDismiss}
      footer={
        <>
          {request.isError && (
            <Notice tone="error" message={getErrorMessage(request.error)} />
          )}
          <Button
            label={
              isOnline ? `Promote at ${promoteRate}%` : 'Go online to promote'
            }
            disabled={!isOnline}
            isLoading={request.isLoading}
            onPress={sendPromotion}
          />
        </>
      }>
      <Text color="textSecondary">
        eBay shows it to more buyers. There’s nothing to pay unless it sells.
      </Text>
      <Stepper
        label="ad rate"
        value={promoteRate}
        valueText={`${promoteRate}% ad rate`}
        min={MIN_PROMOTE_RATE}
        max={MAX_PROMOTE_RATE}
        step={1}
        onChange={setPromoteRate}
      />
      <Text variant="caption" color="textSecondary">
        The rate applies to the sale’s total, with shipping and tax. To change
        it later, use eBay’s Seller Hub.
      </Text>
    </BottomSheet>
  );
}
