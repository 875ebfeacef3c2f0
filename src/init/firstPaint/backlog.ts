import { startsSection } from '../../screens/backlog/sections';
import { formatDue } from '../../services/clock/dateWords';
import type { Runtime } from '../../store/runtime';
import { color } from '../../theme/color';
import { radius, size, space } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { element, fontOf } from './element';

/** The first screenful of titles and times, with room left for the field, the labels and the buttons. */
export function sketchBacklog({ store }: Runtime): HTMLElement {
  const { backlog } = store.getState().workspace;
  const labelRoom = `calc(${typography.label.lineHeight} + ${space.sm + space.md}px)`;
  const rows = backlog.slice(0, innerHeight / size.bar).map((task, index) =>
    element(
      'li',
      `display: grid; align-content: center; overflow-wrap: anywhere; min-height: ${size.target + 2 * (space.sm + size.hairline)}px;
       margin-top: ${startsSection(task, index, backlog) ? labelRoom : 0};
       padding: ${space.sm}px ${2 * size.target + space.xs}px ${space.sm}px ${size.target + space.xs}px;
       background: ${color.groundRaised}; border: ${size.hairline}px solid ${color.border}; border-radius: ${radius.card}px`,
      element('bdi', fontOf(typography.strong), task.title),
      element(
        'div',
        `${fontOf(typography.small)} color: ${color.textSecondary}; padding-left: ${size.iconSmall + space.xs}px`,
        task.dueAt === null ? '' : formatDue(task.dueAt, Date.now()),
      ),
    ),
  );
  return element(
    'ul',
    `display: grid; gap: ${space.md}px; margin: 0;
     padding: calc(${typography.body.lineHeight} + ${2 * (space.lg + space.xs + size.hairline)}px) 0 0`,
    ...rows,
  );
}
