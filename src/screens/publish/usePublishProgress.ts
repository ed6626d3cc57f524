import {useIsFocused} from '@react-navigation/native';

import {api} from '../../api/tags';
import {useIsOnline} from '../../hooks/useIsOnline';

// Live updates normally arrive sooner. Polling covers a lost socket.
const POLLING_INTERVAL_MS = 3000;

/** The latest publish or bulk change, which the server keeps between launches. */
export function usePublishProgress() {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const {data} = api.endpoints.getPublishProgress.useQueryState();
  const shouldPoll = isFocused && isOnline && Boolean(data?.pendingCount);
  return api.useGetPublishProgressQuery(undefined, {
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
  });
}
