import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const JUST_NOW_MS = 60_000;

/** Formats an ISO `timestamp` as "just now" or "2 days ago". */
export function formatRelativeTime(timestamp: string): string {
  const isRecent = Date.now() - Date.parse(timestamp) < JUST_NOW_MS;
  return isRecent ? 'just now' : formatDistanceStrict(timestamp, Date.now(), { addSuffix: true });
}
