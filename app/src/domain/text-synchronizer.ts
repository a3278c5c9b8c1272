import {
  countCodePoints,
  removeCommonPrefix,
  removeLastCodePoint,
  truncateCodePoints,
} from './code-points';
import type { EcpKey } from './keys';
import { MAX_TEXT_LENGTH } from './typed-text';

export interface TextFieldState {
  text: string;
  /** True from a failed request until `resendText` or `clearText`. No edit is sent meanwhile. */
  hasFailed: boolean;
}

/** Each function resolves to whether the player accepted the request. */
export interface TextTransport {
  sendCharacter: (character: string) => Promise<boolean>;
  sendKey: (key: EcpKey) => Promise<boolean>;
}

export interface TextSynchronizer {
  setText: (text: string) => void;
  /**
   * Empties the field without Backspaces, and sends `key` after the pending characters. A failure
   * returns the text to the field.
   */
  submitKey: (key: EcpKey) => void;
  /** Also works on an empty field, where it deletes text that the app did not type. */
  deleteLastCharacter: () => void;
  clearText: () => void;
  /** Backspaces every attempted character and types the field again. */
  resendText: () => void;
  isSending: () => boolean;
}

/** Keeps a player's text equal to a field, one request at a time. ECP cannot read that text. */
export function createTextSynchronizer(
  transport: TextTransport,
  onChange: (state: TextFieldState) => void,
): TextSynchronizer {
  let state: TextFieldState = { text: '', hasFailed: false };
  /** The characters that the player has confirmed. */
  let confirmedText = '';
  /** How many characters the player may hold from before a failure. */
  let unconfirmedCount = 0;
  /** Each key, with the text that the player must hold before it is sent. */
  let pendingKeys: { key: EcpKey; text: string }[] = [];
  let isSending = false;

  function updateState(changes: Partial<TextFieldState>): void {
    state = { ...state, ...changes };
    onChange(state);
    void sendPendingInput();
  }

  async function sendPendingInput(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let request = sendNextRequest(); request; request = sendNextRequest()) {
      if (!(await request)) handleFailure();
    }
    isSending = false;
  }

  function sendNextRequest(): Promise<boolean> | null {
    const [pendingKey] = pendingKeys;
    const targetText = pendingKey?.text ?? state.text;

    if (!state.hasFailed) {
      if (unconfirmedCount > 0 || !targetText.startsWith(confirmedText)) return sendBackspace();
      const [character] = removeCommonPrefix(targetText, confirmedText);
      if (character) return sendCharacter(character);
    }
    return pendingKey ? sendPendingKey(pendingKey.key) : null;
  }

  async function sendBackspace(): Promise<boolean> {
    if (!(await transport.sendKey('Backspace'))) return false;
    if (unconfirmedCount > 0) unconfirmedCount -= 1;
    else confirmedText = removeLastCodePoint(confirmedText);
    return true;
  }

  async function sendCharacter(character: string): Promise<boolean> {
    const isAccepted = await transport.sendCharacter(character);
    if (isAccepted) confirmedText += character;
    // A request that timed out may still have arrived.
    else unconfirmedCount += 1;
    return isAccepted;
  }

  async function sendPendingKey(key: EcpKey): Promise<boolean> {
    if (!(await transport.sendKey(key))) return false;

    // The player's focus may have moved, so its earlier text can no longer be edited.
    confirmedText = '';
    pendingKeys.shift();
    return true;
  }

  function handleFailure(): void {
    unconfirmedCount += countCodePoints(confirmedText);
    confirmedText = '';
    const submittedText = pendingKeys.map((pendingKey) => pendingKey.text).join('');
    const text = truncateCodePoints(submittedText + state.text, MAX_TEXT_LENGTH);
    pendingKeys = [];
    updateState({ text, hasFailed: unconfirmedCount > 0 || text !== '' });
  }

  function submitKey(key: EcpKey): void {
    // Text that has not reached the player stays in the field for Resend.
    const { text, hasFailed } = state;
    pendingKeys.push({ key, text: hasFailed ? '' : text });
    updateState({ text: hasFailed ? text : '' });
  }

  function deleteLastCharacter(): void {
    if (state.text === '') submitKey('Backspace');
    else updateState({ text: removeLastCodePoint(state.text) });
  }

  return {
    setText: (text) => updateState({ text }),
    submitKey,
    deleteLastCharacter,
    clearText: () => updateState({ text: '', hasFailed: false }),
    resendText: () => updateState({ hasFailed: false }),
    isSending: () => isSending,
  };
}
