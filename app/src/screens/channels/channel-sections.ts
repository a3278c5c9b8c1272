import { type Channel, filterChannels, getRecentChannels } from '../../domain/channel';
import { COLUMN_COUNT } from './grid-row';

export interface ChannelSection {
  key: string;
  title?: string;
  /** Rows of at most `COLUMN_COUNT` channels. */
  data: Channel[][];
}

/** Returns the grid's non-empty sections. A search shows its matches alone. */
export function getChannelSections(channels: Channel[], query: string): ChannelSection[] {
  if (query.trim() !== '') {
    const matches = filterChannels(channels, query);
    return matches.length > 0 ? [{ key: 'all', data: splitIntoRows(matches) }] : [];
  }

  const recentChannels = getRecentChannels(channels);
  if (recentChannels.length === 0) return [{ key: 'all', data: splitIntoRows(channels) }];
  return [
    { key: 'recent', title: 'Recent', data: splitIntoRows(recentChannels) },
    { key: 'all', title: 'All channels', data: splitIntoRows(channels) },
  ];
}

function splitIntoRows(channels: Channel[]): Channel[][] {
  const rowCount = Math.ceil(channels.length / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    channels.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}
