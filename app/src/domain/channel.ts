const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const RECENT_CHANNEL_COUNT = 3;

// "+" is not included, because it distinguishes channels with otherwise equal names.
const PUNCTUATION_PATTERN = /[\p{Punctuation}|®™©]/gu;

export interface InstalledChannel {
  channelId: string;
  name: string;
  /** Relative to the player's base URL, so that it stays valid when the IP changes. */
  iconUrl: string;
}

export interface Channel extends InstalledChannel {
  playerId: string;
  fetchedAt: string;
  launchedAt: string | null;
}

/** A `fetchedAt` in the future means that the clock was changed, and counts as expired. */
export function isCacheFresh(channels: readonly Channel[]): boolean {
  const [firstChannel] = channels;
  if (!firstChannel) return false;
  const ageMs = Date.now() - Date.parse(firstChannel.fetchedAt);
  return ageMs >= 0 && ageMs < CACHE_LIFETIME_MS;
}

export function getRecentChannels(channels: readonly Channel[]): Channel[] {
  return channels
    .filter((channel): channel is Channel & { launchedAt: string } => channel.launchedAt !== null)
    .sort((first, second) => Date.parse(second.launchedAt) - Date.parse(first.launchedAt))
    .slice(0, RECENT_CHANNEL_COUNT);
}

/** Matches `query` anywhere in the name, ignoring case, accents, spaces and punctuation. */
export function filterChannels(channels: readonly Channel[], query: string): Channel[] {
  const normalizedQuery = normalizeSearchText(query);
  return channels.filter((channel) => normalizeSearchText(channel.name).includes(normalizedQuery));
}

export function getInitials(name: string): string {
  return name
    .split(/[\s&:-]+/)
    .flatMap((word) => Array.from(removePunctuation(word)).slice(0, 1))
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

function normalizeSearchText(text: string): string {
  // Punctuation is removed first, because NFKD expands "™" to "TM".
  return removePunctuation(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION_PATTERN, '');
}
