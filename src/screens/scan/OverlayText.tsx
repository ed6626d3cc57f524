import React from 'react';

import {Text, type TextProps} from '../../components';
import {overlayColors} from '../../theme';

// The viewfinder cannot scroll, so its text grows less than elsewhere.
const MAX_FONT_SCALE = 1.3;

type OverlayTextProps = Omit<TextProps, 'color'> & {
  color?: keyof typeof overlayColors;
};

export function OverlayText({
  color = 'text',
  style,
  ...textProps
}: OverlayTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[{color: overlayColors[color]}, style]}
    />
  );
}
