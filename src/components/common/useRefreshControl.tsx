import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../constants/theme';

/** Returns a `refreshControl` that spins from the user's pull until `refetch` resolves. */
export function useRefreshControl(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.controlBackground}
    />
  );
}
