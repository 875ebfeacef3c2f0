import type { DueChoice } from '../../domain/due/dueTimes';
import type { Instant } from '../../domain/model/records';
import type { Workspace } from '../../domain/model/workspace';
import { canSave } from '../../domain/tasks/editing';
import {
  heldWords,
  placeWords,
  planSaving,
  type Saving,
} from '../../domain/tasks/saving';
import {
  findNearTwin,
  findToPickUp,
  namesakesOf,
} from '../../domain/titles/namesakes';
import { formatDayAndTime } from '../../services/clock/dateWords';

function nearTwinWords(workspace: Workspace, title: string): string | null {
  const twin = findNearTwin(workspace, title);
  return twin
    ? `“${twin.title}” is already ${placeWords(twin)}. This would be a second one.`
    : null;
}

/** Says beforehand what Enter will do with a name that the user already has. */
export function startHint(
  workspace: Workspace,
  title: string,
  now: Instant,
): string | null {
  const task = findToPickUp(workspace, title, now);
  if (task?.status === 'parked')
    return 'This picks up your parked task where you left it.';
  if (task?.status === 'backlog') return 'This starts the one in your backlog.';
  if (task) return "You're already on this one, so nothing is parked.";
  const dueAt = namesakesOf(workspace, title)[0]?.dueAt;
  return dueAt
    ? `This starts a new one, and leaves the one for ${formatDayAndTime(dueAt, now)}.`
    : nearTwinWords(workspace, title);
}

export function twinWords({ outcome, task }: Saving): string | null {
  if (outcome === 'new') return null;
  return `Already ${placeWords(task)}${outcome === 'timed' ? `, so that one gets this time${heldWords(task)}` : ''}`;
}

/** The same for saving it for later. */
export function savingHint(
  workspace: Workspace,
  title: string,
  due: DueChoice | null,
  now: Instant,
): string | null {
  if (!canSave(title, due, now)) return null;
  const [saving] = planSaving(workspace, [{ id: '', title, due }], now);
  const words = saving && twinWords(saving);
  return words ? `${words}.` : nearTwinWords(workspace, title);
}
