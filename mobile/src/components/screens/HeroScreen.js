import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../theme';
import { Stack } from '../layout/Stack';
import { OfflineBanner } from './OfflineBanner';
import { PriceBarLayout } from './PriceBar';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

const COVER_HEIGHT = 210;
const SUMMARY_OVERLAP = 44;
const COLLAPSE_SCROLL_OFFSET = 100;

export function HeroScreen({
  title,
  cover,
  summary,
  actions,
  tabs,
  onRefresh,
  priceBar,
  offlineMessage,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET);
  }

  return (
    <View style={styles.screen}>
      {isFocused && !isCollapsed && <StatusBar barStyle="light-content" />}
      <View
        style={[styles.header, isCollapsed && styles.collapsedHeader, { paddingTop: insets.top }]}
      >
        <ScreenHeader title={isCollapsed ? title : null} actions={actions} backVariant="overlay" />
      </View>
      <PriceBarLayout priceBar={priceBar}>
        <ScrollContent
          padded={false}
          gap="sm"
          onRefresh={onRefresh}
          refreshOffset={insets.top}
          onScroll={handleScroll}
          scrollEventThrottle={32}
        >
          <View>
            <View style={[styles.cover, { height: COVER_HEIGHT + insets.top }]}>{cover}</View>
            <Stack gap="sm" padding="lg" style={styles.summary}>
              {summary}
            </Stack>
          </View>
          <OfflineBanner message={offlineMessage} />
          {tabs}
          <Stack gap="lg" style={styles.content}>
            {children}
          </Stack>
        </ScrollContent>
      </PriceBarLayout>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  cover: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.inset,
  },
  summary: {
    ...shadows.card,
    marginTop: -SUMMARY_OVERLAP,
    marginHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
