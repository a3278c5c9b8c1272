import { useCallback, useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { selectIsReviewPromptDue } from '../../state/review/selectors';
import { useActions, useAppStore, useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';
import { useIsScreenVisible } from '../use-is-screen-visible';

const IDLE_DELAY_MS = 2000;

type TouchObservers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Opens the review prompt once it is due and the view with the returned props is idle for 2 s. */
export function useReviewPrompt(): TouchObservers {
  const navigation = useRootNavigation();
  const { store } = useAppStore();
  const { markReviewPromptShown } = useActions();
  const isDue = useSelector(selectIsReviewPromptDue);
  const isVisible = useIsScreenVisible();
  // Refs, because a touch must not render the screen.
  const isTouchedRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartIdleTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    if (!isDue || !isVisible || isTouchedRef.current) return;

    timerRef.current = setTimeout(() => {
      if (markReviewPromptShown().isOk()) navigation.navigate('ReviewPrompt');
    }, IDLE_DELAY_MS);
  }, [isDue, isVisible, markReviewPromptShown, navigation]);

  useEffect(() => {
    restartIdleTimer();
    // A screen reader or a switch device presses buttons without touch events.
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.commandLog !== previousState.commandLog) restartIdleTimer();
    });
    return () => {
      unsubscribe();
      clearTimeout(timerRef.current);
    };
  }, [restartIdleTimer, store]);

  function handleTouchChange({ nativeEvent }: GestureResponderEvent): void {
    isTouchedRef.current = nativeEvent.touches.length > 0;
    restartIdleTimer();
  }

  return {
    onTouchStart: handleTouchChange,
    onTouchEnd: handleTouchChange,
    onTouchCancel: handleTouchChange,
  };
}
