import { advanceClock, installFakeClock } from '../../../test/support/network/fake-clock';
import { scanSubnet } from './subnet-scan';

beforeEach(installFakeClock);

/** Starts a scan in which every probe lasts until its timeout. */
function startScan(phoneIp) {
  const controller = new AbortController();
  const probedIps = new Set();
  void scanSubnet({ phoneIp, prefixLength: 24 }, controller.signal, ({ ip }, timeoutMs) => {
    probedIps.add(ip);
    return new Promise((resolve) => setTimeout(resolve, timeoutMs));
  });
  return { controller, probedIps };
}

test('probes 52 addresses in the first 900 ms', async () => {
  const { probedIps } = startScan('192.0.2.100');

  await advanceClock(899);

  expect(probedIps.size).toBe(52);
});

test.each(['192.0.2.1', '192.0.2.100', '192.0.2.254'])(
  'starts a probe of all 253 other hosts within 3.6 s from %s',
  async (phoneIp) => {
    const { probedIps } = startScan(phoneIp);

    await advanceClock(3600);

    expect(probedIps.size).toBe(253);
  },
);

test('starts no probe after the signal aborts', async () => {
  const { controller, probedIps } = startScan('192.0.2.100');

  controller.abort();
  await advanceClock(5000);

  expect(probedIps.size).toBe(52);
});
