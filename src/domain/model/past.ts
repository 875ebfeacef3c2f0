import type {
  ClockMemory,
  Instant,
  Records,
  Session,
  Switch,
  Task,
} from './records';

/** The history that a rule can ask for by name, within its own transaction. */
export interface Past {
  tasks(ids: string[]): Promise<Task[]>;
  session(id: string): Promise<Session | undefined>;
  sessionsOf(taskIds: string[]): Promise<Session[]>;
  /** The sessions on either side, as far as the nearest that count, and the switches among them. */
  around(
    session: Session,
  ): Promise<{ sessions: Session[]; switches: Switch[] }>;
  /** Every record that holds a time at or after this one. */
  since(at: Instant): Promise<Omit<Records, 'settings'>>;
  /** The end of the latest stretch, longer than `ms`, in which nothing was timed or recorded. */
  lastLullEnd(ms: number, now: Instant): Promise<Instant>;
  /** Its `seenAt` is never before the latest session or finish. */
  clock(): Promise<ClockMemory>;
}
