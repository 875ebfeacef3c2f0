import { keepParked } from '../../domain/editing';
import { dismissNudge } from '../../domain/reminders';
import type { Rule } from '../../domain/rule';
import { pickUp, startTitled } from '../../domain/switching';
import {
  continueTimer,
  isLongSession,
  keepLongSession,
  pauseTimer,
  trimLongSession,
} from '../../domain/timing';
import type { Core } from '../core';

/** Each write resolves to false if it changed nothing because of a problem. */
export interface TimerActions {
  start(title: string, note?: string): Promise<boolean>;
  pickUp(taskId: string, note?: string): Promise<boolean>;
  pause(): Promise<boolean>;
  continueTimer(): Promise<boolean>;
  dismissNudge(): Promise<boolean>;
  declineOffer(): void;
  keepParked(taskId: string): Promise<boolean>;
  keepLongSession(): Promise<boolean>;
  trimLongSession(): Promise<boolean>;
  /** Ending a session from outside the app would bank a forgotten timer for good, so "Still on this?" comes first. */
  mustAskFirst(): boolean;
}

export function createTimerActions({
  commit,
  store,
  feel,
}: Core): TimerActions {
  const begin = (rule: Rule) =>
    commit(rule, () => {
      feel();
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
    keepLongSession: () => commit(keepLongSession),
    trimLongSession: () => commit(trimLongSession),
    mustAskFirst: () =>
      isLongSession(store.getState().workspace.session, Date.now()),
  };
}
