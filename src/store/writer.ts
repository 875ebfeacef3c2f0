import type { Queue } from '../db/queue';
import type { Sql } from '../db/sql';
import { saveChange } from '../db/writes';
import { followClock } from '../domain/clockChange';
import { Refusal, type Change, type Rule } from '../domain/rule';
import { applyChange, type Workspace } from '../domain/workspace';
import { createClockWatch } from './clockWatch';
import { problem, type AppState, type AppStore } from './state';
import type { SyncCause } from './systemSync';

/** Screen state that must change in the same paint as the data. */
type Alongside = (change: Change, before: Workspace) => Partial<AppState>;

export interface Writer {
  /** For what the user does. False means that nothing changed, and `message` says why. */
  commit(rule: Rule, alongside?: Alongside): Promise<boolean>;
  /** For the app's own bookkeeping, which is tried again later if it fails. */
  commitQuietly(rule: Rule): Promise<void>;
  /** Cheap unless the clock has been set back, so each tick can call it. */
  watchClock(): void;
}

interface Dependencies {
  store: AppStore;
  queue: Queue;
  newId: () => string;
  onCommitted: (cause: SyncCause) => void;
}

/** The one road for writes: queue, rule, one transaction, then the store. */
export function createWriter({
  store,
  queue,
  newId,
  onCommitted,
}: Dependencies): Writer {
  const clock = createClockWatch();

  async function apply(
    sql: Sql,
    rule: Rule,
    alongside?: Alongside,
  ): Promise<boolean> {
    const before = store.getState().workspace;
    const change = rule(before, { now: Date.now(), newId });
    if (!change) return false;
    await saveChange(sql, change);
    store.setState({
      workspace: applyChange(before, change),
      ...alongside?.(change, before),
    });
    return true;
  }

  function enqueue(
    rule: Rule,
    cause: SyncCause,
    alongside?: Alongside,
  ): Promise<void> {
    return queue(async (sql) => {
      const setBackMs = clock.setBackMs();
      const hasMoved = await apply(sql, followClock(setBackMs));
      clock.settle(setBackMs);
      // Even with nothing to move, a due time may now be ahead again.
      if (hasMoved || setBackMs > 0) onCommitted('arrival');
      if (await apply(sql, rule, alongside)) onCommitted(cause);
    });
  }

  const commitQuietly = (rule: Rule) => enqueue(rule, 'upkeep').catch(() => {});

  return {
    async commit(rule, alongside) {
      try {
        await enqueue(rule, 'action', (change, before) => ({
          message: null,
          ...alongside?.(change, before),
        }));
        return true;
      } catch (error) {
        store.setState(
          error instanceof Refusal ? problem(error.message) : problem(),
        );
        return false;
      }
    },
    commitQuietly,
    watchClock() {
      if (clock.setBackMs() > 0) void commitQuietly(() => null);
    },
  };
}
