import {useNavigation} from '@react-navigation/native';
import React from 'react';

import {getErrorCode} from '../../../api/errors';
import type {ListingDetail, TaskAction} from '../../../api/generated';
import {LoadErrorNotice, Notice} from '../../../components';
import type {CardView} from '../../../hooks/useCards';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {RejectedItemNotice} from '../../scan/RejectedItemNotice';

const PENDING_MESSAGES: Record<TaskAction, string> = {
  publish: 'On its way to eBay. This carries on if you close the app.',
  revise: 'Sending your change to eBay.',
  end: 'Ending this listing on eBay.',
  promote: 'Live, and its promotion is being set up.',
};

type ListingNoticesProps = {
  card: CardView;
  listing: ListingDetail | undefined;
  /** The failure to load `listing`. */
  error: unknown;
  onRetry: () => void;
};

export function ListingNotices({
  card,
  listing,
  error,
  onRetry,
}: ListingNoticesProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pendingAction =
    card.status === 'publishing' ? 'publish' : listing?.pendingAction;
  const hasLoadError = Boolean(error) && getErrorCode(error) !== 'not_found';
  return (
    <>
      {card.rejectedItem && <RejectedItemNotice item={card.rejectedItem} />}
      {card.errorMessage && <Notice tone="error" message={card.errorMessage} />}
      {card.listingNotice && (
        <Notice
          tone={card.status === 'listed' ? 'warning' : 'primary'}
          message={card.listingNotice}
        />
      )}
      {pendingAction && (
        <Notice icon="sync" message={PENDING_MESSAGES[pendingAction]} />
      )}
      {listing?.canForget && (
        <Notice
          tone="warning"
          icon="link-variant-off"
          message="The eBay account with this listing isn’t connected. Connect it to change or end the listing."
          action={{
            label: 'Connect eBay',
            onPress: () => navigation.navigate('ConnectAccount'),
          }}
        />
      )}
      {hasLoadError && isOnline && (
        <LoadErrorNotice
          title="Couldn’t check this listing"
          error={error}
          onRetry={onRetry}
        />
      )}
    </>
  );
}
