import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '@/constants/colors';
import { PullDown } from './pull-down';
import { showToast } from './toast';

/** A scroll view's pull to refresh, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } catch {
      showToast('Could not refresh. Try again.', 'warning');
    }
    setRefreshing(false);
  };

  return (
    <PullDown
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
