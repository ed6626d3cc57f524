import {useWindowDimensions} from 'react-native';

const COMPACT_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** Tells a layout when side-by-side content has to shrink or stack. */
export function useLayoutSize() {
  const {width, fontScale} = useWindowDimensions();
  const isLargeText = fontScale > LARGE_FONT_SCALE;
  return {isCompact: width < COMPACT_WIDTH || isLargeText, isLargeText};
}
