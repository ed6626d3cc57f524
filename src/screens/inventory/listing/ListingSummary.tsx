import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import type {Card} from '../../../api/types';
import {Button, CardStatusChip, Text} from '../../../components';
import {useOpenUrl} from '../../../hooks/useOpenUrl';
import {spacing, useLayoutSize} from '../../../theme';
import {
  describeCard,
  describeCondition,
  getCardName,
} from '../../../utils/cardLabels';
import {FlippableCard} from '../../card/FlippableCard';

export function ListingSummary({card}: {card: Card}) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {isCompact, isLargeText} = useLayoutSize();
  const {listingUrl} = card;
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <FlippableCard
        card={card}
        width={isCompact ? 92 : 108}
        onOpen={side =>
          navigation.navigate('CardPhotos', {cardId: card.id, side})
        }
      />
      <View style={[styles.labels, !isLargeText && styles.flexible]}>
        <Text role="heading" variant="title">
          {getCardName(card)}
        </Text>
        <Text color="textSecondary">{describeCard(card)}</Text>
        <Text color="textSecondary">{describeCondition(card)}</Text>
        <View style={styles.status}>
          <CardStatusChip status={card.status} />
        </View>
        {listingUrl && (
          <Button
            variant="text"
            icon="open-in-new"
            label="View on eBay"
            onPress={() => openUrl(listingUrl)}
            style={styles.link}
          />
        )}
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
  link: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
