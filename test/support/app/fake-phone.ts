import { randomUUID } from 'node:crypto';

import type { LifecycleState, NetworkStatus } from '@swipe-remote/app/src/domain/services';
import {
  FakeAppLifecycle,
  FakeNetworkMonitor,
  FakeScreenReader,
} from '@swipe-remote/dev/fakes/fake-system-status';
import { ok } from 'neverthrow';

import { runUntilIdle } from './app-time';
import { LAN_SUBNET } from '../network/fake-lan';

export const WIFI_STATUS: NetworkStatus = { hasLocalNetwork: true, subnet: LAN_SUBNET };

/** Creates the services that the operating system provides, with their controls and records. */
export function createFakePhone() {
  const networkMonitor = new FakeNetworkMonitor(WIFI_STATUS);
  const appLifecycle = new FakeAppLifecycle('active');
  const screenReader = new FakeScreenReader(false);
  const haptics: string[] = [];
  let wakeLockCount = 0;

  const monitoring = { recordCommandFailure: jest.fn(), reportError: jest.fn() };
  const systemUi = {
    openBrowser: jest.fn().mockResolvedValue(undefined),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    openMailComposer: jest.fn().mockResolvedValue(ok()),
    requestReview: jest.fn().mockResolvedValue(undefined),
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    hideSplashScreen: jest.fn(),
    keepScreenOn: () => {
      wakeLockCount += 1;
      return () => void (wakeLockCount -= 1);
    },
  };

  return {
    services: {
      networkMonitor,
      appLifecycle,
      screenReader,
      monitoring,
      systemUi,
      appInfo: { version: '1.2.3', feedbackEmail: 'feedback@example.com' },
      playHaptic: (event: string) => void haptics.push(event),
      createUuid: () => randomUUID(),
    },
    haptics,
    announcements: screenReader.announcements,
    monitoring,
    systemUi,
    isScreenKeptOn: () => wakeLockCount > 0,
    setNetworkStatus: (status: NetworkStatus) =>
      runUntilIdle(() => networkMonitor.setValue(status)),
    setLifecycleState: (state: LifecycleState) => runUntilIdle(() => appLifecycle.setValue(state)),
    setScreenReaderEnabled: (isEnabled: boolean) =>
      runUntilIdle(() => screenReader.setValue(isEnabled)),
  };
}
