import type { Task } from '../../domain/records';
import { size, space } from '../../theme/metrics';
import { lineHeight, textWidth } from '../../theme/typography';

const MOST_TITLE_LINES = 4;
/** What a wrapped line leaves empty at its end. */
const WRAP_WASTE = 1.25;
const DUE_LABEL_WIDTH = 180;
const START_LABEL_WIDTH = 68;
const LABEL_HEIGHT = 16;

export type Item = { key: string; offset: number; length: number } & (
  { label: string; task?: undefined } | { task: Task; titleLines: number }
);

export interface ListLayout {
  items: Item[];
  /** There is too little room for the buttons beside the text, so they go below. */
  isStacked: boolean;
}

/**
 * Gives each row its height in advance. That lets the list jump straight to a
 * new row among thousands, without drawing the ones before it.
 */
export function layOut(
  backlog: Task[],
  windowWidth: number,
  textScale: number,
): ListLayout {
  const inner =
    Math.min(windowWidth, size.content) -
    2 * space.gutter -
    space.lg -
    space.xs;
  const beside =
    inner -
    START_LABEL_WIDTH * textScale -
    2 * space.md -
    size.target -
    space.sm;
  const isStacked = beside < size.rowText * textScale;
  const wordsWidth = isStacked ? inner - space.md : beside;
  const linesFor = (width: number, room: number) =>
    Math.ceil((width * textScale) / room);
  const linesForTitle = (width: number) => {
    const room = wordsWidth - size.iconLarge;
    return linesFor(width, room) <= 1
      ? 1
      : Math.min(MOST_TITLE_LINES, linesFor(width * WRAP_WASTE, room));
  };
  const buttonHeight = Math.max(
    size.target,
    lineHeight.small * textScale + space.md,
  );
  const dueHeight =
    linesFor(DUE_LABEL_WIDTH, wordsWidth) * lineHeight.small * textScale;

  const items: Item[] = [];
  let offset = 0;
  let section: string | undefined;

  for (const task of backlog) {
    const label = task.dueAt === null ? 'Whenever' : 'With a reminder';
    if (label !== section) {
      const length = LABEL_HEIGHT * textScale + space.xl;
      items.push({ key: label, label, offset, length });
      offset += length;
      section = label;
    }

    const titleLines = linesForTitle(textWidth(task.title));
    const words = Math.max(
      size.target,
      titleLines * lineHeight.body * textScale +
        (task.dueAt === null ? 0 : dueHeight),
    );
    const content = isStacked
      ? words + buttonHeight
      : Math.max(words, buttonHeight);
    // Padding above and below, and the gap to the next row.
    const length = content + 3 * space.md;
    items.push({ key: task.id, task, titleLines, offset, length });
    offset += length;
  }

  return { items, isStacked };
}
