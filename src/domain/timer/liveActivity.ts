import type { Instant } from '../model/records';
import type { Rule } from '../model/rule';
import type { Workspace } from '../model/workspace';
import { pickUp } from './switching';
import { elapsedMs } from './timing';

export const FOCUS_LINK = 'taskswitch://focus';

export interface LiveActivityState {
  taskTitle: string;
  /** When the timer would have read zero. */
  startedAtEpoch: Instant;
  paused: boolean;
  /** The time to show while paused. */
  accumulatedMs: number;
  /** The latest parked task, and the link that resumes it. */
  parked?: { title: string; link: string };
}

/** It names one parking of one task, so an old link cannot switch tasks later. */
function resumeLink(taskId: string, parkedAt: Instant | null): string {
  return `${FOCUS_LINK}?resume=${encodeURIComponent(taskId)}&parkedAt=${parkedAt}`;
}

export function liveActivityState(
  workspace: Workspace,
  now: Instant,
): LiveActivityState | null {
  const {
    current,
    parked: [latest],
    settings,
  } = workspace;
  if (!current || !settings.liveActivityOn) return null;
  return {
    taskTitle: current.title,
    startedAtEpoch: now - elapsedMs(workspace, now),
    paused: current.status === 'paused',
    accumulatedMs: current.accumulatedMs,
    parked: latest && {
      title: latest.title,
      link: resumeLink(latest.id, latest.parkedAt),
    },
  };
}

export function followLink(link: string): Rule {
  return (workspace, context) => {
    const task = workspace.parked.find(
      ({ id, parkedAt }) => resumeLink(id, parkedAt) === link,
    );
    return task ? pickUp(task.id)(workspace, context) : null;
  };
}
