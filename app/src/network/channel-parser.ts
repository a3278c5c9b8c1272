import { err, ok } from 'neverthrow';

import type { InstalledChannel } from '../domain/channel';
import type { EcpResult } from '../domain/ecp-client';
import { getAttribute, getChildren, getText, parseXmlDocument } from './xml-document';

const HOME_SCREEN_ID = '562859';

/** Parses the body of `GET /query/apps`. The first record of a repeated id is kept. */
export function parseChannels(xml: string): EcpResult<InstalledChannel[]> {
  const rootResult = parseXmlDocument(xml, 'apps');
  if (rootResult.isErr()) return err(rootResult.error);

  const channelsById = new Map<string, InstalledChannel>();
  for (const app of getChildren(rootResult.value, 'app')) {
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
  const rootResult = parseXmlDocument(xml, 'active-app');
  if (rootResult.isErr()) return err(rootResult.error);

  const [app = {}] = getChildren(rootResult.value, 'app');
  const channelId = getAttribute(app, 'id');
  return ok(channelId === '' || channelId === HOME_SCREEN_ID ? null : channelId);
}

/** An id is printable ASCII. URL parsers resolve "." and ".." even when they are percent-encoded. */
function isValidChannelId(channelId: string): boolean {
  return /^[ -~]+$/.test(channelId) && channelId !== '.' && channelId !== '..';
}
