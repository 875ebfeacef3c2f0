import { idOf, type Instant } from '../model/records';
import type { Workspace } from '../model/workspace';
import { openDueReminders, openNudge, type Reminder } from './reminders';

/** iOS keeps 64 pending notifications. This leaves the nudge room. */
const MOST_DUE_NOTIFICATIONS = 60;

/** Stands for the reminders that there is no room to schedule, at the time of the first. */
export interface Overflow {
  id: string;
  kind: 'more';
  fireAt: Instant;
  count: number;
}

export interface ReminderPlan {
  /** To be scheduled. */
  ahead: (Reminder | Overflow)[];
  /** Never sent now, but left in the notification centre if they are there. */
  passedIds: string[];
}

const overflowId = ({ fireAt }: Reminder) => `more.${fireAt}`;

export function planReminders(
  workspace: Workspace,
  now: Instant,
): ReminderPlan {
  const nudge = openNudge(workspace);
  const nudges = nudge ? [nudge] : [];
  const due = openDueReminders(workspace);
  const isAhead = ({ fireAt, wasNotified }: Reminder) =>
    fireAt > now && !wasNotified;
  const isPassed = (reminder: Reminder) => !isAhead(reminder);

  const dueAhead = due.filter(isAhead);
  const rest = dueAhead.splice(MOST_DUE_NOTIFICATIONS);
  const overflow: Overflow[] = rest[0]
    ? [
        {
          id: overflowId(rest[0]),
          kind: 'more',
          fireAt: rest[0].fireAt,
          count: rest.length,
        },
      ]
    : [];
  return {
    ahead: [...nudges.filter(isAhead), ...dueAhead, ...overflow],
    passedIds: [
      ...[...nudges, ...due].filter(isPassed).map(idOf),
      ...due.filter(isPassed).map(overflowId),
    ],
  };
}
