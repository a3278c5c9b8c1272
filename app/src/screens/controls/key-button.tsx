import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/icon';
import { centered, type ColorName, controlStates } from '../../components/theme';
import { REPEAT_DELAY_MS, startKeyRepeat } from '../../domain/key-repeat';
import { isRepeatableKey, type KeyCommand, type RemoteKey } from '../../domain/keys';
import { SWIPE_THRESHOLD_DP } from '../../domain/swipe-geometry';
import { selectHasLocalNetwork } from '../../state/connection/selectors';
import { useSelector } from '../../state/store-context';
import { KEY_APPEARANCE } from './key-appearance';
import { useTouchInterruption } from './use-touch-interruption';

interface KeyButtonProps {
  remoteKey: RemoteKey;
  onCommand: (command: KeyCommand) => void;
  style: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  iconColor?: ColorName;
  iconSize?: number;
  /** Replaces the key's icon. */
  children?: ReactNode;
}

/**
 * Sends its key on release, so that a swipe that starts on it sends only its direction. A
 * direction or volume key repeats while held.
 */
export function KeyButton({
  remoteKey: key,
  onCommand,
  style,
  pressedStyle = controlStates.highlighted,
  iconColor,
  iconSize = 22,
  children,
}: KeyButtonProps): ReactElement {
  const isEnabled = useSelector(selectHasLocalNetwork);
  const repeatMs = useSelector((state) => state.appState.repeatMs);
  const stopRepeatRef = useRef<() => void>(null);
  const stopRepeat = useCallback(() => stopRepeatRef.current?.(), []);
  useTouchInterruption(stopRepeat);

  function handleLongPress(): void {
    const timing = { delayMs: repeatMs, repeatMs };
    stopRepeatRef.current = startKeyRepeat(timing, () => onCommand({ key, isRepeat: true }));
    onCommand({ key, isRepeat: false });
  }

  const { label, icon } = KEY_APPEARANCE[key];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!isEnabled}
      pressRetentionOffset={SWIPE_THRESHOLD_DP}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onCommand({ key, isRepeat: false })}
      onLongPress={isRepeatableKey(key) ? handleLongPress : undefined}
      onPressOut={stopRepeat}
      style={({ pressed }) => [
        centered,
        style,
        pressed && pressedStyle,
        !isEnabled && controlStates.disabled,
      ]}
    >
      {children ?? <Icon glyph={icon} color={iconColor} size={iconSize} />}
    </Pressable>
  );
}
