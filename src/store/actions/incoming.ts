import { createTurns } from '../../db/turns';
import {
  openDueReminders,
  openNudge,
  reminderKind,
} from '../../domain/reminders/reminders';
import { followLink } from '../../domain/timer/liveActivity';
import type { AnswerListener } from '../../services/reminders/types';
import type { Actions } from '../runtime';
import type { ActionTools } from './tools';

/** What reaches the app from notifications and links. Anything stale only opens a tab. */
export interface IncomingActions {
  answerReminder: AnswerListener;
  openLink(link: string): Promise<void>;
}

export function createIncomingActions(
  { store, commit, finishWrites, sync }: ActionTools,
  actions: Actions,
): IncomingActions {
  const answerNudge: AnswerListener = async (reminderId, answer) => {
    if (answer !== 'later') store.setState({ destination: 'Focus' });
    const nudge = openNudge(store.getState().workspace);
    if (nudge?.id !== reminderId || answer === 'open') return true;
    return answer === 'accept'
      ? actions.pickUp(nudge.task.id)
      : actions.dismissNudge();
  };

  const answerDue: AnswerListener = async (reminderId, answer, pressedAt) => {
    const task = openDueReminders(store.getState().workspace).find(
      ({ id }) => id === reminderId,
    )?.task;
    if (answer === 'accept') store.setState({ destination: 'Focus' });
    // Opening is no answer, so the question stays.
    if (answer === 'open')
      store.setState({
        destination: task?.status === 'parked' ? 'Focus' : 'Backlog',
        highlighted: task ? { taskId: task.id } : null,
      });
    if (!task || answer === 'open') return true;
    return {
      accept: actions.pickUp,
      done: (id: string) => actions.finish(id, pressedAt),
      snooze: actions.snoozeDue,
      later: actions.dismissDue,
    }[answer](task.id);
  };

  // One at a time, so that an answer heard twice finds its reminder gone.
  const inTurn = createTurns();

  return {
    async answerReminder(reminderId, answer, pressedAt) {
      // The tab that has the data hears it too.
      if (store.getState().phase.name === 'elsewhere') return false;
      return inTurn(async () => {
        // An answer can launch the app, so wait for the database.
        await finishWrites();
        if (store.getState().phase.name !== 'ready') return false;
        const act =
          reminderKind(reminderId) === 'return' ? answerNudge : answerDue;
        const isStored = await act(reminderId, answer, pressedAt);
        // A background task ends with this promise, and "In 15 min" must be scheduled by then.
        await sync.run('upkeep');
        return isStored;
      });
    },

    async openLink(link) {
      store.setState({ destination: 'Focus' });
      await commit(followLink(link));
    },
  };
}
