import { DOUBT_LASTS_MS, doubtFrom } from '../model/doubts';
import type { Instant, Session, Task } from '../model/records';
import type { Workspace } from '../model/workspace';
import {
  openDueReminders,
  openNudge,
  type Reminder,
} from '../reminders/reminders';
import { longParkedFrom } from '../tasks/waiting';

interface Asking {
  key: string;
  task: Task;
  /** When it arises. */
  from: Instant;
  /** When it lapses unanswered. */
  until: Instant;
}

export type Question = Asking &
  (
    | { kind: 'due' }
    | { kind: 'nudge' }
    | { kind: 'longParked' }
    | { kind: 'doubt'; session: Session }
  );

function fromReminder(
  kind: 'due' | 'nudge',
  { id, task, fireAt }: Reminder,
  until = Infinity,
): Question {
  return { kind, key: id, task, from: fireAt, until };
}

/** Every question that the records hold, whether or not its time has come. */
export function possibleQuestions(workspace: Workspace): Question[] {
  const { current, session, parked } = workspace;
  const nudge = openNudge(workspace);
  const questions = openDueReminders(workspace).map((reminder) =>
    fromReminder('due', reminder),
  );

  // "Still want this?" takes over from a nudge left for a week.
  if (nudge?.task.keptAt === null)
    questions.push(fromReminder('nudge', nudge, longParkedFrom(nudge.task)));
  for (const task of parked)
    questions.push({
      kind: 'longParked',
      key: `parked.${task.id}`,
      task,
      from: longParkedFrom(task),
      until: Infinity,
    });
  for (const doubtful of [
    ...workspace.doubtful,
    ...(current && session ? [{ task: current, session }] : []),
  ]) {
    const { id, endedAt } = doubtful.session;
    const from = doubtFrom(doubtful.session);
    if (from !== null && doubtful.task.status !== 'deleted')
      questions.push({
        ...doubtful,
        kind: 'doubt',
        key: id,
        from,
        until: (endedAt ?? Infinity) + DOUBT_LASTS_MS,
      });
  }
  return questions;
}

/** What the app asks now. The one that arose last comes first. */
export function questionsAt(workspace: Workspace, now: Instant): Question[] {
  return possibleQuestions(workspace)
    .filter(({ from, until }) => from <= now && now < until)
    .sort((a, b) => b.from - a.from);
}

export function nudgedTask(questions: Question[]): Task | undefined {
  return questions.find(({ kind }) => kind === 'nudge')?.task;
}

export function withoutNudgeFor(
  offered: Task | undefined,
  questions: Question[],
): Question[] {
  return questions.filter(
    ({ kind, task }) => kind !== 'nudge' || task !== offered,
  );
}
