import { isInSubnet, type Subnet } from '../domain/ip-address';
import type { PlayerAddress } from '../domain/player';

// Android runs 64 requests at once: 52 scan the subnet, 6 confirm and 6 remain for commands.
const CONFIRMATION_CONCURRENCY = 6;
const MAX_PENDING_PORTS_PER_HOST = 2;

interface ConfirmationQueue {
  enqueueAddress: (address: PlayerAddress) => void;
}

/**
 * Bounds the requests that SSDP responses cause. One host has at most two entries, and hosts in
 * `subnet` precede all others, so a flood of responses does not starve a real player.
 */
export function createConfirmationQueue(
  subnet: Subnet | null,
  confirmAddress: (address: PlayerAddress) => Promise<void>,
): ConfirmationQueue {
  const localQueue: PlayerAddress[] = [];
  const foreignQueue: PlayerAddress[] = [];
  const pendingPortsByIp = new Map<string, Set<number>>();
  let workerCount = 0;

  function dequeueAddress(): PlayerAddress | undefined {
    return localQueue.shift() ?? foreignQueue.shift();
  }

  async function runWorker(): Promise<void> {
    workerCount += 1;
    for (let address = dequeueAddress(); address; address = dequeueAddress()) {
      await confirmAddress(address);
      pendingPortsByIp.get(address.ip)?.delete(address.port);
    }
    workerCount -= 1;
  }

  return {
    enqueueAddress(address) {
      const pendingPorts = pendingPortsByIp.get(address.ip) ?? new Set();
      if (pendingPorts.has(address.port) || pendingPorts.size >= MAX_PENDING_PORTS_PER_HOST) return;
      pendingPortsByIp.set(address.ip, pendingPorts.add(address.port));

      const queue = subnet && isInSubnet(address.ip, subnet) ? localQueue : foreignQueue;
      queue.push(address);
      if (workerCount < CONFIRMATION_CONCURRENCY) void runWorker();
    },
  };
}
