import { IPv4 } from 'ipaddr.js';

import type { PlayerAddress } from '../domain/player';
import type { UdpMessage } from '../domain/udp-socket';

const STATUS_LINE_PATTERN = /^HTTP\/1\.[01] 200\b/i;
const LOCATION_PATTERN = /^http:\/\/([\d.]+):([1-9]\d{0,4})(?:\/|$)/;
const MAX_PORT = 65_535;

/** Returns the advertised address, or null unless a Roku player advertises its own address. */
export function parseSsdpResponse({ text, senderIp }: UdpMessage): PlayerAddress | null {
  if (!STATUS_LINE_PATTERN.test(text)) return null;

  const lines = text.toLowerCase().split('\n');
  const isRokuResponse =
    getHeader(lines, 'st') === 'roku:ecp' || getHeader(lines, 'usn').startsWith('uuid:roku:ecp:');
  const location = LOCATION_PATTERN.exec(getHeader(lines, 'location'));
  if (!isRokuResponse || location?.[1] !== senderIp) return null;

  const port = Number(location[2]);
  return IPv4.isValidFourPartDecimal(senderIp) && port <= MAX_PORT ? { ip: senderIp, port } : null;
}

function getHeader(lines: readonly string[], name: string): string {
  const prefix = `${name}:`;
  const headerLine = lines.find((line) => line.startsWith(prefix)) ?? '';
  return headerLine.slice(prefix.length).trim();
}
