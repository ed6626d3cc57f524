import React from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';

import {overlayColors} from '../../theme';
import {toPositionStyle} from './previewLayout';

const CORNER_OFFSET = 10;
const CORNER_SIZE = 38;
const CORNER_WIDTH = 4;

export function CardGuide({frame}: {frame: LayoutRectangle}) {
  return (
    <View aria-hidden style={[styles.guide, toPositionStyle(frame)]}>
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
  guide: {pointerEvents: 'none'},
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
