import type { Change } from '../model/change';
import { LEAST_SLEEP_MS } from '../model/doubts';
import type { Past } from '../model/past';
import type {
  ClockJump,
  Instant,
  RememberedJump,
  Session,
  Stretch,
} from '../model/records';
import type { Rule } from '../model/rule';
import type { Workspace } from '../model/workspace';
import { DAY, SECOND } from '../time/durations';
import { overlay } from '../timer/totals';
import { closeGap, moveRecords, type Move } from './moving';

/** The wall clock drifts, and is nudged, by less than this. */
export const LEAST_JUMP_MS = 5 * SECOND;
const MOST_REMEMBERED = 12;
/** A clock that has stood this long is taken to be right. */
const REMEMBERED_FOR_MS = 2 * DAY;
/** A jump that was not measured has some real time in it. */
const MOST_EXTRA_SHARE = 0.5;

/** The clock came back by about as much as it had gone. */
function cancels(earlier: ClockJump, later: ClockJump): boolean {
  const [ahead, back] =
    earlier.ms > 0 ? [earlier.ms, -later.ms] : [later.ms, -earlier.ms];
  return (
    back > 0 &&
    ahead >= back - LEAST_JUMP_MS &&
    ahead <= back * (1 + MOST_EXTRA_SHARE)
  );
}

function withSleep(
  session: Session | null | undefined,
  end: Instant,
  ms: number,
): Session[] {
  if (!session || ms < LEAST_SLEEP_MS) return [];
  return [
    {
      ...session,
      sleeps: [
        ...(session.sleeps ?? []),
        { startedAt: end - ms, endedAt: end },
      ],
    },
  ];
}

/** The computer slept, and its clock is not in doubt. */
export function noteSleep({ startedAt, endedAt }: Stretch): Rule {
  return ({ session }) => {
    const sessions = withSleep(session, endedAt, endedAt - startedAt);
    return sessions.length > 0 ? { sessions } : null;
  };
}

type Outcome = Change & { jumps: RememberedJump[] };

/** Undoes the move that a set-back made, and brings forward what was recorded since. */
function reopenGap(setBack: RememberedJump, jump: ClockJump): Move {
  const [from, noticedAt] = [
    setBack.movedFrom ?? setBack.from,
    setBack.from + setBack.ms,
  ];
  // A set-back with the app closed was larger than it looked, and a measured correction gives its true size.
  const sinceMs =
    jump.isMeasured && !setBack.isMeasured
      ? jump.ms
      : Math.min(-setBack.ms, jump.ms);
  const beforeMs = Math.min(-setBack.ms, sinceMs);
  return {
    from,
    to: (at) => (at < from ? at : at + (at > noticedAt ? sinceMs : beforeMs)),
  };
}

async function followJump(
  jump: ClockJump,
  earlier: RememberedJump[],
  { session }: Workspace,
  past: Past,
): Promise<Outcome> {
  const now = jump.from + jump.ms;
  const size = Math.abs(jump.ms);
  const mistake = earlier.findLast((each) => cancels(each, jump));
  const moment = {
    now,
    reached: Math.max(now, jump.from),
    ranAhead: mistake !== undefined && jump.ms < 0,
  };

  // What came before the mistake is settled, and the records have moved under what came after.
  if (mistake) {
    const wrongBy =
      mistake.isMeasured && !jump.isMeasured
        ? Math.max(size, mistake.ms)
        : size;
    const move =
      jump.ms > 0
        ? reopenGap(mistake, jump)
        : closeGap(mistake.from + mistake.ms, wrongBy);
    const capped = { ...move, to: (at: Instant) => Math.min(move.to(at), now) };
    return {
      ...(await moveRecords(
        past,
        { ...capped, from: Math.min(move.from, now) },
        moment,
      )),
      jumps: earlier.slice(0, earlier.indexOf(mistake)),
    };
  }

  if (jump.ms > 0) {
    // A set-back may have been corrected within it, which cannot be told from time passing.
    const hidden = earlier.findLast(({ ms }) => ms < 0 && -ms <= size);
    return {
      sessions: withSleep(
        session,
        now,
        jump.isMeasured ? size : -(hidden?.ms ?? 0),
      ),
      jumps: [...earlier.filter((each) => each !== hidden), jump],
    };
  }

  // Until shown otherwise it is set back for good. Everything since the last lull goes back with it, so no length changes.
  const move = closeGap(await past.lastLullEnd(size, jump.from), size);
  const moved = await moveRecords(past, move, moment);
  const open = moved.sessions.find(({ endedAt }) => endedAt === null);
  const hiding = earlier.findLast(
    ({ from, ms, isMeasured }) =>
      !isMeasured && ms >= size && from >= (session?.startedAt ?? Infinity),
  );
  return {
    ...moved,
    sessions: overlay(
      moved.sessions,
      hiding ? withSleep(open, move.to(hiding.from + hiding.ms), size) : [],
    ),
    jumps: [
      ...earlier.map((each) => ({
        ...each,
        from: move.to(each.from),
        movedFrom: each.movedFrom && move.to(each.movedFrom),
      })),
      { ...jump, movedFrom: move.from },
    ],
  };
}

/** Keeps the records true through a jump of the clock, and remembers it so that the opposite jump can take it back. */
export function followClock(jump: ClockJump): Rule {
  return async (workspace, { past }) => {
    const earlier = (await past.clock()).jumps.filter(
      ({ from, ms }) => jump.from - (from + ms) < REMEMBERED_FOR_MS,
    );
    const { jumps, ...change } = await followJump(
      jump,
      earlier,
      workspace,
      past,
    );
    return {
      ...change,
      clock: {
        seenAt: jump.from + jump.ms,
        jumps: jumps.slice(-MOST_REMEMBERED),
      },
    };
  };
}

/** At launch, all that is known of the clock is how it differs from the last time noted. */
export const followClosedClock: Rule = async (workspace, context) => {
  const { seenAt } = await context.past.clock();
  if (seenAt === null) return null;
  const ms = context.now - seenAt;
  return ms < 0 || ms > LEAST_JUMP_MS
    ? followClock({ from: seenAt, ms, isMeasured: false })(workspace, context)
    : null;
};

/** So that a clock set back with the app closed costs the running task at most the time since this. */
export const noteTime: Rule = async (_, { now, past }) => ({
  clock: { ...(await past.clock()), seenAt: now },
});
