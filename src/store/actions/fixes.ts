import { readPast } from '../../db/past';
import type { Past } from '../../domain/model/past';
import type { Workspace } from '../../domain/model/workspace';
import {
  keepSession,
  loadSurroundings,
  planFix,
  reversal,
  type Fix,
  type Surroundings,
} from '../../domain/timer/fixes';
import type { ActionTools } from './tools';

export interface FixActions {
  /** With a task's id, its latest session. Null if there is none. */
  readSurroundings(of: {
    sessionId?: string;
    taskId?: string;
  }): Promise<Surroundings | null>;
  fixSession(sessionId: string, fix: Fix): Promise<boolean>;
  keepSession(sessionId: string): Promise<boolean>;
}

export function createFixActions({
  commit,
  queue,
  store,
}: ActionTools): FixActions {
  // Any change to the records makes a new workspace, so until then Save can use what its sheet read.
  const lastRead = new WeakMap<Workspace, Surroundings | null>();

  async function surroundingsOf(
    past: Past,
    sessionId: string,
  ): Promise<Surroundings | null> {
    const { workspace } = store.getState();
    if (lastRead.get(workspace)?.session.id !== sessionId)
      lastRead.set(workspace, await loadSurroundings(past, sessionId));
    return lastRead.get(workspace) ?? null;
  }

  return {
    readSurroundings: ({ sessionId, taskId = '' }) =>
      queue(async (sql) => {
        const past = readPast(sql);
        const id =
          sessionId ??
          (await past.sessionsOf([taskId]))
            .sort((a, b) => a.startedAt - b.startedAt)
            .at(-1)?.id;
        return id ? surroundingsOf(past, id) : null;
      }),

    fixSession(sessionId, fix) {
      let around: Surroundings | null;
      return commit(
        async (_, context) => {
          around = await surroundingsOf(context.past, sessionId);
          return around && planFix(around, fix, context);
        },
        (change) => {
          const task = change.tasks?.find(
            ({ id }) => id === around?.session.taskId,
          );
          if (!around || !task) return {};
          const undo = reversal(around, change);
          const text =
            fix === 'remove'
              ? `Removed that time from “${task.title}”`
              : `Fixed the time of “${task.title}”`;
          return {
            undoables: [
              ...store.getState().undoables,
              { text, undo: () => undo, isFix: true },
            ],
          };
        },
      );
    },

    keepSession: (sessionId) => commit(keepSession(sessionId)),
  };
}
