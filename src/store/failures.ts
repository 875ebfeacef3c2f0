import { StorageError } from '../db/sql';
import { Refusal } from '../domain/model/refusal';
import type { Log } from '../services/log';

/** What to tell the user. Anything but a refusal also goes in the log. */
export function explainFailure(error: unknown, log: Log): string {
  if (error instanceof Refusal) return error.message;
  log.error('saving', error);
  return error instanceof StorageError
    ? "Couldn't save — try again"
    : 'Something went wrong in the app. Nothing was changed.';
}
