import {getErrorMessage} from '../../api/errors';
import type {UserUpdate} from '../../api/generated';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';

/** Returns a function that saves `userUpdate`, and offers Retry on failure. */
export function useSaveSetting() {
  const showSnackbar = useSnackbar();
  const [updateMe] = api.useUpdateMeMutation();
  return async function saveSetting(userUpdate: UserUpdate): Promise<void> {
    const {error} = await updateMe({userUpdate});
    if (error) {
      showSnackbar({
        message: `Not saved. ${getErrorMessage(error)}`,
        action: {label: 'Retry', onPress: () => saveSetting(userUpdate)},
      });
    }
  };
}
