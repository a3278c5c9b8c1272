import { err, ok } from 'neverthrow';

import type { InstalledChannel } from '../domain/channel';
import type { EcpResult } from '../domain/ecp-client';
import { getAttribute, getChildren, getText, parseXmlDocument } from './xml-document';

const HOME_SCREEN_ID = '562859';

/** Parses the body of `GET /query/apps`. The first record of a repeated id is kept. */
export function parseChannels(xml: string): EcpResult<InstalledChannel[]> {
  const document = parseXmlDocument(xml, 'apps');
  if (document.isErr()) return err(document.error);

  const channelsById = new Map<string, InstalledChannel>();
  for (const app of getChildren(document.value, 'app')) {
    const channelId = getAttribute(app, 'id');
    if (!isValidChannelId(channelId) || channelsById.has(channelId)) continue;
    channelsById.set(channelId, {
      channelId,
      name: getText(app) || channelId,
      iconUrl: `/query/icon/${encodeURIComponent(channelId)}`,
    });
  }
  return ok([...channelsById.values()]);
}

/** Parses the body of `GET /query/active-app`. The home screen gives null. */
export function parseRunningChannelId(xml: string): EcpResult<string | null> {
  const document = parseXmlDocument(xml, 'active-app');
  if (document.isErr()) return err(document.error);

  const [app = {}] = getChildren(document.value, 'app');
  const channelId = getAttribute(app, 'id');
  return ok(channelId === '' || channelId === HOME_SCREEN_ID ? null : channelId);
}

/** An id is printable ASCII. URL parsers resolve "." and ".." even when they are percent-encoded. */
function isValidChannelId(channelId: string): boolean {
  return /^[ -~]+$/.test(channelId) && channelId !== '.' && channelId !== '..';
}
