import {useSnackbar} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {pluralize} from '../../utils/text';
import {useQueueWrite} from './useQueueWrite';

/** Deletes draft cards and offers Undo. Resolves with false on failure. */
export function useDeleteDrafts() {
  const {deleteCards} = useCardActions();
  const queueWrite = useQueueWrite();
  const showSnackbar = useSnackbar();
  return (cardIds: string[]) =>
    queueWrite(async () => {
      const {undo} = await deleteCards(cardIds);
      const undoDelete = async () => {
        if (!(await undo())) {
          showSnackbar({message: 'It’s too late to undo that.'});
        }
      };
      showSnackbar({
        message: `${pluralize(cardIds.length, 'card')} deleted`,
        action: {label: 'Undo', onPress: () => queueWrite(undoDelete)},
      });
    });
}
