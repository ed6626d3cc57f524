import React from 'react';

import type {Card} from '../../../api/types';
import {CardStatusChip} from '../../../components';
import {useOpenUrl} from '../../../hooks/useOpenUrl';
import {
  describeCard,
  describeCondition,
  getCardName,
} from '../../../utils/cardLabels';
import {CardSummaryLayout} from '../../card/CardSummaryLayout';

export function ListingSummary({card}: {card: Card}) {
  const openUrl = useOpenUrl();
  const {listingUrl} = card;
  return (
    <CardSummaryLayout
      card={card}
      name={getCardName(card)}
      descriptionLines={[describeCard(card), describeCondition(card)]}
      statusChip={<CardStatusChip status={card.status} />}
      action={
        listingUrl
          ? {
              icon: 'open-in-new',
              label: 'View on eBay',
              onPress: () => openUrl(listingUrl),
            }
          : undefined
      }
    />
  );
}
