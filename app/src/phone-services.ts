import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';

import { version } from '../package.json';
import type { PaymentService } from './domain/entitlement';
import type { Services } from './domain/services';
import { createPlayerServices } from './network/player-services';
import { createAppLifecycle } from './platform/app-lifecycle';
import { playHaptic } from './platform/haptics';
import { createNetworkMonitor } from './platform/network-monitor';
import { createScreenReader } from './platform/screen-reader';
import { createMonitoring } from './platform/sentry';
import { createSystemUi } from './platform/system-ui';
import { openUdpSocket } from './platform/udp';

interface PhoneServicesOptions {
  paymentService: PaymentService;
  feedbackEmail: string;
  sentryDsn: string | undefined;
}

/** Creates the services backed by the phone, and starts Sentry when `sentryDsn` is set. */
export function createPhoneServices({
  paymentService,
  feedbackEmail,
  sentryDsn,
}: PhoneServicesOptions): Services {
  const monitoring = createMonitoring(sentryDsn);
  // OkHttp repeats a POST when a reused connection drops, which would press the key twice.
  const playerHttpClient = createHttpClient({ headers: { Connection: 'close' } });

  return {
    ...createPlayerServices(playerHttpClient, openUdpSocket),
    paymentService,
    networkMonitor: createNetworkMonitor(),
    appLifecycle: createAppLifecycle(),
    screenReader: createScreenReader(),
    monitoring,
    systemUi: createSystemUi(monitoring.reportError),
    appInfo: { version, feedbackEmail },
    playHaptic,
    createUuid: randomUUID,
  };
}
