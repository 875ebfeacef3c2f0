import type { Instant, Task } from '../../domain/model/records';
import { findTask } from '../../domain/model/workspace';
import {
  closeTask,
  reopenTask,
  undoClosing,
  type Closing,
} from '../../domain/tasks/closing';
import { formatDuration, SECOND } from '../../domain/time/durations';
import { rememberTitle } from '../../domain/titles/titleHistory';
import { confirmation, offerUndo, withoutFixUndo } from '../state';
import type { ActionTools } from './tools';

export interface ClosingActions {
  /** `at` is for a Done that was pressed while the app was closed. */
  finish(taskId: string, at?: Instant): Promise<boolean>;
  remove(taskId: string): Promise<boolean>;
  letGo(taskId: string): Promise<boolean>;
  reopen(taskId: string): Promise<boolean>;
  /** Takes back the latest thing that can be. The one before it is then on offer. */
  undo(): Promise<void>;
  holdUndo(isHeld: boolean): void;
}

function closedWords({ status, title, accumulatedMs }: Task): string {
  const time = accumulatedMs >= SECOND && formatDuration(accumulatedMs);
  if (status === 'done')
    return `Finished “${title}”${time ? ` in ${time}` : ''}`;
  if (status !== 'deleted')
    return `Let go of “${title}”${time ? `. Its ${time} stays in Stats.` : ''}`;
  return `Deleted “${title}”${time ? `. Its ${time} leaves Stats.` : ''}`;
}

export function createClosingActions({
  commit,
  store,
  confirmByTouch,
  loadHistory,
}: ActionTools): ClosingActions {
  function close(
    taskId: string,
    closing: Closing,
    at?: Instant,
  ): Promise<boolean> {
    return commit(
      closeTask(taskId, closing, at),
      ({ tasks: [task] = [] }, before) => {
        const status = findTask(before, taskId)?.status;
        if (!task || !status) return {};
        const {
          history: { titles },
          offeredId,
        } = store.getState();
        const closed = {
          ...offerUndo(store.getState(), {
            text: closedWords(task),
            undo: undoClosing(taskId, status),
            task,
          }),
          // A row still marked from before would pull the list back to it as this one goes.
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
    finish: (taskId, at) => close(taskId, 'done', at),
    remove: (taskId) => close(taskId, 'deleted'),
    letGo: (taskId) => close(taskId, 'letGo'),

    async reopen(taskId) {
      const isSaved = await commit(
        reopenTask(taskId),
        ({ tasks: [task] = [] }) => ({
          ...confirmation(
            `“${task?.title}” is ${task?.status === 'parked' ? 'parked, with its time' : 'back in your backlog'}.`,
          ),
          undoables: withoutFixUndo(store.getState()).undoables.filter(
            (undoable) => undoable.task?.id !== taskId,
          ),
        }),
      );
      if (isSaved) void loadHistory();
      return isSaved;
    },

    holdUndo: (isUndoHeld) => store.setState({ isUndoHeld }),

    async undo() {
      const latest = store.getState().undoables.at(-1);
      if (!latest) return;
      const isSaved = await commit(
        // By its turn in the queue, a second tap or a restore may have taken it away.
        (workspace, context) =>
          store.getState().undoables.includes(latest)
            ? latest.undo(workspace, context)
            : null,
        () => ({
          undoables: store
            .getState()
            .undoables.filter((undoable) => undoable !== latest),
          offeredId: null,
          highlighted: latest.task ? { taskId: latest.task.id } : null,
        }),
      );
      if (isSaved && latest.task?.status === 'done') void loadHistory();
    },
  };
}
