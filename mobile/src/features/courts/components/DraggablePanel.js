import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Touchable } from '../../../components';
import { makeStyles } from '../../../theme';

// A release is projected this far ahead at its velocity, so that a flick reaches the next position.
const FLICK_PROJECTION_SECONDS = 0.15;

function findNearestPosition(offsets, offset) {
  const getDistance = (position) => Math.abs(offsets[position] - offset);
  return Object.keys(offsets).sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** `offsets` maps each position (expanded, half, collapsed) to the distance from the parent's top. */
export function DraggablePanel({ offsets, position, onPositionChange, header, children }) {
  const styles = useStyles();
  const restingOffset = offsets[position];
  const top = useSharedValue(restingOffset);
  const topStyle = useAnimatedStyle(() => ({ top: top.get() }));
  const hasDraggedRef = useRef(false);
  const isExpanded = position === 'expanded';

  useEffect(() => {
    top.set(withTiming(restingOffset));
  }, [top, restingOffset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-6, 6])
    .onBegin(() => {
      hasDraggedRef.current = false;
    })
    .onUpdate(({ translationY }) => {
      hasDraggedRef.current = true;
      top.set(
        Math.min(Math.max(restingOffset + translationY, offsets.expanded), offsets.collapsed),
      );
    })
    .onEnd(({ translationY, velocityY }) => {
      const nextPosition = findNearestPosition(
        offsets,
        restingOffset + translationY + velocityY * FLICK_PROJECTION_SECONDS,
      );
      top.set(withTiming(offsets[nextPosition]));
      onPositionChange(nextPosition);
    });

  function togglePosition() {
    // The header moves with the pointer, so the release of a drag can also count as a press.
    if (!hasDraggedRef.current) {
      onPositionChange(isExpanded ? 'half' : 'expanded');
    }
  }

  return (
    <Animated.View style={[styles.panel, topStyle]}>
      <GestureHandlerRootView style={styles.header}>
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            {header}
            <Touchable
              label={isExpanded ? 'Show the map' : 'Expand the list'}
              onPress={togglePosition}
              style={styles.toggle}
            />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  panel: {
    ...shadows.floating,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  header: { flexGrow: 0 },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  toggle: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
