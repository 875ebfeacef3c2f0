import { ENTRY_WORDS } from '../../src/components/entry/entryWords';
import type { Instant } from '../../src/domain/model/records';
import type { Workspace } from '../../src/domain/model/workspace';
import { nudgedTask, questionsAt } from '../../src/domain/questions/questions';
import { formatClock } from '../../src/domain/time/durations';
import { elapsedMs } from '../../src/domain/timer/timing';

const MOST_PARKED_ROWS = 5;
const LONGEST_TITLE = 48;

export type Command =
  'popover' | 'pickUp' | 'finish' | 'pause' | 'continue' | 'open' | 'quit';

/** Null is a separator, and a row with no id only informs. */
export type Row = { id?: string; text: string } | null;

const row = (text: string, command: Command, taskId = ''): Row => ({
  id: `${command} ${taskId}`,
  text,
});

function shorten(title: string): string {
  const characters = [...title];
  return characters.length > LONGEST_TITLE
    ? `${characters.slice(0, LONGEST_TITLE).join('')}…`
    : title;
}

export const APP_ROWS = [row('Open app', 'open'), row('Quit', 'quit')];

export function menuRows(workspace: Workspace, now: Instant): Row[] {
  const { current, parked } = workspace;
  const nudged = nudgedTask(questionsAt(workspace, now));
  const groups = [
    nudged
      ? [row(`Go back to “${shorten(nudged.title)}”`, 'pickUp', nudged.id)]
      : [],
    [row(`${ENTRY_WORDS[current ? 'switch' : 'start'].name}…`, 'popover')],
    current
      ? [
          { text: shorten(current.title) },
          row('Done', 'finish', current.id),
          current.status === 'paused'
            ? row('Continue', 'continue')
            : row('Pause', 'pause'),
        ]
      : [],
    parked
      .slice(0, MOST_PARKED_ROWS)
      .map(({ id, title }) => row(`Resume “${shorten(title)}”`, 'pickUp', id)),
    APP_ROWS,
  ];
  return groups
    .flatMap((group) => (group.length > 0 ? [null, ...group] : []))
    .slice(1);
}

export function trayTitle(workspace: Workspace, now: Instant): string {
  if (!workspace.current) return '';
  return workspace.session ? formatClock(elapsedMs(workspace, now)) : 'Paused';
}
