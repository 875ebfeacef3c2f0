import { addMonths } from 'date-fns/addMonths';

import type { Instant } from '../../model/records';
import { dayStart } from '../../time/calendar';
import type { ReadingContext } from '../reading';
import type { Mention } from './mentions';

/** Until this hour it is still last night, and "tomorrow" is the coming day. */
export const NIGHT_ENDS = 5;
const EITHER_WAY_ROUND = /^0?([1-9]|1[0-2])[/.-]0?(?!\1\b)(?:[1-9]|1[0-2])\b/;

/** Nearest first. None if there is no such day. */
function daysOf(
  { lead, text, start }: Mention,
  { now, isDayFirst }: ReadingContext,
): Instant[] {
  const today = new Date(dayStart(now));
  const weeks = /(an|\d) week/.exec(lead)?.[1];
  const shift = weeks
    ? 7 * (Number(weeks) || 1)
    : Number(/day after/.test(lead));
  const named = dayStart(start.date().getTime(), shift);
  if (
    /^to(?:night|morrow)/.test(text) &&
    !shift &&
    new Date(now).getHours() < NIGHT_ENDS
  )
    return [dayStart(named, -1), named];
  if (start.isCertain('weekday')) {
    const coming = dayStart(named, start.date() < today ? 7 : 0);
    return [coming, dayStart(coming, 7)];
  }
  if (shift) return [named];

  const numbers = [start.get('month') ?? 1, start.get('day') ?? 1];
  if (isDayFirst && EITHER_WAY_ROUND.test(text)) numbers.reverse();
  const [month = 1, day = 1] = numbers;
  const year = start.isCertain('year') ? start.get('year') : null;
  const first = new Date(year ?? today.getFullYear(), month - 1);
  return (year ? [0] : start.isCertain('month') ? [0, 12] : [0, 1, 2])
    .map((months) => new Date(addMonths(first, months).setDate(day)))
    .filter((date) => date.getDate() === day && (year || date >= today))
    .slice(0, 1)
    .map(Number);
}

/** The days that the mentions may mean. Two are plain only if they agree: "Fri 15 Jan", "next week on Friday". */
export function readDays(
  mentions: Mention[],
  context: ReadingContext,
): { days: Instant[]; isPlain: boolean } {
  const weekday = mentions.find(({ start }) => start.isCertain('weekday'));
  const main =
    mentions.find(({ start }) => !start.isCertain('weekday')) ?? weekday;
  if (!main)
    return { days: [0, 1].map((n) => dayStart(context.now, n)), isPlain: true };
  const days = daysOf(main, context);
  const isClear = !EITHER_WAY_ROUND.test(main.text);
  if (!weekday || main === weekday || !days[0])
    return { days, isPlain: isClear && mentions.length === 1 };
  const gap =
    (weekday.start.get('weekday') || 7) - (new Date(days[0]).getDay() || 7);
  return /week/.test(main.text)
    ? { days: [dayStart(days[0], gap)], isPlain: true }
    : { days, isPlain: gap === 0 };
}
