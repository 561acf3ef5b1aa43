import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button, IconButton, Row, useContentBottomInset } from '../../../components';
import { makeStyles } from '../../../theme';
import { findSideOf } from '../matchState';
import { BracketConnector } from './BracketConnector';
import { intersectsRegion } from './bracketLayout';
import { BracketNode } from './BracketNode';
import { usePanZoom } from './usePanZoom';

const ZOOM_FACTOR = 1.4;

/** Each new `focusRequest` object centres the match that its `matchId` names. */
export function BracketCanvas({
  layout,
  timeZone,
  viewerRegistrationId,
  focusRequest,
  onPressMatch,
  onPressViewerMatch,
}) {
  const styles = useStyles();
  const bottom = useContentBottomInset();
  const { width, height } = useWindowDimensions();
  const [measuredViewport, setMeasuredViewport] = useState(null);
  const viewport = measuredViewport ?? { width, height };
  const { gesture, contentStyle, region, centerOn, zoomAtCenter } = usePanZoom(
    viewport,
    layout.width,
    layout.height,
  );

  const focusMatch = useEffectEvent((matchId) => {
    const node = layout.nodes.find(({ match }) => match.id === matchId);
    if (node) {
      centerOn(node);
    }
  });

  useEffect(() => {
    focusMatch(focusRequest?.matchId);
  }, [focusRequest, measuredViewport]);

  function handleLayout({ nativeEvent }) {
    setMeasuredViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  const connectors = layout.connectors.filter((connector) => intersectsRegion(connector, region));
  const nodes = layout.nodes.filter((node) => intersectsRegion(node, region));

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View
            style={[styles.content, { width: layout.width, height: layout.height }, contentStyle]}
          >
            {connectors.map(({ id, registrationId, ...geometry }) => (
              <BracketConnector
                key={id}
                {...geometry}
                isViewerPath={registrationId === viewerRegistrationId}
              />
            ))}
            {nodes.map(({ match, x, y }) => (
              <BracketNode
                key={match.id}
                match={match}
                x={x}
                y={y}
                timeZone={timeZone}
                isViewerMatch={findSideOf(match, viewerRegistrationId) !== null}
                onPress={onPressMatch}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={[styles.controls, { bottom }]}>
        <Row gap={null} style={styles.zoomButtons}>
          <IconButton icon="minus" label="Zoom out" onPress={() => zoomAtCenter(1 / ZOOM_FACTOR)} />
          <IconButton icon="plus" label="Zoom in" onPress={() => zoomAtCenter(ZOOM_FACTOR)} />
        </Row>
        {onPressViewerMatch && (
          <Button rounded icon="crosshairs-gps" label="My match" onPress={onPressViewerMatch} />
        )}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
  controls: { position: 'absolute', right: spacing.gutter },
  zoomButtons: {
    ...shadows.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
