import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../config/colors';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Returns a pull-to-refresh control whose spinner ignores background refetches. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { connection } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    connection.probeServer();
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
      />
    )
  );
}
