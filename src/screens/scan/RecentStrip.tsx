import React, {memo, useRef} from 'react';
import {ScrollView, StyleSheet, View, type LayoutRectangle} from 'react-native';

import {CardThumbnail, Icon, Touchable, type IconName} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {CARD_ASPECT_RATIO, overlayColors, spacing} from '../../theme';
import {getCardName} from '../../utils/cardLabels';
import {formatWholeDollars} from '../../utils/money';
import {OverlayText} from './OverlayText';

const MAX_CARD_COUNT = 20;
const THUMBNAIL_WIDTH = 44;
const THUMBNAIL_HEIGHT = THUMBNAIL_WIDTH / CARD_ASPECT_RATIO;
const CAPTION_HEIGHT = 21;
const GAP = 6;

/** Where the last of `cardCount` thumbnails is, given the strip's own frame. */
export function getLastThumbnailFrame(
  strip: LayoutRectangle,
  cardCount: number,
): LayoutRectangle {
  const x = Math.min(
    spacing.lg + (cardCount - 1) * (THUMBNAIL_WIDTH + GAP),
    strip.width - spacing.lg - THUMBNAIL_WIDTH,
  );
  return {x, y: strip.y, width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT};
}

/** `label` is shown when there is no icon, and is always read by screen readers. */
function getCaption(
  card: CardView,
  isOnline: boolean,
): {label: string; icon?: IconName} {
  if (card.rejectedItem) {
    return {label: 'not sent', icon: 'alert-circle'};
  }
  if (card.isAwaitingBack) {
    return {label: 'needs its back', icon: 'rotate-3d-variant'};
  }
  if (card.hasQueuedPhotos && !isOnline) {
    return {label: 'waiting to upload', icon: 'cloud-off-outline'};
  }
  if (card.status === 'scanning') {
    return {label: 'identifying', icon: 'dots-horizontal'};
  }
  if (card.priceCents !== null) {
    return {label: formatWholeDollars(card.priceCents)};
  }
  return card.status === 'needs_review'
    ? {label: 'needs review', icon: 'alert'}
    : {label: 'identified', icon: 'check'};
}

type StripItemProps = {card: CardView; onPress: (cardId: string) => void};

const StripItem = memo(function StripItemContent({
  card,
  onPress,
}: StripItemProps) {
  const {label, icon} = getCaption(card, useIsOnline());
  return (
    <Touchable
      aria-label={`${getCardName(card)}, ${label}`}
      onPress={() => onPress(card.id)}>
      <CardThumbnail uri={card.frontThumbnailUrl} width={THUMBNAIL_WIDTH} />
      <View style={styles.caption}>
        {icon ? (
          <Icon name={icon} size={14} overlayColor={overlayColors.text} />
        ) : (
          <OverlayText
            variant="footnoteStrong"
            adjustsFontSizeToFit
            numberOfLines={1}>
            {label}
          </OverlayText>
        )}
      </View>
    </Touchable>
  );
});

type RecentStripProps = {
  cards: CardView[];
  onPressCard: (cardId: string) => void;
};

export function RecentStrip({cards, onPressCard}: RecentStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({animated: false});
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {cards.slice(-MAX_CARD_COUNT).map(card => (
        <StripItem key={card.id} card={card} onPress={onPressCard} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, height: THUMBNAIL_HEIGHT + CAPTION_HEIGHT + 1},
  content: {gap: GAP, paddingHorizontal: spacing.lg},
  caption: {
    width: THUMBNAIL_WIDTH,
    height: CAPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
