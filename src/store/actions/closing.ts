import { findTask } from '../../domain/model/workspace';
import {
  closeTask,
  reopenTask,
  type Closing,
} from '../../domain/tasks/closing';
import { rememberTitle } from '../../domain/titles/titleHistory';
import type { ActionTools } from './tools';

export interface ClosingActions {
  finish(taskId: string): Promise<boolean>;
  remove(taskId: string): Promise<boolean>;
  /** Brings back the task closed last. The one before it is then on offer. */
  undo(): Promise<void>;
  holdUndo(isHeld: boolean): void;
}

export function createClosingActions({
  commit,
  store,
  confirmByTouch,
  loadHistory,
}: ActionTools): ClosingActions {
  function close(taskId: string, closing: Closing): Promise<boolean> {
    return commit(
      closeTask(taskId, closing),
      ({ tasks: [task] = [] }, before) => {
        const status = findTask(before, taskId)?.status;
        if (!task || !status) return {};
        const {
          undoables,
          history: { titles },
          offeredId,
        } = store.getState();
        // A row still marked from before would pull the list back to it as this one goes.
        const closed = {
          undoables: [...undoables, { task, status }],
          highlighted: null,
        };
        if (task.completedAt === null) return closed;

        confirmByTouch();
        rememberTitle(titles, task.title, task.completedAt);
        const wasCurrent = before.current?.id === taskId;
        return {
          ...closed,
          history: { titles },
          offeredId: wasCurrent ? (before.parked[0]?.id ?? null) : offeredId,
        };
      },
    );
  }

  return {
    finish: (taskId) => close(taskId, 'done'),
    remove: (taskId) => close(taskId, 'deleted'),

    holdUndo: (isUndoHeld) => store.setState({ isUndoHeld }),

    async undo() {
      const latest = store.getState().undoables.at(-1);
      if (!latest) return;
      const reopen = reopenTask(latest.task, latest.status);
      const isSaved = await commit(
        // By its turn in the queue, a second tap or a restore may have taken it away.
        (workspace, context) =>
          store.getState().undoables.includes(latest)
            ? reopen(workspace, context)
            : null,
        () => ({
          undoables: store
            .getState()
            .undoables.filter((undoable) => undoable !== latest),
          offeredId: null,
          highlighted: { taskId: latest.task.id },
        }),
      );
      if (isSaved && latest.task.status === 'done') void loadHistory();
    },
  };
}
