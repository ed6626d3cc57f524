import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../../components';

/** Asks before Back, a swipe or Android's back button discards edits. */
export function useUnsavedEditsGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isGuardDisabled = useRef(false);

  const confirmDiscard = async () =>
    !hasUnsavedEdits ||
    confirm({
      title: 'Discard your changes?',
      message: 'You haven’t saved this listing.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedEdits, async ({data}) => {
    if (isGuardDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    confirmDiscard,
    goBackUnguarded() {
      isGuardDisabled.current = true;
      navigation.goBack();
    },
  };
}
