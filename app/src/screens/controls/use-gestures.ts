import { useMemo, useState } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import { createGestureRecognizer } from '../../domain/gesture-recognizer';
import type { KeyCommand, RemoteKey } from '../../domain/keys';
import { useAppStore } from '../../state/store-context';
import { createResponderHandlers } from './responder-handlers';
import { createTouchAnimator, type TouchMotion, useTouchMotion } from './touch-motion';
import { useTouchInterruption } from './use-touch-interruption';

interface Gestures {
  responderHandlers: GestureResponderHandlers;
  motion: TouchMotion;
  lastKey: RemoteKey | null;
  isOverlayOpen: boolean;
}

/** `onCommand` must be stable: a new function cancels the touch in progress. */
export function useGestures(onCommand: (command: KeyCommand) => void): Gestures {
  const { store, actions } = useAppStore();
  const motion = useTouchMotion();
  const [lastKey, setLastKey] = useState<RemoteKey | null>(null);
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);

  const { responderHandlers, cancelTouch } = useMemo(() => {
    const animator = createTouchAnimator(motion);
    const recognizer = createGestureRecognizer({
      getRepeatMs: () => store.getState().appState.repeatMs,
      onCommand: (command) => {
        onCommand(command);
        animator.animateKey(command.key);
        setLastKey(command.key);
      },
      onOverlayOpen: (origin) => {
        actions.playHaptic('overlay');
        animator.resetOrigin(origin);
        setIsOverlayOpen(true);
      },
      onOverlayClose: () => setIsOverlayOpen(false),
    });

    // The recognizer comes first, so that a request starts before any drawing.
    const listeners = [recognizer, animator];
    return {
      responderHandlers: createResponderHandlers(listeners),
      cancelTouch: () => listeners.forEach((listener) => listener.cancelTouch()),
    };
  }, [actions, motion, onCommand, store]);

  useTouchInterruption(cancelTouch);
  return { responderHandlers, motion, lastKey, isOverlayOpen };
}
