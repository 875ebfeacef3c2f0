import { readPast } from '../db/past';
import type { Queue } from '../db/queue';
import { inTransaction, type Sql } from '../db/sql';
import { saveChange } from '../db/writes';
import {
  followClock,
  followClosedClock,
  noteSleep,
  noteTime,
} from '../domain/clock/healing';
import type { Progress } from '../domain/copies/progress';
import { isOnlyClock, type Change } from '../domain/model/change';
import type { Instant } from '../domain/model/records';
import type { Rule } from '../domain/model/rule';
import type { Workspace } from '../domain/model/workspace';
import { MINUTE } from '../domain/time/durations';
import type { ClockEvent } from '../services/clock/jumps';
import type { Services } from '../services/types';
import { explainFailure } from './failures';
import {
  problem,
  withoutFixUndo,
  type AppStore,
  type StoreState,
} from './state';
import type { SyncCause } from './systemSync';

const NOTE_TIME_EVERY_MS = MINUTE;

/** Screen state that must change in the same paint as the data. */
type Alongside = (change: Change, before: Workspace) => Partial<StoreState>;

export interface Writer {
  /** For what the user does. False means that nothing changed, and `message` says why. */
  commit(
    rule: Rule,
    alongside?: Alongside,
    report?: Progress,
  ): Promise<boolean>;
  /** For the app's own bookkeeping, which is tried again later if it fails. */
  commitQuietly(rule: Rule): Promise<void>;
  /** Cheap unless the clock has jumped or a minute has passed, so each beat can call it. */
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
  services: { newId, clock, log, preview },
  onCommitted,
}: Dependencies): Writer {
  const { jumps } = clock;
  const launchedAt = jumps.now();
  let hasFollowedLaunch = false;
  let notedAt = launchedAt;

  /** True if the workspace changed. */
  async function apply(
    sql: Sql,
    rule: Rule,
    now: Instant,
    alongside?: Alongside,
    report?: Progress,
  ): Promise<boolean> {
    const before = store.getState().workspace;
    const saved = await inTransaction(sql, async (transaction) => {
      const change = await rule(before, {
        now,
        newId,
        past: readPast(transaction),
      });
      if (!change) return null;
      const [workspace] = await Promise.all([
        saveChange(transaction, before, change, now, report),
        isOnlyClock(change) || preview?.drop(),
      ]);
      return { change, workspace };
    });
    if (!saved) return false;
    const { change, workspace } = saved;
    if (workspace !== before) preview?.keep(workspace);
    if (workspace !== before || alongside)
      store.setState({ workspace, ...alongside?.(change, before) });
    return workspace !== before;
  }

  const endFixUndo = () => withoutFixUndo(store.getState());

  /** Before any rule runs, the records are brought to the clock that it will read. */
  async function followClockEvents(sql: Sql): Promise<void> {
    if (!hasFollowedLaunch && (await apply(sql, followClosedClock, launchedAt)))
      onCommitted('catchUp');
    hasFollowedLaunch = true;
    for (let event; (event = jumps.pending()[0]); jumps.settle(event)) {
      const rule =
        'jump' in event ? followClock(event.jump) : noteSleep(event.sleep);
      if (await apply(sql, rule, jumps.now())) store.setState(endFixUndo());
      // Even with nothing to move, a due time may now be ahead again.
      onCommitted('catchUp');
    }
  }

  function enqueue(
    rule: Rule,
    cause: SyncCause,
    alongside?: Alongside,
    report?: Progress,
  ): Promise<void> {
    return queue(async (sql) => {
      await followClockEvents(sql);
      if (await apply(sql, rule, jumps.now(), alongside, report))
        onCommitted(cause);
    });
  }

  const commitQuietly = (rule: Rule) =>
    enqueue(rule, 'upkeep').catch(log.caught('keeping up'));
  let lastEvent: ClockEvent | undefined;

  return {
    async commit(rule, alongside, report) {
      try {
        await enqueue(
          rule,
          'action',
          (change, before) => ({
            message: null,
            ...endFixUndo(),
            ...alongside?.(change, before),
          }),
          report,
        );
        return true;
      } catch (error) {
        const why = explainFailure(error, log);
        // Otherwise a whole page says what is wrong.
        if (store.getState().phase.name === 'ready')
          store.setState(problem(why));
        return false;
      }
    },
    commitQuietly,
    watchClock() {
      const event = jumps.pending().at(-1);
      const isNew = event !== undefined && event !== lastEvent;
      const isTimeToNote =
        store.getState().workspace.session !== null &&
        jumps.now() - notedAt >= NOTE_TIME_EVERY_MS;
      if (!isNew && !isTimeToNote) return;
      [lastEvent, notedAt] = [event, jumps.now()];
      void commitQuietly(noteTime);
    },
  };
}
