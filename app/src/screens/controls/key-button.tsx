import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/icon';
import { centered, type ColorName, controlStates } from '../../components/theme';
import { REPEAT_DELAY_MS } from '../../domain/key-repeat';
import type { KeyCommand, RemoteKey } from '../../domain/keys';
import { SWIPE_THRESHOLD_DP } from '../../domain/swipe-geometry';
import { selectHasLocalNetwork } from '../../state/connection/selectors';
import { useSelector } from '../../state/store-context';
import { KEY_APPEARANCE } from './key-appearance';
import { useKeyPress } from './use-key-press';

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
  const pressHandlers = useKeyPress(key, onCommand);

  const { label, icon } = KEY_APPEARANCE[key];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!isEnabled}
      pressRetentionOffset={SWIPE_THRESHOLD_DP}
      delayLongPress={REPEAT_DELAY_MS}
      {...pressHandlers}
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
