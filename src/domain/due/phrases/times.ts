import type { Instant } from '../../model/records';
import { atTimeOfDay, dayStart } from '../../time/calendar';
import { HOUR, MINUTE } from '../../time/durations';
import { nextWholeHour, PART_OF_DAY_HOURS, resolveDue } from '../dueTimes';
import { NIGHT_ENDS } from './days';
import type { Mention } from './mentions';

const PARTS = Object.entries({ ...PART_OF_DAY_HOURS, eod: 17 });
const EARLY = /\b(?:(?:wake|get)(?: me)? up|alarm|flight|breakfast(?: w|$))/i;
const LATE = /^drinks|\b(?:dinner|party|movie|night|evening)(?: w| at|$)/i;

/** The likeliest future time on one of `days`, and then the other one if there are two. */
export function readTimes(
  mentions: Mention[],
  days: Instant[],
  title: string,
  now: Instant,
): Instant[] {
  const said = mentions.map(({ text }) => text).join(' ');
  const clock = mentions.find(({ kind }) => kind === 'clock');
  const [part, usual] = PARTS.find(([name]) => said.includes(name)) ?? [];
  const hour = clock?.start.get('hour') ?? usual ?? PART_OF_DAY_HOURS.morning;
  const offset = Number(clock?.lead.match(/[+-]\d+/));
  const minute = offset || (clock?.start.get('minute') ?? 0);
  const isTomorrow = said.includes('tomorrow');
  const next = (hours: number): Instant[] =>
    (/^(?:this \w+(?:ing|noon)|eod)$/.test(said) ? [now] : days)
      .map((day) => resolveDue({ at: atTimeOfDay(day, hours, minute) }, now))
      .filter((time) => time > now)
      .slice(0, isTomorrow ? 2 : 1);

  if (!clock) {
    const isOver = part === 'morning' && new Date(now).getHours() >= 12;
    if (next(hour)[0] || isOver || days[0] !== dayStart(now)) return next(hour);
    const later = [nextWholeHour(now + HOUR / 2), dayStart(now, 1) - MINUTE];
    return [Math.min(...later)].filter((time) => time > now);
  }
  const [am, pm] = [hour % 12, (hour % 12) + 12];
  const isExact = hour > 12 || /^0|[ap]m\b|noon|mid/.test(clock.text);
  const isSmallHour = (isExact ? hour : am) < NIGHT_ENDS;
  if (part === 'night' && isSmallHour) return next(am + 24);
  if (isExact) return next(hour);
  if (part) return next(part === 'morning' && hour < 12 ? am : pm);

  const [[morning = Infinity], [afternoon = Infinity]] = [next(am), next(pm)];
  const isSoon = morning - now <= 3 * HOUR && !isTomorrow;
  const isNext = am > 6 && morning < afternoon;
  if ((isSoon || isNext || (am >= 4 && EARLY.test(title))) && !LATE.test(title))
    return [...next(am), ...next(pm)];
  return isSmallHour ? next(pm) : [...next(pm), ...next(am)];
}
