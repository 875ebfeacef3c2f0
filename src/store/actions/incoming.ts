import {
  openDueReminders,
  openNudge,
  reminderKind,
} from '../../domain/reminders/reminders';
import { followLink } from '../../domain/timer/liveActivity';
import type { Answer } from '../../services/reminders/types';
import type { Actions } from '../runtime';
import type { ActionTools } from './tools';

/** What reaches the app from notifications and links. Anything stale only opens a tab. */
export interface IncomingActions {
  answerReminder(reminderId: string, answer: Answer): Promise<void>;
  openLink(link: string): Promise<void>;
}

export function createIncomingActions(
  { store, commit, finishWrites, sync }: ActionTools,
  actions: Actions,
): IncomingActions {
  async function answerNudge(
    reminderId: string,
    answer: Answer,
  ): Promise<void> {
    if (answer !== 'later') store.setState({ destination: 'Focus' });
    const nudge = openNudge(store.getState().workspace);
    if (nudge?.id !== reminderId) return;
    if (answer === 'accept') await actions.pickUp(nudge.task.id);
    if (answer === 'later') await actions.dismissNudge();
  }

  const dueAnswers = {
    accept: actions.pickUp,
    done: actions.finish,
    snooze: actions.snoozeDue,
    later: actions.dismissDue,
  };

  async function answerDue(reminderId: string, answer: Answer): Promise<void> {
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
    else if (task) await dueAnswers[answer](task.id);
  }

  let answering = Promise.resolve();

  return {
    // One at a time, so that an answer heard twice finds its reminder gone.
    answerReminder: (reminderId, answer) =>
      (answering = answering.then(async () => {
        // An answer can launch the app, so wait for the database.
        await finishWrites();
        await (reminderKind(reminderId) === 'return' ? answerNudge : answerDue)(
          reminderId,
          answer,
        );
        // A background task ends with this promise, and "In 15 min" must be scheduled by then.
        await sync.run('upkeep');
      })),

    async openLink(link) {
      store.setState({ destination: 'Focus' });
      await commit(followLink(link));
    },
  };
}
