import { View } from 'react-native';

import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { ContentInsetContext, useSafeBottomInset } from './ContentInsetContext';

function PriceSummary({
  badge,
  caption,
  captionColor = 'textSecondary',
  price,
  unit,
  isExpandable,
}) {
  const styles = useStyles();

  return (
    <Stack gap={null} flex>
      {badge ? <Row>{badge}</Row> : null}
      {caption && !badge ? (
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
            <Text variant="meta" color="textSecondary" numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
          ) : null}
          {isExpandable && (
            <Icon name="chevron-up" size={18} color="textSecondary" style={styles.chevron} />
          )}
        </Row>
      ) : null}
    </Stack>
  );
}

/** `badge` replaces the caption. `summaryAction` makes the caption and price pressable. */
export function PriceBar({ action, summaryAction, ...summaryProps }) {
  const styles = useStyles();

  return (
    <Row style={styles.bar}>
      {summaryAction ? (
        <Touchable
          label={summaryAction.label}
          onPress={summaryAction.onPress}
          style={styles.summaryButton}
        >
          <PriceSummary {...summaryProps} isExpandable />
        </Touchable>
      ) : (
        <PriceSummary {...summaryProps} />
      )}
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
  summaryButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  unit: { flexShrink: 1 },
  chevron: { alignSelf: 'center' },
  action: { maxWidth: '62%' },
}));
