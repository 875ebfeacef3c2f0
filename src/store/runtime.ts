import type { Services } from '../services/types';
import type { BacklogActions } from './actions/backlog';
import type { ClosingActions } from './actions/closing';
import type { DataActions } from './actions/data';
import type { FixActions } from './actions/fixes';
import type { StatsActions } from './actions/stats';
import type { RecoveryActions } from './actions/recovery';
import type { TimerActions } from './actions/timer';
import type { DraftStore } from './drafts';
import type { AppStore } from './state';
import type { SystemSync } from './systemSync';
import type { LongWork } from './work';

export type Actions = TimerActions &
  ClosingActions &
  BacklogActions &
  DataActions &
  FixActions &
  RecoveryActions &
  StatsActions &
  Pick<LongWork, 'stopWork'> &
  Pick<SystemSync, 'askPermission'>;

/** The whole app but its screens. */
export interface Runtime {
  store: AppStore;
  drafts: DraftStore;
  actions: Actions;
  services: Services;
  /** Settles when everything queued has been written, or has failed. */
  finishWrites(): Promise<void>;
  stop(): void;
}
