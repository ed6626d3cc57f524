import React from 'react';
import {View} from 'react-native';
import {getErrorMessage, OFFLINE_MESSAGE} from '../../api/errors';
import {useIdentifyCardMutation} from '../../api/generated';
import {BottomSheet, IconRow, useSnackbar} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {cardsReceived} from '../../store/cardsSlice';
import {useAppDispatch} from '../../store/hooks';
import {getCardName} from '../../utils/cardLabels';
import {isAwaitingReview} from '../review/batchRules';
import {usePhotoActions} from './usePhotoActions';

type CardActionsSheetProps = {
  card: CardView;
  isVisible: boolean;
  onDismiss: () => void;
  /** Omitted when no other card is waiting for review. */
  onSkip?: () => void;
  onIdentifyStarted: () => void;
  onDelete: () => void;
};

export function CardActionsSheet({
  card,
  isVisible,
  onDismiss,
  onSkip,
  onIdentifyStarted,
  onDelete,
}: CardActionsSheetProps) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [identifyCard] = useIdentifyCardMutation();
  const {retakePhoto, swapPhotos} = usePhotoActions(card);

  const identifyAgain = async () => {
    const {data, error} = await identifyCard({cardId: card.id});
    if (data) {
      onIdentifyStarted();
      dispatch(cardsReceived([data]));
    } else {
      showSnackbar({message: getErrorMessage(error)});
    }
  };

  const dismissBefore = (action: () => void) => () => {
    onDismiss();
    action();
  };

  const identifyRefusal =
    (!isOnline && OFFLINE_MESSAGE) ||
    (card.hasQueuedWrites && 'Available once your changes are sent');

  return (
    <BottomSheet
      isVisible={isVisible}
      title={getCardName(card)}
      onDismiss={onDismiss}>
      <View>
        {onSkip && (
          <IconRow
            icon="skip-next-outline"
            title="Skip for now"
            hasChevron={false}
            onPress={dismissBefore(onSkip)}
          />
        )}
        <IconRow
          icon="camera-retake-outline"
          title="Retake front"
          onPress={dismissBefore(() => retakePhoto('front'))}
        />
        <IconRow
          icon="camera-retake-outline"
          title="Retake back"
          onPress={dismissBefore(() => retakePhoto('back'))}
        />
        <IconRow
          icon="swap-horizontal"
          title="Swap front and back"
          hasChevron={false}
          onPress={dismissBefore(swapPhotos)}
        />
        {isAwaitingReview(card) && (
          <IconRow
            icon="auto-fix"
            title="Identify again"
            hasChevron={false}
            subtitle={
              identifyRefusal || 'Replaces the details with a new reading'
            }
            disabled={Boolean(identifyRefusal)}
            onPress={dismissBefore(identifyAgain)}
          />
        )}
        <IconRow
          icon="trash-can-outline"
          tone="error"
          title="Delete card"
          onPress={dismissBefore(onDelete)}
        />
      </View>
    </BottomSheet>
  );
}
