import type { Instant } from '../../model/records';
import { dayStart } from '../../time/calendar';
import type { ReadingContext } from '../reading';
import type { Mention } from './mentions';

/** Until this hour it is still last night, and "tomorrow" is the coming day. */
export const NIGHT_ENDS = 5;
const EITHER_WAY_ROUND = /^0?([1-9]|1[0-2])[/.-]0?(?!\1\b)(?:[1-9]|1[0-2])\b/;

/** Nearest first. */
function daysOf(
  { lead, text, start }: Mention,
  { now, isDayFirst }: ReadingContext,
): Instant[] {
  const [today, named] = [dayStart(now), dayStart(start.date().getTime())];
  const weeks = /week/.test(lead) ? parseInt(lead, 10) || 1 : 0;
  const shift = 7 * weeks + Number(lead.includes('day after'));
  if (start.isOnlyWeekdayComponent()) {
    const coming = dayStart(named, shift + (named < today ? 7 : 0));
    return [coming, dayStart(coming, 7)];
  }
  if (/^to[nm]/.test(text) && !shift && new Date(now).getHours() < NIGHT_ENDS)
    return [dayStart(named, -1), named];
  const isCounted = start.tags().has('result/relativeDate');
  // chrono-node counts a month from 31 January into March.
  const date = start.get('day') ?? 0;
  if (isCounted && /month/.test(text) && new Date(now).getDate() - date > 27)
    return [dayStart(named, -date)];
  if (isCounted || /^(?:to|over)/.test(text)) return [dayStart(named, shift)];

  const numbers = [start.get('month') ?? 1, start.get('day') ?? 1];
  if (isDayFirst && EITHER_WAY_ROUND.test(text)) numbers.reverse();
  const [month = 1, day = 1] = numbers;
  const year = start.isCertain('year') ? start.get('year') : null;
  const months = start.isCertain('month') ? [0, 12] : [0, 1, 2];
  return (year ? [0] : months.slice(Number(text.includes('next'))))
    .map(
      (on) =>
        new Date(year ?? new Date(now).getFullYear(), month - 1 + on, day),
    )
    .filter((date) => date.getDate() === day && (year || +date >= today))
    .slice(0, 1)
    .map(Number);
}

/** The days that the mentions may mean. Two are plain only if they agree: "Fri 15 Jan", "next week on Friday". */
export function readDays(
  mentions: Mention[],
  context: ReadingContext,
): { days: Instant[]; isPlain: boolean } {
  const weekday = mentions.find(({ start }) => start.isOnlyWeekdayComponent());
  const main = mentions.find((each) => each !== weekday) ?? weekday;
  if (!main)
    return { days: [0, 1].map((n) => dayStart(context.now, n)), isPlain: true };
  const days = daysOf(main, context);
  if (!weekday || main === weekday || !days[0])
    return {
      days,
      isPlain: mentions.length === 1 && !EITHER_WAY_ROUND.test(main.text),
    };
  const gap =
    (weekday.start.get('weekday') || 7) - (new Date(days[0]).getDay() || 7);
  return /week/.test(main.text)
    ? { days: [dayStart(days[0], gap)], isPlain: true }
    : { days, isPlain: gap === 0 };
}
