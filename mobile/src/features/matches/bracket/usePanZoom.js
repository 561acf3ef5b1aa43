import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MIN_SCALE = 0.4;
const MAX_SCALE = 1.5;
// The mounted region grows in steps of this size, so a pan re-renders once per step.
const REGION_STEP = 240;
// Keeps the left edge free for the swipe-back gesture.
const EDGE_SWIPE_WIDTH = 20;

function computeRegion(offsetX, offsetY, scale, viewport) {
  'worklet';
  return {
    left: (Math.floor(-offsetX / scale / REGION_STEP) - 1) * REGION_STEP,
    top: (Math.floor(-offsetY / scale / REGION_STEP) - 1) * REGION_STEP,
    right: (Math.ceil((viewport.width - offsetX) / scale / REGION_STEP) + 1) * REGION_STEP,
    bottom: (Math.ceil((viewport.height - offsetY) / scale / REGION_STEP) + 1) * REGION_STEP,
  };
}

/** Returns `[minimum, maximum]` of the offset that keeps the content in the viewport. */
function getOffsetRange(viewportLength, contentLength) {
  'worklet';
  return [Math.min(viewportLength - contentLength, 0), 0];
}

function clampOffset(offset, viewportLength, contentLength) {
  'worklet';
  const [minimum, maximum] = getOffsetRange(viewportLength, contentLength);
  return clamp(offset, minimum, maximum);
}

/**
 * Pans and zooms content of `contentWidth` by `contentHeight` inside `viewport`.
 * `region` is the part of the content, in its own coordinates, that is on or near the screen.
 */
export function usePanZoom(viewport, contentWidth, contentHeight) {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const [region, setRegion] = useState(() => computeRegion(0, 0, 1, viewport));

  function moveTo(x, y) {
    'worklet';
    offsetX.set(clampOffset(x, viewport.width, contentWidth * scale.get()));
    offsetY.set(clampOffset(y, viewport.height, contentHeight * scale.get()));
  }

  function zoomBy(factor, focalX, focalY) {
    'worklet';
    const nextScale = clamp(scale.get() * factor, MIN_SCALE, MAX_SCALE);
    const ratio = nextScale / scale.get();
    const x = focalX - (focalX - offsetX.get()) * ratio;
    const y = focalY - (focalY - offsetY.get()) * ratio;
    scale.set(nextScale);
    offsetX.set(clampOffset(x, viewport.width, contentWidth * nextScale));
    offsetY.set(clampOffset(y, viewport.height, contentHeight * nextScale));
  }

  function centerOn({ x, y, width, height }) {
    const targetX = viewport.width / 2 - (x + width / 2);
    const targetY = viewport.height / 2 - (y + height / 2);
    scale.set(withTiming(1));
    offsetX.set(withTiming(clampOffset(targetX, viewport.width, contentWidth)));
    offsetY.set(withTiming(clampOffset(targetY, viewport.height, contentHeight)));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ left: -EDGE_SWIPE_WIDTH })
    .onChange(({ changeX, changeY }) => moveTo(offsetX.get() + changeX, offsetY.get() + changeY))
    .onEnd(({ velocityX, velocityY }) => {
      const rangeX = getOffsetRange(viewport.width, contentWidth * scale.get());
      const rangeY = getOffsetRange(viewport.height, contentHeight * scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    zoomBy(scaleChange, focalX, focalY),
  );

  useAnimatedReaction(
    () => computeRegion(offsetX.get(), offsetY.get(), scale.get(), viewport),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous ?? region)) {
        scheduleOnRN(setRegion, current);
      }
    },
  );

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle,
    region,
    centerOn,
    zoomAtCenter: (factor) => zoomBy(factor, viewport.width / 2, viewport.height / 2),
  };
}
