import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, CardThumbnail, Panel, Text, useConfirm} from '../../components';
import {useCachedCard} from '../../hooks/useCards';
import {useRejectedItemActions} from '../../hooks/useUnsentWork';
import {isCaptureItem, type OutboxItem} from '../../store/outbox/types';
import {spacing} from '../../theme';
import {getCardName} from '../../utils/cardLabels';
import {joinParts} from '../../utils/text';
import {useQueueWrite} from '../card/useQueueWrite';
import {SIDE_LABELS} from './SideIndicator';

const OPERATION_LABELS: Record<OutboxItem['operation']['type'], string> = {
  saveBatch: 'Batch not updated',
  uploadPhotos: 'Photo not sent',
  editCard: 'Change not saved',
  deleteCard: 'Not deleted',
};

/** A write that the server refused, with its reason and the ways out. */
export function RejectedItemNotice({item}: {item: OutboxItem}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const queueWrite = useQueueWrite();
  const card = useCachedCard(item.resourceId);
  const {retryItem, discardItem} = useRejectedItemActions();
  const {code, message, side} = item.rejection ?? {};
  const isLocked = code === 'card_locked';

  async function confirmDiscard() {
    const isConfirmed =
      !isCaptureItem(item) ||
      isLocked ||
      (await confirm({
        title: 'Discard this card?',
        message: 'Its photos are deleted from this phone.',
        confirmLabel: 'Discard card',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await queueWrite(() => discardItem(item));
    }
  }

  return (
    <Panel style={styles.panel}>
      {card && <CardThumbnail uri={card.frontThumbnailUrl} width={44} />}
      <View style={styles.content}>
        <Text variant="bodyStrong">
          {joinParts([
            card && getCardName(card),
            side
              ? `${SIDE_LABELS[side]} not sent`
              : OPERATION_LABELS[item.operation.type],
          ])}
        </Text>
        <Text variant="caption" color="error">
          {message}
        </Text>
        <View style={styles.actions}>
          {side && !isLocked && (
            <Button
              label="Retake"
              accessibilityLabel={`Retake ${side}`}
              variant="text"
              onPress={() =>
                navigation.navigate('Camera', {
                  retake: {cardId: item.resourceId, side},
                })
              }
            />
          )}
          {!isLocked && (
            <Button
              label="Retry"
              variant="text"
              style={!side && styles.firstAction}
              onPress={() => queueWrite(() => retryItem(item))}
            />
          )}
          <Button
            label={isLocked ? 'Dismiss' : 'Discard'}
            variant={isLocked ? 'text' : 'destructiveText'}
            onPress={confirmDiscard}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', padding: spacing.md, paddingBottom: spacing.xs},
  content: {flex: 1},
  firstAction: {justifyContent: 'flex-start'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
});
