import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {overlayColors} from '../../theme';

const OPACITY_STOPS = [
  {offset: 0, stopOpacity: 0.55},
  {offset: 0.16, stopOpacity: 0},
  {offset: 0.68, stopOpacity: 0},
  {offset: 0.76, stopOpacity: 0.6},
  {offset: 1, stopOpacity: 0.75},
];

/** Darkens the preview's top and bottom, so white text reads over a white table. */
export function Scrim() {
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            {OPACITY_STOPS.map(stop => (
              <Stop
                key={stop.offset}
                {...stop}
                stopColor={overlayColors.background}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
