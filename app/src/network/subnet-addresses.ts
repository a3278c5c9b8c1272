import { IPv4 } from 'ipaddr.js';

import { isInSubnet, type Subnet } from '../domain/ip-address';

const OCTET_VALUE_COUNT = 256;

export function getBroadcastIp({ phoneIp, prefixLength }: Subnet): string {
  return IPv4.broadcastAddressFromCIDR(`${phoneIp}/${prefixLength}`).toString();
}

/** Lists the other hosts of `subnet` within the phone's /24, nearest to the phone first. */
export function listNeighborIps(subnet: Subnet): string[] {
  return listHostIpsAround(subnet.phoneIp, subnet);
}

/** Returns the lowest host address other than the phone's, which is usually the router. */
export function getFirstHostIp(subnet: Subnet): string | null {
  return listHostIpsAround(getNetworkIp(subnet), subnet)[0] ?? null;
}

function getNetworkIp({ phoneIp, prefixLength }: Subnet): string {
  return IPv4.networkAddressFromCIDR(`${phoneIp}/${prefixLength}`).toString();
}

function listHostIpsAround(originIp: string, subnet: Subnet): string[] {
  const octets = originIp.split('.');
  const originOctet = Number(octets.pop());
  const excludedIps = [subnet.phoneIp, getNetworkIp(subnet), getBroadcastIp(subnet)];

  return Array.from({ length: OCTET_VALUE_COUNT }, (_, octet) => octet)
    .sort((first, second) => Math.abs(first - originOctet) - Math.abs(second - originOctet))
    .map((octet) => [...octets, octet].join('.'))
    .filter((ip) => isInSubnet(ip, subnet) && !excludedIps.includes(ip));
}
