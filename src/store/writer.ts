import type { Queue } from '../db/queue';
import type { Sql } from '../db/sql';
import { saveChange } from '../db/writes';
import type { Change } from '../domain/model/change';
import type { Rule } from '../domain/model/rule';
import type { Workspace } from '../domain/model/workspace';
import { followClock } from '../domain/timer/clockChange';
import type { Services } from '../services/types';
import { explainFailure } from './failures';
import { problem, type AppStore, type StoreState } from './state';
import type { SyncCause } from './systemSync';

/** Screen state that must change in the same paint as the data. */
type Alongside = (change: Change, before: Workspace) => Partial<StoreState>;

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
  services: Services;
  onCommitted: (cause: SyncCause) => void;
}

/** The one road for writes: queue, rule, one transaction, then the store. */
export function createWriter({
  store,
  queue,
  services: { newId, clock, log },
  onCommitted,
}: Dependencies): Writer {
  async function apply(
    sql: Sql,
    rule: Rule,
    alongside?: Alongside,
  ): Promise<boolean> {
    const before = store.getState().workspace;
    const change = rule(before, { now: Date.now(), newId });
    if (!change) return false;
    store.setState({
      workspace: await saveChange(sql, before, change),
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
      const setBackMs = clock.jumps.setBackMs();
      const hasMoved = await apply(sql, followClock(setBackMs));
      clock.jumps.settle(setBackMs);
      // Even with nothing to move, a due time may now be ahead again.
      if (hasMoved || setBackMs > 0) onCommitted('catchUp');
      if (await apply(sql, rule, alongside)) onCommitted(cause);
    });
  }

  const commitQuietly = (rule: Rule) =>
    enqueue(rule, 'upkeep').catch(log.caught('keeping up'));

  return {
    async commit(rule, alongside) {
      try {
        await enqueue(rule, 'action', (change, before) => ({
          message: null,
          ...alongside?.(change, before),
        }));
        return true;
      } catch (error) {
        store.setState(problem(explainFailure(error, log)));
        return false;
      }
    },
    commitQuietly,
    watchClock() {
      if (clock.jumps.setBackMs() > 0) void commitQuietly(() => null);
    },
  };
}
