import type { EcpKey, KeyCommand } from '../../domain/keys';
import { createRequestQueue } from '../../domain/request-queue';
import type { HapticEvent } from '../../domain/services';
import type { TextTransport } from '../../domain/text-synchronizer';
import type { ActionContext } from '../action-context';
import { selectConnectionStatus } from '../connection/selectors';
import type { StatusActions } from '../connection/status-actions';
import type { RunCommand } from './command-runner';
import { playHaptic } from './haptic-feedback';

const MAX_PENDING_COUNT_FOR_REPEAT = 2;

export interface KeyActions {
  /** Sends the key of a gesture or button to the active player, with a haptic pulse. */
  sendCommand: (command: KeyCommand) => void;
  /** Queues `key` behind earlier keys. Resolves to whether the player accepted it. */
  sendKey: (playerId: string, key: EcpKey) => Promise<boolean>;
  /** Replaces any earlier transport. */
  createTextTransport: (playerId: string) => TextTransport;
  /** Drops the input that a closed Keyboard has not sent yet. Call it before moving the focus. */
  closeTextTransport: () => void;
  playHaptic: (event: HapticEvent) => void;
}

export function createKeyActions(
  context: ActionContext,
  runCommand: RunCommand,
  status: StatusActions,
): KeyActions {
  const { ecpClient } = context.services;
  const queue = createRequestQueue();
  let openTextTransport: TextTransport | null = null;

  async function sendKey(playerId: string, key: EcpKey): Promise<boolean> {
    const result = await queue.enqueueRequest((timeoutMs) =>
      runCommand(playerId, key, (address) => ecpClient.sendKeypress(address, key, { timeoutMs })),
    );
    return result.isOk();
  }

  async function sendCharacter(playerId: string, character: string): Promise<boolean> {
    const result = await runCommand(playerId, 'Lit', (address) =>
      ecpClient.sendCharacter(address, character),
    );
    return result.isOk();
  }

  function createTextTransport(playerId: string): TextTransport {
    const transport: TextTransport = {
      sendKey: async (key) => openTextTransport === transport && (await sendKey(playerId, key)),
      sendCharacter: async (character) =>
        openTextTransport === transport && (await sendCharacter(playerId, character)),
    };
    openTextTransport = transport;
    return transport;
  }

  function closeTextTransport(): void {
    openTextTransport = null;
  }

  async function sendCommand({ key, isRepeat }: KeyCommand): Promise<void> {
    const { activePlayerId } = context.getState().appState;
    if (activePlayerId === null) return;
    if (isRepeat && queue.getPendingCount() >= MAX_PENDING_COUNT_FOR_REPEAT) return;

    closeTextTransport();
    const request = sendKey(activePlayerId, key);
    playHaptic(context, isRepeat ? 'repeat' : 'command');
    const isAccepted = await request;

    // Some keys turn on a TV in standby.
    const isInStandby = selectConnectionStatus(context.getState()) === 'standby';
    if (isAccepted && isInStandby && !isRepeat) await status.checkStatus();
  }

  return {
    sendCommand: (command) => void sendCommand(command),
    sendKey,
    createTextTransport,
    closeTextTransport,
    playHaptic: (event) => playHaptic(context, event),
  };
}
