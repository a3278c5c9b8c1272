import appManifest from '@swipe-remote/app/package.json';
import type { NetworkStatus, Services, SystemUi } from '@swipe-remote/app/src/domain/services';
import { createPlayerServices } from '@swipe-remote/app/src/network/player-services';
import { createAppLifecycle } from '@swipe-remote/app/src/platform/app-lifecycle';
import { create as createHttpClient } from 'axios';
import { ok } from 'neverthrow';

import { createDevPaymentService, DEV_FEEDBACK_EMAIL } from '../dev-configuration';
import { LOOPBACK_IP, PREVIEW_PLAYERS } from '../fake-player/player-profiles';
import { FakeNetworkMonitor, FakeScreenReader } from '../fakes/fake-system-status';
import { FakeUdpNetwork } from '../fakes/fake-udp-network';
import type { Scenario } from './scenarios';

// A /32 has no other host, so a subnet scan sends nothing.
const LOOPBACK_STATUS: NetworkStatus = {
  hasLocalNetwork: true,
  subnet: { phoneIp: LOOPBACK_IP, prefixLength: 32 },
};

export function createBrowserServices(scenario: Scenario): Services {
  const udpNetwork = new FakeUdpNetwork(() => PREVIEW_PLAYERS);
  udpNetwork.fault = scenario.udpFault ?? null;

  return {
    ...createPlayerServices(createHttpClient(), udpNetwork.openSocket),
    paymentService: createDevPaymentService(location.origin, scenario.paymentOutcome),
    networkMonitor: new FakeNetworkMonitor(scenario.networkStatus ?? LOOPBACK_STATUS),
    appLifecycle: createAppLifecycle(),
    screenReader: new FakeScreenReader(scenario.isScreenReaderEnabled ?? false),
    monitoring: {
      recordCommandFailure: (key, httpStatus) => console.info('Command failed', key, httpStatus),
      reportError: (error) => console.error(error),
    },
    systemUi: createBrowserSystemUi(),
    appInfo: { version: appManifest.version, feedbackEmail: DEV_FEEDBACK_EMAIL },
    playHaptic: () => undefined,
    createUuid: () => crypto.randomUUID(),
  };
}

/** Interfaces that only a phone has are logged to the console. */
function createBrowserSystemUi(): SystemUi {
  function logCall(...details: string[]): Promise<void> {
    console.info('System UI:', ...details);
    return Promise.resolve();
  }

  return {
    openBrowser: (url) => {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openAppSettings: () => logCall('openAppSettings'),
    openMailComposer: (mailtoUrl) => logCall('openMailComposer', mailtoUrl).then(() => ok()),
    requestReview: () => logCall('requestReview'),
    copyText: (text) => navigator.clipboard.writeText(text),
    shareText: (text) => logCall('shareText', text),
    keepScreenOn: () => () => undefined,
    hideSplashScreen: () => undefined,
  };
}
