import { isCurrent } from '../../domain/model/records';
import type { Rule } from '../../domain/model/rule';
import {
  dismissNudge,
  dismissNudgeFor,
} from '../../domain/reminders/reminders';
import { keepParked } from '../../domain/tasks/waiting';
import { pickUp, startTitled } from '../../domain/timer/switching';
import { continueTimer, pauseTimer } from '../../domain/timer/timing';
import { formatDayAndTime } from '../../services/clock/dateWords';
import { confirmation } from '../state';
import type { ActionTools } from './tools';

/** Each write resolves to false if it changed nothing because of a problem. */
export interface TimerActions {
  start(title: string, note?: string): Promise<boolean>;
  pickUp(taskId: string, note?: string): Promise<boolean>;
  pause(): Promise<boolean>;
  continueTimer(): Promise<boolean>;
  dismissNudge(): Promise<boolean>;
  /** Later, on the offer that follows Done. */
  declineOffer(taskId: string): Promise<boolean>;
  /** Typing a new name is no answer, so the nudge stays. */
  dropOffer(): void;
  keepParked(taskId: string): Promise<boolean>;
}

export function createTimerActions({
  commit,
  store,
  confirmByTouch,
}: ActionTools): TimerActions {
  const begin = (rule: Rule) =>
    commit(rule, ({ tasks = [] }, { settings }) => {
      confirmByTouch();
      const dueAt = tasks.find(isCurrent)?.dueAt ?? 0;
      const isHeld = settings.dueRemindersOn && dueAt > Date.now();
      return {
        offeredId: null,
        destination: 'Focus',
        ...(isHeld &&
          confirmation(
            `No reminder while you’re on it. Switch away, and ${formatDayAndTime(dueAt, Date.now())} stands.`,
          )),
      };
    });

  return {
    start: (title, note) => begin(startTitled(title, note)),
    pickUp: (taskId, note) => begin(pickUp(taskId, note)),
    pause: () => commit(pauseTimer),
    continueTimer: () => commit(continueTimer),
    dismissNudge: () => commit(dismissNudge),
    declineOffer(taskId) {
      store.setState({ offeredId: null });
      return commit((workspace) => dismissNudgeFor(workspace, taskId));
    },
    dropOffer: () => store.setState({ offeredId: null }),
    keepParked: (taskId) => commit(keepParked(taskId)),
  };
}
