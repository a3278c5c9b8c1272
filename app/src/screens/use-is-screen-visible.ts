import { useIsFocused } from '@react-navigation/native';

import { useSelector } from '../state/store-context';

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useSelector((state) => state.lifecycleState === 'active');
  return isFocused && isAppActive;
}
