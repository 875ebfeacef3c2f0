import type { Instant, Records } from './records';
import type { Workspace } from './workspace';

/**
 * The records that one action writes, in order: a task that stops being
 * current comes before the one that takes its place.
 */
export interface Change extends Partial<Records> {
  /** Sets `returnedAt` on the switches that parked this task. */
  returned?: { taskId: string; at: Instant };
}

export interface RuleContext {
  now: Instant;
  newId: () => string;
}

/** Gives null when there is nothing to do, which makes repeats harmless. */
export type Rule = (
  workspace: Workspace,
  context: RuleContext,
) => Change | null;

/** Input that a rule turns down. The message is written for the user. */
export class Refusal extends Error {}
