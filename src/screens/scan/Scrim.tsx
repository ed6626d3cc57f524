import React, {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {overlayColors} from '../../theme';
import {toPositionStyle, type PreviewLayout} from './previewLayout';

// The opacity at each distance, in points, above and below the guide.
const FADE = [
  {distance: 4, stopOpacity: 0},
  {distance: 26, stopOpacity: 0.6},
];

/** Fades the preview into the background, so white text reads over a white table. */
export function Scrim({layout}: {layout: PreviewLayout}) {
  const gradientId = useId();
  const {preview, guideInPreview} = layout;
  const topStops = [
    ...FADE.map(({distance, stopOpacity}) => ({
      offset: (guideInPreview.y - distance) / preview.height,
      stopOpacity,
    })),
    {offset: 0, stopOpacity: 1},
  ];
  const bottomStops = topStops.map(stop => ({
    ...stop,
    offset: 1 - stop.offset,
  }));
  return (
    <View aria-hidden style={[toPositionStyle(preview), styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {[...topStops.reverse(), ...bottomStops].map((stop, index) => (
              <Stop
                key={index}
                {...stop}
                stopColor={overlayColors.background}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({scrim: {pointerEvents: 'none'}});
