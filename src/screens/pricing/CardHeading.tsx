import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {Card} from '../../api/types';
import {CardThumbnail, Text} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {describeCard, getCardName} from '../../utils/cardLabels';

type CardHeadingProps = {
  card: Card;
  thumbnailWidth?: number;
  children?: React.ReactNode;
};

export function CardHeading({
  card,
  thumbnailWidth = 56,
  children,
}: CardHeadingProps) {
  const {isLargeText, isShort} = useLayoutSize();
  const hasThumbnail = !(isLargeText && isShort);
  return (
    <View style={styles.row}>
      {hasThumbnail && (
        <CardThumbnail uri={card.frontThumbnailUrl} width={thumbnailWidth} />
      )}
      <View style={styles.labels}>
        <Text
          role="heading"
          variant={isLargeText ? 'heading' : 'title'}
          numberOfLines={2}>
          {getCardName(card)}
        </Text>
        <Text
          variant={isLargeText ? 'footnote' : 'body'}
          color="textSecondary"
          numberOfLines={3}>
          {describeCard(card)}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  labels: {flex: 1, alignItems: 'flex-start'},
});
