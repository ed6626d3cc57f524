import {useState} from 'react';

/** Shows the refresh spinner only for a refetch that the user pulled for. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function onRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }
  return {isRefreshing, onRefresh};
}
