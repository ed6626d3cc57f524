import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {ConsentResult} from '../../navigation/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {useAppSelector} from '../../store/hooks';
import {takeReturnRoutes} from './returnRoutes';

const RETURN_LINK_PATTERN = /^flipstack:\/\/marketplace-return\/?\?([^#]*)/;

function parseReturnLink(url: string | null): ConsentResult | undefined {
  const match = RETURN_LINK_PATTERN.exec(url ?? '');
  if (!match) {
    return undefined;
  }
  const query = new URLSearchParams(match[1]);
  return {
    state: query.get('state') ?? '',
    code: query.get('code') ?? undefined,
    error: query.get('error') ?? undefined,
  };
}

/** Passes the link that ends eBay's consent page to ConnectAccount. */
export function useConsentReturnLink(): void {
  const navigation = useNavigation();
  const {links, storage} = useDeviceServices();
  const userId = useAppSelector(state => state.session.userId);

  useEffect(() => {
    async function handleLink(url: string | null, isLaunchLink: boolean) {
      const result = parseReturnLink(url);
      if (!result || userId === null) {
        return;
      }
      const routes = await takeReturnRoutes(storage, userId);
      if (isLaunchLink) {
        // The OS keeps reporting a launch link after it has been handled.
        if (!routes) {
          return;
        }
        navigation.dispatch(CommonActions.reset({routes}));
      }
      navigation.navigate('ConnectAccount', result, {pop: true});
    }

    links.getInitialUrl().then(url => handleLink(url, true));
    return links.subscribe(url => handleLink(url, false));
  }, [links, navigation, storage, userId]);
}
