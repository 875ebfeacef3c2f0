export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

function split(ms: number): [hours: number, minutes: number, seconds: number] {
  return [
    Math.floor(ms / HOUR),
    Math.floor((ms % HOUR) / MINUTE),
    Math.floor((ms % MINUTE) / SECOND),
  ];
}

/** "01:02:03". Hours never wrap. */
export function formatClock(ms: number): string {
  return split(ms)
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "45s", "24m", "2h 14m". */
export function formatDuration(ms: number): string {
  const [hours, minutes, seconds] = split(ms);
  if (hours > 0) return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`;
  return minutes > 0 ? `${minutes}m` : `${seconds}s`;
}

/** "just now", "3m ago", "2h ago", "8d ago". */
export function formatAgo(ms: number): string {
  if (ms < MINUTE) return 'just now';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)}m ago`;
  if (ms < DAY) return `${Math.floor(ms / HOUR)}h ago`;
  return `${Math.floor(ms / DAY)}d ago`;
}
