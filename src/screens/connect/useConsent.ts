import {useEffect, useState} from 'react';

import {getErrorMessage, isApiError} from '../../api/errors';
import {api} from '../../api/tags';
import type {RootScreenProps} from '../../navigation/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {useAppSelector} from '../../store/hooks';
import {saveReturnRoutes} from './returnRoutes';

export type ConsentProgress =
  | {step: 'idle' | 'opening' | 'inBrowser' | 'exchanging' | 'declined'}
  | {step: 'failed'; message: string};

const BROWSER_ERROR = 'Couldn’t open your browser. Try again.';
const CONSENT_ERROR = 'eBay couldn’t finish signing you in. Try again.';

/** Opens eBay's consent page, and redeems the result in the route's params. */
export function useConsent({
  navigation,
  route,
}: RootScreenProps<'ConnectAccount'>) {
  const {links, storage} = useDeviceServices();
  const userId = useAppSelector(({session}) => session.userId);
  const [startAuthorization] = api.useStartMarketplaceAuthorizationMutation();
  const [completeAuthorization] =
    api.useCompleteMarketplaceAuthorizationMutation();
  const [progress, setProgress] = useState<ConsentProgress>({step: 'idle'});
  const {state, code, error} = route.params ?? {};

  useEffect(() => {
    if (state === undefined) {
      return;
    }
    // The code is single-use, so it must not stay in the navigation state.
    navigation.setParams({state: undefined, code: undefined, error: undefined});
    if (code) {
      setProgress({step: 'exchanging'});
      completeAuthorization({authorizationResult: {code, state}})
        .unwrap()
        .then(
          () => setProgress({step: 'idle'}),
          failure =>
            setProgress({step: 'failed', message: getErrorMessage(failure)}),
        );
    } else if (error === 'access_denied') {
      setProgress({step: 'declined'});
    } else {
      setProgress({step: 'failed', message: CONSENT_ERROR});
    }
  }, [state, code, error, navigation, completeAuthorization]);

  async function openConsentPage() {
    if (userId === null) {
      return;
    }
    setProgress({step: 'opening'});
    try {
      const {authorizationUrl} = await startAuthorization().unwrap();
      await saveReturnRoutes(storage, userId, navigation.getState().routes);
      await links.openUrl(authorizationUrl);
      setProgress({step: 'inBrowser'});
    } catch (failure) {
      const message = isApiError(failure) ? failure.message : BROWSER_ERROR;
      setProgress({step: 'failed', message});
    }
  }

  return {progress, openConsentPage};
}
