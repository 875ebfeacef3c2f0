import { useMemo } from 'react';

import { openDueReminders, type Reminder } from '../domain/reminders';
import { isLongSession } from '../domain/timing';
import { useAppState } from '../store/context';
import { useClock } from './useClock';

export interface Questions {
  /** "Still on this?" */
  isForgotten: boolean;
  /** Unanswered reminders whose time has come. */
  due: Reminder[];
}

/** What every tab has to ask at its foot. */
export function useQuestions(): Questions {
  const workspace = useAppState((state) => state.workspace);
  const promptedId = useAppState((state) => state.promptedId);
  const reminders = useMemo(
    () => openDueReminders(workspace, promptedId),
    [workspace, promptedId],
  );
  const firstAhead = useClock((now) =>
    reminders.findIndex(({ fireAt }) => fireAt > now),
  );
  return {
    isForgotten: useClock((now) => isLongSession(workspace.session, now)),
    due: firstAhead < 0 ? reminders : reminders.slice(0, firstAhead),
  };
}
