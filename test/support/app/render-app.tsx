import { App } from '@swipe-remote/app/src/app';
import { ECP_PORT } from '@swipe-remote/app/src/domain/player';
import { STICK_PROFILE, TV_PROFILE } from '@swipe-remote/dev/fake-player/player-profiles';
import {
  createSavedPlayer,
  type DatabaseSeed,
  seedDatabase,
} from '@swipe-remote/dev/fakes/database-seed';
import { createFakePaymentService } from '@swipe-remote/dev/fakes/fake-payment-service';
import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { advanceTime } from './app-time';
import { registerCleanup } from '../cleanup';
import { createFakeLan } from '../network/fake-lan';
import { createFakePhone } from './fake-phone';
import { openMemorySqlite } from '../database/memory-sqlite';

export const CHECKOUT_URL = 'https://pay.example.com/checkout/token';

export const SAVED_TV = createSavedPlayer({
  profile: TV_PROFILE,
  address: { ip: '192.0.2.10', port: ECP_PORT },
});
export const SAVED_STICK = createSavedPlayer({
  profile: STICK_PROFILE,
  address: { ip: '192.0.2.11', port: ECP_PORT },
});

type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

export interface RenderAppOptions extends DatabaseSeed {
  /** Changes the environment before the first launch, for example to make a player silent. */
  beforeLaunch?: (environment: TestEnvironment) => unknown;
}

async function createTestEnvironment(seed: DatabaseSeed) {
  const sqlite = await openMemorySqlite();
  await seedDatabase(sqlite.database, seed);
  const lan = createFakeLan();

  return {
    lan,
    tv: await lan.addPlayer(TV_PROFILE, SAVED_TV.ip),
    stick: await lan.addPlayer(STICK_PROFILE, SAVED_STICK.ip),
    phone: createFakePhone(),
    paymentService: createFakePaymentService(CHECKOUT_URL),
    sqlite,
    openDatabase: jest.fn().mockResolvedValue(sqlite.database),
  };
}

/**
 * Launches the whole app on the fake clock, on a LAN with a TV and a stick, and resolves once its
 * first requests are complete. Only the `players` of `options` are saved.
 */
export async function renderApp({ beforeLaunch, ...seed }: RenderAppOptions = {}) {
  const environment = await createTestEnvironment(seed);
  const { lan, phone, paymentService, openDatabase } = environment;
  const services = { ...lan.services, ...phone.services, paymentService };
  const onCommit = jest.fn();

  async function launchApp(): Promise<void> {
    render(
      <Profiler id="app" onRender={onCommit}>
        <App services={services} openDatabase={openDatabase} />
      </Profiler>,
    );
    await advanceTime(0);
  }

  async function terminateApp(): Promise<void> {
    await screen.unmountAsync();
    jest.clearAllTimers();
  }

  await beforeLaunch?.(environment);
  registerCleanup(terminateApp);
  await launchApp();

  return {
    ...environment,
    /** Called for each React commit. */
    onCommit,
    /** Terminates the app and launches it again on the same database and network. */
    async restartApp(): Promise<void> {
      await terminateApp();
      await launchApp();
    },
  };
}
