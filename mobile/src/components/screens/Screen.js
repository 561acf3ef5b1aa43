import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useTheme } from '../../theme';
import { Stack } from '../layout/Stack';
import { useContentBottomInset, useSafeBottomInset } from './ContentInsetContext';
import { OfflineBanner } from './OfflineBanner';
import { PriceBarLayout } from './PriceBar';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

function FixedContent({ padded, gap, children }) {
  const styles = useStyles();
  const paddingBottom = useContentBottomInset();

  return (
    <Stack flex gap={padded ? gap : null} style={padded && [styles.padded, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

export function Screen({
  hideHeader = false,
  scroll = true,
  padded = true,
  gap = 'lg',
  onRefresh,
  belowHeader,
  footer,
  priceBar,
  offlineMessage,
  children,
  ...headerProps
}) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useSafeBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  // Scrolling content moves the focused field above the keyboard itself; fixed content is resized.
  return (
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={{ paddingTop: insets.top }}>
        {!hideHeader && <ScreenHeader {...headerProps} />}
        <OfflineBanner message={offlineMessage} />
        {belowHeader}
      </View>
      <PriceBarLayout priceBar={priceBar} hasFooter={Boolean(footer)}>
        {scroll ? (
          <ScrollContent
            padded={padded}
            gap={gap}
            onRefresh={onRefresh}
            footerHeight={footerHeight}
          >
            {children}
          </ScrollContent>
        ) : (
          <FixedContent padded={padded} gap={gap}>
            {children}
          </FixedContent>
        )}
      </PriceBarLayout>
      {footer ? (
        <KeyboardStickyView
          enabled={scroll}
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
  },
}));
