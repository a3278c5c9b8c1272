import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '@swipe-remote/app/src/database/database';
import { createHttpPaymentService } from '@swipe-remote/app/src/network/http-payment-service';
import { createAppStore } from '@swipe-remote/app/src/state/app-store';
import {
  FakeNetworkMonitor,
  FakeScreenReader,
  NO_WIFI_STATUS,
} from '@swipe-remote/dev/fakes/fake-system-status';
import axios, { create as createHttpClient, getAdapter } from 'axios';
import { err } from 'neverthrow';

import { registerCleanup } from '../../support/cleanup';
import { advanceClock, installFakeClock, trackRequest } from '../../support/network/fake-clock';
import { openMemorySqlite } from '../../support/database/memory-sqlite';
import { startPostgresProxy } from '../../support/server/postgres-proxy';
import { startServerInstance, startTestServer } from '../../support/server/test-server';

// The toast library imports React Native, which does not load on Node.
jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

const POLL_INTERVAL_MS = 3000;

let server;

beforeEach(async () => {
  installFakeClock();
  server = await startTestServer();
  registerCleanup(server.close);
});

/** Creates the app's store on a new SQLite database, with the HTTP client for `baseURL`. */
async function createInstallation(baseURL = server.baseUrl) {
  const { database } = await openMemorySqlite();
  await prepareDatabase(database);
  const sendRequest = (config) => trackRequest(getAdapter('http')(config), () => false);
  const openBrowser = jest.fn();
  const services = {
    paymentService: createHttpPaymentService(
      createHttpClient({ baseURL, adapter: sendRequest, proxy: false }),
    ),
    networkMonitor: new FakeNetworkMonitor(NO_WIFI_STATUS),
    screenReader: new FakeScreenReader(false),
    systemUi: { openBrowser },
    createUuid: randomUUID,
  };
  const { store, actions } = await createAppStore(services, database);
  return { actions, openBrowser, getState: store.getState };
}

async function createPendingInstallation(baseUrl?: string) {
  const installation = await createInstallation(baseUrl);
  await installation.actions.buyFullVersion();
  return { ...installation, paymentRef: installation.getState().entitlement.paymentRef };
}

test('Buy opens a checkout page that shows the stored payment reference', async () => {
  const { openBrowser, paymentRef } = await createPendingInstallation();

  const page = await axios.get(openBrowser.mock.lastCall[0], { proxy: false });

  expect(page.data).toContain(paymentRef);
});

test('stays pending until the operator acts', async () => {
  const { getState } = await createPendingInstallation();

  await advanceClock(POLL_INTERVAL_MS);

  expect(getState()).toMatchObject({
    entitlement: { status: 'pending', purchaseCode: null },
    purchase: { formattedPrice: '€4.99', hasCheckFailed: false },
  });
});

test("unlocks with the issued code at the poll after the operator's confirmation", async () => {
  const { getState, paymentRef } = await createPendingInstallation();
  const { purchaseCode } = await server.confirmPayment(paymentRef);

  await advanceClock(POLL_INTERVAL_MS);

  expect(getState().entitlement).toMatchObject({ status: 'unlocked', purchaseCode });
});

describe('Restore on another installation', () => {
  test("unlocks with the buyer's code", async () => {
    const { paymentRef } = await createPendingInstallation();
    const { purchaseCode } = await server.confirmPayment(paymentRef);
    const { actions, getState } = await createInstallation();

    await actions.restorePurchase(purchaseCode);

    expect(getState().entitlement).toMatchObject({ status: 'unlocked', purchaseCode });
  });

  test("rejects a revoked code with the server's reason", async () => {
    const { paymentRef, purchaseCode } = await server.createPaidPurchase();
    await server.revokeCode(paymentRef);
    const { actions } = await createInstallation();

    const result = await actions.restorePurchase(purchaseCode);

    const reason = "That code doesn't match a purchase. Check it and try again.";
    expect(result).toEqual(err({ kind: 'request-rejected', reason }));
  });
});

describe('a refusal', () => {
  async function createRefusedInstallation() {
    const installation = await createPendingInstallation();
    await server.refusePayment(installation.paymentRef, 'The amount was too low.');
    await advanceClock(POLL_INTERVAL_MS);
    return installation;
  }

  test("returns to locked with the operator's reason", async () => {
    const { getState } = await createRefusedInstallation();

    expect(getState()).toMatchObject({
      entitlement: { status: 'locked' },
      purchase: { error: { kind: 'request-rejected', reason: 'The amount was too low.' } },
    });
  });

  test('is cleared by Buy, which reopens the same purchase', async () => {
    const { actions, getState, paymentRef } = await createRefusedInstallation();

    await actions.buyFullVersion();

    expect(getState()).toMatchObject({
      entitlement: { status: 'pending', paymentRef },
      purchase: { error: null },
    });
  });
});

describe('a database outage', () => {
  async function pollDuringOutage() {
    const proxy = await startPostgresProxy(server.database.url);
    registerCleanup(proxy.close);
    const instance = await startServerInstance(proxy.url);
    registerCleanup(instance.close);
    const installation = await createPendingInstallation(instance.baseUrl);
    proxy.dropConnections();
    await server.confirmPayment(installation.paymentRef);
    await advanceClock(POLL_INTERVAL_MS);
    return { ...installation, proxy };
  }

  test('leaves the purchase pending', async () => {
    const { getState } = await pollDuringOutage();

    expect(getState()).toMatchObject({
      entitlement: { status: 'pending' },
      purchase: { hasCheckFailed: true, error: null },
    });
  });

  test('delays the unlock until the first poll after it ends', async () => {
    const { getState, proxy } = await pollDuringOutage();
    proxy.resumeForwarding();

    await advanceClock(POLL_INTERVAL_MS);

    expect(getState().entitlement.status).toBe('unlocked');
  });
});
