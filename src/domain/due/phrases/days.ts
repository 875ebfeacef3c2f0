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
  const [today, named] = [dayStart(now), dayStart(+start.date())];
  const weeks = /week/.test(lead) ? parseInt(lead) || 1 : 0;
  const shift = 7 * weeks + Number(/after/.test(lead));
  if (start.isOnlyWeekdayComponent())
    return [0, 7].map((on) =>
      dayStart(named, on + shift + (named < today ? 7 : 0)),
    );
  if (/^to[nm]/.test(text) && !shift && new Date(now).getHours() < NIGHT_ENDS)
    return [dayStart(named, -1), named];

  let [month, day] = [start.get('month') ?? 1, start.get('day') ?? 1];
  if (isDayFirst && EITHER_WAY_ROUND.test(text)) [month, day] = [day, month];
  // chrono-node counts a month from 31 January into March.
  if (/^(?:in|next) .*month/.test(text) && new Date(now).getDate() - day > 27)
    return [dayStart(named, -day)];
  const isYearSaid = start.isCertain('year');
  const step = isYearSaid ? 0 : start.isCertain('month') ? 12 : 1;
  return (/of next/.test(text) ? [1] : [0, 1, 2])
    .map((n) => new Date(start.get('year') ?? 0, month - 1 + n * step, day))
    .filter((date) => date.getDate() === day && (isYearSaid || +date >= today))
    .map((date) => dayStart(+date, shift))
    .slice(0, 1);
}

/** Two mentions are plain only if they agree: "Fri 15 Jan", "next week on Friday". */
export function readDays(
  mentions: Mention[],
  context: ReadingContext,
): [days: Instant[], isPlain: boolean] {
  const weekday = mentions.find(({ start }) => start.isOnlyWeekdayComponent());
  const main = mentions.find((each) => each !== weekday) ?? weekday;
  if (!main) return [[0, 1].map((n) => dayStart(context.now, n)), true];
  const days = daysOf(main, context);
  if (!weekday || main === weekday || !days[0])
    return [days, !mentions[1] && !EITHER_WAY_ROUND.test(main.text)];
  const gap =
    (weekday.start.get('weekday') || 7) - (new Date(days[0]).getDay() || 7);
  return /week/.test(main.text)
    ? [[dayStart(days[0], gap)], true]
    : [days, !gap];
}
