import React, {useState} from 'react';

import type {ListingDetail} from '../../../api/generated';
import type {Card} from '../../../api/types';
import {IconRow, RowGroup} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {PromoteSheet} from './PromoteSheet';

type PromoteActionProps = {card: Card; listing: ListingDetail};

/** Promotes a live listing, or retries a promotion that failed. */
export function PromoteAction({card, listing}: PromoteActionProps) {
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {listing.canPromote && (
        <RowGroup>
          <IconRow
            icon="bullhorn-outline"
            title={card.promote ? 'Retry promotion' : 'Promote'}
            subtitle={
              isOnline
                ? `Reach more buyers for a ${card.promoteRate}% fee`
                : 'Go online to promote'
            }
            disabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        </RowGroup>
      )}
      {/* Stays open although `canPromote` is false while its request runs. */}
      {isSheetVisible && (
        <PromoteSheet card={card} onDismiss={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
