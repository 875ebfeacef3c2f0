import type { DueChoice } from '../../domain/dueTimes';
import {
  addToBacklog,
  editTask,
  markDueSeen,
  type TaskEdit,
} from '../../domain/editing';
import type { Core } from '../core';
import { confirmation } from '../state';

export interface BacklogActions {
  add(title: string, due: DueChoice | null): Promise<boolean>;
  /** Adds from outside the Backlog tab, where the new row is not there to see. */
  saveForLater(title: string): Promise<boolean>;
  edit(taskId: string, edit: TaskEdit): Promise<boolean>;
  /** The due prompt is on screen. It stays until answered, but not past this run. */
  showDuePrompt(taskId: string): Promise<void>;
  dismissDue(taskIds: string[]): Promise<void>;
}

export function createBacklogActions({
  commit,
  commitQuietly,
  store,
  sync,
}: Core): BacklogActions {
  return {
    add: (title, due) =>
      commit(addToBacklog(title, due), ({ tasks: [task] = [] }) => ({
        highlighted: task ? { taskId: task.id } : null,
      })),

    saveForLater: (title) =>
      commit(addToBacklog(title, null), () =>
        confirmation('Saved to your backlog, with no reminder.'),
      ),

    edit: (taskId, edit) =>
      commit(editTask(taskId, edit), () => ({ highlighted: { taskId } })),

    showDuePrompt(taskId) {
      store.setState({ promptedId: taskId });
      return commitQuietly(markDueSeen([taskId]));
    },

    async dismissDue(taskIds) {
      if (!(await commit(markDueSeen(taskIds)))) return;
      if (taskIds.some((id) => id === store.getState().promptedId))
        store.setState({ promptedId: null });
      void sync.run('upkeep');
    },
  };
}
