import type { Instant } from '../model/records';
import type { Workspace } from '../model/workspace';
import { MINUTE } from '../time/durations';
import { elapsedMs } from '../timer/timing';

const NOTE_HOLDS_MS = 5 * MINUTE;

/** A note belongs to one parking. The current task's is offered for the next only if it has hardly run since. */
export function standingNote(
  workspace: Workspace,
  now: Instant,
): string | null {
  const { current } = workspace;
  return current &&
    elapsedMs(workspace, now) - current.notedAtMs < NOTE_HOLDS_MS
    ? current.note
    : null;
}
