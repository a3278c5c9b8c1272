import type { Subnet } from '../domain/ip-address';
import { ECP_PORT, type PlayerAddress } from '../domain/player';
import { listNeighborIps } from './subnet-addresses';

// Five rounds of 52 requests cover a /24 in 4.5 s.
const SCAN_CONCURRENCY = 52;
const SCAN_TIMEOUT_MS = 900;

/** Calls `probeAddress` for each neighbor of the phone, nearest first, until `signal` aborts. */
export async function scanSubnet(
  subnet: Subnet,
  signal: AbortSignal,
  probeAddress: (address: PlayerAddress, timeoutMs: number) => Promise<void>,
): Promise<void> {
  const remainingIps = listNeighborIps(subnet);

  async function runWorker(): Promise<void> {
    while (!signal.aborted) {
      const ip = remainingIps.shift();
      if (ip === undefined) return;
      await probeAddress({ ip, port: ECP_PORT }, SCAN_TIMEOUT_MS);
    }
  }

  await Promise.all(Array.from({ length: SCAN_CONCURRENCY }, runWorker));
}
