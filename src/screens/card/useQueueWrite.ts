import {useCallback} from 'react';
import {useSnackbar} from '../../components';

/** Runs an outbox write. Reports a storage failure and resolves with false. */
export function useQueueWrite() {
  const showSnackbar = useSnackbar();
  return useCallback(
    async (write: () => Promise<unknown>): Promise<boolean> => {
      try {
        await write();
        return true;
      } catch {
        showSnackbar({
          message:
            'That didn’t save. Free up space on this phone and try again.',
        });
        return false;
      }
    },
    [showSnackbar],
  );
}
