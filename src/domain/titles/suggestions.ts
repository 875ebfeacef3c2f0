import type { Instant, Task } from '../model/records';
import type { Workspace } from '../model/workspace';
import { dayStart } from '../time/calendar';
import {
  topTitles,
  type FinishedTitle,
  type TitleHistory,
} from './titleHistory';
import { titleKey } from './titles';
import { hasEveryWord, searchable, searchWords } from './wordSearch';

const MOST_SUGGESTIONS = 4;
const MOST_NEXT_THINGS = 3;
const MOST_BACKLOG_PICKS = 5;

export type Suggestion = Task | FinishedTitle;

export function isTask(suggestion: Suggestion): suggestion is Task {
  return 'id' in suggestion;
}

/** The first few with different names, since twins would look alike and crowd out the rest. */
function firstDistinct(tasks: Task[], count: number): Task[] {
  const byKey = new Map<string, Task>();
  for (const task of tasks) {
    if (byKey.size === count) break;
    const key = titleKey(task.title);
    if (!byKey.has(key)) byKey.set(key, task);
  }
  return [...byKey.values()];
}

/** Parked tasks, then the backlog, then finished titles. */
export function suggest(
  workspace: Workspace,
  history: TitleHistory,
  typed: string,
): Suggestion[] {
  const words = searchWords(typed);
  if (words.length === 0) return [];
  const matching = (list: Task[]) =>
    firstDistinct(
      list.filter((task) => hasEveryWord(searchable(task.title), words)),
      MOST_SUGGESTIONS,
    );
  const tasks = [
    ...matching(workspace.parked),
    ...matching(workspace.backlog),
  ].slice(0, MOST_SUGGESTIONS);
  const shown = new Set(
    [...tasks, workspace.current].map((task) => task && titleKey(task.title)),
  );
  const finished = topTitles(
    history,
    MOST_SUGGESTIONS - tasks.length,
    'weight',
    ({ folded }, key) => hasEveryWord(folded, words) && !shown.has(key),
  );
  return [...tasks, ...finished];
}

/** For an empty field with nothing parked: what is due by tonight, then recent titles. */
export function nextThings(
  workspace: Workspace,
  history: TitleHistory,
  now: Instant,
): Suggestion[] {
  if (workspace.parked.length > 0) return [];
  const [today, tomorrow] = [dayStart(now), dayStart(now, 1)];
  const dueToday = firstDistinct(
    workspace.backlog.filter(
      ({ dueAt }) => dueAt !== null && dueAt >= today && dueAt < tomorrow,
    ),
    MOST_NEXT_THINGS,
  );
  const queued = new Set(workspace.backlog.map((task) => titleKey(task.title)));
  const recent = topTitles(
    history,
    MOST_NEXT_THINGS - dueToday.length,
    'lastDoneAt',
    (_, key) => !queued.has(key),
  );
  return [...dueToday, ...recent];
}

/** For the Switch sheet, before anything is typed. */
export function backlogPicks(backlog: Task[]): Task[] {
  return firstDistinct(backlog, MOST_BACKLOG_PICKS);
}
