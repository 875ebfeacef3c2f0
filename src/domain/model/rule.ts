import type { Change } from './change';
import type { Past } from './past';
import type { Instant } from './records';
import type { Workspace } from './workspace';

export interface RuleContext {
  now: Instant;
  newId: () => string;
  past: Past;
}

/** Gives null when there is nothing to do, which makes repeats harmless. */
export type Rule = (
  workspace: Workspace,
  context: RuleContext,
) => Change | null | Promise<Change | null>;
