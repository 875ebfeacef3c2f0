import type { DueChoice } from '../../domain/due/dueTimes';
import {
  addToBacklog,
  dismissDue,
  editTask,
  snoozeDue,
  type TaskEdit,
} from '../../domain/tasks/editing';
import { moveToBacklog } from '../../domain/tasks/waiting';
import { confirmation } from '../state';
import type { ActionTools } from './tools';

export interface BacklogActions {
  add(title: string, due: DueChoice | null): Promise<boolean>;
  /** Adds from outside the Backlog tab, where the new row is not there to see. */
  saveForLater(title: string): Promise<boolean>;
  edit(taskId: string, edit: TaskEdit): Promise<boolean>;
  moveToBacklog(taskId: string): Promise<boolean>;
  dismissDue(taskId: string): Promise<boolean>;
  snoozeDue(taskId: string): Promise<boolean>;
}

export function createBacklogActions({ commit }: ActionTools): BacklogActions {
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

    moveToBacklog: (taskId) =>
      commit(moveToBacklog(taskId), () =>
        confirmation('Moved to your backlog, with its time.'),
      ),

    dismissDue: (taskId) => commit(dismissDue(taskId)),
    snoozeDue: (taskId) => commit(snoozeDue(taskId)),
  };
}
