import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {Card} from '../../../api/types';
import {IconRow, RowGroup} from '../../../components';
import {useBatch} from '../../../hooks/useBatches';
import {formatDate} from '../../../utils/dates';
import {joinParts} from '../../../utils/text';

/** Where the physical card is: its batch's label and its position in the stack. */
export function StorageLocation({card}: {card: Card}) {
  const navigation = useNavigation();
  const {batchId, scanIndex} = card;
  const batch = useBatch(batchId);
  return (
    <RowGroup>
      <IconRow
        icon="archive-outline"
        title={joinParts([
          batch?.storageLabel,
          `Card ${scanIndex + 1} in the stack`,
        ])}
        subtitle={batch && `Scanned ${formatDate(batch.createdAt)}`}
        onPress={() => navigation.navigate('BatchReview', {batchId})}
      />
    </RowGroup>
  );
}
