import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_DP = 360;

/** Returns whether a line holds little text, because of a small phone or large system text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_DP;
}
