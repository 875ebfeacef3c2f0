import type { DueChoice } from '../../domain/due/dueTimes';
import {
  dismissDue,
  editTask,
  snoozeDue,
  type TaskEdit,
} from '../../domain/tasks/editing';
import {
  heldWords,
  placeWords,
  planSaving,
  undoSaving,
  type Entry,
  type Saving,
} from '../../domain/tasks/saving';
import { moveToBacklog } from '../../domain/tasks/waiting';
import { countTasksWords, requireTitle } from '../../domain/titles/titles';
import { formatDayAndTime } from '../../services/clock/dateWords';
import {
  confirmation,
  offerUndo,
  problem,
  type Destination,
  type StoreState,
} from '../state';
import type { ActionTools } from './tools';

export interface BacklogActions {
  /** In one transaction. A name that is already unfinished makes no twin. */
  addAll(entries: Entry[], options?: { isUndoable: boolean }): Promise<boolean>;
  /** Adds from outside the Backlog tab, where the new row is not there to see. */
  saveForLater(title: string, due: DueChoice | null): Promise<boolean>;
  edit(taskId: string, edit: TaskEdit): Promise<boolean>;
  moveToBacklog(taskId: string): Promise<boolean>;
  dismissDue(taskId: string): Promise<boolean>;
  snoozeDue(taskId: string): Promise<boolean>;
  /** Says why some input was turned away. */
  refuse(why: string): void;
  show(tab: Destination): void;
}

function savedWords({ outcome, task }: Saving): string {
  const time = task.dueAt !== null && formatDayAndTime(task.dueAt, Date.now());
  if (outcome === 'new')
    return `Saved to your backlog, ${time ? `for ${time}` : 'with no reminder'}.`;
  return `“${task.title}” is already ${placeWords(task)}${outcome === 'timed' ? `, and is now set for ${time}${heldWords(task)}` : ''}.`;
}

export function createBacklogActions({
  commit,
  store,
  services,
}: ActionTools): BacklogActions {
  function save(
    entries: Entry[],
    alongside: (savings: Saving[]) => Partial<StoreState>,
  ): Promise<boolean> {
    let savings: Saving[] = [];
    return commit(
      (workspace, { now }) => {
        savings = planSaving(
          workspace,
          entries.map((entry) => ({
            ...entry,
            title: requireTitle(entry.title),
          })),
          now,
        );
        return {
          tasks: savings
            .filter(({ outcome }) => outcome !== 'known')
            .map(({ task }) => task),
        };
      },
      () => alongside(savings),
    );
  }

  return {
    addAll: (entries, options) =>
      save(entries, (savings) => {
        const written = savings.filter(({ outcome }) => outcome !== 'known');
        const first = written[0] ?? savings[0];
        if (!first) return {};
        return {
          highlighted: { taskId: first.task.id },
          ...(options?.isUndoable && written.length > 0
            ? offerUndo(store.getState(), {
                text: `Added ${countTasksWords(written.length)}`,
                undo: undoSaving(savings),
              })
            : first.outcome !== 'new' && confirmation(savedWords(first))),
        };
      }),

    saveForLater: (title, due) =>
      save([{ id: services.newId(), title, due }], ([saving]) =>
        saving ? confirmation(savedWords(saving)) : {},
      ),
    edit: (taskId, edit) =>
      commit(editTask(taskId, edit), () => ({ highlighted: { taskId } })),
    moveToBacklog: (taskId) =>
      commit(moveToBacklog(taskId), () =>
        confirmation('Moved to your backlog, with its time.'),
      ),
    dismissDue: (taskId) => commit(dismissDue(taskId)),
    snoozeDue: (taskId) => commit(snoozeDue(taskId)),
    refuse: (why) => store.setState(problem(why)),
    show: (destination) => store.setState({ destination }),
  };
}
