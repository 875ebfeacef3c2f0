import { AppState } from 'react-native';

import type { Instant } from '../../domain/model/records';
import { SECOND } from '../../domain/time/durations';
import { createAlarms, type Alarms } from './alarms';
import { createJumpWatch, type Habits, type JumpWatch } from './jumps';

/** Timers stand still while a computer sleeps, so the wall clock is read this often even out of sight. */
const HIDDEN_BEAT_MS = 15 * SECOND;

type Subscribe = (listener: () => void) => () => void;

/** The one clock that everything shares. */
export interface Clock extends Pick<Alarms, 'wakeAt'> {
  /** Each second, and as the app comes and goes, but not while it is out of sight. */
  onTick: Subscribe;
  /** For what still shows while the app is out of sight. */
  onTickEvenHidden: Subscribe;
  /** Each time that the clock is read, in sight or not. */
  onBeat: Subscribe;
  /** Reads the clock now. For a shell whose heartbeat outlasts the page's timers. */
  beat(): void;
  /** Ticks land on the running timer's own seconds, so that it never skips one. */
  alignTicks(timerOrigin: Instant): void;
  jumps: JumpWatch;
  stop(): void;
}

const isOnScreen = () => AppState.currentState !== 'background';

export function createClock(habits: Habits): Clock {
  const alarms = createAlarms();
  const shown = new Set<() => void>();
  const evenHidden = new Set<() => void>();
  const beating = new Set<() => void>();
  let origin: Instant = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const tell = (listeners: Set<() => void>) =>
    listeners.forEach((listener) => listener());

  function beat(): void {
    tell(beating);
    alarms.ringPassed();
  }

  function scheduleTick(): void {
    clearTimeout(timer);
    const intoSecond = (((Date.now() - origin) % SECOND) + SECOND) % SECOND;
    const isSeen = isOnScreen() || evenHidden.size > 0;
    timer = setTimeout(tick, isSeen ? SECOND - intoSecond : HIDDEN_BEAT_MS);
  }

  function tick(): void {
    scheduleTick();
    beat();
    tell(evenHidden);
    if (isOnScreen()) tell(shown);
  }

  const subscribeTo =
    (listeners: Set<() => void>): Subscribe =>
    (listener) => {
      listeners.add(listener);
      if (!isOnScreen()) scheduleTick();
      return () => void listeners.delete(listener);
    };

  const foreground = AppState.addEventListener('change', tick);
  scheduleTick();

  return {
    onTick: subscribeTo(shown),
    onTickEvenHidden: subscribeTo(evenHidden),
    onBeat: subscribeTo(beating),
    beat,
    wakeAt: alarms.wakeAt,
    alignTicks(timerOrigin) {
      // Setting the timer again could push back a tick that is just due.
      if (origin === timerOrigin) return;
      origin = timerOrigin;
      scheduleTick();
    },
    jumps: createJumpWatch(habits, isOnScreen),
    stop() {
      foreground.remove();
      clearTimeout(timer);
    },
  };
}
