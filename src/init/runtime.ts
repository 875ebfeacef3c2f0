import { AppState } from 'react-native';

import { migrate, NewerDatabaseError } from '../db/migrations';
import { createQueue } from '../db/queue';
import { readWorkspace } from '../db/reads';
import { withStorageErrors, type Sql } from '../db/sql';
import { findTask } from '../domain/model/workspace';
import { timerOrigin } from '../domain/timer/timing';
import type { Services } from '../services/types';
import { createBacklogActions } from '../store/actions/backlog';
import { createClosingActions } from '../store/actions/closing';
import { createDataActions } from '../store/actions/data';
import { createFixActions } from '../store/actions/fixes';
import { createHistoryActions } from '../store/actions/history';
import { createIncomingActions } from '../store/actions/incoming';
import { createTimerActions } from '../store/actions/timer';
import type { ActionTools } from '../store/actions/tools';
import { createDraftStore, settleUnconfirmed } from '../store/drafts';
import { expireToasts } from '../store/expiry';
import { createHistoryLoader } from '../store/historyLoader';
import type { Actions, Runtime } from '../store/runtime';
import { createAppStore } from '../store/state';
import { createSystemSync, type SystemSync } from '../store/systemSync';
import { createWriter } from '../store/writer';

/** Starts opening the database at once. Actions taken before it is open wait their turn. */
export function startRuntime(services: Services): Runtime {
  const { clock, log } = services;
  const store = createAppStore();
  const drafts = createDraftStore(services);

  const finishWrites = () => queue.idle();

  async function connect(): Promise<Sql> {
    const sql = withStorageErrors(
      await services.openDatabase({
        onElsewhere: (moveHere) =>
          store.setState({ phase: { name: 'elsewhere', moveHere } }),
        finishWrites,
      }),
    );
    await migrate(sql);
    return sql;
  }

  async function open(): Promise<Sql> {
    // What the last run was still saving when it ended.
    const leftOver = drafts.getState().unconfirmed;
    const sql = await connect();
    const workspace = await readWorkspace(sql, Date.now());
    // The other tab may have typed since this one read the drafts.
    if (store.getState().phase.name === 'elsewhere')
      await drafts.persist.rehydrate();
    for (const { id } of leftOver)
      drafts.setState((all) =>
        settleUnconfirmed(all, id, findTask(workspace, id) !== undefined),
      );
    store.setState({ workspace, phase: { name: 'ready' } });
    return sql;
  }

  const opened = open();
  const queue = createQueue(opened, connect);
  const writer = createWriter({
    store,
    queue,
    services,
    onCommitted: (cause) => void sync.run(cause),
  });
  const sync: SystemSync = createSystemSync(
    store,
    services,
    writer.commitQuietly,
  );
  const tools: ActionTools = {
    ...writer,
    store,
    drafts,
    services,
    queue,
    sync,
    finishWrites,
    loadHistory: createHistoryLoader(store, queue, log),
    confirmByTouch: () => void services.lightTap().catch(log.caught('tapping')),
  };

  const actions: Actions = {
    ...createTimerActions(tools),
    ...createClosingActions(tools),
    ...createBacklogActions(tools),
    ...createDataActions(tools),
    ...createFixActions(tools),
    ...createHistoryActions(tools),
    askPermission: sync.askPermission,
  };
  const incoming = createIncomingActions(tools, actions);

  async function catchUp(): Promise<void> {
    // Any turn in the queue first follows a clock that has jumped.
    await writer.commitQuietly(() => null);
    await sync.run('catchUp');
  }

  opened.then(
    () => Promise.all([catchUp(), tools.loadHistory()]),
    (error) => {
      log.error('opening the database', error);
      store.setState({
        phase: {
          name: error instanceof NewerDatabaseError ? 'newer' : 'unreadable',
        },
      });
    },
  );

  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void catchUp(),
  );
  const stops = [
    () => foreground.remove(),
    sync.stop,
    clock.stop,
    clock.onBeat(writer.watchClock),
    expireToasts(store),
    services.reminders.onAnswer(incoming.answerReminder),
    services.onLink(incoming.openLink),
    store.subscribe(({ phase, workspace }) => {
      clock.alignTicks(timerOrigin(workspace) ?? 0);
      const hadCurrentTask = workspace.current !== null;
      if (
        phase.name === 'ready' &&
        hadCurrentTask !== drafts.getState().hadCurrentTask
      )
        drafts.setState({ hadCurrentTask });
    }),
  ];

  return {
    store,
    drafts,
    actions,
    services,
    finishWrites,
    stop: () => stops.forEach((stop) => stop()),
  };
}
