import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_ICONS_DP = 280;

/** Returns whether system text is so large for the window that it needs the width of its icons. */
export function useIsLargeTextLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_WITH_ICONS_DP;
}
