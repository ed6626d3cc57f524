import {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import type {ConnectionState} from '../../api/generated';
import {api} from '../../api/tags';
import {useSnackbar} from '../../components';

/** The requests that move a connected account through its setup states. */
export function useSetupActions(state: ConnectionState | undefined) {
  const showSnackbar = useSnackbar();
  const [updateMe] = api.useUpdateMeMutation();
  const [retrySetup] = api.useRetryMarketplaceSetupMutation();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: () => Promise<unknown>) {
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsRunning(false);
  }

  return {
    isRunning,
    errorMessage,
    checkAgain: () =>
      runAction(async () => {
        const connection = await retrySetup().unwrap();
        if (connection.state === state) {
          showSnackbar({message: 'Checked with eBay. No change yet.'});
        }
      }),
    savePostalCode: (postalCode: string) =>
      runAction(async () => {
        await updateMe({userUpdate: {postalCode}}).unwrap();
        await retrySetup().unwrap();
      }),
    chooseGround: () =>
      runAction(() =>
        updateMe({userUpdate: {envelopeThresholdCents: 0}}).unwrap(),
      ),
  };
}
