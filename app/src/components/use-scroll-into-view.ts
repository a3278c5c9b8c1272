import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The `onLayout` of the target, which must be a direct child of the scroll view. */
  handleTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to a target view each time that it grows, so that its new content is seen. */
export function useScrollIntoView(): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const targetHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function handleTargetLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Pixel rounding can add a fraction of a point to a view that has only moved.
    const hasGrown = layout.height - targetHeightRef.current >= 1;
    targetHeightRef.current = layout.height;
    if (hasGrown) scrollViewRef.current?.scrollTo({ y: layout.y, animated: !isMotionReduced });
  }

  return { scrollViewRef, handleTargetLayout };
}
