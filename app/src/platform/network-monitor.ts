import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { IPv4 } from 'ipaddr.js';

import type { Subnet } from '../domain/ip-address';
import type { NetworkMonitor, NetworkStatus } from '../domain/services';

// For an interface without an IPv4 address, iOS reports this address and Android omits the field.
const UNASSIGNED_IP = '0.0.0.0';

function getSubnet(state: NetInfoState): Subnet | null {
  if (state.type !== NetInfoStateType.wifi && state.type !== NetInfoStateType.ethernet) {
    return null;
  }
  const { ipAddress, subnet: subnetMask } = state.details;
  if (!ipAddress || !subnetMask || ipAddress === UNASSIGNED_IP) {
    return null;
  }
  const prefixLength = IPv4.parse(subnetMask).prefixLengthFromSubnetMask();
  return prefixLength === null ? null : { phoneIp: ipAddress, prefixLength };
}

function getNetworkStatus(state: NetInfoState): NetworkStatus {
  return {
    hasLocalNetwork:
      state.type !== NetInfoStateType.cellular && state.type !== NetInfoStateType.none,
    subnet: getSubnet(state),
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL for internet reachability, which a player does not need.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // fetch() returns the cached state, which misses a new address on the same connection type.
    getStatus: async () => getNetworkStatus(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getNetworkStatus(state))),
  };
}
