import React from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_SIDES, type CardSide} from '../../api/types';
import {overlayColors, radii, spacing} from '../../theme';
import {OverlayText} from './OverlayText';

export const SIDE_LABELS: Record<CardSide, string> = {
  front: 'Front',
  back: 'Back',
};

export function SideIndicator({side}: {side: CardSide}) {
  return (
    <View
      accessible
      role="status"
      aria-label={`Next photo: ${side}`}
      style={styles.track}>
      {CARD_SIDES.map(option => (
        <View
          key={option}
          style={[styles.segment, option === side && styles.selected]}>
          <OverlayText
            variant="bodyStrong"
            color={option === side ? 'onSelected' : 'textSecondary'}>
            {SIDE_LABELS[option]}
          </OverlayText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignSelf: 'center',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.control,
  },
  segment: {
    minWidth: 88,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: overlayColors.selected},
});
