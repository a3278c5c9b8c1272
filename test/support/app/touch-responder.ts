import { screen } from '@testing-library/react-native';

interface Touch {
  identifier: number;
  pageX: number;
  pageY: number;
}

/** Returns the host views from the root down to `element`. */
function listHostPath(element) {
  if (element === null) return [];
  const ancestors = listHostPath(element.parent);
  return typeof element.type === 'string' ? [...ancestors, element] : ancestors;
}

export function isMounted(element): boolean {
  return listHostPath(element)[0] === screen.root;
}

/**
 * Dispatches the touches of one gesture on `target` in the order of React Native's responder
 * system. `fireEvent` cannot do this: it calls `onStartShouldSetResponder` before every event.
 */
export function createTouchDispatcher(target) {
  const activeTouches = new Map<number, Touch>();
  let responder = null;

  function createEvent(changedTouches: Touch[]) {
    return {
      nativeEvent: { ...changedTouches[0], changedTouches, touches: [...activeTouches.values()] },
      // Pressable requires these two members.
      currentTarget: { measure: jest.fn() },
      persist: jest.fn(),
    };
  }

  function negotiateResponder(handlerName: string, event): void {
    // Only an ancestor can take the gesture from the current responder.
    const candidates = listHostPath(responder ? responder.parent : target);
    const claimant =
      candidates.find(({ props }) => props[`${handlerName}Capture`]?.(event)) ??
      candidates.findLast(({ props }) => props[handlerName]?.(event));
    if (!claimant) return;

    claimant.props.onResponderGrant?.(event);
    if (responder?.props.onResponderTerminationRequest?.(event) === false) {
      claimant.props.onResponderReject?.(event);
      return;
    }
    responder?.props.onResponderTerminate?.(event);
    responder = claimant;
  }

  /** Raw touch events reach every ancestor of `target`, whichever view is the responder. */
  function bubbleTouchEvent(handlerName: string, event): void {
    for (const { props } of listHostPath(target).reverse()) props[handlerName]?.(event);
  }

  return {
    getTouches: (): Touch[] => [...activeTouches.values()],

    dispatchStart(touch: Touch): void {
      activeTouches.set(touch.identifier, touch);
      const event = createEvent([touch]);
      negotiateResponder('onStartShouldSetResponder', event);
      responder?.props.onResponderStart?.(event);
      bubbleTouchEvent('onTouchStart', event);
    },

    dispatchMove(touches: Touch[]): void {
      for (const touch of touches) activeTouches.set(touch.identifier, touch);
      const event = createEvent(touches);
      negotiateResponder('onMoveShouldSetResponder', event);
      responder?.props.onResponderMove?.(event);
      bubbleTouchEvent('onTouchMove', event);
    },

    dispatchEnd(touches: Touch[]): void {
      for (const touch of touches) activeTouches.delete(touch.identifier);
      const event = createEvent(touches);
      responder?.props.onResponderEnd?.(event);
      // Fabric releases the responder when any finger lifts.
      responder?.props.onResponderRelease?.(event);
      responder = null;
      bubbleTouchEvent('onTouchEnd', event);
    },

    dispatchCancel(): void {
      const touches = [...activeTouches.values()];
      activeTouches.clear();
      const event = createEvent(touches);
      responder?.props.onResponderEnd?.(event);
      responder?.props.onResponderTerminate?.(event);
      bubbleTouchEvent('onTouchCancel', event);
    },
  };
}
