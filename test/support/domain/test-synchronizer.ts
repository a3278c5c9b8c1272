import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTextSynchronizer } from '@swipe-remote/app/src/domain/text-synchronizer';

/** The player applies the key unless the request is lost. Both losses are reported as failures. */
type RequestOutcome = 'accepted' | 'request-lost' | 'response-lost';

/** Connects a synchronizer to a fake player whose requests stay pending until they are settled. */
export function createTestSynchronizer() {
  const sentKeys: string[] = [];
  const pendingRequests: { key: string; resolve: (isAccepted: boolean) => void }[] = [];
  const playerCharacters: string[] = [];
  let field = { text: '', hasFailed: false };

  function sendRequest(key: string): Promise<boolean> {
    sentKeys.push(key);
    return new Promise((resolve) => pendingRequests.push({ key, resolve }));
  }

  /** Enter moves the player's focus to an empty field. */
  function applyKey(key: string): void {
    if (key === 'Backspace') playerCharacters.pop();
    else if (key === 'Enter') playerCharacters.length = 0;
    else playerCharacters.push(key);
  }

  async function settleRequest(outcome: RequestOutcome = 'accepted'): Promise<void> {
    // The newest request arrives first, so that concurrent requests would corrupt the text.
    const request = pendingRequests.pop();
    if (!request) return;
    if (outcome !== 'request-lost') applyKey(request.key);
    request.resolve(outcome === 'accepted');
    await flushPromises();
  }

  async function acceptAllRequests(): Promise<void> {
    while (pendingRequests.length > 0) await settleRequest();
  }

  const transport = { sendCharacter: sendRequest, sendKey: sendRequest };
  return {
    synchronizer: createTextSynchronizer(transport, (state) => (field = state)),
    getField: () => field,
    sentKeys,
    player: { settleRequest, acceptAllRequests, getText: () => playerCharacters.join('') },
  };
}
