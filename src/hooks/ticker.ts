import { AppState, type NativeEventSubscription } from 'react-native';

import { SECOND } from '../domain/durations';
import type { Instant } from '../domain/records';

const listeners = new Set<() => void>();
let origin: Instant = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

export function isOnScreen(): boolean {
  return AppState.currentState !== 'background';
}

function scheduleTick(): void {
  clearTimeout(timer);
  if (listeners.size === 0 || !isOnScreen()) return;
  const intoSecond = (((Date.now() - origin) % SECOND) + SECOND) % SECOND;
  timer = setTimeout(tick, SECOND - intoSecond);
}

function tick(): void {
  scheduleTick();
  listeners.forEach((listener) => listener());
}

/** The one clock that all screens share. It stops while the app is out of sight. */
export function onTick(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    foreground = AppState.addEventListener('change', tick);
    scheduleTick();
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    foreground?.remove();
    clearTimeout(timer);
  };
}

/** Ticks land on the running timer's own seconds, so that it never skips one. */
export function alignTicks(timerOrigin: Instant): void {
  // Setting the timer again could push back a tick that is just due.
  if (origin === timerOrigin) return;
  origin = timerOrigin;
  scheduleTick();
}
