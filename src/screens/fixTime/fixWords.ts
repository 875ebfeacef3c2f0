import { LONG_SESSION_MS } from '../../domain/model/doubts';
import type { Instant, Session } from '../../domain/model/records';
import { Refusal } from '../../domain/model/refusal';
import { formatDuration, MINUTE } from '../../domain/time/durations';
import {
  planFix,
  type NewEnds,
  type Surroundings,
} from '../../domain/timer/fixes';
import { overlay } from '../../domain/timer/totals';
import { formatPastTime } from '../../services/clock/dateWords';
import type { EndChoice } from './EndChooser';

const STEPS = [5, 15, 30, 60];
const LENGTHS = [30, 60, 120, 240];

const amount = (minutes: number) =>
  minutes < 60
    ? `${minutes} min`
    : `${minutes / 60} ${minutes === 60 ? 'hour' : 'hours'}`;

function chips(
  verb: string,
  all: number[],
  phrase: (amount: string) => string,
  at: (ms: number) => Instant,
): EndChoice[] {
  return all.map((minutes, index) => {
    const words = phrase(amount(minutes));
    return {
      name: `${verb} ${words}`,
      label: index === 0 ? words : amount(minutes),
      at: at(minutes * MINUTE),
    };
  });
}

export function startChoices({ startedAt }: Session): EndChoice[][] {
  return [
    chips(
      'Started',
      STEPS,
      (by) => `${by} earlier`,
      (ms) => startedAt - ms,
    ),
  ];
}

export const isLong = (
  { startedAt, endedAt }: Session,
  now: Instant,
): boolean => (endedAt ?? now) - startedAt > LONG_SESSION_MS;

export function stopChoices(
  { session, neighbours }: Surroundings,
  now: Instant,
): EndChoice[][] {
  const { startedAt, endedAt, endReason } = session;
  const end = endedAt ?? now;
  const back = chips(
    'Stopped',
    STEPS,
    (by) => `${by} ${endedAt === null ? 'ago' : 'earlier'}`,
    (ms) => end - ms,
  );
  const after = chips(
    'Stopped',
    LENGTHS,
    (length) => `after ${length}`,
    (ms) => startedAt + ms,
  ).map((chip) => ({ ...chip, label: chip.name.replace('Stopped ', '') }));
  // For someone who carried on without pressing Continue.
  if (endReason === 'pause' && neighbours.every((next) => next.startedAt < end))
    back.push({ label: 'just now', name: 'Stopped just now', at: now });
  return isLong(session, now) ? [after, back] : [back];
}

/** What each task will have, or why the fix cannot be. */
export function previewFix(
  around: Surroundings,
  ends: NewEnds,
  now: Instant,
): { words: string; isPossible: boolean } {
  let change;
  try {
    change = planFix(around, ends, { now, newId: () => '' });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { words: error.message, isPossible: false };
  }
  const { tasks = [], sessions = [], switches = [] } = change ?? {};
  const running = overlay(around.allSessions, sessions).find(
    ({ endedAt }) => endedAt === null,
  );

  const sentences = [...sessions]
    .reverse()
    .flatMap(({ id, taskId, startedAt, endedAt }) => {
      const task = tasks.find((each) => each.id === taskId);
      if (!task || task.status === 'deleted') return [];
      const total = formatDuration(
        task.accumulatedMs +
          (running?.taskId === taskId ? now - running.startedAt : 0),
      );
      if (id === around.session.id) {
        const length = formatDuration((endedAt ?? now) - startedAt);
        const pausing =
          around.session.endedAt === null && endedAt !== null
            ? ' The timer pauses.'
            : '';
        return `This becomes ${length}${length === total ? '' : `, of ${total} in all`}.${pausing}`;
      }
      const moved =
        startedAt < around.session.startedAt
          ? `ends at ${formatPastTime(endedAt ?? now, now)}`
          : `starts at ${formatPastTime(startedAt, now)}`;
      return `“${task.title}” ${moved}, and has ${total}.`;
    });
  return {
    words: [
      ...sentences,
      ...(switches.length > 0 ? ['The switch moves too.'] : []),
    ].join(' '),
    isPossible: true,
  };
}
