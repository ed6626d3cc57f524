import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {MAX_SELECTION_COUNT} from '../../api/listingQueries';
import {useTabBarStyle} from '../../navigation/useTabBarStyle';

/**
 * `selectedIds` is null outside selection mode, which ends when the screen
 * loses focus. `toggleCard` is stable, so rows stay memoised.
 */
export function useInventorySelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const isSelecting = selectedIds !== null;
  const stopSelecting = useCallback(() => setSelectedIds(null), []);

  /** Also enters selection mode. */
  const toggleCard = useCallback((cardId: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(cardId) && nextIds.size < MAX_SELECTION_COUNT) {
        nextIds.add(cardId);
      }
      return nextIds;
    });
  }, []);

  // The selection's actions replace the tab bar, which keeps them below a snackbar.
  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle(isSelecting);
  useLayoutEffect(() => {
    navigation.setOptions({tabBarStyle});
  }, [navigation, tabBarStyle]);

  useFocusEffect(useCallback(() => stopSelecting, [stopSelecting]));

  // A tab is never removed from its navigator, so `usePreventRemove` does not apply.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          stopSelecting();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting, stopSelecting]),
  );

  return {
    selectedIds,
    toggleCard,
    stopSelecting,
    selectCards: (cardIds: string[]) => setSelectedIds(new Set(cardIds)),
  };
}
