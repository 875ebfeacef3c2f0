import type { StateStorage } from 'zustand/middleware';

const KEY = 'log';
const MOST_LINES = 50;
const MOST_FRAMES = 3;

// A message can quote the user's text, so only phrases known to be the system's are kept.
const SYSTEM_PHRASE =
  /disk I\/O error|disk is full|image is malformed|not a database|database is locked|unable to open|constraint failed|no such (?:table|column)|is not a function|Cannot read propert|Failed to fetch|\b(?:Quota[A-Za-z]+|Security|InvalidState|NoModificationAllowed|NotAllowed|Timeout)Error\b/;
const CODE_PLACE = /[\w.-]+:\d+:\d+/g;

/** The last few errors, kept on the device. It holds no title or note. */
export interface Log {
  /** `doing` is a fixed phrase, such as "saving". */
  error(doing: string, error: unknown): void;
  /** The same, for `.catch`. */
  caught(doing: string): (error: unknown) => undefined;
  /** Oldest first. */
  lines(): string[];
  clear(): void;
}

function describe(error: unknown): string {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : new Error(String(error));
  const places = stack.replace(message, '').match(CODE_PLACE) ?? [];
  return [
    name,
    message.match(SYSTEM_PHRASE)?.[0],
    ...places.slice(0, MOST_FRAMES),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function createLog(storage: StateStorage): Log {
  let lines: string[] = [];
  try {
    lines = JSON.parse(storage.getItem(KEY) as string) ?? [];
  } catch {
    // Where storage is blocked or full, the log lasts for this run only.
  }

  function keep(next: string[]): void {
    lines = next.slice(-MOST_LINES);
    try {
      storage.setItem(KEY, JSON.stringify(lines));
    } catch {
      // As above.
    }
  }

  const caught: Log['caught'] = (doing) => (error) =>
    void keep([
      ...lines,
      `${new Date().toISOString()} ${doing}: ${describe(error)}`,
    ]);

  return {
    error: (doing, error) => caught(doing)(error),
    caught,
    lines: () => lines,
    clear: () => keep([]),
  };
}
