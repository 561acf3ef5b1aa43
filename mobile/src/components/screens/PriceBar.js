import { View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { ContentInsetContext, useSafeBottomInset } from './ContentInsetContext';

export function PriceBar({ caption, captionColor = 'textSecondary', price, unit, action }) {
  const styles = useStyles();

  return (
    <Row style={styles.bar}>
      <Stack gap={null} flex>
        {caption ? (
          <Text variant="caption" color={captionColor} numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        {price ? (
          <Row gap="xs" align="baseline">
            <Text variant="numeral" numberOfLines={1} adjustsFontSizeToFit>
              {price}
            </Text>
            {unit ? (
              <Text variant="meta" color="textSecondary" numberOfLines={1} flex>
                {unit}
              </Text>
            ) : null}
          </Row>
        ) : null}
      </Stack>
      {action ? <Button rounded style={styles.action} {...action} /> : null}
    </Row>
  );
}

/** Floats `priceBar` over `children` and tells them how much of their bottom edge is covered. */
export function PriceBarLayout({ priceBar, hasFooter = false, children }) {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const safeInset = useSafeBottomInset();
  const bottomInset = hasFooter ? 0 : safeInset;
  const barOffset = Math.max(bottomInset, spacing.md);

  return (
    <View style={styles.layout}>
      <ContentInsetContext value={priceBar ? barOffset + sizes.priceBar : bottomInset}>
        {children}
      </ContentInsetContext>
      {priceBar ? <View style={[styles.slot, { bottom: barOffset }]}>{priceBar}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  layout: { flex: 1 },
  slot: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  bar: {
    ...shadows.floating,
    minHeight: sizes.priceBar,
    paddingLeft: spacing.xxl,
    paddingRight: 9,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { maxWidth: '62%' },
}));
