import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {colors} from '../theme';

/** Returns a list's `refreshControl`. It spins for a pull, not for a background refetch. */
export function useRefreshControl(refetch, progressViewOffset) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={progressViewOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
