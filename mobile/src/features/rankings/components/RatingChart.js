import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';

import { useTheme } from '../../../theme';
import { formatRating } from '../ratingText';

const PLOT_HEIGHT = 84;
const DOT_RADIUS = 4;
const PLOT_INSET = DOT_RADIUS + 2;
// LineChart plots in the top three quarters of its height and reserves the rest for axis labels.
const CHART_HEIGHT = PLOT_HEIGHT / 0.75;

/** Plots `ratings`, oldest first, with a dot on the latest. */
export function RatingChart({ ratings }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = ratings.length - 1;
  // LineChart divides its width by the point count, which leaves one interval empty on the right.
  const chartWidth = ((width - 2 * PLOT_INSET) * ratings.length) / lastIndex + PLOT_INSET;

  return (
    <View
      accessible
      role="img"
      aria-label={`Rating chart, from ${formatRating(ratings[0])} to ${formatRating(ratings[lastIndex])}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <LineChart
          data={{ labels: [], datasets: [{ data: ratings, strokeWidth: 2.5 }] }}
          width={chartWidth}
          height={CHART_HEIGHT}
          transparent
          withInnerLines={false}
          withOuterLines={false}
          withHorizontalLabels={false}
          withVerticalLabels={false}
          getDotProps={(_, index) => ({ r: index === lastIndex ? DOT_RADIUS : 0 })}
          chartConfig={{
            color: () => colors.accentText,
            fillShadowGradientFrom: colors.accent,
            fillShadowGradientFromOpacity: 0.35,
            fillShadowGradientTo: colors.accent,
            fillShadowGradientToOpacity: 0,
            fillShadowGradientToOffset: 0.8,
          }}
          style={{ paddingTop: PLOT_INSET, paddingRight: PLOT_INSET }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PLOT_HEIGHT + 3 * PLOT_INSET, overflow: 'hidden', pointerEvents: 'none' },
});
