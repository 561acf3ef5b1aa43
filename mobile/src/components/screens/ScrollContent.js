import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '../../theme';
import { useContentBottomInset } from './ContentInsetContext';
import { useRefreshControl } from './useRefreshControl';

export function ScrollContent({
  onRefresh,
  refreshOffset,
  padded = true,
  gap = 'lg',
  footerHeight = 0,
  ...props
}) {
  const { spacing } = useTheme();
  const refreshControl = useRefreshControl(onRefresh, refreshOffset);
  const paddingBottom = useContentBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={[
        { flexGrow: 1, gap: spacing[gap], paddingBottom },
        padded && { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
      ]}
      {...props}
    />
  );
}
