import {useWindowDimensions} from 'react-native';

const COMPACT_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

/** Tells a layout when its content has to shrink or stack. */
export function useLayoutSize() {
  const {width, height, fontScale} = useWindowDimensions();
  const isLargeText = fontScale > LARGE_FONT_SCALE;
  return {
    isCompact: width < COMPACT_WIDTH || isLargeText,
    isShort: height < SHORT_HEIGHT,
    isLargeText,
  };
}
