import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';
import { usePendingPress } from '../controls/usePendingPress';

/** Returns a `refreshControl` element that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh, topOffset = 0) {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onRefresh);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      progressViewOffset={topOffset}
      tintColor={colors.accentText}
      colors={[colors.onAccent]}
      progressBackgroundColor={colors.accent}
    />
  );
}
