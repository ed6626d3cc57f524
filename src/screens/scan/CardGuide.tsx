import React from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';

import {CARD_ASPECT_RATIO, overlayColors, spacing} from '../../theme';

const CORNER_OFFSET = 10;
const CORNER_SIZE = 38;
const CORNER_WIDTH = 4;
const MIN_SIDE_MARGIN = 56;

/** The largest card-shaped rectangle that fits `area` with room for the corners. */
export function getGuideFrame(area: LayoutRectangle): LayoutRectangle {
  const height = Math.min(
    area.height - 2 * (CORNER_OFFSET + spacing.sm),
    (area.width - 2 * MIN_SIDE_MARGIN) / CARD_ASPECT_RATIO,
  );
  const width = height * CARD_ASPECT_RATIO;
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

export function CardGuide({frame}: {frame: LayoutRectangle}) {
  const {x: left, y: top, width, height} = frame;
  return (
    <View aria-hidden style={[styles.guide, {left, top, width, height}]}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right, styles.turn90]} />
      <View
        style={[styles.corner, styles.bottom, styles.right, styles.turn180]}
      />
      <View
        style={[styles.corner, styles.bottom, styles.left, styles.turn270]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {position: 'absolute', pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: 16,
    borderColor: overlayColors.selected,
  },
  top: {top: -CORNER_OFFSET},
  bottom: {bottom: -CORNER_OFFSET},
  left: {left: -CORNER_OFFSET},
  right: {right: -CORNER_OFFSET},
  turn90: {transform: [{rotate: '90deg'}]},
  turn180: {transform: [{rotate: '180deg'}]},
  turn270: {transform: [{rotate: '270deg'}]},
});
