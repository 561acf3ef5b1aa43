import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Keeps the option whose value is `selectedValue` visible in a full-width horizontal scroll view.
 * Pass `scrollViewRef` to the scroll view, and call `recordLayout` from each option's `onLayout`.
 */
export function useScrollToSelected(selectedValue) {
  const scrollViewRef = useRef(null);
  const layoutsByValue = useRef(new Map());
  const windowWidth = useWindowDimensions().width;

  const scrollToSelected = useCallback(
    (animated) => {
      const layout = layoutsByValue.current.get(selectedValue);
      if (layout) {
        const isInitiallyVisible = layout.x + layout.width <= windowWidth;
        const x = isInitiallyVisible ? 0 : layout.x + (layout.width - windowWidth) / 2;
        scrollViewRef.current?.scrollTo({ x, animated });
      }
    },
    [selectedValue, windowWidth],
  );

  useEffect(() => scrollToSelected(true), [scrollToSelected]);

  function recordLayout(value, { nativeEvent }) {
    layoutsByValue.current.set(value, nativeEvent.layout);
    if (value === selectedValue) {
      scrollToSelected(false);
    }
  }

  return { scrollViewRef, recordLayout };
}
