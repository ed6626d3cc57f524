import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';

import {getErrorMessage} from '../../../api/errors';
import type {ListingDetail} from '../../../api/generated';
import type {Card} from '../../../api/types';
import {ActionRow, Button, Text, useSnackbar} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useReopenCards} from '../../publish/useReopenCards';

type ListingFooterProps = {card: Card; listing: ListingDetail | undefined};

/** The main action for a card that is publishing, listed, ended or failed. */
export function ListingFooter({card, listing}: ListingFooterProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cardId = card.id;

  if (card.status === 'publishing') {
    return (
      <Button
        variant="secondary"
        label="See progress"
        onPress={() =>
          navigation.navigate('PublishProgress', undefined, {pop: true})
        }
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Text variant="footnote" color="textSecondary" align="center">
          Go online to change this listing.
        </Text>
      )}
      {card.status === 'listed' ? (
        <Button
          label="Change title or price"
          disabled={!isOnline || listing?.canRevise === false}
          onPress={() => navigation.navigate('EditListing', {cardId})}
        />
      ) : (
        <RelistActions
          card={card}
          disabled={!isOnline || listing?.canRelist === false}
        />
      )}
    </>
  );
}

function RelistActions({card, disabled}: {card: Card; disabled: boolean}) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const reopenCards = useReopenCards();
  const [isReopening, setIsReopening] = useState(false);
  const isEnded = card.status === 'ended';

  // ListingDetail is replaced by Card Detail once the card is ready again.
  async function reopenCard() {
    setIsReopening(true);
    await reopenCards([card.id]).catch(error =>
      showSnackbar({message: getErrorMessage(error)}),
    );
    setIsReopening(false);
  }

  return (
    <ActionRow
      secondary={
        <Button
          variant="secondary"
          label="Edit first"
          disabled={disabled}
          isLoading={isReopening}
          onPress={reopenCard}
        />
      }
      primary={
        <Button
          label={isEnded ? 'Relist' : 'Retry'}
          disabled={disabled}
          onPress={() =>
            navigation.navigate('PublishConfirm', {cardIds: [card.id]})
          }
        />
      }
    />
  );
}
