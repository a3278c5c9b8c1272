import { useCallback, useState } from 'react';

import type { EcpKey } from '../../domain/keys';
import {
  createTextSynchronizer,
  type TextFieldState,
  type TextSynchronizer,
} from '../../domain/text-synchronizer';
import { sanitizeTypedText } from '../../domain/typed-text';
import { useActions } from '../../state/store-context';

interface LiveText extends TextFieldState {
  synchronizer: TextSynchronizer;
  changeText: (input: string) => void;
  /** Sends a key after the pending characters, with a haptic pulse. */
  sendCommand: (command: { key: EcpKey; isRepeat: boolean }) => void;
}

/** Holds the Keyboard's text, in memory only, and mirrors it to the player. */
export function useLiveText(playerId: string): LiveText {
  const { createTextTransport, playHaptic, showError } = useActions();
  const [field, setField] = useState<TextFieldState>({ text: '', hasFailed: false });
  const [synchronizer] = useState(() =>
    createTextSynchronizer(createTextTransport(playerId), setField),
  );

  function changeText(input: string): void {
    const { text, error } = sanitizeTypedText(input, field.text);
    synchronizer.setText(text);
    if (error) showError(error);
  }

  const sendCommand = useCallback<LiveText['sendCommand']>(
    ({ key, isRepeat }) => {
      // A queued repeat would keep moving the cursor after the finger lifts.
      if (isRepeat && synchronizer.isSending()) return;
      synchronizer.submitKey(key);
      playHaptic(isRepeat ? 'repeat' : 'command');
    },
    [playHaptic, synchronizer],
  );

  return { ...field, synchronizer, changeText, sendCommand };
}
