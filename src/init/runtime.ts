import { AppState } from 'react-native';

import { findTask, unfinishedTasks } from '../domain/model/workspace';
import { timerOrigin } from '../domain/timer/timing';
import type { Services } from '../services/types';
import { createBacklogActions } from '../store/actions/backlog';
import { createClosingActions } from '../store/actions/closing';
import { createDataActions } from '../store/actions/data';
import { createFixActions } from '../store/actions/fixes';
import { createStatsActions } from '../store/actions/stats';
import { createIncomingActions } from '../store/actions/incoming';
import { createRecoveryActions } from '../store/actions/recovery';
import { createTimerActions } from '../store/actions/timer';
import type { ActionTools } from '../store/actions/tools';
import { createDatabase } from '../store/database';
import { createDraftStore, settleUnconfirmed } from '../store/drafts';
import { createEvictionGuard } from '../store/eviction';
import { expireToasts } from '../store/expiry';
import { createHistoryLoader } from '../store/historyLoader';
import type { Actions, Runtime } from '../store/runtime';
import { createSafekeeping } from '../store/safekeeping';
import { createAppStore } from '../store/state';
import { createSystemSync, type SystemSync } from '../store/systemSync';
import { createLongWork } from '../store/work';
import { createWriter } from '../store/writer';

/** Starts opening the database at once. Actions taken before it is open wait their turn. */
export function startRuntime(services: Services): Runtime {
  const { clock, log } = services;
  const store = createAppStore();
  const drafts = createDraftStore(services);
  const guardData = createEvictionGuard(store, services);
  // What the last run was still saving when it ended.
  const leftOver = drafts.getState().unconfirmed;

  const database = createDatabase({
    store,
    services,
    async onLoading(workspace, hasWaitedForTab) {
      // The other tab may have typed since this one read the drafts.
      if (hasWaitedForTab) await drafts.persist.rehydrate();
      for (const { id } of leftOver)
        drafts.setState((all) =>
          settleUnconfirmed(all, id, findTask(workspace, id) !== undefined),
        );
    },
    onReady() {
      noteData(false);
      void Promise.all([catchUp(), tools.loadHistory()]);
    },
  });
  const { queue } = database;
  const safekeeping = createSafekeeping(store, database, services);

  function noteData(isAfterAction: boolean): void {
    if (unfinishedTasks(store.getState().workspace).length === 0) return;
    database.rememberHadData(true);
    guardData(isAfterAction);
  }

  const writer = createWriter({
    store,
    queue,
    services,
    onCommitted(cause) {
      void sync.run(cause);
      if (cause !== 'action') return;
      noteData(true);
      safekeeping.whenStill();
    },
  });
  const sync: SystemSync = createSystemSync(
    store,
    services,
    writer.commitQuietly,
  );
  const tools: ActionTools = {
    ...writer,
    ...createLongWork(store),
    store,
    drafts,
    services,
    queue,
    database,
    safekeeping,
    sync,
    finishWrites: queue.idle,
    loadHistory: createHistoryLoader(store, queue, log),
    confirmByTouch: () => void services.lightTap().catch(log.caught('tapping')),
  };

  const actions: Actions = {
    ...createTimerActions(tools),
    ...createClosingActions(tools),
    ...createBacklogActions(tools),
    ...createDataActions(tools),
    ...createFixActions(tools),
    ...createStatsActions(tools),
    ...createRecoveryActions(tools),
    stopWork: tools.stopWork,
    askPermission: sync.askPermission,
  };
  const incoming = createIncomingActions(tools, actions);

  async function catchUp(): Promise<void> {
    safekeeping.whenStill();
    // Any turn in the queue first follows a clock that has jumped.
    await writer.commitQuietly(() => null);
    await sync.run('catchUp');
  }

  void database.open();

  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void catchUp(),
  );
  const stops = [
    () => foreground.remove(),
    sync.stop,
    clock.stop,
    safekeeping.stop,
    clock.onBeat(writer.watchClock),
    expireToasts(store),
    services.reminders.onAnswer(incoming.answerReminder),
    services.onLink(incoming.openLink),
    store.subscribe(({ workspace }) =>
      clock.alignTicks(timerOrigin(workspace) ?? 0),
    ),
  ];

  return {
    store,
    drafts,
    actions,
    services,
    finishWrites: queue.idle,
    stop: () => stops.forEach((stop) => stop()),
  };
}
