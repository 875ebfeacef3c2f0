import type { Queue } from '../db/queue';
import { readFinished } from '../db/reads';
import {
  rememberTitle,
  type TitleHistory,
} from '../domain/titles/titleHistory';
import type { Log } from '../services/log';
import type { AppStore } from './state';

const PAGE_SIZE = 500;

/**
 * Gives a function that reads finished titles into the store, latest first. It
 * reads a page at a time, so no launch or action waits for years of history.
 */
export function createHistoryLoader(
  store: AppStore,
  queue: Queue,
  log: Log,
): () => Promise<void> {
  return async () => {
    const titles: TitleHistory = new Map();
    store.setState({ history: { titles } });
    let position = Number.MAX_SAFE_INTEGER;
    for (;;) {
      // Suggestions are a convenience: a failed read leaves them incomplete.
      const page =
        (await queue((sql) => readFinished(sql, position, PAGE_SIZE)).catch(
          log.caught('reading titles'),
        )) ?? [];
      const isSuperseded = store.getState().history.titles !== titles;
      if (isSuperseded) return;
      for (const { title, completedAt } of page)
        rememberTitle(titles, title, completedAt);

      const isLast = page.length < PAGE_SIZE;
      if (isLast || position === Number.MAX_SAFE_INTEGER)
        store.setState({ history: { titles } });
      if (isLast) return;
      position = page.at(-1)?.position ?? 0;
    }
  };
}
