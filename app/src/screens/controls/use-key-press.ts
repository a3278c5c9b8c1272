import { useCallback, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { startKeyRepeat } from '../../domain/key-repeat';
import { isRepeatableKey, type KeyCommand, type RemoteKey } from '../../domain/keys';
import { useSelector } from '../../state/store-context';
import { useTouchInterruption } from './use-touch-interruption';

/** Returns the handlers of a button for `key`. An interrupted touch sends nothing more. */
export function useKeyPress(
  key: RemoteKey,
  onCommand: (command: KeyCommand) => void,
): PressableProps {
  const repeatMs = useSelector((state) => state.appState.repeatMs);
  const stopRepeatRef = useRef<() => void>(null);
  // Follows touch events, because `onPressOut` precedes `onPress` and a screen reader calls only
  // `onPress`.
  const touchPhaseRef = useRef<'idle' | 'active' | 'interrupted'>('idle');

  useTouchInterruption(
    useCallback(() => {
      if (touchPhaseRef.current === 'active') touchPhaseRef.current = 'interrupted';
      stopRepeatRef.current?.();
    }, []),
  );

  function handlePress(): void {
    if (touchPhaseRef.current !== 'interrupted') onCommand({ key, isRepeat: false });
  }

  function handleLongPress(): void {
    if (touchPhaseRef.current === 'interrupted') return;
    const timing = { delayMs: repeatMs, repeatMs };
    stopRepeatRef.current = startKeyRepeat(timing, () => onCommand({ key, isRepeat: true }));
    onCommand({ key, isRepeat: false });
  }

  return {
    onPress: handlePress,
    onLongPress: isRepeatableKey(key) ? handleLongPress : undefined,
    onPressOut: () => stopRepeatRef.current?.(),
    onTouchStart: () => (touchPhaseRef.current = 'active'),
    onTouchEnd: () => (touchPhaseRef.current = 'idle'),
    onTouchCancel: () => (touchPhaseRef.current = 'idle'),
  };
}
