import {useNavigation} from '@react-navigation/native';
import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Card} from '../../api/types';
import {Button, Text, type IconName} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {FlippableCard} from './FlippableCard';

const LONG_NAME_LENGTH = 24;

type CardSummaryLayoutProps = {
  card: Card;
  name: string;
  descriptionLines: string[];
  statusChip: ReactNode;
  action?: {icon: IconName; label: string; onPress: () => void};
};

export function useSummaryPhotoWidth(): number {
  return useLayoutSize().isCompact ? 92 : 108;
}

/** A card's photo beside its labels, or above them under large text. */
export function CardSummaryLayout({
  card,
  name,
  descriptionLines,
  statusChip,
  action,
}: CardSummaryLayoutProps) {
  const navigation = useNavigation();
  const {isLargeText} = useLayoutSize();
  const photoWidth = useSummaryPhotoWidth();
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <FlippableCard
        card={card}
        width={photoWidth}
        onOpen={side =>
          navigation.navigate('CardPhotos', {cardId: card.id, side})
        }
      />
      <View style={[styles.labels, !isLargeText && styles.flexible]}>
        <Text
          role="heading"
          variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        {descriptionLines.map((line, index) => (
          <Text key={index} color="textSecondary">
            {line}
          </Text>
        ))}
        <View style={styles.status}>{statusChip}</View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.lg},
  row: {flexDirection: 'row'},
  labels: {gap: 1},
  flexible: {flex: 1},
  status: {marginTop: 6},
  action: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
