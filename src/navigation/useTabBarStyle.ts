import {useMemo} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 56;

/** The `tabBarStyle` option. A screen that sets the option replaces all of it. */
export function useTabBarStyle(isHidden = false): ViewStyle {
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return useMemo(
    () => ({height, display: isHidden ? 'none' : 'flex'}),
    [height, isHidden],
  );
}
