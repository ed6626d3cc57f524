import React from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Card} from '../../api/types';
import {
  Button,
  Chip,
  IconButton,
  Text,
  useAnnouncement,
} from '../../components';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';
import {CardHeading} from './CardHeading';
import {applyKey, Keypad} from './Keypad';
import {useSoldSearch} from './useSoldSearch';

const TALL_SCREEN_HEIGHT = 740;

type PriceEntryProps = {
  card: Card;
  text: string;
  error?: string;
  previousPriceCents?: number;
  onChangeText: (text: string) => void;
  onUsePrice: (priceCents: number) => void;
};

export function PriceEntry({
  card,
  text,
  error,
  previousPriceCents,
  onChangeText,
  onUsePrice,
}: PriceEntryProps) {
  const {height} = useWindowDimensions();
  const {isLargeText, isShort} = useLayoutSize();
  const hasShortLabels = isLargeText && isShort;
  const isTall = height >= TALL_SCREEN_HEIGHT && !isLargeText;
  const {haptics} = useDeviceServices();
  const openSoldSearch = useSoldSearch();
  const label = card.format === 'auction' ? 'Starting bid' : 'Price';
  const amount = text ? `$${text}` : formatMoney(card.priceCents ?? 0);
  const searchProps = {
    label: 'Find sold listings',
    icon: 'open-in-new',
    onPress: () => openSoldSearch(card),
  } as const;
  useAnnouncement(error ?? (text ? amount : undefined));

  return (
    <>
      {/* Only the heading scrolls, so the amount and the keypad stay visible. */}
      <ScrollView
        style={styles.headingArea}
        contentContainerStyle={styles.headingRow}>
        <View style={styles.heading}>
          <CardHeading card={card} thumbnailWidth={isTall ? 112 : 64}>
            {!hasShortLabels && <Button variant="text" {...searchProps} />}
          </CardHeading>
        </View>
        {hasShortLabels && <IconButton color="primary" {...searchProps} />}
      </ScrollView>
      <View style={[styles.amountArea, isTall && styles.tallAmountArea]}>
        <View accessible style={styles.amount}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            align={isTall ? 'center' : 'left'}>
            {error ?? label}
          </Text>
          <Text
            variant="display"
            color={text || card.priceCents ? 'text' : 'textSecondary'}
            align={isTall ? 'center' : 'left'}
            style={isTall && styles.largeAmount}>
            {amount}
          </Text>
        </View>
        {previousPriceCents !== undefined && (
          <Chip
            icon="repeat"
            label={
              hasShortLabels
                ? formatMoney(previousPriceCents)
                : `${formatMoney(previousPriceCents)} again`
            }
            accessibilityLabel={`${formatMoney(previousPriceCents)} again`}
            onPress={() => onUsePrice(previousPriceCents)}
          />
        )}
      </View>
      <Keypad
        onPressKey={key => {
          haptics.trigger('selection');
          onChangeText(applyKey(text, key));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headingArea: {flexGrow: 0, marginRight: -10},
  headingRow: {flexDirection: 'row', alignItems: 'flex-start'},
  heading: {flex: 1},
  amountArea: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tallAmountArea: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    justifyContent: 'center',
  },
  amount: {flexShrink: 1},
  largeAmount: {fontSize: 44, lineHeight: 54},
});
