import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {Notice} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {RejectedItemNotice} from '../scan/RejectedItemNotice';

/** Why the card needs the seller's attention, if it does. */
export function CardNotices({card}: {card: CardView}) {
  const navigation = useNavigation();
  if (card.rejectedItem) {
    return <RejectedItemNotice item={card.rejectedItem} />;
  }
  if (card.isAwaitingBack) {
    return (
      <Notice
        tone="warning"
        message="This card is identified once you photograph its back."
        action={{
          label: 'Photograph the back',
          onPress: () =>
            navigation.navigate('Camera', {
              retake: {cardId: card.id, side: 'back'},
            }),
        }}
      />
    );
  }
  switch (card.status) {
    case 'scanning':
      return (
        <Notice
          icon="line-scan"
          message={
            card.hasQueuedPhotos
              ? 'This card is identified once its photos upload. You can wait, or enter the details yourself.'
              : 'Reading this card. Its details appear here in a moment.'
          }
        />
      );
    case 'needs_review':
      return (
        <Notice
          tone="warning"
          message={
            card.identificationDetails?.reviewReason ||
            'Check the details against the card, then save.'
          }
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title="Save, then publish again"
          message={card.errorMessage ?? 'This card didn’t reach eBay.'}
        />
      );
    default:
      return null;
  }
}
