import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {ActionRow, Button, Text} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLayoutSize} from '../../theme';

type PublishBarProps = {
  /** The selected cards, all of which are ready. */
  cards: CardView[];
  /** Omitted when every card has been reviewed. */
  onReviewNext?: () => void;
};

export function PublishBar({cards, onReviewNext}: PublishBarProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isCompact} = useLayoutSize();
  const hasSelection = cards.length > 0;
  const countSuffix = hasSelection ? ` (${cards.length})` : '';
  const label = `Publish selected${countSuffix}`;
  return (
    <>
      {hasSelection && !isOnline && (
        <Text variant="footnote" color="textSecondary" align="center">
          Go online to publish. You can keep reviewing.
        </Text>
      )}
      <ActionRow
        secondary={
          onReviewNext && (
            <Button
              variant={hasSelection ? 'secondary' : 'primary'}
              label="Review next"
              onPress={onReviewNext}
            />
          )
        }
        primary={
          <Button
            label={isCompact && onReviewNext ? `Publish${countSuffix}` : label}
            accessibilityLabel={label}
            disabled={!hasSelection || !isOnline}
            isLoading={isOnline && cards.some(card => card.hasQueuedWrites)}
            onPress={() =>
              navigation.navigate('PublishConfirm', {
                cardIds: cards.map(card => card.id),
              })
            }
          />
        }
      />
    </>
  );
}
