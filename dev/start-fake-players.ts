import { getBaseUrl } from '@swipe-remote/app/src/domain/player';

import { FakePlayerServer } from './fake-player/fake-player-server';
import type { ControlSetting } from './fake-player/player-documents';
import {
  EMPTY_PLAYER,
  LIMITED_PLAYER,
  type NetworkPlayer,
  PREVIEW_PLAYERS,
} from './fake-player/player-profiles';

async function startFakePlayer(
  { profile, address }: NetworkPlayer,
  controlMode: ControlSetting,
): Promise<void> {
  const logMessage = (message: string): void => console.log(`${profile.name}: ${message}`);
  const server = new FakePlayerServer(profile, logMessage);
  server.controlMode = controlMode;
  await server.listen(address.port);
  logMessage(`listening on ${getBaseUrl(address)}`);
}

for (const player of [...PREVIEW_PLAYERS, EMPTY_PLAYER]) void startFakePlayer(player, 'enabled');
void startFakePlayer(LIMITED_PLAYER, 'limited');
