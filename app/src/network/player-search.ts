import type { EcpClient } from '../domain/ecp-client';
import { getBaseUrl, type PlayerAddress } from '../domain/player';
import { SEARCH_DURATION_MS, type SearchRequest, type SearchResult } from '../domain/services';
import type { OpenUdpSocket } from '../domain/udp-socket';
import { createConfirmationQueue } from './confirmation-queue';
import { runWithDeadline, waitForAbort } from './deadline';
import { isUnicastBlocked, searchSsdp } from './ssdp-search';
import { scanSubnet } from './subnet-scan';

/** Runs SSDP and the subnet scan concurrently. A failure of one does not affect the other. */
export function searchPlayers(
  ecpClient: EcpClient,
  openUdpSocket: OpenUdpSocket,
  request: SearchRequest,
): Promise<SearchResult> {
  return runWithDeadline(SEARCH_DURATION_MS, request.signal, (signal) =>
    searchUntilAborted(ecpClient, openUdpSocket, { ...request, signal }),
  );
}

async function searchUntilAborted(
  ecpClient: EcpClient,
  openUdpSocket: OpenUdpSocket,
  { subnet, signal, onPlayerFound }: SearchRequest,
): Promise<SearchResult> {
  const foundBaseUrls = new Set<string>();

  function isCandidate(address: PlayerAddress): boolean {
    return !signal.aborted && !foundBaseUrls.has(getBaseUrl(address));
  }

  async function probeAddress(address: PlayerAddress, timeoutMs?: number): Promise<void> {
    if (!isCandidate(address)) return;
    const result = await ecpClient.getDeviceInfo(address, { timeoutMs, signal });
    // SSDP and the scan can probe one address at the same time.
    if (result.isErr() || !isCandidate(address)) return;
    foundBaseUrls.add(getBaseUrl(address));
    onPlayerFound({ address, deviceInfo: result.value });
  }

  const unicastCheck = isUnicastBlocked(openUdpSocket, subnet);
  const confirmationQueue = createConfirmationQueue(subnet, probeAddress);
  void searchSsdp(openUdpSocket, signal, confirmationQueue.enqueueAddress);
  if (subnet) void scanSubnet(subnet, signal, probeAddress);

  await waitForAbort(signal);
  return { isPermissionDenied: foundBaseUrls.size === 0 && (await unicastCheck) };
}
