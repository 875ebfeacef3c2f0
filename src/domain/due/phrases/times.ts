import type { Instant } from '../../model/records';
import { atTimeOfDay, dayStart } from '../../time/calendar';
import { HOUR, MINUTE } from '../../time/durations';
import { nextWholeHour, PART_OF_DAY_HOURS, resolveDue } from '../dueTimes';
import { NIGHT_ENDS } from './days';
import type { Mention } from './mentions';

const MORNING_TASK =
  /\b(?:(?:wake|get)(?: me)? up|alarm|flight|breakfast(?= with| at|$))\b/i;
const EVENING_TASK =
  /\b(?:dinner(?! table)|supper|(?<!buy )drinks|party|movie|night|evening)\b/i;

/** The likeliest future time on one of `days`, and then the other one if there are two. */
export function readTimes(
  mentions: Mention[],
  days: Instant[],
  title: string,
  now: Instant,
): Instant[] {
  const [day, clock, part] = ['day', 'clock', 'part'].map((kind) =>
    mentions.find((each) => each.kind === kind),
  );
  const isNight = mentions.some(({ text }) => /\b(?:to)?night/.test(text));
  const isTomorrow = day?.text === 'tomorrow';
  const partHour =
    part?.start.get('hour') ?? (isNight ? PART_OF_DAY_HOURS.night : null);
  const hour =
    clock?.start.get('hour') ?? partHour ?? PART_OF_DAY_HOURS.morning;
  const minute = clock?.start.get('minute') ?? 0;
  const isTodayOnly = !day && part && /this|eod/.test(part.text);
  const next = (hours: number): Instant[] =>
    (isTodayOnly ? [now] : days)
      .map((each) => resolveDue({ at: atTimeOfDay(each, hours, minute) }, now))
      .filter((time) => time > now)
      .slice(0, isTomorrow ? 2 : 1);

  if (!clock) {
    const isOver = part?.text === 'morning' && new Date(now).getHours() >= 12;
    if (next(hour).length > 0 || isOver || !days.includes(dayStart(now)))
      return next(hour);
    const lastMinute = dayStart(now, 1) - MINUTE;
    return [Math.min(nextWholeHour(now + HOUR / 2), lastMinute)].filter(
      (later) => later > now,
    );
  }
  const [am, pm] = [hour % 12, (hour % 12) + 12];
  const isExact =
    hour > 12 || /^0|[ap]m\b|noon|mid|morning|\dh/.test(clock.text);
  if (isNight && (isExact ? hour : am) < NIGHT_ENDS) return next(am + 24);
  // Our own parsers leave "am" and "pm" to be read here.
  const said = !clock.start.isCertain('meridiem') && /[ap]m/.exec(clock.text);
  const isAm = said && (said[0] === 'am') !== clock.text.includes('to 12');
  if (isExact) return next(said ? (isAm ? am : pm) : hour);
  if (partHour !== null) return next(partHour < 12 && hour < 12 ? am : pm);

  const [[morning = Infinity], [afternoon = Infinity]] = [next(am), next(pm)];
  const isSoon = morning - now <= 3 * HOUR && !isTomorrow;
  const isEarlyTask = am >= 4 && MORNING_TASK.test(title);
  const isMorning =
    !EVENING_TASK.test(title) &&
    (isEarlyTask || isSoon || (am > 6 && morning < afternoon));
  const likely = next(isMorning ? am : pm);
  if (likely.length > 1 || (!isMorning && am < NIGHT_ENDS)) return likely;
  const both = isMorning ? [morning, afternoon] : [afternoon, morning];
  return both.filter(Number.isFinite);
}
