import { AppState } from 'react-native';

import { migrate, NewerDatabaseError } from '../db/migrations';
import { createQueue } from '../db/queue';
import { readWorkspace } from '../db/reads';
import type { Sql } from '../db/sql';
import type { Services } from '../services/types';
import {
  createBacklogActions,
  type BacklogActions,
} from '../store/actions/backlog';
import {
  createClosingActions,
  type ClosingActions,
} from '../store/actions/closing';
import { createDataActions, type DataActions } from '../store/actions/data';
import { createIncomingActions } from '../store/actions/incoming';
import { createTimerActions, type TimerActions } from '../store/actions/timer';
import type { Core } from '../store/core';
import { createDraftStore, type DraftStore } from '../store/drafts';
import { expireToasts } from '../store/expiry';
import { createHistoryLoader } from '../store/historyLoader';
import { createAppStore, type AppStore } from '../store/state';
import { createSystemSync, type SystemSync } from '../store/systemSync';
import { createWriter, type Writer } from '../store/writer';

export type Actions = TimerActions &
  ClosingActions &
  BacklogActions &
  DataActions &
  Pick<Writer, 'watchClock'> &
  Pick<SystemSync, 'askPermission'>;

/** The whole app but its screens. */
export interface Runtime {
  store: AppStore;
  drafts: DraftStore;
  actions: Actions;
  services: Services;
  /** Settles when everything queued has been written, or has failed. */
  finishWrites(): Promise<void>;
  stop(): void;
}

/** Starts opening the database at once. Actions taken before it is open wait their turn. */
export function startRuntime(services: Services): Runtime {
  const store = createAppStore();
  const drafts = createDraftStore(services.draftStorage);

  const finishWrites = () => queue(async () => {}).catch(() => {});

  async function connect(): Promise<Sql> {
    const sql = await services.openDatabase({
      onElsewhere: (moveHere) =>
        store.setState({ phase: { name: 'elsewhere', moveHere } }),
      finishWrites,
    });
    await migrate(sql);
    return sql;
  }

  async function open(): Promise<Sql> {
    const sql = await connect();
    const workspace = await readWorkspace(sql);
    // The other tab may have typed since this one read the drafts.
    if (store.getState().phase.name === 'elsewhere')
      await drafts.persist.rehydrate();
    store.setState({ workspace, phase: { name: 'ready' } });
    return sql;
  }

  const opened = open();
  const queue = createQueue(opened, connect);
  const writer = createWriter({
    store,
    queue,
    newId: services.newId,
    onCommitted: (cause) => void sync.run(cause),
  });
  const sync: SystemSync = createSystemSync(
    store,
    services,
    writer.commitQuietly,
  );
  const core: Core = {
    ...writer,
    store,
    drafts,
    services,
    queue,
    sync,
    finishWrites,
    loadHistory: createHistoryLoader(store, queue),
    feel: () => void services.lightTap().catch(() => {}),
  };

  const actions: Actions = {
    ...createTimerActions(core),
    ...createClosingActions(core),
    ...createBacklogActions(core),
    ...createDataActions(core),
    watchClock: writer.watchClock,
    askPermission: sync.askPermission,
  };
  const incoming = createIncomingActions(core, actions);

  async function arrive(): Promise<void> {
    // Any turn in the queue first follows a clock that was set back.
    await writer.commitQuietly(() => null);
    await sync.run('arrival');
  }

  opened.then(
    () => Promise.all([arrive(), core.loadHistory()]),
    (error) =>
      store.setState({
        phase: {
          name: error instanceof NewerDatabaseError ? 'newer' : 'unreadable',
        },
      }),
  );

  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void arrive(),
  );
  const stops = [
    () => foreground.remove(),
    sync.stop,
    expireToasts(store),
    services.reminders.onAnswer(incoming.answerReminder),
    services.onLink(incoming.openLink),
    store.subscribe(({ phase, workspace }) => {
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
