import type { Rule } from '../../domain/model/rule';
import { dismissNudge } from '../../domain/reminders/reminders';
import { keepParked } from '../../domain/tasks/editing';
import { pickUp, startTitled } from '../../domain/timer/switching';
import { continueTimer, pauseTimer } from '../../domain/timer/timing';
import type { ActionTools } from './tools';

/** Each write resolves to false if it changed nothing because of a problem. */
export interface TimerActions {
  start(title: string, note?: string): Promise<boolean>;
  pickUp(taskId: string, note?: string): Promise<boolean>;
  pause(): Promise<boolean>;
  continueTimer(): Promise<boolean>;
  dismissNudge(): Promise<boolean>;
  declineOffer(): void;
  keepParked(taskId: string): Promise<boolean>;
}

export function createTimerActions({
  commit,
  store,
  confirmByTouch,
}: ActionTools): TimerActions {
  const begin = (rule: Rule) =>
    commit(rule, () => {
      confirmByTouch();
      return { offeredId: null, destination: 'Focus' };
    });

  return {
    start: (title, note) => begin(startTitled(title, note)),
    pickUp: (taskId, note) => begin(pickUp(taskId, note)),
    pause: () => commit(pauseTimer),
    continueTimer: () => commit(continueTimer),
    dismissNudge: () => commit(dismissNudge),
    declineOffer: () => store.setState({ offeredId: null }),
    keepParked: (taskId) => commit(keepParked(taskId)),
  };
}
