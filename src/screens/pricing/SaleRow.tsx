import React from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, IconButton, StatusChip, Text, Touchable} from '../../components';
import {spacing, useLayoutSize, type Tone} from '../../theme';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

type SaleRowProps = {
  title: string;
  details: string;
  priceCents?: number;
  chip?: {label: string; tone?: Tone};
  isLeftOut?: boolean;
  /** Makes the row a checkbox that is checked unless `isLeftOut`. */
  onToggle?: () => void;
  onRemove?: () => void;
  disabled?: boolean;
};

export function SaleRow({
  title,
  details,
  priceCents,
  chip,
  isLeftOut = false,
  onToggle,
  onRemove,
  disabled,
}: SaleRowProps) {
  const {isLargeText} = useLayoutSize();
  const color = isLeftOut ? 'textSecondary' : 'text';
  const priceText = priceCents === undefined ? '' : formatMoney(priceCents);
  const label = joinParts([title, priceText, details, chip?.label], ', ');
  const price = priceText !== '' && (
    <Text variant="heading" color={color} style={isLeftOut && styles.struck}>
      {priceText}
    </Text>
  );
  const content = (
    <View style={styles.labels}>
      <View style={!isLargeText && styles.headline}>
        <Text color={color} style={styles.title}>
          {title}
        </Text>
        {price}
      </View>
      <Text variant="footnote" color="textSecondary">
        {details}
      </Text>
      {chip && <StatusChip {...chip} style={styles.chip} />}
    </View>
  );

  return (
    <View style={styles.row}>
      {onToggle ? (
        <Touchable
          role="checkbox"
          aria-checked={!isLeftOut}
          aria-label={label}
          disabled={disabled}
          onPress={onToggle}
          style={styles.content}>
          <Icon
            name={isLeftOut ? 'circle-outline' : 'check-circle'}
            size={22}
            color={isLeftOut || disabled ? 'outline' : 'primary'}
          />
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${title}`}
          color="textSecondary"
          disabled={disabled}
          onPress={onRemove}
          style={[styles.remove, price && styles.besidePrice]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: {flex: 1, gap: 2},
  headline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  title: {flexShrink: 1, fontSize: 14, lineHeight: 19},
  chip: {marginTop: 2},
  struck: {textDecorationLine: 'line-through'},
  besidePrice: {alignSelf: 'flex-start'},
  remove: {marginRight: -spacing.md},
});
