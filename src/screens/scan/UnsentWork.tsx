import React from 'react';

import {Notice, SectionLabel, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import {formatCount, pluralize} from '../../utils/text';
import {RejectedItemNotice} from './RejectedItemNotice';

const MAX_VISIBLE_REJECTIONS = 5;

export function UnsentWork() {
  const isOnline = useIsOnline();
  const {sendingCardCount, rejectedItems} = useUnsentWork();
  const cardCountText = pluralize(sendingCardCount, 'card');
  const hiddenCount = rejectedItems.length - MAX_VISIBLE_REJECTIONS;
  return (
    <>
      {sendingCardCount > 0 && (
        <Notice
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-clock-outline'}
          title={
            isOnline
              ? `Sending ${cardCountText}`
              : `${cardCountText} waiting to send`
          }
          message={
            isOnline
              ? 'Saved on this phone. You can keep scanning.'
              : 'Saved on this phone. Sending starts when you’re back online.'
          }
        />
      )}
      {rejectedItems.length > 0 && <SectionLabel>Needs attention</SectionLabel>}
      {rejectedItems.slice(0, MAX_VISIBLE_REJECTIONS).map(item => (
        <RejectedItemNotice key={item.sequenceNumber} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          and {formatCount(hiddenCount)} more
        </Text>
      )}
    </>
  );
}
