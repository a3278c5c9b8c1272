import { IPv4 } from 'ipaddr.js';
import { err, ok, type Result } from 'neverthrow';

import { removeFormatCharacters } from './code-points';

/** The phone's own IPv4 address and the prefix length of its network. */
export interface Subnet {
  phoneIp: string;
  prefixLength: number;
}

export interface IpAddressError {
  kind: 'invalid-ip';
}

/**
 * Normalizes a typed IPv4 address. Commas count as dots, because some number pads have no dot.
 * Leading zeros are decimal; ipaddr.js and URL parsers would read them as octal.
 */
export function parseIpAddress(input: string): Result<string, IpAddressError> {
  const octets = removeFormatCharacters(input)
    .normalize('NFKC')
    .split(/[.,]/)
    .map((octet) => octet.trim());
  const isValid =
    octets.length === 4 && octets.every((octet) => /^\d+$/.test(octet) && Number(octet) <= 255);
  return isValid ? ok(octets.map(Number).join('.')) : err({ kind: 'invalid-ip' });
}

export function isInSubnet(ip: string, subnet: Subnet): boolean {
  return IPv4.parse(ip).match(IPv4.parse(subnet.phoneIp), subnet.prefixLength);
}
