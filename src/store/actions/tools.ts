import type { Queue } from '../../db/queue';
import type { Services } from '../../services/types';
import type { Database } from '../database';
import type { DraftStore } from '../drafts';
import type { Safekeeping } from '../safekeeping';
import type { AppStore } from '../state';
import type { SystemSync } from '../systemSync';
import type { LongWork } from '../work';
import type { Writer } from '../writer';

/** What each group of actions is built from. */
export interface ActionTools extends Writer, LongWork {
  store: AppStore;
  drafts: DraftStore;
  services: Services;
  queue: Queue;
  database: Database;
  safekeeping: Safekeeping;
  sync: SystemSync;
  finishWrites(): Promise<void>;
  loadHistory(): Promise<void>;
  /** A light haptic tap that cannot fail. */
  confirmByTouch(): void;
}
