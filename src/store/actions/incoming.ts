import {
  dueReminder,
  openNudge,
  reminderKind,
} from '../../domain/reminders/reminders';
import { followLink } from '../../domain/timer/liveActivity';
import type { Answer } from '../../services/reminders/types';
import type { BacklogActions } from './backlog';
import type { TimerActions } from './timer';
import type { ActionTools } from './tools';

/** What reaches the app from notifications and links. Anything stale only opens a tab. */
export interface IncomingActions {
  answerReminder(reminderId: string, answer: Answer): Promise<void>;
  openLink(link: string): Promise<void>;
}

export function createIncomingActions(
  { store, commit, finishWrites }: ActionTools,
  actions: TimerActions & BacklogActions,
): IncomingActions {
  const { pickUp } = actions;

  async function answerNudge(
    reminderId: string,
    answer: Answer,
  ): Promise<void> {
    if (answer !== 'later') store.setState({ destination: 'Focus' });
    const nudge = openNudge(store.getState().workspace);
    if (nudge?.id !== reminderId) return;
    if (answer === 'accept') await pickUp(nudge.task.id);
    if (answer === 'later') await actions.dismissNudge();
  }

  async function answerDue(reminderId: string, answer: Answer): Promise<void> {
    const task = store
      .getState()
      .workspace.backlog.find(
        (queued) => dueReminder(queued)?.id === reminderId,
      );
    if (answer === 'open')
      store.setState({
        destination: 'Backlog',
        highlighted: task ? { taskId: task.id } : null,
      });
    if (answer === 'accept') store.setState({ destination: 'Focus' });
    if (!task) return;
    await (answer === 'accept' ? pickUp(task.id) : actions.dismissDue(task.id));
  }

  return {
    async answerReminder(reminderId, answer) {
      // An answer can launch the app, so wait for the database.
      await finishWrites();
      await (reminderKind(reminderId) === 'return' ? answerNudge : answerDue)(
        reminderId,
        answer,
      );
    },

    async openLink(link) {
      store.setState({ destination: 'Focus' });
      await finishWrites();
      await commit(followLink(link));
    },
  };
}
